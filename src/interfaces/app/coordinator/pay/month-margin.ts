import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { getMargin } from '#types/contract/pay';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { Api } from '#services/device/api/api';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { Figure } from '#interfaces/app/ui/work/figure';

/** The owner's month: what its completed sessions earned, and what they cost in pay. */
@Component({
  selector: 'app-month-margin',
  imports: [Figure, LoadState, MoneyPipe, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': 'margin.value()?.totals?.sessions === 0' },
  template: `
    <app-load-state [loader]="margin" [skeletons]="1" />
    @if (margin.value(); as month) {
      @let totals = month.totals;
      <!-- With no price at all, the margin would read as a loss. -->
      @let isPriced = totals.withoutPrice < totals.sessions;
      <div class="columns">
        @if (isPriced) {
          <app-figure [label]="t().earned" [value]="totals.earned | money" />
        }
        <app-figure [label]="t().cost" [value]="totals.pay | money" />
        @if (isPriced) {
          <app-figure
            [class]="totals.margin < 0 ? 'tone-red' : 'tone-teal'"
            [label]="t().margin"
            [value]="totals.margin | money"
          />
        }
      </div>
      @if (isPriced) {
        <div
          class="list scroll-x"
          role="region"
          tabindex="0"
          [attr.aria-label]="t().marginByService"
        >
          <table class="table">
            <thead>
              <tr>
                <th scope="col">{{ t().service }}</th>
                <th scope="col" class="end laptop-only">{{ t().earned }}</th>
                <th scope="col" class="end laptop-only">{{ t().cost }}</th>
                <th scope="col" class="end">{{ t().margin }}</th>
              </tr>
            </thead>
            <tbody>
              @for (row of month.services; track row.service) {
                <tr>
                  <th scope="row">
                    {{ row.service | service: 'short' }}
                    <span class="small muted">· {{ t().sessions(row.sessions) }}</span>
                  </th>
                  <td class="end laptop-only">{{ row.earned | money }}</td>
                  <td class="end laptop-only">{{ row.pay | money }}</td>
                  <td class="end strong">{{ row.margin | money }}</td>
                </tr>
              }
            </tbody>
          </table>
        </div>
      }
      <p class="small muted">
        {{ t().marginRule }}
        {{ totals.withoutPrice ? t().withoutPrice(totals.withoutPrice) : '' }}
        {{ totals.withoutRate ? t().withoutRate(totals.withoutRate) : '' }}
      </p>
    }
  `,
  styles: '.columns { --min: 12rem; } tbody th { font-weight: 400; }',
})
export class MonthMarginView {
  readonly month = input.required<string>();

  private readonly api = inject(Api);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly margin = injectLoader(() =>
    this.api.call(getMargin, { query: { month: this.month() } }),
  );
}
