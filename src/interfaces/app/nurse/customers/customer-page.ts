import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { BabyRecord } from '#types/customers/customer';
import { findingMessages } from '#shared/messages/care/findings';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { sessionMessages } from '#shared/messages/sessions/own';
import { describeAge, describeBaby } from '#lib/care/describe';
import { babiesInCare, babyNamesOf } from '#lib/care/subjects';
import { isCurrent } from '#lib/customers/own-list';
import { formatDay } from '#lib/text/format/dates';
import { formatNumber } from '#lib/text/format/numbers';
import { Account } from '#services/device/accounts/account';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { AlertNotice } from '#interfaces/app/ui/care/alert-notice';
import { AnsweredAlerts } from '#interfaces/app/ui/care/answered-alerts';
import { Growth } from '#interfaces/app/ui/care/growth/growth';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { AgendaGate } from '../agenda/agenda-gate';
import { injectAgendaRefresh, injectCustomer } from '../agenda/records';
import { ContactButtons } from '../sessions/contact-buttons';
import { CustomerSessions } from './customer-sessions';

@Component({
  selector: 'app-customer-page',
  imports: [
    AddressPipe,
    AgendaGate,
    AlertNotice,
    AnsweredAlerts,
    ContactButtons,
    CustomerBadge,
    CustomerSessions,
    Growth,
    IconLine,
    IonCard,
    LoadState,
    Notice,
    Page,
    PhonePipe,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './customer-page.html',
})
export class CustomerPage {
  readonly id = input.required<string>();

  private readonly account = inject(Account);
  private readonly today = inject(Clock).today;
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(nurseCustomerMessages);
  protected readonly painted = injectPainted();
  protected readonly sessionWords = injectMessages(sessionMessages);
  protected readonly agenda = inject(AgendaStore);
  protected readonly refresh = injectAgendaRefresh();
  protected readonly isCurrent = isCurrent;
  protected readonly serviceIcon = serviceIcon;
  protected readonly found = injectCustomer(this.id);
  protected readonly customer = computed(() => this.found.value()?.customer);
  protected readonly babyNames = computed(() => babyNamesOf(this.customer()));
  protected readonly mainNurse = computed(() =>
    this.customer()?.nurseId === this.account.id() ? null : this.customer()?.nurseName,
  );
  protected readonly openAlerts = computed(() =>
    this.found.value()?.alerts.filter((alert) => !alert.acknowledgedAt),
  );
  protected readonly babies = computed(() =>
    babiesInCare(this.customer())
      .map((baby, index) => ({
        baby,
        name: describeBaby(this.babyNames(), index, this.language()),
      }))
      .map(({ baby, name }) => ({ name, facts: this.factsOf(baby), isNamed: !!baby.babyName }))
      .filter(({ facts, isNamed }) => facts || isNamed),
  );

  private factsOf({ babyBirthDate, babySex, birthWeightG, babyAway }: BabyRecord): string {
    const [t, language] = [this.t(), this.language()];
    return [
      babyAway
        ? findingMessages[language].away[babyAway]
        : describeAge(babyBirthDate, this.today(), language),
      babySex && t.sexes[babySex],
      babyBirthDate && t.born(formatDay(babyBirthDate, language, 'date')),
      birthWeightG && t.birthWeight(formatNumber(birthWeightG, language)),
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
