<app-page [heading]="names().customers" [refresh]="refresh">
  <app-search-box
    toolbar
    [instant]="!agenda.window()?.olderCustomers"
    [label]="t().search"
    [(query)]="query"
  />
  <app-segment toolbar class="fill" [label]="t().filter" [choices]="filters()" [(value)]="filter" />

  <app-agenda-gate />
  @if (agenda.state() === 'ready') {
    <ion-list>
      @for (customer of listed(); track customer.id) {
        <app-customer-row [customer]="customer" />
      }
    </ion-list>
    @if (others().length > 0) {
      <h2>{{ t().otherMatches }}</h2>
      <ion-list>
        @for (customer of others(); track customer.id) {
          <app-customer-row [customer]="customer" />
        }
      </ion-list>
    }
    @if (listed().length + others().length === 0) {
      @if (wantsOlder() && older.loading()) {
        <app-skeleton [count]="2" />
      } @else if (searching()) {
        <app-empty icon="search" tone="grey" [heading]="t().noMatch" [text]="t().noMatchHint" />
      } @else {
        <app-empty icon="people" [heading]="t().none" [text]="t().noneHint">
          <ion-button routerLink="/nurse/offers">{{ schedule().seeOffers }}</ion-button>
        </app-empty>
      }
    }
    @if (wantsOlder() && older.failure()) {
      <app-notice tone="grey" icon="offline">{{ t().olderOffline }}</app-notice>
    }
    @if (painted()) {
      <app-load-more [list]="shown.hasMore() ? shown : older" />
      <app-sync-status />
    }
  }
</app-page>
