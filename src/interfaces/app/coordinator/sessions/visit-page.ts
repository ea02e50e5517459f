import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Row } from '#interfaces/app/ui/parts/row';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import {
  ClockPipe,
  DayPipe,
  DayTimePipe,
  DurationPipe,
  SpanPipe,
} from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { stateOf } from '#lib/desk/attention/rules';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/clock';
import { visitMessages } from '#shared/messages/coordinator/visit';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import { getNurse } from '#types/contract/people/nurses';
import { stateLook } from '../calendar/visits/visit-look';
import { loadVisit, REFRESH_MS } from '../changes/family';
import { CustomerDetails } from '../customers/page/customer-details';
import { CustomerHistory } from '../customers/page/customer-history';
import { VisitActions } from './visit-actions';
import { VisitReport } from './visit-report';

@Component({
  selector: 'app-visit-page',
  imports: [
    Badge,
    AddressPipe,
    CallLink,
    ClockPipe,
    CustomerDetails,
    CustomerHistory,
    DayPipe,
    DayTimePipe,
    Disc,
    DurationPipe,
    IconLine,
    LoadState,
    Page,
    RouterLink,
    Row,
    ServicePipe,
    SessionBadge,
    SpanPipe,
    VisitActions,
    VisitReport,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './visit-page.html',
  styles: `
    .person {
      display: flex;
      align-items: center;
      padding-inline-end: 10px;
    }
  `,
})
export class VisitPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly now = inject(Clock).now;
  private readonly calendar = injectMessages(deskCalendarMessages);
  protected readonly t = injectMessages(visitMessages);
  protected readonly serviceIcon = serviceIcon;
  protected readonly visit = injectLoader(
    async () => {
      const visit = await loadVisit(this.api, this.id());
      const id = visit.session.nurseId;
      return { ...visit, nurse: id ? await this.api.call(getNurse, { params: { id } }) : null };
    },
    { everyMs: REFRESH_MS },
  );

  protected readonly heading = computed(() => {
    const session = this.visit.value()?.session;
    if (!session?.number) return this.t().heading;
    return (session.makeUpFor ? this.t().makeUp : this.t().numbered)(session.number, session.total);
  });

  protected readonly lateLook = stateLook('late');
  /** The calendar's word for a visit that should have started. */
  protected readonly late = computed(() => {
    const session = this.visit.value()?.session;
    const state =
      session && stateOf({ ...session, startAt: Date.parse(session.startAt) }, this.now());
    return state === 'late' ? this.calendar().states.late : null;
  });

  /** The missed visit that this one makes up for, or the one that makes up for it. */
  protected readonly counterpart = computed(() => {
    const { session, sessions = [] } = this.visit.value() ?? {};
    return sessions.find(
      (other) =>
        other.id === session?.makeUpFor ||
        (other.makeUpFor === session?.id && other.status !== 'cancelled'),
    );
  });
}
