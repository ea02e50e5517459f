@let heldReport = held.value();
<app-page
  [heading]="t().title"
  [subheading]="heldReport?.customerName ?? undefined"
  back="/coordinator/today"
  width="wide"
  [refresh]="held"
>
  <app-load-state [loader]="held" />
  @if (heldReport) {
    @let decider = heldReport.decidedByName ?? '';
    @let decidedAt = heldReport.decidedAt ?? heldReport.heldAt | dayTime;
    @if (heldReport.status === 'accepted') {
      <app-notice
        tone="green"
        [heading]="decider ? t().accepted(decider, decidedAt) : t().joined(decidedAt)"
      >
        <a
          [routerLink]="[
            '/coordinator/sessions',
            heldReport.recordedSessionId ?? heldReport.sessionId,
          ]"
        >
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
        <ion-button action [routerLink]="'/coordinator/customers/' + (heldReport.family?.id ?? '')">
          {{ heldReport.family ? t().openCustomer : t().findCustomer }}
        </ion-button>
      </app-notice>
    } @else {
      <app-notice tone="amber" [heading]="t().situations[situationOf(heldReport)]" />
    }

    <app-comparison [held]="heldReport">
      @if (ways().length > 0) {
        <fieldset #choices>
          <legend class="strong">{{ heldReport.session ? t().decision : t().whichSession }}</legend>
          <ion-radio-group
            class="list"
            [value]="chosen()"
            (ionChange)="chosen.set($event.detail.value)"
          >
            @for (way of ways(); track way.key) {
              <ion-item
                ><ion-radio labelPlacement="end" justify="start" [value]="way.key">
                  <ion-label
                    >{{ way.heading }}
                    <p>{{ way.detail }}</p></ion-label
                  >
                </ion-radio></ion-item
              >
            }
          </ion-radio-group>
        </fieldset>
      }
    </app-comparison>
  }

  @if (heldReport) {
    <div footer class="columns">
      @if (heldReport.status === 'held') {
        <ion-button fill="outline" class="tone-red" (click)="decline()">
          {{ t().decline }}
        </ion-button>
        @if (ways().length > 0) {
          <ion-button class="main" [attr.aria-busy]="accepting.busy()" (click)="accept()">
            <ion-icon slot="start" name="check" /> {{ t().accept }}
          </ion-button>
        }
      } @else {
        <ion-button class="main" routerLink="/coordinator/today">{{ t().backToToday }}</ion-button>
      }
    </div>
  }
</app-page>
