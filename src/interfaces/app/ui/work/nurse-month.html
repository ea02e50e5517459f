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
    @let path = sessionPath();
    <ion-list>
      @for (session of shown.items(); track session.id) {
        @let what = (session.service | service: 'short') + ' · ' + (session.durationMin | duration);
        @let detail = session.customerName ? session.customerName + ' · ' + what : what;
        <ion-item [routerLink]="path ? [path, session.id] : null" [detail]="!!path">
          <ion-label
            >{{ session.startAt | dayTime }}
            <p>{{ detail }}</p></ion-label
          >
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
        </ion-item>
      }
    </ion-list>
    @if (sessions().length === 0) {
      <p class="muted">{{ t().noneOfThese }}</p>
    }
    <app-load-more [list]="shown" />
  </section>
}
