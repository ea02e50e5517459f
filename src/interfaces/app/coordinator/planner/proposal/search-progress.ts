import { ChangeDetectionStrategy, Component } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';
import { interval, map } from 'rxjs';
import { FILL_SECONDS } from '#types/planner/plan';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const TICKS_A_SECOND = 10;

/** The search runs against a deadline, so the time that has passed is its progress. */
@Component({
  selector: 'app-search-progress',
  imports: [EmptyState, IonProgressBar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-empty icon="sparkles" [heading]="t().working" [text]="t().workingHint(allowed)">
      <ion-progress-bar [value]="elapsed() / (allowed + 1)" [attr.aria-label]="t().working" />
    </app-empty>
  `,
  styles: 'ion-progress-bar { width: min(20rem, 70vw); }',
})
export class SearchProgress {
  protected readonly t = injectMessages(proposalMessages);
  protected readonly allowed = FILL_SECONDS;
  protected readonly elapsed = toSignal(
    interval(1_000 / TICKS_A_SECOND).pipe(map((ticks) => ticks / TICKS_A_SECOND)),
    { initialValue: 0 },
  );
}
