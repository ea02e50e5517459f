import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { BabyRecord, Customer } from '#types/customers/customer';
import { findingMessages } from '#shared/messages/care/findings';
import { customerFormMessages } from '#shared/messages/customers/form';
import { changedFieldMessages, valueMessages } from '#shared/messages/customers/history';
import { customerPageMessages } from '#shared/messages/customers/page';
import { describeAge, describeBaby } from '#lib/care/describe';
import { babiesInCare, babyNamesOf } from '#lib/care/subjects';
import { isAdultCare } from '#lib/customers/babies';
import { formatPoint } from '#lib/customers/map-link';
import { formatDay } from '#lib/text/format/dates';
import { formatNumber } from '#lib/text/format/numbers';
import { Clock } from '#services/device/core/clock';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-customer-details',
  imports: [IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack">
      <h2>{{ t().details }}</h2>
      <dl class="facts">
        @for (fact of facts(); track $index) {
          <div>
            <dt>{{ fact.name }}</dt>
            <dd class="typed">{{ fact.text }}</dd>
          </div>
        }
      </dl>
    </ion-card>
  `,
})
export class CustomerDetails {
  readonly customer = input.required<Customer>();

  private readonly today = inject(Clock).today;
  private readonly language = injectLanguage();
  private readonly names = injectMessages(changedFieldMessages);
  private readonly formWords = injectMessages(customerFormMessages);
  protected readonly t = injectMessages(customerPageMessages);

  protected readonly facts = computed(() => {
    const [customer, names, language] = [this.customer(), this.names(), this.language()];
    const { service, notes, offerNote, consentAt, lat, lng } = customer;
    const consentDay = consentAt && formatDay(consentAt, language, 'date');
    return [
      ...babiesInCare(customer).map((baby, index) => ({
        name: describeBaby(babyNamesOf(customer), index, language),
        text:
          this.describe(baby) ||
          ((baby.babyName ?? customer.otherBabies[0]) && this.t().nothingKnown),
      })),
      { name: isAdultCare(service) ? this.formWords().careNotes : names.notes, text: notes },
      { name: names.offerNote, text: offerNote },
      { name: names.landmark, text: customer.landmark },
      {
        name: this.formWords().mapLink,
        text: lat !== null && lng !== null && formatPoint({ lat, lng }),
      },
      {
        name: names.consent,
        text: consentDay ? this.t().consented(consentDay) : this.t().noConsent,
      },
    ].filter((fact) => fact.text);
  });

  /** "Bé gái · 9 ngày tuổi · sinh 27/12/2026 · 3.100 g" */
  private describe({ babySex, babyBirthDate, birthWeightG, babyAway }: BabyRecord): string {
    const [language, today] = [this.language(), this.today()];
    const isExpected =
      !!babyBirthDate && (babyBirthDate > today || babyBirthDate === this.customer().dueDate);
    const birth = isExpected ? this.t().due : this.t().born;
    return [
      babySex && valueMessages[language].sexes[babySex],
      babyAway
        ? findingMessages[language].away[babyAway]
        : !isExpected && describeAge(babyBirthDate, today, language),
      babyBirthDate && birth(formatDay(babyBirthDate, language, 'date')),
      birthWeightG && `${formatNumber(birthWeightG, language)}\u00a0g`,
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
