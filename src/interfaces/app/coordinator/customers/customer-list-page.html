<app-page width="wide" [heading]="t().heading" [refresh]="customers">
  <a actions class="button outline laptop-only" routerLink="/coordinator/imports">
    <app-icon name="cloud-upload" /> {{ t().import }}
  </a>
  <a actions class="button primary" routerLink="/coordinator/customers/new">
    <app-icon name="add" /> {{ t().add }}
  </a>
  <div toolbar class="cluster">
    <app-search-box [label]="t().search" [query]="query()" (queryChange)="show($event, filter())" />
    <app-segment
      [label]="t().status"
      [choices]="filters()"
      [value]="filter()"
      (valueChange)="show(query(), $event)"
    />
  </div>

  <app-load-state [loader]="customers" [skeletons]="6" />
  @if (customers.empty() && (query() || filter())) {
    <app-empty icon="search" tone="grey" [heading]="t().noMatch" [text]="t().noMatchHint">
      <button type="button" class="button" (click)="show('', null)">{{ t().showAll }}</button>
    </app-empty>
  } @else if (customers.empty()) {
    <app-empty icon="people" [heading]="t().empty" [text]="t().emptyHint">
      <a class="button" routerLink="/coordinator/imports">{{ t().import }}</a>
    </app-empty>
  }
  <div class="list">
    @for (customer of customers.items(); track customer.id) {
      <app-customer-row [customer]="customer" />
    }
  </div>
  <app-load-more [list]="customers" />
</app-page>
