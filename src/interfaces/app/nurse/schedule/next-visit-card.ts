import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { SpanPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import type { Visit } from '#lib/agenda/visits';
import { describeAlert, describeBabies } from '#lib/care/describe';
import { babiesInCare } from '#lib/care/subjects';
import { formatClock, formatDuration, formatNearDay } from '#lib/text/format/dates';
import { startDayOf } from '#lib/agenda/schedule/days';
import { MINUTE } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/clock';
import { scheduleMessages } from '#shared/messages/nurse/schedule';
import { visitMessages } from '#shared/messages/nurse/visit';
import { SyncBadge } from '../sync/sync-badge';
import { ContactButtons } from '../visits/contact-buttons';
import { VisitAction } from '../visits/visit-action';
import { VisitNumberBadge } from '../visits/visit-number';

/** All that she needs on the motorbike: who, where, and one tap to call, ride or start. */
@Component({
  selector: 'app-next-visit',
  imports: [
    AddressPipe,
    Badge,
    ContactButtons,
    Icon,
    RouterLink,
    ServicePipe,
    SpanPipe,
    SyncBadge,
    VisitAction,
    VisitNumberBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card featured stack', role: 'region', '[attr.aria-label]': 't().nextVisit' },
  templateUrl: './next-visit-card.html',
  styles: `
    :host {
      gap: 8px;
      padding-block: 12px 14px;
    }
    .summary {
      display: flex;
      align-items: center;
      gap: 8px;
      margin: -4px -8px 0;
      padding: 4px 8px;
      border-radius: var(--radius-sm);
      color: inherit;
      text-decoration: none;
    }
  `,
})
export class NextVisitCard {
  readonly visit = input.required<Visit>();

  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();
  private readonly customer = computed(() => this.agenda.customer(this.visit().customerId));
  private readonly babies = computed(() => babiesInCare(this.customer(), this.visit().service));

  protected readonly t = injectMessages(scheduleMessages);
  protected readonly visitWords = injectMessages(visitMessages);
  protected readonly babyLine = computed(() =>
    describeBabies(this.babies(), startDayOf(this.visit()), this.language()),
  );
  protected readonly openAlerts = computed(() => {
    const names = this.babies().map((baby) => baby.babyName);
    return this.agenda
      .alerts()
      .filter((alert) => alert.customerId === this.visit().customerId && !alert.acknowledgedAt)
      .map((alert) => ({ ...alert, words: describeAlert(alert, names, this.language()) }));
  });
  protected readonly timing = computed(() => {
    const [visit, language, t] = [this.visit(), this.language(), this.t()];
    if (visit.startedAt) return t.underWay(formatClock(visit.startedAt));
    const today = this.clock.today();
    const minutes = Math.ceil((Date.parse(visit.startAt) - this.clock.now()) / MINUTE);
    if (minutes === 0) return t.nextVisit;
    if (minutes < 0) return `${t.nextVisit} · ${t.lateBy(formatDuration(-minutes, language))}`;
    const when =
      startDayOf(visit) === today
        ? t.startsIn(formatDuration(minutes, language))
        : formatNearDay(visit.startAt, today, language);
    return `${t.nextVisit} · ${when}`;
  });
}
