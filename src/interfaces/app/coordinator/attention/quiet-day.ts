import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listCustomers } from '#types/contract/customers';
import { listNurses } from '#types/contract/nurses';
import { firstStepMessages, todayMessages } from '#shared/messages/attention/today';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const steps = [
  { kind: 'nurses', icon: 'medkit' },
  { kind: 'customers', icon: 'people' },
] as const;

/** Stands for an empty attention list. A company that has only begun is shown how to move in. */
@Component({
  selector: 'app-quiet-day',
  imports: [Disc, EmptyState, IonButton, IonCard, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @for (step of stepsLeft(); track step.kind) {
      <ion-card class="stack">
        <div class="cluster">
          <app-disc [icon]="step.icon" />
          <h3 class="grow">{{ words()[step.kind].heading }}</h3>
        </div>
        <p class="small muted">{{ words()[step.kind].text }}</p>
        <div class="columns">
          <ion-button
            routerLink="/coordinator/imports"
            [class.primary]="$first"
            [queryParams]="{ kind: step.kind }"
          >
            {{ words().import }}
          </ion-button>
          <ion-button [routerLink]="['/coordinator', step.kind, 'new']">
            {{ words().addOne }}
          </ion-button>
        </div>
      </ion-card>
    } @empty {
      @if (has.value() || has.failure()) {
        <app-empty icon="check" tone="green" [heading]="t().allClear" [text]="t().allClearHint" />
      }
    }
  `,
  styles: 'ion-card { padding: 12px; } ion-button { --padding-start: 8px; --padding-end: 8px; }',
})
export class QuietDay {
  private readonly api = inject(Api);
  protected readonly t = injectMessages(todayMessages);
  protected readonly words = injectMessages(firstStepMessages);
  protected readonly has = injectLoader(async () => {
    const query = { limit: 1 };
    const [nurses, customers] = await Promise.all([
      this.api.call(listNurses, { query }),
      this.api.call(listCustomers, { query }),
    ]);
    return { nurses: nurses.items.length > 0, customers: customers.items.length > 0 };
  });
  protected readonly stepsLeft = computed(() =>
    steps.filter(({ kind }) => this.has.value()?.[kind] === false),
  );
}
