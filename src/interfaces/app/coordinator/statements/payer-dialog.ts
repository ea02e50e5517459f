import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listCustomers } from '#types/contract/customers';
import { checkPayer } from '#types/contract/statements';
import type { Transfer } from '#types/statements/statement';
import { statementMessages } from '#shared/messages/statements/statement';
import { Api } from '#services/device/api/api';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe } from '#interfaces/app/ui/text/term-pipes';
import { type Answer, PayerSuggestionRow } from './suggestion-row';

const MATCHES_SHOWN = 20;

/** Finds whose a transfer is, and shows what she owes before it is recorded. */
@Component({
  selector: 'app-payer-dialog',
  imports: [
    CustomerBadge,
    Dialog,
    DistrictPipe,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    LoadState,
    MoneyPipe,
    PayerSuggestionRow,
    PhonePipe,
    SearchBox,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      size="tall"
      [heading]="t().whose(transfer().amount | money)"
      [subheading]="transfer().message"
    >
      <app-search-box toolbar [label]="t().searchHint" [(query)]="typed" />
      @if (chosenId(); as id) {
        <app-load-state [loader]="checked" [skeletons]="1" />
        @if (checked.value(); as suggestion) {
          @if (suggestion.customer.id === id) {
            <app-payer-suggestion [suggestion]="suggestion" (answered)="dialog.close($event)" />
          }
        }
        <ion-button fill="clear" (click)="chosenId.set(undefined)">{{
          t().otherCustomer
        }}</ion-button>
      } @else {
        <app-load-state [loader]="matches" />
        @if (matches.value()?.items; as customers) {
          @if (customers.length > 0) {
            <ion-list>
              @for (customer of customers; track customer.id) {
                <ion-item button [detail]="true" (click)="chosenId.set(customer.id)">
                  <ion-label>
                    {{ customer.motherName }}
                    <p>{{ (customer.phone | phone) + ' · ' + (customer.district | district) }}</p>
                  </ion-label>
                  <app-customer-badge [status]="customer.status" />
                </ion-item>
              }
            </ion-list>
          } @else {
            <p class="muted" role="status">{{ t().noCustomer }}</p>
          }
        }
      }
    </app-dialog>
  `,
})
export class PayerDialog {
  readonly transfer = input.required<Transfer>();
  readonly dialog = inject<DialogRef<Answer>>(DialogRef);

  private readonly api = inject(Api);
  protected readonly t = injectMessages(statementMessages);
  protected readonly typed = signal('');
  private readonly q = computed(() => this.typed().trim());
  /** Typing again goes back to the list. */
  protected readonly chosenId = linkedSignal<string, string | undefined>({
    source: this.q,
    computation: () => undefined,
  });

  protected readonly matches = injectLoader(() =>
    this.api.call(listCustomers, { query: { q: this.q() || undefined, limit: MATCHES_SHOWN } }),
  );
  protected readonly checked = injectLoader(async () => {
    const [id, { paidOn, amount }] = [this.chosenId(), this.transfer()];
    return id
      ? this.api.call(checkPayer, { params: { id }, query: { paidOn, amount } })
      : undefined;
  });
}
