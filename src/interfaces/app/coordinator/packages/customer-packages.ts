import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { listPackages } from '#types/contract/packages';
import { packageMessages } from '#shared/messages/packages/packages';
import { progressOf } from '#lib/packages/progress';
import { formatDuration, formatWeekdays } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { SessionChanges } from '../booking/session-changes';
import { Progress } from '../customers/progress';

/** What the family bought: each package's pattern, and how far it has got. */
@Component({
  selector: 'app-customer-packages',
  imports: [Icon, IonButton, Progress, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight', '[hidden]': 'lines().length === 0' },
  template: `
    <h2>{{ t().packages }}</h2>
    <ul class="list" [attr.aria-label]="t().packages">
      @for (line of lines(); track line.id) {
        <li>
          <div class="grow">
            <p class="strong">{{ line.service | service }}</p>
            <p class="small muted numeric">{{ line.detail }}</p>
          </div>
          @if (line.progress.visitsTotal > 0) {
            <app-progress class="small strong" [customer]="line.progress" />
          }
          @if (line.sessionId && !schedule().customer.erasedAt) {
            <ion-button
              fill="clear"
              [attr.aria-label]="t().extend(line.service | service: 'short')"
              (click)="extend(line.sessionId)"
            >
              <ion-icon slot="icon-only" name="add" />
            </ion-button>
          }
        </li>
      }
    </ul>
  `,
  styles: `
    li {
      display: flex;
      align-items: center;
      gap: 8px;
      padding: 8px 4px 8px 14px;
    }
    app-progress {
      flex: 0 0 4.5rem;
    }
  `,
})
export class CustomerPackages {
  readonly schedule = input.required<CustomerSchedule>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly changes = inject(SessionChanges);
  private readonly language = injectLanguage();
  private readonly packages = injectLoader(() =>
    this.api.all(listPackages, { params: { id: this.schedule().customer.id } }),
  );
  protected readonly t = injectMessages(packageMessages);

  protected readonly lines = computed(() => {
    const [{ sessions }, t, language] = [this.schedule(), this.t(), this.language()];
    return (this.packages.value() ?? []).map((bought) => {
      const progress = progressOf(bought, sessions);
      const detail = [
        formatWeekdays(bought.weekdays, language),
        bought.time,
        formatDuration(bought.durationMin, language),
        progress.cancelled > 0 && t.cancelled(progress.cancelled),
        progress.makeUpsOwed > 0 && t.owed(progress.makeUpsOwed),
      ];
      const sessionId = sessions.find(({ packageId }) => packageId === bought.id)?.id;
      return { ...bought, progress, sessionId, detail: detail.filter(Boolean).join(' · ') };
    });
  });

  protected async extend(sessionId: string): Promise<void> {
    if (await this.changes.extend(sessionId)) this.changed.emit();
  }
}
