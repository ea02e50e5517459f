<app-page
  back="/coordinator/nurses"
  width="wide"
  [heading]="details.value()?.nurse?.fullName ?? t().title"
  [refresh]="details"
>
  @if (isPaying()) {
    <ion-button actions fill="outline" [routerLink]="['/coordinator/pay/nurses', id()]">
      {{ places().pay }}
    </ion-button>
  }
  @if (details.value()?.nurse?.phone) {
    <ion-button actions routerLink="edit">
      <ion-icon slot="start" name="edit" /> {{ actions().edit }}
    </ion-button>
  }

  <app-load-state [loader]="details" />
  @if (details.value(); as details) {
    @let nurse = details.nurse;
    @if (!nurse.active && details.coming.total > 0) {
      <app-notice tone="amber" [heading]="t().toHandOver(details.coming.total)">{{
        t().toHandOverText
      }}</app-notice>
    }
    @if (!nurse.active && nurse.rejection; as rejection) {
      <app-notice tone="red" [heading]="t().rejected(rejection.at | day: 'date')">{{
        rejection.reason
      }}</app-notice>
    }
    <app-nurse-erasure [nurse]="nurse" (erased)="navigation.back('/coordinator/nurses')" />

    <!-- An erased nurse has no phone, and nothing else left to show. -->
    @if (nurse.phone) {
      <div class="panes">
        <div class="stack loose">
          <app-profile-card [nurse]="nurse" />
          <app-credentials-card [nurse]="nurse" />
          <app-coming-sessions
            [sessions]="details.coming.items"
            [total]="details.coming.total"
            (more)="showMoreSessions()"
          />
        </div>
        <div class="stack loose">
          @if (nurse.active) {
            <section class="stack">
              <div class="spread">
                <h2>{{ leaveWords().daysOff }}</h2>
                <ion-button (click)="leave.add()">
                  <ion-icon slot="start" name="add" /> {{ leaveWords().report }}
                </ion-button>
              </div>
              <app-leave-list #leave [nurse]="details.named" />
            </section>
          }
          <app-office-log kind="nurse" [subjectId]="nurse.userId" [name]="nurse.fullName" />
          <section class="stack">
            <h2>{{ access().heading }}</h2>
            <app-access-panel [accountId]="nurse.userId" />
          </section>
          @if (nurse.active) {
            <ion-button
              fill="outline"
              class="tone-red"
              [attr.aria-busy]="switching.busy()"
              (click)="deactivate(nurse, details.coming.total)"
            >
              {{ t().deactivate }}
            </ion-button>
          } @else {
            <ion-button
              fill="outline"
              [attr.aria-busy]="switching.busy()"
              (click)="reactivate(nurse)"
            >
              {{ t().reactivate }}
            </ion-button>
          }
        </div>
      </div>
    }
  }

  @if (details.value()?.nurse?.active === false && details.value()?.coming?.total) {
    <ion-button
      footer
      class="main"
      routerLink="/coordinator/planner/cover"
      [queryParams]="{ nurseId: id() }"
    >
      <ion-icon slot="start" name="swap" /> {{ t().findCover }}
    </ion-button>
  }
</app-page>
