import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listCustomers } from '#types/contract/customers';
import type { Customer } from '#types/customers/customer';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { navigationMessages } from '#shared/messages/core/navigation';
import { termMessages } from '#shared/messages/core/terms';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { isCurrent, searchCustomers } from '#lib/customers/own-list';
import { customerSearchText } from '#lib/customers/search';
import { matchesSearch } from '#lib/text/search';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { inParts } from '#interfaces/app/ui/loading/in-parts';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AgendaGate } from '../agenda/agenda-gate';
import { injectAgendaRefresh } from '../agenda/records';
import { SyncStatus } from '../outbox/sync-status';
import { CustomerRow } from './customer-row';

type Filter = 'active' | 'finished';

const ROWS_AT_A_TIME = 12;
/** About what a phone shows under the search box. */
const FIRST_ROWS = 6;

@Component({
  selector: 'app-customers-page',
  imports: [
    AgendaGate,
    CustomerRow,
    EmptyState,
    IonButton,
    IonList,
    IonRouterLink,
    LoadMore,
    Notice,
    Page,
    RouterLink,
    SearchBox,
    Segment,
    Skeleton,
    SyncStatus,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './customers-page.html',
})
export class CustomersPage {
  private readonly api = inject(Api);
  private readonly terms = injectMessages(termMessages);

  protected readonly t = injectMessages(nurseCustomerMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly schedule = injectMessages(scheduleMessages);
  protected readonly agenda = inject(AgendaStore);
  protected readonly refresh = injectAgendaRefresh();
  protected readonly query = signal('');
  protected readonly filter = signal<Filter>('active');
  protected readonly painted = injectPainted(this.filter);
  protected readonly filters = computed(() =>
    choicesOf<Filter>(['active', 'finished'], this.terms().customerStatuses),
  );
  protected readonly searching = computed(() => this.query().trim() !== '');

  /** The phone keeps recent families only. Those who finished long ago come from the server. */
  protected readonly wantsOlder = computed(
    () =>
      this.agenda.window()?.olderCustomers === true &&
      (this.filter() === 'finished' || this.searching()),
  );
  protected readonly older = injectPagedList<Customer>(async (page) =>
    this.wantsOlder()
      ? this.api.call(listCustomers, { query: { q: this.query(), ...page } })
      : { items: [], nextCursor: null },
  );

  private readonly stored = computed(() => searchCustomers(this.agenda.customers(), this.query()));
  private readonly matches = computed(() => {
    const older = this.older.items().filter(({ id }) => !this.agenda.customer(id));
    return [
      ...this.stored(),
      ...older.filter((customer) => matchesSearch(customerSearchText(customer), this.query())),
    ];
  });
  /** Someone who is searched for is found under either filter, after those who pass it. */
  private readonly found = computed(() => [
    ...this.matches().filter((match) => this.passes(match)),
    ...(this.searching() ? this.matches().filter((match) => !this.passes(match)) : []),
  ]);
  protected readonly shown = inParts(this.found, ROWS_AT_A_TIME, () =>
    [this.filter(), this.query()].join(),
  );
  protected readonly listed = computed(() =>
    this.shown
      .items()
      .filter((one) => this.passes(one))
      .slice(0, this.painted() ? undefined : FIRST_ROWS),
  );
  protected readonly others = computed(() => this.shown.items().filter((one) => !this.passes(one)));

  private passes(customer: Customer): boolean {
    return isCurrent(customer) === (this.filter() === 'active');
  }
}
