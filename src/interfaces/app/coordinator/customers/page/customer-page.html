@let loaded = schedule.value();

<app-page width="wide" back="/coordinator/customers" [heading]="heading()" [refresh]="schedule">
  @if (loaded && !loaded.customer.erasedAt) {
    <ion-button actions [routerLink]="['/coordinator/customers', id(), 'edit']">
      <ion-icon slot="start" name="edit" /> {{ actions().edit }}
    </ion-button>
  }
  <app-load-state [loader]="schedule" />
  @if (loaded) {
    @let customer = loaded.customer;
    <div class="panes">
      <div class="stack">
        <app-customer-alerts [customer]="customer" (acknowledged)="schedule.reload()" />
        <app-customer-summary [customer]="customer" />
        <app-account-card [schedule]="loaded" (changed)="schedule.reload()" />
        <app-customer-outreach [schedule]="loaded" (changed)="schedule.reload()" />
        <app-offer-notice [schedule]="loaded" (changed)="schedule.reload()" />
        <app-customer-packages [schedule]="loaded" (changed)="schedule.reload()" />
        <app-course-summaries [schedule]="loaded" />
        <app-customer-sessions [schedule]="loaded" (changed)="schedule.reload()" />
      </div>
      <div class="stack">
        @if (!customer.erasedAt) {
          <app-customer-details [customer]="customer" />
          <app-customer-nurses [schedule]="loaded" (changed)="schedule.reload()" />
          <app-office-log kind="customer" [subjectId]="customer.id" [name]="customer.motherName" />
          @if (customer.visitsDone > 0) {
            <app-growth [customer]="customer" [sessions]="loaded.sessions" />
          }
        }
        <app-customer-history [schedule]="loaded" />
        <app-customer-privacy [customer]="customer" (changed)="schedule.reload()" />
        @if (!customer.erasedAt && (customer.status === 'open' || customer.status === 'active')) {
          <ion-button
            fill="outline"
            class="tone-red"
            [attr.aria-busy]="cancelling.busy()"
            (click)="cancel(loaded)"
          >
            <ion-icon slot="start" name="close" /> {{ t().cancel }}
          </ion-button>
        }
      </div>
    </div>
  }
</app-page>
