@if (lanes.failure()) {
  <app-load-state [loader]="lanes" />
} @else if (unassigned.failure()) {
  <app-load-state [loader]="unassigned" />
}
<div
  #scroller
  class="scroller"
  role="region"
  tabindex="0"
  [class.week]="isWeek()"
  [class.dense]="dense()"
  [class.alone]="alone()"
  [attr.aria-label]="t().lanes"
  [attr.aria-busy]="!lanes.value()"
  [style.--row.rem]="rowRem()"
  [style.--hour.px]="hourWidth()"
  [style.--now]="nowHour()"
  (scroll)="measure()"
  (pointerenter)="pointedAt.set(true)"
  (pointerleave)="pointedAt.set(false)"
  (focusin)="focused.set(true)"
  (focusout)="focused.set(false)"
>
  <div class="sheet">
    <div class="top">
      <div #header class="row header">
        <div #corner class="name"></div>
        <app-lanes-header [days]="days()" />
      </div>
      @if (unassigned.value(); as sessions) {
        <div class="row unassigned" role="group" [attr.aria-label]="t().noNurse">
          <a
            class="name pressable"
            routerLink="/coordinator/calendar"
            [queryParams]="unassignedAddress()"
          >
            <span class="strong">{{ t().noNurse }}</span>
            @if (unassignedCount(); as count) {
              <span class="muted">{{ t().sessions(count) }}</span>
            }
          </a>
          <ng-container *ngTemplateOutlet="cells; context: { lane: null, sessions }" />
        </div>
      }
    </div>

    <!-- Not custom properties: those are inherited, and would restyle every block at each scroll. -->
    <div
      class="rows"
      [style.padding-top.rem]="(rows()[0]?.index ?? 0) * rowRem()"
      [style.min-height.rem]="total() * rowRem()"
    >
      @for (row of rows(); track row.index) {
        @if (row.lane; as lane) {
          <div
            class="row"
            role="group"
            [class.absent]="row.absence"
            [attr.aria-label]="names.full(lane.nurse.id, lane.nurse.fullName)"
          >
            <!-- eslint-disable-next-line no-restricted-syntax -- the lanes are our own, and too many for Ionic's -->
            <button
              type="button"
              class="name pressable"
              aria-haspopup="dialog"
              [title]="lane.nurse.fullName"
              (click)="openNurse(lane, firstDay())"
            >
              <span>{{ names.short(lane.nurse.id, lane.nurse.fullName) }}</span>
              @if (row.absence) {
                <span class="absence">{{ row.absence }}</span>
              }
            </button>
            <ng-container *ngTemplateOutlet="cells; context: { lane, sessions: lane.visits }" />
          </div>
        } @else {
          <div class="row"><div class="name waiting"></div></div>
        }
      }
    </div>
  </div>
  @if (empty()) {
    <app-empty
      class="note"
      icon="calendar"
      [heading]="t().noSessions"
      [text]="filtered() ? t().noMatchHint : t().noSessionsHint"
    />
  } @else if (!lanes.value() && !lanes.failure()) {
    <div class="note stack"><app-load-state [loader]="lanes" /></div>
  }
</div>

<ng-template #cells let-lane="lane" let-sessions="sessions">
  @if (isWeek()) {
    @for (day of days(); track $index) {
      <app-week-cell
        [day]="day"
        [lane]="lane"
        [sessions]="sessions"
        [lines]="dense() ? 2 : 3"
        [roomy]="alone()"
      />
    }
  } @else {
    <app-day-lane
      [class.grows]="!lane"
      [day]="firstDay()"
      [lane]="lane"
      [sessions]="sessions"
      [mostTracks]="alone() ? 30 : !dense() ? 3 : lane ? 1 : 2"
    />
  }
</ng-template>
