<app-load-state [loader]="leave" [skeletons]="1" />
@if (leave.value(); as items) {
  @for (days of items; track days.id) {
    <ion-card class="stack">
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
        <ion-button class="tone-grey" (click)="takeBack(days)">
          {{ t().takeBack }}
        </ion-button>
        @if (days.affectedVisits && nurse()) {
          <ion-button (click)="cover(days)">{{ t().findCover }}</ion-button>
        } @else if (days.affectedVisits) {
          <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>
        }
      </div>
    </ion-card>
  } @empty {
    @if (nurse()) {
      <p class="muted">{{ t().none }}</p>
    } @else {
      <app-empty icon="calendar" [heading]="t().none" [text]="t().noneHint" />
    }
  }
}
