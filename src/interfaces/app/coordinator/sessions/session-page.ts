import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { getNurse } from '#types/contract/nurses';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { stateOf } from '#lib/attention/rules';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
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
import { loadSessionInSchedule, REFRESH_MS } from '../booking/customer-schedule';
import { stateLook } from '../calendar/sessions/session-look';
import { SessionOutcome } from '../care/session-outcome';
import { CustomerDetails } from '../customers/page/customer-details';
import { CustomerHistory } from '../customers/page/customer-history';
import { DeskNames } from '../nurses/desk-names';
import { CustomerOutreach } from '../outreach/customer-outreach';
import { WastedTripButton } from '../pay/wasted-trip';
import { SessionRequests } from '../requests/session-requests';
import { SessionActions } from './session-actions';

@Component({
  selector: 'app-session-page',
  imports: [
    AddressPipe,
    Badge,
    CallButton,
    ClockPipe,
    CustomerDetails,
    CustomerHistory,
    CustomerOutreach,
    DayPipe,
    DayTimePipe,
    Disc,
    DurationPipe,
    IconLine,
    IonCard,
    IonItem,
    IonLabel,
    IonRouterLink,
    LoadState,
    Page,
    RouterLink,
    ServicePipe,
    SessionActions,
    SessionBadge,
    SessionOutcome,
    SessionRequests,
    SpanPipe,
    WastedTripButton,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './session-page.html',
  styles: `
    .person {
      display: flex;
      align-items: center;
      padding-inline-end: 10px;
    }
  `,
})
export class SessionPage {
  readonly id = input.required<string>();

  protected readonly names = inject(DeskNames);
  private readonly api = inject(Api);
  private readonly now = inject(Clock).now;
  private readonly calendar = injectMessages(deskCalendarMessages);
  protected readonly t = injectMessages(deskSessionMessages);
  protected readonly serviceIcon = serviceIcon;
  protected readonly schedule = injectLoader(
    async () => {
      const session = await loadSessionInSchedule(this.api, this.id());
      const id = session.session.nurseId;
      return { ...session, nurse: id ? await this.api.call(getNurse, { params: { id } }) : null };
    },
    { everyMs: REFRESH_MS },
  );

  protected readonly heading = computed(() => {
    const session = this.schedule.value()?.session;
    if (!session?.number) return this.t().heading;
    return (session.makeUpFor ? this.t().makeUp : this.t().numbered)(session.number, session.total);
  });

  protected readonly lateLook = stateLook('late');
  /** The calendar's word for a visit that should have started. */
  protected readonly late = computed(() => {
    const session = this.schedule.value()?.session;
    const state =
      session && stateOf({ ...session, startAt: Date.parse(session.startAt) }, this.now());
    return state === 'late' ? this.calendar().states.late : null;
  });

  /** The missed visit that this one makes up for, or the one that makes up for it. */
  protected readonly counterpart = computed(() => {
    const { session, sessions = [] } = this.schedule.value() ?? {};
    return sessions.find(
      (other) =>
        other.id === session?.makeUpFor ||
        (other.makeUpFor === session?.id && other.status !== 'cancelled'),
    );
  });
}
