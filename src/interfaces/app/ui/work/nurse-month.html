@if (work().sessions.length === 0) {
  <app-empty icon="calendar" [heading]="t().empty" [text]="t().emptyText" />
} @else {
  <app-work-totals [totals]="work().totals" />
  <app-service-work [services]="work().services" />
  <section class="stack">
    <div class="spread" style="row-gap: 8px">
      <h2>{{ t().eachSession }}</h2>
      <app-segment [label]="t().which" [choices]="choices()" [(value)]="group" />
    </div>
    <div class="list">
      @for (session of sessions().slice(0, shown()); track session.id) {
        @let what = (session.service | service: 'short') + ' · ' + (session.durationMin | duration);
        @let detail = session.customerName ? session.customerName + ' · ' + what : what;
        <ng-template #marks>
          @if (session.holiday) {
            <app-badge tone="teal">{{ t().holidayMark }}</app-badge>
          }
          @if (session.lateMin) {
            <app-badge tone="amber" icon="time">{{
              t().lateBy(session.lateMin | duration)
            }}</app-badge>
          }
          @if (session.lateSynced) {
            <app-badge tone="amber" icon="cloud-upload">{{ t().lateSynced }}</app-badge>
          }
          @if (session.status !== 'completed') {
            <app-session-badge [status]="session.status" />
          }
        </ng-template>
        @if (sessionPath(); as path) {
          <a
            appRow
            [routerLink]="[path, session.id]"
            [heading]="session.startAt | dayTime"
            [detail]="detail"
          >
            <span end class="cluster"><ng-container [ngTemplateOutlet]="marks" /></span>
          </a>
        } @else {
          <app-row [heading]="session.startAt | dayTime" [detail]="detail">
            <span end class="cluster"><ng-container [ngTemplateOutlet]="marks" /></span>
          </app-row>
        }
      }
    </div>
    @if (sessions().length === 0) {
      <p class="muted">{{ t().noneOfThese }}</p>
    } @else if (sessions().length > shown()) {
      <button type="button" class="button" (click)="showMore()">{{ actions().showMore }}</button>
    }
  </section>
}
