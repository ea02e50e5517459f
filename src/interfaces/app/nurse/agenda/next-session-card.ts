import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { sessionMessages } from '#shared/messages/sessions/own';
import type { AgendaSession } from '#lib/agenda/view';
import { describeAlert, describeBabies } from '#lib/care/describe';
import { babiesInCare } from '#lib/care/subjects';
import { startDayOf } from '#lib/sessions/days';
import { formatClock, formatDuration, formatNearDay } from '#lib/text/format/dates';
import { MINUTE } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { CollectNotice } from '../billing/collect-notice';
import { SyncBadge } from '../outbox/sync-badge';
import { ContactButtons } from '../sessions/contact-buttons';
import { SessionAction } from '../sessions/session-action';
import { SessionNumberBadge } from '../sessions/session-number';

/** All that the nurse needs on the motorbike: who, where, and one tap to call, ride or start. */
@Component({
  selector: 'app-next-session',
  imports: [
    AddressPipe,
    Badge,
    CollectNotice,
    ContactButtons,
    Icon,
    IonButton,
    IonCard,
    IonItem,
    IonRouterLink,
    RouterLink,
    ServicePipe,
    SessionAction,
    SessionNumberBadge,
    SpanPipe,
    SyncBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'region', '[attr.aria-label]': 't().nextSession' },
  templateUrl: './next-session-card.html',
  styles: `
    ion-card {
      gap: 8px;
      padding-block: 12px 14px;
    }
    ion-item {
      --padding-start: 8px;
      --inner-padding-end: 4px;
      --border-radius: var(--radius-sm);
      margin: -4px -8px 0;
    }
    .ask {
      margin-block: -4px -10px;
    }
    ion-item::part(container) {
      padding-block: 4px;
    }
  `,
})
export class NextSessionCard {
  readonly session = input.required<AgendaSession>();

  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();
  private readonly customer = computed(() => this.agenda.customer(this.session().customerId));
  private readonly babies = computed(() => babiesInCare(this.customer(), this.session().service));

  protected readonly t = injectMessages(scheduleMessages);
  protected readonly sessionWords = injectMessages(sessionMessages);
  protected readonly babyLine = computed(() =>
    describeBabies(this.babies(), startDayOf(this.session()), this.language()),
  );
  protected readonly openAlerts = computed(() => {
    const names = this.babies().map((baby) => baby.babyName);
    return this.agenda
      .alerts()
      .filter((alert) => alert.customerId === this.session().customerId && !alert.acknowledgedAt)
      .map((alert) => ({ ...alert, words: describeAlert(alert, names, this.language()) }));
  });
  protected readonly timing = computed(() => {
    const [session, language, t] = [this.session(), this.language(), this.t()];
    if (session.startedAt) return t.underWay(formatClock(session.startedAt));
    const today = this.clock.today();
    const minutes = Math.ceil((Date.parse(session.startAt) - this.clock.now()) / MINUTE);
    if (minutes === 0) return t.nextSession;
    if (minutes < 0) return `${t.nextSession} · ${t.lateBy(formatDuration(-minutes, language))}`;
    const when =
      startDayOf(session) === today
        ? t.startsIn(formatDuration(minutes, language))
        : formatNearDay(session.startAt, today, language);
    return `${t.nextSession} · ${when}`;
  });
}
