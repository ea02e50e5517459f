import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { listCustomers } from '#types/contract/customers';
import { eraseFamily, exportFamily } from '#types/contract/privacy';
import type { Customer } from '#types/customers/customer';
import { erasureMessages } from '#shared/messages/privacy/erasure';
import { phonesOf } from '#lib/customers/identity';
import { Api } from '#services/device/api/api';
import { ApiFailure } from '#services/device/api/api-failure';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DownloadButton } from '#interfaces/app/ui/saving/download-button';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { SamePhone } from './same-phone';

@Component({
  selector: 'app-customer-privacy',
  imports: [
    DayPipe,
    DownloadButton,
    Icon,
    IonAccordion,
    IonAccordionGroup,
    IonButton,
    IonItem,
    IonLabel,
    Notice,
    SamePhone,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @if (customer().erasedAt; as erasedAt) {
      <app-notice tone="grey" icon="shield">{{ t().erased(erasedAt | day: 'date') }}</app-notice>
    } @else {
      @if (others().length > 0) {
        <app-same-phone
          [customer]="customer()"
          [others]="others()"
          (merged)="changed.emit($event)"
        />
      }
      <ion-accordion-group>
        <ion-accordion value="privacy">
          <ion-item slot="header">
            <ion-label>{{ t().heading }}</ion-label>
          </ion-item>
          <div slot="content" class="stack">
            <p class="small muted">{{ t().customer.hint }}</p>
            @if (failure(); as failure) {
              <app-notice tone="red">{{ failure }}</app-notice>
            }
            <div class="columns">
              <app-download-button [file]="page">{{ t().customer.page }}</app-download-button>
              <app-download-button [file]="download">
                {{ t().customer.export }}
              </app-download-button>
              <ion-button class="tone-red" [attr.aria-busy]="erasure.busy()" (click)="erase()">
                <ion-icon slot="start" name="trash" /> {{ t().erase }}
              </ion-button>
            </div>
          </div>
        </ion-accordion>
      </ion-accordion-group>
    }
  `,
})
export class CustomerPrivacy {
  readonly customer = input.required<Customer>();
  /** She was erased, or another record was merged into hers. */
  readonly changed = output<Customer>();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(erasureMessages);
  protected readonly failure = signal<string | undefined>(undefined);

  private readonly withPhone = injectLoader(async () => {
    const phones = phonesOf(this.customer()).filter(Boolean);
    const pages = await Promise.all(
      phones.map((phone) => this.api.call(listCustomers, { query: { phone } })),
    );
    return new Map(pages.flatMap(({ items }) => items).map((other) => [other.id, other]));
  });
  protected readonly others = computed(() =>
    [...(this.withPhone.value()?.values() ?? [])].filter(({ id }) => id !== this.customer().id),
  );

  protected readonly page = (): Promise<File> =>
    this.api.download(exportFamily, {
      params: { id: this.customer().id },
      query: { format: 'page' },
    });
  protected readonly download = (): Promise<File> =>
    this.api.download(exportFamily, { params: { id: this.customer().id } });
  protected readonly erasure = injectAction<string>(
    async (id, options) =>
      this.changed.emit(await this.api.call(eraseFamily, { params: { id } }, options)),
    (error) => {
      const isBlocked = error instanceof ApiFailure && error.code === 'wrong_status';
      this.failure.set(isBlocked ? this.t().customer.blocked : failureText(error, this.language()));
    },
  );

  protected async erase(): Promise<void> {
    const { id, motherName } = this.customer();
    const { customer, erase } = this.t();
    const others = this.others()
      .map((other) => other.motherName)
      .join(', ');
    this.failure.set(undefined);
    if (
      await this.confirm({
        heading: customer.question(motherName),
        text: [customer.warning, others && customer.othersStay(others), customer.ownSheets]
          .filter(Boolean)
          .join(' '),
        confirm: erase,
        danger: true,
      })
    ) {
      await this.erasure.run(id);
    }
  }
}
