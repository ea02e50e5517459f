<app-page width="full" [heading]="heading()" [refresh]="roomy() ? undefined : desk">
  @if (roomy()) {
    <app-day-stepper
      actions
      [day]="day()"
      [step]="view() === 'week' ? 'week' : 'day'"
      (dayChange)="show('day', $event)"
    />
  }
  <app-segment
    actions
    [label]="t().view"
    [choices]="views()"
    [value]="view()"
    (valueChange)="show('view', $event)"
  />
  @if (roomy()) {
    <ion-button actions fill="clear" routerLink="/coordinator/closures">
      <ion-icon slot="start" name="office" /> {{ closures().closures }}
    </ion-button>
  }

  <div class="stack" [class.filling]="showsLanes()" [class.listing]="!showsLanes()">
    @if (!roomy()) {
      <app-day-stepper
        [day]="day()"
        [step]="view() === 'week' ? 'week' : 'day'"
        (dayChange)="show('day', $event)"
      />
    }
    <div class="controls">
      <app-calendar-filters [filter]="query()" (changed)="show($event[0], $event[1])" />
      <app-state-counts
        [counts]="summary.value()?.counts"
        [state]="query().state"
        (stateChange)="show('state', $event)"
      />
    </div>
    <app-closure-notices [closures]="summary.value()?.closures" />
    @if (showsLanes()) {
      <app-lanes [query]="query()" [unassignedCount]="summary.value()?.unassigned" />
    } @else {
      <app-session-list [query]="query()" />
    }
  </div>
</app-page>
