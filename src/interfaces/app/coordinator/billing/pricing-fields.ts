import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, FormGroup, NonNullableFormBuilder } from '@angular/forms';
import { IonAccordion } from '@ionic/angular/ion-accordion';
import { IonAccordionGroup } from '@ionic/angular/ion-accordion-group';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { type PaymentMethod, paymentMethods } from '#types/billing/account';
import type { Quote } from '#types/billing/price';
import { accountMessages } from '#shared/messages/billing/account';
import { quoteMessages } from '#shared/messages/billing/desk';
import type { TypedPricing } from '#lib/billing/typed-pricing';
import { BillingStore } from '#services/device/billing/billing-store';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

export type PricingControls = FormGroup<{
  [Key in keyof TypedPricing]: FormControl<TypedPricing[Key]>;
}>;

export function injectPricingControls(): PricingControls {
  const builder = inject(NonNullableFormBuilder);
  return builder.group({
    price: '',
    direction: builder.control<TypedPricing['direction']>('discount'),
    adjustment: '',
    reason: '',
    deposit: '',
    method: builder.control<PaymentMethod>('transfer'),
  });
}

/** A booking's price, discount and deposit, folded away until they are needed. */
@Component({
  selector: 'app-pricing-fields',
  host: { '[hidden]': '!inUse()' },
  imports: [AmountField, ChipsField, IonAccordion, IonAccordionGroup, IonItem, IonLabel, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (inUse()) {
      @let fields = control().controls;
      <ion-accordion-group>
        <ion-accordion value="pricing">
          <ion-item slot="header"
            ><ion-label>{{ t().more }}</ion-label></ion-item
          >
          <div slot="content" class="stack">
            @if (!priced() || typed().price) {
              <app-amount-field
                optional
                [control]="fields.price"
                [label]="t().price"
                [hint]="extending() ? t().sameUnit : undefined"
              />
            }
            @if (priced()) {
              <app-chips-field
                [control]="fields.direction"
                [label]="t().direction"
                [choices]="directions()"
              />
              <app-amount-field
                optional
                [control]="fields.adjustment"
                [label]="t().directions[typed().direction]"
                [hint]="t().adjustmentHint"
                [errors]="{ out_of_range: t().overPrice }"
              />
              @if (typed().adjustment) {
                <app-text-field [control]="fields.reason" [label]="account().reason" />
              }
            }
            <app-amount-field optional [control]="fields.deposit" [label]="t().deposit" />
            @if (typed().deposit) {
              <app-chips-field
                [control]="fields.method"
                [label]="account().method"
                [choices]="methods()"
              />
            }
          </div>
        </ion-accordion>
      </ion-accordion-group>
    }
  `,
})
export class PricingFields {
  readonly control = input.required<PricingControls>();
  /** The control's value, as the form's signal has it. */
  readonly typed = input.required<TypedPricing>();
  readonly quote = input.required<Quote | null>();
  readonly extending = input(false);

  protected readonly inUse = inject(BillingStore).inUse;
  protected readonly t = injectMessages(quoteMessages);
  protected readonly account = injectMessages(accountMessages);
  protected readonly priced = computed(() => Boolean(this.quote()?.prices.length));
  protected readonly directions = computed(() =>
    choicesOf(['discount', 'surcharge'] as const, this.t().directions),
  );
  protected readonly methods = computed(() => choicesOf(paymentMethods, this.account().methods));
}
