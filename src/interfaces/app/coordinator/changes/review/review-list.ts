import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { reviewMessages } from '#shared/messages/coordinator/change-review';
import type { Review } from './review';
import { ReviewRow } from './review-row';

/** The preview: every visit as it will be, with what stands against it. */
@Component({
  selector: 'app-review-list',
  imports: [Badge, ReviewRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread">
      <h3>{{ t().preview }}</h3>
      <div class="cluster" role="status">
        @if (review().checked()) {
          @if (review().clashing().length; as count) {
            <app-badge tone="red" icon="warning">{{ t().clashes(count) }}</app-badge>
          }
          @if (review().warnings().length; as count) {
            <app-badge tone="amber" icon="alert">{{ t().warnings(count) }}</app-badge>
          }
          @if (clear()) {
            <app-badge tone="green" icon="check">{{ t().clear }}</app-badge>
          }
        } @else if (!review().preview.failure()) {
          <app-badge>{{ t().checking }}</app-badge>
        }
      </div>
    </div>
    <ng-content />
    <ol class="list">
      @for (row of review().rows(); track row.key) {
        <li appReviewRow [row]="row" [review]="review()" [customerId]="customerId()"></li>
      }
    </ol>
  `,
  styles: '.spread { min-height: 1.625rem; }',
})
export class ReviewList {
  readonly review = input.required<Review>();
  readonly customerId = input.required<string>();

  protected readonly t = injectMessages(reviewMessages);

  protected readonly clear = computed(() => {
    const { visits, clashing, warnings } = this.review();
    const books = visits().some((visit) => visit.kind !== 'cancel');
    return books && clashing().length + warnings().length === 0;
  });
}
