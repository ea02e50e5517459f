import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { observationMessages } from '#shared/messages/care/observations';
import { correctableUntil } from '#lib/care/correction';
import { describeBabies } from '#lib/care/describe';
import { isOvernight, startDayOf } from '#lib/sessions/days';
import { isUnfinished } from '#lib/sessions/status';
import { DAY, spanOf } from '#lib/time/vietnam-time';
import { Outbox } from '#services/device/outbox/outbox';
import { AlertNotice } from '#interfaces/app/ui/care/alert-notice';
import { ObservationList } from '#interfaces/app/ui/care/observation-list';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { DayPipe, DayTimePipe, SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { AgendaGate } from '../agenda/agenda-gate';
import { injectAgendaRefresh } from '../agenda/records';
import { CollectNotice } from '../billing/collect-notice';
import { SessionAlert } from '../care/session-alert';
import { DoorRow } from '../door/door-row';
import { SyncBadge } from '../outbox/sync-badge';
import { OwnRequests } from '../requests/own-requests';
import { ContactButtons } from './contact-buttons';
import { DoorCard } from './door-card';
import { SessionAction } from './session-action';
import { SessionNumberBadge } from './session-number';
import { SessionScreen } from './session-screen';

/** An answered alert is still worth knowing at the next visits. */
const ALERT_MATTERS_FOR = 3 * DAY;

/** In a session this long, observations are the main work and get a card from the start. */
const SHIFT_FROM_MINUTES = 180;

@Component({
  selector: 'app-session-page',
  imports: [
    AddressPipe,
    AgendaGate,
    AlertNotice,
    CollectNotice,
    ContactButtons,
    DayPipe,
    DayTimePipe,
    Disc,
    DoorCard,
    DoorRow,
    Icon,
    IconLine,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadState,
    Notice,
    ObservationList,
    OutcomeView,
    OwnRequests,
    Page,
    PhonePipe,
    Photo,
    RouterLink,
    ServicePipe,
    SessionAction,
    SessionAlert,
    SessionBadge,
    SessionNumberBadge,
    SpanPipe,
    SyncBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './session-page.html',
})
export class SessionPage extends SessionScreen {
  private readonly outbox = inject(Outbox);
  private readonly hasPendingPhoto = computed(() => this.session()?.photoPending);

  protected readonly refresh = injectAgendaRefresh();
  protected readonly painted = injectPainted();
  protected readonly serviceIcon = serviceIcon;
  protected readonly observationWords = injectMessages(observationMessages);
  protected readonly mayObserve = computed(
    () => this.isHers() && this.session()?.status === 'in_progress',
  );
  protected readonly hasObservations = computed(() => !!this.session()?.observations.length);
  protected readonly showsObservations = computed(
    () =>
      this.hasObservations() ||
      (this.mayObserve() && (this.session()?.durationMin ?? 0) >= SHIFT_FROM_MINUTES),
  );
  protected readonly isOpen = computed(() => {
    const session = this.session();
    return session !== undefined && isUnfinished(session);
  });
  protected readonly landmark = computed(() => this.customer()?.landmark);
  /** The family, on the day of a session of hers there. */
  protected readonly atTheDoor = computed(() => {
    const session = this.session();
    const isToday = session && startDayOf(session) === this.clock.today();
    return isToday && this.isHers() && session.status !== 'cancelled' ? this.customer() : undefined;
  });
  protected readonly babyLine = computed(() => {
    const session = this.session();
    return session && describeBabies(this.babies(), startDayOf(session), this.language());
  });
  protected readonly nightEnd = computed(() => {
    const session = this.session();
    return session && isOvernight(session) ? spanOf(session).end : null;
  });
  protected readonly correctableUntil = computed(() => {
    const reportedAt = this.session()?.reportedAt;
    return reportedAt && this.mayCorrect() ? correctableUntil(reportedAt) : null;
  });
  /** After her day for it, or once the customer has finished, only the office corrects a report. */
  protected readonly isBeyondCorrecting = computed(() => {
    const session = this.session();
    return !!session?.reportedAt && !session.sync && !this.mayCorrect();
  });
  protected readonly customerAlerts = computed(() => {
    const since = this.clock.now() - ALERT_MATTERS_FOR;
    return (this.record()?.alerts ?? []).filter(
      ({ sessionId, acknowledgedAt, correctedAt, raisedAt }) =>
        sessionId !== this.id() &&
        !correctedAt &&
        (!acknowledgedAt || Date.parse(raisedAt) > since),
    );
  });
  /** The phone's own copy shows until the photo has reached the server. */
  protected readonly ownPhoto = injectLoader(async () =>
    this.hasPendingPhoto() ? this.outbox.photoOf(this.id()) : null,
  ).value;
}
