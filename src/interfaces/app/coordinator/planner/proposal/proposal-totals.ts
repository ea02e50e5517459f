import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import type { Totals } from '#lib/planner/draft';
import { proposalMessages } from '#shared/messages/coordinator/proposal';

@Component({
  selector: 'app-proposal-totals',
  imports: [AmountPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card spread' },
  template: `
    <dl aria-live="polite">
      <div [class]="totals().covered === totals().visits ? 'tone-green' : 'tone-amber'">
        <dt>{{ t().covered }}</dt>
        <dd class="toned">{{ totals().covered | amount }}/{{ totals().visits | amount }}</dd>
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
    <p class="small muted">{{ t().onlyProposal }}</p>
  `,
  styles: `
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
