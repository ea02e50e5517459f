import { ChangeDetectionStrategy, Component } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { interval, map } from 'rxjs';
import { FILL_SECONDS } from '#types/planner/plan';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const TICKS_A_SECOND = 10;

/** The search runs against a deadline, so the time that has passed is its progress. */
@Component({
  selector: 'app-search-progress',
  imports: [EmptyState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-empty icon="sparkles" [heading]="t().working" [text]="t().workingHint(allowed)">
      <progress [max]="allowed + 1" [value]="elapsed()" [attr.aria-label]="t().working"></progress>
    </app-empty>
  `,
  styles: 'progress { width: min(20rem, 70vw); height: 1.25rem; }',
})
export class SearchProgress {
  protected readonly t = injectMessages(proposalMessages);
  protected readonly allowed = FILL_SECONDS;
  protected readonly elapsed = toSignal(
    interval(1_000 / TICKS_A_SECOND).pipe(map((ticks) => ticks / TICKS_A_SECOND)),
    { initialValue: 0 },
  );
}
