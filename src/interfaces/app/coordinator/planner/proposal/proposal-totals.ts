import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import { proposalMessages } from '#shared/messages/planner/proposal';
import type { Totals } from '#lib/planner/draft';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';

@Component({
  selector: 'app-proposal-totals',
  imports: [AmountPipe, IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="spread">
      <dl aria-live="polite">
        <div [class]="totals().covered === totals().sessions ? 'tone-green' : 'tone-amber'">
          <dt>{{ t().covered }}</dt>
          <dd class="toned">{{ totals().covered | amount }}/{{ totals().sessions | amount }}</dd>
        </div>
        <div>
          <dt>{{ t().km }}</dt>
          <dd>
            {{ totals().kmIsComplete ? '' : '≥ '
            }}{{ totals().km | amount: (totals().km < 100 ? 1 : 0) }}
          </dd>
        </div>
        <div>
          <dt>{{ t().nurses }}</dt>
          <dd>{{ totals().nurses | amount }}</dd>
        </div>
      </dl>
      <div class="note">
        <p class="small muted grow">{{ t().onlyProposal }}</p>
        <ng-content />
      </div>
    </ion-card>
  `,
  styles: `
    .note {
      display: flex;
      flex: 0 1 28rem;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 12px;
    }
    .note p {
      flex-basis: 6rem;
    }
    dl {
      display: flex;
      flex-wrap: wrap;
      gap: 8px clamp(16px, 5vw, 56px);
    }
    dt {
      color: var(--muted);
      font-size: var(--text-sm);
    }
    dd {
      font-size: var(--text-xl);
      font-variant-numeric: tabular-nums;
      font-weight: 700;
    }
  `,
})
export class ProposalTotals {
  readonly totals = input.required<Totals>();
  protected readonly t = injectMessages(proposalMessages);
}
