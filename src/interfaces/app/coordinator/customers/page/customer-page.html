@let loaded = family.value();

<app-page width="wide" back="/coordinator/customers" [heading]="heading()" [refresh]="family">
  @if (loaded && !loaded.customer.erasedAt) {
    <a actions class="button" [routerLink]="['/coordinator/customers', id(), 'edit']">
      <app-icon name="edit" /> {{ actions().edit }}
    </a>
  }
  <app-load-state [loader]="family" />
  @if (loaded) {
    @let customer = loaded.customer;
    <div class="panes">
      <div class="stack">
        <app-customer-alerts [customer]="customer" (acknowledged)="family.reload()" />
        <app-customer-summary [customer]="customer" />
        <app-offer-notice [family]="loaded" (changed)="family.reload()" />
        <app-customer-visits [family]="loaded" (changed)="family.reload()" />
      </div>
      <div class="stack">
        @if (!customer.erasedAt) {
          <app-customer-details [customer]="customer" />
          @if (customer.visitsDone > 0) {
            <app-growth [family]="customer" [sessions]="loaded.sessions" />
          }
        }
        <app-customer-history [family]="loaded" />
        <app-family-privacy [customer]="customer" (erased)="family.reload()" />
        @if (!customer.erasedAt && (customer.status === 'open' || customer.status === 'active')) {
          <button
            type="button"
            class="button outline tone-red"
            [attr.aria-busy]="cancelling.busy()"
            (click)="cancel(loaded)"
          >
            <app-icon name="close" /> {{ t().cancel }}
          </button>
        }
      </div>
    </div>
  }
</app-page>
