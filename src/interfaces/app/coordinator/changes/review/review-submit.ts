import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import type { Submission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ApiFailure } from '#services/device/api/api-failure';
import { actionMessages } from '#shared/messages/common/actions';
import { fieldErrorMessages } from '#shared/messages/common/field-errors';
import { reviewMessages } from '#shared/messages/coordinator/change-review';
import type { Review } from './review';

/** Sends a change once its preview is on screen. While visits clash, it leads to the first of them. */
@Component({
  selector: 'app-review-submit',
  imports: [Icon, Notice, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (failure(); as text) {
      <app-notice tone="red">
        {{ text }}
        <button action type="button" class="button" (click)="review().preview.reload()">
          {{ actions().retry }}
        </button>
      </app-notice>
    }
    @let clashing = toResolve();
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
      [hidden]="clashing.length > 0 || !!failure()"
      [submission]="submission()"
      [danger]="danger()"
      [disabled]="blocked() || !review().checked() || clashing.length > 0"
    >
      <ng-content />
    </app-submit>
  `,
  styles: ':host > button { min-height: var(--main-target); }',
})
export class ReviewSubmit {
  readonly review = input.required<Review>();
  readonly submission = input.required<Submission>();
  readonly danger = input(false);
  readonly blocked = input(false);

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(reviewMessages);
  protected readonly actions = injectMessages(actionMessages);
  /** After a lost reply the visits may be saved, and so clash with themselves: Retry settles it. */
  protected readonly toResolve = computed(() =>
    this.submission().canRetry() ? [] : this.review().clashing(),
  );
  protected readonly failure = computed(() => {
    const failure = this.review().preview.failure();
    if (!failure) return undefined;
    const code = failure instanceof ApiFailure ? failure.problem?.errors?.[0]?.code : undefined;
    return code ? fieldErrorMessages[this.language()][code] : failureText(failure, this.language());
  });
}
