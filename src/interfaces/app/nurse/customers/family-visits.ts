import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Row } from '#interfaces/app/ui/parts/row';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { Visit } from '#lib/agenda/visits';
import { describeReadings } from '#lib/care/describe';
import { visitsAtHand } from '#lib/agenda/schedule/next-visit';
import { allReadings } from '#lib/sessions/outcome';
import { shortName } from '#lib/text/names';
import { Account } from '#services/device/account/account';
import { termMessages } from '#shared/messages/common/terms';
import { nurseCustomerMessages } from '#shared/messages/nurse/customers';
import { visitMessages } from '#shared/messages/nurse/visit';
import type { FamilyRecord } from '../agenda/records';
import { VisitBadges } from '../visits/visit-badges';

/** All of a family's visits, with what each found and who did it if she did not. */
@Component({
  selector: 'app-family-visits',
  imports: [DayTimePipe, RouterLink, Row, VisitBadges],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'list' },
  template: `
    @for (visit of shown(); track visit.id) {
      <a
        appRow
        [routerLink]="['/nurse/sessions', visit.id]"
        [heading]="visit.startAt | dayTime"
        [detail]="describe(visit)"
      >
        <app-visit-badges end [visit]="visit" />
      </a>
    }
    @if (shown().length < record().visits.length) {
      <button type="button" class="button plain" (click)="showsAll.set(true)">
        {{ words().allSessions(record().visits.length) }}
      </button>
    }
  `,
})
export class FamilyVisits {
  readonly record = input.required<FamilyRecord>();

  private readonly account = inject(Account);
  private readonly language = injectLanguage();
  private readonly t = injectMessages(visitMessages);
  private readonly terms = injectMessages(termMessages);

  protected readonly words = injectMessages(nurseCustomerMessages);
  protected readonly showsAll = signal(false);
  protected readonly shown = computed(() =>
    this.showsAll() ? this.record().visits : visitsAtHand(this.record().visits),
  );

  protected describe(visit: Visit): string {
    const { service, nurseId, nurseName } = visit;
    return [
      service !== this.record().customer.service && this.terms().shortServices[service],
      nurseId !== this.account.id() && (nurseName ? shortName(nurseName) : this.t().unassigned),
      ...allReadings(visit).map((readings) => describeReadings(readings, this.language())),
    ]
      .filter(Boolean)
      .join(' · ');
  }
}
