@let review = held.value();
<app-page
  [heading]="t().title"
  [subheading]="review?.session?.customer?.motherName"
  back="/coordinator/today"
  width="wide"
  [refresh]="held"
>
  <app-load-state [loader]="held" />
  @if (review) {
    @let decider = review.decidedByName ?? '';
    @let decidedAt = review.decidedAt ?? review.heldAt | dayTime;
    @if (review.status === 'accepted') {
      <app-notice tone="green" [heading]="t().accepted(decider, decidedAt)">
        <a [routerLink]="['/coordinator/sessions', review.recordedSessionId]">
          {{ t().openRecorded }}
        </a>
      </app-notice>
    } @else if (review.status === 'declined') {
      <app-notice tone="grey" icon="ban" [heading]="t().declined(decider, decidedAt)">
        <span class="typed">{{ review.declineReason }}</span>
      </app-notice>
    } @else if (review.session && review.placements.length === 0) {
      <app-notice tone="amber" [heading]="t().erased" />
    } @else {
      <app-notice tone="amber" [heading]="t().situations[situationOf(review)]" />
    }

    <app-comparison [held]="review">
      @if (review.placements.length > 0) {
        <fieldset #choices>
          <legend class="strong">{{ t().decision }}</legend>
          <div class="list">
            @for (choice of review.placements; track choice) {
              @let words = t().placements[choice];
              <label appRow [heading]="words.heading" [detail]="words.detail">
                <input
                  start
                  type="radio"
                  name="placement"
                  [checked]="placement() === choice"
                  (change)="placement.set(choice)"
                />
              </label>
            }
          </div>
        </fieldset>
      }
    </app-comparison>
  }

  @if (review) {
    <div footer class="columns">
      @if (review.status === 'held') {
        <button type="button" class="button outline tone-red" (click)="decline()">
          {{ t().decline }}
        </button>
        @if (review.placements.length > 0) {
          <button
            type="button"
            class="button main"
            [attr.aria-busy]="accepting.busy()"
            (click)="accept()"
          >
            <app-icon name="check" /> {{ t().accept }}
          </button>
        }
      } @else {
        <a class="button main" routerLink="/coordinator/today">{{ t().backToToday }}</a>
      }
    </div>
  }
</app-page>
