import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonCard } from '@ionic/angular/ion-card';
import { listOutreach } from '#types/contract/outreach';
import { OutreachList, outreachLists } from '#types/outreach/outreach';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { Api } from '#services/device/api/api';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe } from '#interfaces/app/ui/text/term-pipes';
import { OutreachNotices } from './outreach-notices';

/** The customers who are to be told of a change, whose package is ending, or who are expecting. */
@Component({
  selector: 'app-outreach-page',
  imports: [
    CallButton,
    DistrictPipe,
    EmptyState,
    IonCard,
    LoadMore,
    LoadState,
    OutreachNotices,
    Page,
    PhonePipe,
    RouterLink,
    Segment,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/today" width="wide" [heading]="t().heading" [refresh]="customers">
      <app-segment
        toolbar
        [label]="t().heading"
        [choices]="choices()"
        [value]="shown()"
        (valueChange)="show($event)"
      />
      <app-load-state [loader]="customers" [skeletons]="3" />
      @if (customers.empty()) {
        <app-empty icon="check-circle" [heading]="t().none[shown()]" [text]="t().hints[shown()]" />
      }
      <div class="card-grid">
        @for (outreach of customers.items(); track outreach.customer.id) {
          @let customer = outreach.customer;
          <ion-card class="stack" role="article" [attr.aria-label]="customer.motherName">
            <div class="spread">
              <div>
                <h2>
                  <a [routerLink]="['/coordinator/customers', customer.id]">{{
                    customer.motherName
                  }}</a>
                </h2>
                <p class="small muted">{{ customer.district | district }}</p>
              </div>
              <app-call-button class="numeric" [phone]="customer.phone">
                {{ customer.phone | phone }}
              </app-call-button>
            </div>
            <app-outreach-notices
              [outreach]="outreach"
              [only]="shown()"
              (changed)="customers.reload()"
            />
          </ion-card>
        }
      </div>
      <app-load-more [list]="customers" />
    </app-page>
  `,
})
export class OutreachPage {
  readonly list = input<string>();

  private readonly api = inject(Api);
  private readonly router = inject(Router);
  protected readonly t = injectMessages(outreachMessages);
  protected readonly choices = computed(() => choicesOf(outreachLists, this.t().lists));
  protected readonly shown = computed(() => OutreachList.safeParse(this.list()).data ?? 'untold');
  protected readonly customers = injectPagedList((page) =>
    this.api.call(listOutreach, { query: { ...page, list: this.shown() } }),
  );

  protected show(list: OutreachList): void {
    void this.router.navigate([], { queryParams: { list }, replaceUrl: true });
  }
}
