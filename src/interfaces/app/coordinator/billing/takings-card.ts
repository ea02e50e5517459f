import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import { getTakings } from '#types/contract/billing';
import { accountMessages } from '#shared/messages/billing/account';
import { takingsMessages } from '#shared/messages/billing/takings';
import { Api } from '#services/device/api/api';
import { BillingStore } from '#services/device/billing/billing-store';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-takings-card',
  host: { '[hidden]': '!inUse()' },
  imports: [DownloadButton, IonCard, LoadState, MoneyPipe, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (inUse()) {
      <ion-card class="stack" role="region" [attr.aria-label]="t().heading">
        <h2>{{ t().heading }}</h2>
        <app-load-state [loader]="takings" [skeletons]="1" />
        @if (takings.value(); as value) {
          @if (value.byService.length === 0) {
            <p class="muted">{{ t().nothing }}</p>
          } @else {
            <div>
              <p class="title strong numeric">{{ t().net }} {{ value.total.net | money }}</p>
              <p class="small muted numeric">
                {{ t().received }} {{ value.total.received | money }} · {{ t().refunded }}
                {{ value.total.refunded | money }}
              </p>
            </div>
            <div class="facts">
              <div class="stack tight">
                <h3>{{ t().byMethod }}</h3>
                @for (line of value.byMethod; track line.method) {
                  <p class="spread">
                    {{ account().methods[line.method] }}
                    <span class="numeric">{{ line.net | money }}</span>
                  </p>
                }
              </div>
              <div class="stack tight">
                <h3>{{ t().byService }}</h3>
                @for (line of value.byService; track line.service) {
                  <p class="spread">
                    {{ line.service | service: 'short' }}
                    <span class="numeric">{{ line.net | money }}</span>
                  </p>
                }
              </div>
            </div>
            <app-download-button [file]="file">{{ t().download }}</app-download-button>
          }
        }
      </ion-card>
    }
  `,
  styles: '.facts { gap: 16px 40px; }',
})
export class TakingsCard {
  readonly month = input.required<string>();

  private readonly api = inject(Api);
  private readonly language = injectLanguage();
  protected readonly inUse = inject(BillingStore).inUse;
  protected readonly t = injectMessages(takingsMessages);
  protected readonly account = injectMessages(accountMessages);
  protected readonly takings = injectLoader(async () =>
    this.inUse() ? this.api.call(getTakings, { query: { month: this.month() } }) : null,
  );
  protected readonly file = (): Promise<File> =>
    this.api.download(getTakings, {
      query: { month: this.month(), format: 'xlsx', language: this.language() },
    });
}
