<div class="spread">
  <h2 class="title">{{ offer().service | service }}</h2>
  <app-badge>{{ t().sessions(offer().sessions.length) }}</app-badge>
</div>
@if (otherServices().length > 0) {
  <app-icon-line icon="add">{{ t().with(otherServices() | service) }}</app-icon-line>
}
<app-icon-line icon="location">{{ offer().district | district }}</app-icon-line>
<app-icon-line icon="calendar">
  {{ when() }}
  <div class="small muted">{{ length() }}</div>
</app-icon-line>
@if (offer().offerNote) {
  <p class="muted typed">{{ offer().offerNote }}</p>
}
@if (offer().fit; as fit) {
  <app-offer-fit [fit]="fit" />
}
@if (offer().sessions.length > 1) {
  <button
    type="button"
    class="button plain unfold"
    [attr.aria-expanded]="unfolded()"
    (click)="unfolded.set(!unfolded())"
  >
    {{ t().allTimes }} <app-icon name="down" [class.open]="unfolded()" />
  </button>
}
@if (unfolded()) {
  <app-offer-times [offer]="offer()" />
}
<button
  type="button"
  class="button main"
  [class.tone-grey]="offer().fit?.clashes?.length"
  [attr.aria-busy]="busy()"
  (click)="accepted.emit()"
>
  {{ t().accept }}
</button>
