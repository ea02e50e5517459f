@let review = held.value();
<app-page
  [heading]="t().title"
  [subheading]="review?.family?.motherName"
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
    } @else if (!review.session) {
      <app-notice tone="amber" [heading]="t().situations.unknown">
        {{ t().bookAgain }}
        <a
          action
          class="button"
          [routerLink]="'/coordinator/customers/' + (review.family?.id ?? '')"
        >
          {{ review.family ? t().openFamily : t().findFamily }}
        </a>
      </app-notice>
    } @else {
      <app-notice tone="amber" [heading]="t().situations[situationOf(review)]" />
    }

    <app-comparison [held]="review">
      @if (ways().length > 0) {
        <fieldset #choices>
          <legend class="strong">{{ review.session ? t().decision : t().whichVisit }}</legend>
          <div class="list">
            @for (way of ways(); track way.key) {
              <label appRow [heading]="way.heading" [detail]="way.detail">
                <input
                  start
                  type="radio"
                  name="placement"
                  [checked]="chosen() === way.key"
                  (change)="chosen.set(way.key)"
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
        @if (ways().length > 0) {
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
