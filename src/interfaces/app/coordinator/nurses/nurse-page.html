<app-page
  back="/coordinator/nurses"
  width="wide"
  [heading]="details.value()?.nurse?.fullName ?? t().title"
  [refresh]="details"
>
  @if (details.value()?.nurse?.phone) {
    <a actions class="button" routerLink="edit"><app-icon name="edit" /> {{ actions().edit }}</a>
  }

  <app-load-state [loader]="details" />
  @if (details.value(); as details) {
    @let nurse = details.nurse;
    @if (!nurse.active && details.coming.total > 0) {
      <app-notice tone="amber" [heading]="t().toHandOver(details.coming.total)">{{
        t().toHandOverText
      }}</app-notice>
    }
    <app-nurse-erasure [nurse]="nurse" (erased)="navigation.back('/coordinator/nurses')" />

    <!-- An erased nurse has no phone, and nothing else left to show. -->
    @if (nurse.phone) {
      <div class="panes">
        <div class="stack loose">
          <app-profile-card [nurse]="nurse" />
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
                <button type="button" class="button" (click)="leave.add()">
                  <app-icon name="add" /> {{ leaveWords().report }}
                </button>
              </div>
              <app-leave-list #leave [nurse]="details.named" />
            </section>
          }
          <section class="stack">
            <h2>{{ access().heading }}</h2>
            <app-access-panel [accountId]="nurse.userId" />
          </section>
          @if (nurse.active) {
            <button
              type="button"
              class="button outline tone-red"
              [attr.aria-busy]="switching.busy()"
              (click)="deactivate(nurse, details.coming.total)"
            >
              {{ t().deactivate }}
            </button>
          } @else {
            <button
              type="button"
              class="button outline"
              [attr.aria-busy]="switching.busy()"
              (click)="switching.run(true)"
            >
              {{ t().reactivate }}
            </button>
          }
        </div>
      </div>
    }
  }

  @if (details.value()?.nurse?.active === false && details.value()?.coming?.total) {
    <a
      footer
      class="button main"
      routerLink="/coordinator/planner/cover"
      [queryParams]="{ nurseId: id() }"
      ><app-icon name="swap" /> {{ t().findCover }}</a
    >
  }
</app-page>
