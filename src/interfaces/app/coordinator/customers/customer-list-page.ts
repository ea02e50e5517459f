import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { ActivatedRoute, Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listCustomers } from '#types/contract/customers';
import { CustomerStatus, customerStatuses } from '#types/customers/customer';
import { limits } from '#shared/limits';
import { actionMessages } from '#shared/messages/core/actions';
import { termMessages } from '#shared/messages/core/terms';
import { customerListMessages } from '#shared/messages/customers/page';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { CustomerRow } from './customer-row';

/** The search and the filter live in the address, so Back, reload and links keep them. */
@Component({
  selector: 'app-customer-list-page',
  imports: [
    CustomerRow,
    EmptyState,
    Icon,
    IonButton,
    IonList,
    IonRouterLink,
    LoadMore,
    LoadState,
    Page,
    RouterLink,
    SearchBox,
    Segment,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './customer-list-page.html',
  styles: 'app-search-box { flex: 1 1 18rem; }',
})
export class CustomerListPage {
  readonly q = input<string>();
  readonly status = input<string>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  private readonly route = inject(ActivatedRoute);
  private readonly terms = injectMessages(termMessages);
  private readonly actions = injectMessages(actionMessages);
  protected readonly t = injectMessages(customerListMessages);

  protected readonly query = computed(() => String(this.q() ?? '').slice(0, limits.nameLength));
  protected readonly filter = computed(() => CustomerStatus.safeParse(this.status()).data ?? null);
  protected readonly filters = computed(() => [
    { value: null, label: this.actions().all },
    ...choicesOf(customerStatuses, this.terms().customerStatuses),
  ]);
  protected readonly customers = injectPagedList((page) =>
    this.api.call(listCustomers, {
      query: { q: this.query(), status: this.filter() ?? undefined, ...page },
    }),
  );

  protected show(q: string, status: CustomerStatus | null): void {
    void this.router.navigate([], {
      relativeTo: this.route,
      queryParams: { q: q || null, status },
      replaceUrl: true,
    });
  }
}
