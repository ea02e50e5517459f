<app-page width="wide" [heading]="t().heading" [refresh]="customers">
  <ion-button actions fill="outline" class="laptop-only" routerLink="/coordinator/imports">
    <ion-icon slot="start" name="cloud-upload" /> {{ t().import }}
  </ion-button>
  <ion-button actions class="primary" routerLink="/coordinator/customers/new">
    <ion-icon slot="start" name="add" /> {{ t().add }}
  </ion-button>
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
      <ion-button (click)="show('', null)">{{ t().showAll }}</ion-button>
    </app-empty>
  } @else if (customers.empty()) {
    <app-empty icon="people" [heading]="t().empty" [text]="t().emptyHint">
      <ion-button routerLink="/coordinator/imports">{{ t().import }}</ion-button>
    </app-empty>
  }
  <ion-list>
    @for (customer of customers.items(); track customer.id) {
      <app-customer-row [customer]="customer" />
    }
  </ion-list>
  <app-load-more [list]="customers" />
</app-page>
