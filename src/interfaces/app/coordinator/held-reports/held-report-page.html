@let heldReport = held.value();
<app-page
  [heading]="t().title"
  [subheading]="heldReport?.family?.motherName"
  back="/coordinator/today"
  width="wide"
  [refresh]="held"
>
  <app-load-state [loader]="held" />
  @if (heldReport) {
    @let decider = heldReport.decidedByName ?? '';
    @let decidedAt = heldReport.decidedAt ?? heldReport.heldAt | dayTime;
    @if (heldReport.status === 'accepted') {
      <app-notice tone="green" [heading]="t().accepted(decider, decidedAt)">
        <a [routerLink]="['/coordinator/sessions', heldReport.recordedSessionId]">
          {{ t().openRecorded }}
        </a>
      </app-notice>
    } @else if (heldReport.status === 'declined') {
      <app-notice tone="grey" icon="ban" [heading]="t().declined(decider, decidedAt)">
        <span class="typed">{{ heldReport.declineReason }}</span>
      </app-notice>
    } @else if (heldReport.session && heldReport.placements.length === 0) {
      <app-notice tone="amber" [heading]="t().erased" />
    } @else if (!heldReport.session) {
      <app-notice tone="amber" [heading]="t().situations.unknown">
        {{ t().bookAgain }}
        <a
          action
          class="button"
          [routerLink]="'/coordinator/customers/' + (heldReport.family?.id ?? '')"
        >
          {{ heldReport.family ? t().openCustomer : t().findCustomer }}
        </a>
      </app-notice>
    } @else {
      <app-notice tone="amber" [heading]="t().situations[situationOf(heldReport)]" />
    }

    <app-comparison [held]="heldReport">
      @if (ways().length > 0) {
        <fieldset #choices>
          <legend class="strong">{{ heldReport.session ? t().decision : t().whichSession }}</legend>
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

  @if (heldReport) {
    <div footer class="columns">
      @if (heldReport.status === 'held') {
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
