import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from '#interfaces/app/ui/parts/icon';
import type { Submission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { reviewMessages } from '#shared/messages/coordinator/change-review';
import type { Review } from './review';

/** Sends a change once its preview is on screen. While visits clash, it leads to the first of them. */
@Component({
  selector: 'app-review-submit',
  imports: [Icon, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let clashing = review().clashing();
    @if (clashing[0]; as first) {
      <button type="button" class="button tone-red" (click)="review().editing.set(first.key)">
        <app-icon name="warning" /> {{ t().resolve(clashing.length) }}
      </button>
    } @else if (review().warnings()[0]; as warnings) {
      <!-- The preview may be scrolled out of sight, and nobody should confirm a warning unseen. -->
      <p class="small toned tone-amber">
        <app-icon name="alert" /> {{ t().warnings(review().warnings().length) }}: {{ warnings[0] }}
      </p>
    }
    <app-submit
      [hidden]="clashing.length > 0"
      [submission]="submission()"
      [danger]="danger()"
      [disabled]="blocked() || !review().checked() || clashing.length > 0"
    >
      <ng-content />
    </app-submit>
  `,
  styles: 'button { min-height: var(--main-target); }',
})
export class ReviewSubmit {
  readonly review = input.required<Review>();
  readonly submission = input.required<Submission>();
  readonly danger = input(false);
  readonly blocked = input(false);
  protected readonly t = injectMessages(reviewMessages);
}
