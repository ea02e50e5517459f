import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Customer } from '#types/customers/customer';
import { termMessages } from '#shared/messages/core/terms';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { nextSession } from '#lib/agenda/next-session';
import { describeBabies } from '#lib/care/describe';
import { babiesInCare } from '#lib/care/subjects';
import { isCurrent } from '#lib/customers/own-list';
import { districtName } from '#lib/places/district-name';
import { formatClock, formatNearDay } from '#lib/text/format/dates';
import { Account } from '#services/device/accounts/account';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-customer-row',
  imports: [CustomerBadge, Disc, IonItem, IonLabel, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let record = customer();
    <ion-item [routerLink]="['/nurse/customers', record.id]" [detail]="true"
      ><app-disc
        slot="start"
        [name]="record.motherName"
        [tone]="isCurrent(record) ? 'teal' : 'grey'" /><ion-label
        >{{ record.motherName }}
        <p>{{ detail() }}</p>

        @if (isCurrent(record)) {
          <span class="small spread">
            <span class="toned">{{ next() }}</span>
            <span class="muted numeric">{{ t().done(record.visitsDone, record.visitsTotal) }}</span>
          </span>
        } @else {
          <app-customer-badge class="status" [status]="record.status" />
        }</ion-label
    ></ion-item>
  `,
  styles: '.status { margin-top: 2px; } .spread { font-weight: 400; }',
})
export class CustomerRow {
  readonly customer = input.required<Customer>();

  private readonly agenda = inject(AgendaStore);
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();
  private readonly terms = injectMessages(termMessages);

  protected readonly t = injectMessages(nurseCustomerMessages);
  protected readonly isCurrent = isCurrent;
  protected readonly next = computed(() => {
    const sessions = this.agenda.sessionsOf(this.customer().id);
    const hers = sessions.filter(({ nurseId }) => nurseId === this.account.id());
    const startAt = nextSession(hers, this.clock.now())?.startAt;
    if (!startAt) return '';
    return `${formatNearDay(startAt, this.clock.today(), this.language())} · ${formatClock(startAt)}`;
  });
  protected readonly detail = computed(() => {
    const [customer, language] = [this.customer(), this.language()];
    const babies = describeBabies(babiesInCare(customer), this.clock.today(), language);
    const service = this.terms().shortServices[customer.service];
    return `${babies || service} · ${districtName(customer.district, language)}`;
  });
}
