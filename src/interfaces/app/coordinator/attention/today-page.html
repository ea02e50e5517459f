<app-page
  width="full"
  [heading]="clock.now() | dayTime: 'long'"
  [refresh]="roomy() ? undefined : desk"
>
  @if (roomy()) {
    <div actions class="cluster">
      <app-customer-search />
      <ng-container *ngTemplateOutlet="buttons" />
    </div>
  }

  @if (roomy()) {
    <div class="desk">
      <section aria-labelledby="attention-heading">
        <div class="spread caption">
          <h2 id="attention-heading">
            {{ t().attention }} {{ total() ? '(' + total() + ')' : '' }}
          </h2>
        </div>
        <app-outreach-counts />
        <app-attention-list />
      </section>
      <section aria-labelledby="sessions-heading">
        <div class="spread caption">
          <h2 id="sessions-heading">{{ t().sessions }}</h2>
          <app-state-counts [counts]="summary.value()?.counts" [(state)]="state" />
        </div>
        <app-closure-notices [closures]="summary.value()?.closures" />
        <app-lanes [query]="query()" [unassignedCount]="summary.value()?.unassigned" />
      </section>
    </div>
  } @else {
    <app-customer-search />
    <div class="columns"><ng-container *ngTemplateOutlet="buttons" /></div>
    <app-segment class="fill" [label]="navigation().today" [choices]="halves()" [(value)]="half" />
    @if (half() === 'attention') {
      <h2 class="visually-hidden">{{ t().attention }}</h2>
      <app-outreach-counts />
      <app-attention-list />
    } @else {
      <app-state-counts [counts]="summary.value()?.counts" [(state)]="state" />
      <app-closure-notices [closures]="summary.value()?.closures" />
      <app-session-list [query]="query()" />
    }
  }
</app-page>

<ng-template #buttons>
  <ion-button fill="outline" aria-haspopup="dialog" (click)="reportLeave()">
    <ion-icon slot="start" name="medkit" /> {{ leave().report }}
  </ion-button>
  <ion-button fill="outline" aria-haspopup="dialog" (click)="desk.refreshAfter(noteEnquiry())">
    <ion-icon slot="start" name="chat" /> {{ enquiry().add }}
  </ion-button>
  <ion-button fill="outline" routerLink="/coordinator/urgent">
    <ion-icon slot="start" name="bike" /> {{ urgent().heading }}
  </ion-button>
  <ion-button class="primary" routerLink="/coordinator/customers/new"
    ><ion-icon slot="start" name="add" /> {{ t().addCustomer }}</ion-button
  >
</ng-template>
