<div class="spread">
  <h2>{{ t().heading }}</h2>
  <ion-button (click)="add()"><ion-icon slot="start" name="add" /> {{ t().add }}</ion-button>
</div>
<app-load-state [loader]="entries" [skeletons]="1" />
@if (entries.empty()) {
  <p class="small muted">{{ t().privacy }}</p>
} @else if (entries.items().length > 0) {
  <div class="list" role="list">
    @for (entry of entries.items(); track entry.id) {
      <div class="entry" role="listitem">
        <div class="grow stack tight">
          <p class="typed">{{ entry.text }}</p>
          <p class="cluster tight small muted">
            {{ entry.createdAt | dayTime }} · {{ entry.authorName ?? t().formerColleague }}
            @if (entry.followedUpAt) {
              <app-badge tone="green" icon="check">{{ t().followedUp }}</app-badge>
            } @else if (entry.followUpOn; as day) {
              <app-badge tone="amber" icon="bell">{{ t().due(day | day) }}</app-badge>
            }
          </p>
        </div>
        <ion-button fill="clear" [attr.aria-label]="t().options" (click)="offerActions(entry)">
          <ion-icon slot="icon-only" name="more" />
        </ion-button>
      </div>
    }
  </div>
  <app-load-more [list]="entries" />
}
