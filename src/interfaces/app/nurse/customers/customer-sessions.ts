import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { termMessages } from '#shared/messages/core/terms';
import { nurseCustomerMessages } from '#shared/messages/customers/own-list';
import { sessionMessages } from '#shared/messages/sessions/own';
import { sessionsAtHand } from '#lib/agenda/next-session';
import type { AgendaSession } from '#lib/agenda/view';
import { describeReadings } from '#lib/care/describe';
import { allReadings } from '#lib/care/outcome';
import { shortName } from '#lib/text/names';
import { Account } from '#services/device/accounts/account';
import { Row } from '#interfaces/app/ui/parts/row';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerRecord } from '../agenda/records';
import { SessionBadges } from '../sessions/session-badges';

/** All of a family's visits, with what each found and who did it if she did not. */
@Component({
  selector: 'app-customer-sessions',
  imports: [DayTimePipe, RouterLink, Row, SessionBadges],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'list' },
  template: `
    @for (session of shown(); track session.id) {
      <a
        appRow
        [routerLink]="['/nurse/sessions', session.id]"
        [heading]="session.startAt | dayTime"
        [detail]="describe(session)"
      >
        <app-session-badges end [session]="session" />
      </a>
    }
    @if (shown().length < record().sessions.length) {
      <button type="button" class="button plain" (click)="showsAll.set(true)">
        {{ words().allSessions(record().sessions.length) }}
      </button>
    }
  `,
})
export class CustomerSessions {
  readonly record = input.required<CustomerRecord>();

  private readonly account = inject(Account);
  private readonly language = injectLanguage();
  private readonly t = injectMessages(sessionMessages);
  private readonly terms = injectMessages(termMessages);

  protected readonly words = injectMessages(nurseCustomerMessages);
  protected readonly showsAll = signal(false);
  protected readonly shown = computed(() =>
    this.showsAll() ? this.record().sessions : sessionsAtHand(this.record().sessions),
  );

  protected describe(session: AgendaSession): string {
    const { service, nurseId, nurseName } = session;
    return [
      service !== this.record().customer.service && this.terms().shortServices[service],
      nurseId !== this.account.id() && (nurseName ? shortName(nurseName) : this.t().unassigned),
      ...allReadings(session).map((readings) => describeReadings(readings, this.language())),
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
