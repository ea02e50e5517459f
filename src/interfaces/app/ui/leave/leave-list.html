<app-load-state [loader]="leave" [skeletons]="1" />
@if (leave.value(); as items) {
  @for (days of items; track days.id) {
    <div class="card stack">
      <div class="top">
        <app-disc
          [icon]="days.kind === 'sick' ? 'medkit' : 'home'"
          [tone]="days.affectedVisits ? 'amber' : 'grey'"
        />
        <div class="stack tight grow">
          <p class="strong">{{ days | days }}</p>
          <p class="small muted">{{ t().kinds[days.kind] }} · {{ t().days(dayCount(days)) }}</p>
          @if (days.note) {
            <p class="small typed">{{ days.note }}</p>
          }
          @if (days.affectedVisits) {
            <app-badge tone="amber" icon="hourglass">{{
              t().uncovered(days.affectedVisits)
            }}</app-badge>
          }
        </div>
      </div>
      @if (days.affectedVisits && !nurse()) {
        <p class="small muted">{{ t().stillHers }}</p>
      }
      <div class="columns">
        <button type="button" class="button tone-grey" (click)="takeBack(days)">
          {{ t().takeBack }}
        </button>
        @if (days.affectedVisits && nurse()) {
          <button type="button" class="button" (click)="cover(days)">{{ t().findCover }}</button>
        } @else if (days.affectedVisits) {
          <a class="button" [appCall]="officePhone()">{{ actions().callOffice }}</a>
        }
      </div>
    </div>
  } @empty {
    @if (nurse()) {
      <p class="muted">{{ t().none }}</p>
    } @else {
      <app-empty icon="calendar" [heading]="t().none" [text]="t().noneHint" />
    }
  }
}
