<ion-card class="stack" [class.gone]="gone()">
  @if (offer().urgent) {
    <div>
      <app-badge tone="red" icon="warning">{{ t().urgent }}</app-badge>
    </div>
  }
  <div class="spread">
    <h2 class="title">{{ offer().service | service }}</h2>
    <app-badge>{{ t().sessions(offer().sessions.length) }}</app-badge>
  </div>
  <app-offer-facts [offer]="offer()" />
  @if (offer().sessions.length > 1) {
    <ion-button
      fill="clear"
      class="unfold"
      [attr.aria-expanded]="unfolded()"
      (click)="unfolded.set(!unfolded())"
    >
      {{ t().allTimes }} <ion-icon slot="end" name="down" [class.open]="unfolded()" />
    </ion-button>
  }
  @if (unfolded()) {
    <app-offer-times [offer]="offer()" />
  }
  <ion-button
    class="main"
    [class.tone-grey]="gone() || offer().fit?.clashes?.length"
    [disabled]="gone()"
    [attr.aria-busy]="busy()"
    (click)="accepted.emit()"
  >
    {{ gone() ? t().gone : t().accept }}
  </ion-button>
</ion-card>
