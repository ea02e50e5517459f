import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Photo } from '#interfaces/app/ui/photo/photo';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { babyNamesOf } from '#lib/care/subjects';
import { reportMessages } from '#shared/messages/care/report';
import { visitMessages } from '#shared/messages/coordinator/visit';
import { CustomerAlerts } from '../alerts/customer-alerts';
import type { Visit } from '../changes/family';

/** A closed visit's report, with its alerts and the way to correct it. */
@Component({
  selector: 'app-visit-report',
  imports: [Badge, CustomerAlerts, Icon, OutcomeView, Photo],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let session = visit().session;
    <app-customer-alerts
      [customer]="visit().customer"
      [sessionId]="session.id"
      (acknowledged)="changed.emit()"
    />
    <section class="card stack">
      <div class="spread">
        <h2>{{ t().report }}</h2>
        @if (session.makeUp; as makeUp) {
          <app-badge [tone]="makeUp === 'owed' ? 'amber' : 'grey'">
            {{ t().makeUps[makeUp] }}
          </app-badge>
        }
      </div>
      <app-outcome [report]="session" [service]="session.service" [babyNames]="babyNames()" />
      @if (session.photoUrl; as url) {
        <app-photo [src]="url" [label]="t().photo" />
      }
      @if (!visit().customer.erasedAt) {
        <button type="button" class="button" (click)="correct()">
          <app-icon name="edit" /> {{ words().correct }}
        </button>
      }
    </section>
  `,
})
export class VisitReport {
  readonly visit = input.required<Visit>();
  readonly changed = output();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(visitMessages);
  protected readonly words = injectMessages(reportMessages);
  protected readonly babyNames = computed(() =>
    babyNamesOf(this.visit().customer, this.visit().session.service),
  );

  protected async correct(): Promise<void> {
    const { session, customer } = this.visit();
    const { CorrectionDialog } = await import('../alerts/correction-dialog');
    if (await this.dialogs.open(CorrectionDialog, { session, customer })) this.changed.emit();
  }
}
