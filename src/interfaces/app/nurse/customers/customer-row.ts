import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Row } from '#interfaces/app/ui/parts/row';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { describeBabies } from '#lib/care/describe';
import { babiesInCare } from '#lib/care/subjects';
import { isCurrent } from '#lib/customers/own-list';
import { formatClock, formatNearDay } from '#lib/text/format/dates';
import { districtName } from '#lib/places/district-name';
import { nextVisit } from '#lib/agenda/schedule/next-visit';
import { Account } from '#services/device/account/account';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/clock';
import { termMessages } from '#shared/messages/common/terms';
import { nurseCustomerMessages } from '#shared/messages/nurse/customers';
import type { Customer } from '#types/customer';

@Component({
  selector: 'app-customer-row',
  imports: [CustomerBadge, Disc, RouterLink, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let family = customer();
    <a
      appRow
      [routerLink]="['/nurse/customers', family.id]"
      [heading]="family.motherName"
      [detail]="detail()"
    >
      <app-disc start [name]="family.motherName" [tone]="isCurrent(family) ? 'teal' : 'grey'" />
      @if (isCurrent(family)) {
        <span class="small spread">
          <span class="toned">{{ next() }}</span>
          <span class="muted numeric">{{ t().done(family.visitsDone, family.visitsTotal) }}</span>
        </span>
      } @else {
        <app-customer-badge class="status" [status]="family.status" />
      }
    </a>
  `,
  styles: '.status { margin-top: 2px; }',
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
    const visits = this.agenda.visitsOf(this.customer().id);
    const hers = visits.filter(({ nurseId }) => nurseId === this.account.id());
    const startAt = nextVisit(hers, this.clock.now())?.startAt;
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
