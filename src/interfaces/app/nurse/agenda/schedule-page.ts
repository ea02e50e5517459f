import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { Day } from '#types/core/fields';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { nextSession, unreportedSessions } from '#lib/agenda/next-session';
import { startDayOf } from '#lib/sessions/days';
import { formatDay, formatNearDay } from '#lib/text/format/dates';
import { addDays, timeAt } from '#lib/time/vietnam-time';
import { mondayOf } from '#lib/time/week';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { Outbox } from '#services/device/outbox/outbox';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { Page } from '#interfaces/app/ui/page/page';
import { injectPainted } from '#interfaces/app/ui/page/painted';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { NotificationsBanner } from '#interfaces/app/ui/push/notifications-banner';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { UrgentOutcomes } from '../care/urgent-outcomes';
import { ConfirmProfileNotice } from '../nurses/confirm-profile-notice';
import { SyncStatus } from '../outbox/sync-status';
import { RequestNews } from '../requests/request-news';
import { BriefSessionRow } from '../sessions/session-row';
import { AgendaGate } from './agenda-gate';
import { NextSessionCard } from './next-session-card';
import { OfficeChangesNotice } from './office-changes-notice';
import { injectAgendaRefresh } from './records';
import { injectWeek } from './week';
import { WeekDay } from './week-day';
import { WeekStrip } from './week-strip';

type View = 'day' | 'week';

@Component({
  selector: 'app-schedule-page',
  imports: [
    AgendaGate,
    BriefSessionRow,
    ConfirmProfileNotice,
    DayPipe,
    EmptyState,
    Icon,
    IonButton,
    IonRouterLink,
    LoadState,
    NextSessionCard,
    Notice,
    NotificationsBanner,
    OfficeChangesNotice,
    Page,
    RequestNews,
    RouterLink,
    SyncStatus,
    UrgentOutcomes,
    Segment,
    WeekDay,
    WeekStrip,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './schedule-page.html',
  styleUrl: './schedule-page.css',
})
export class SchedulePage {
  /** Both are kept in the address, so that a reload and Back return to the same place. */
  readonly day = input<string>();
  readonly view = input<string>();

  private readonly router = inject(Router);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(scheduleMessages);
  protected readonly requests = inject(Outbox).requests;
  protected readonly agenda = inject(AgendaStore);
  protected readonly refresh = injectAgendaRefresh();
  protected readonly today = this.clock.today;
  protected readonly startDayOf = startDayOf;
  protected readonly shownView = computed((): View => (this.view() === 'week' ? 'week' : 'day'));
  protected readonly views = computed(() =>
    choicesOf<View>(['day', 'week'], { day: this.t().day, week: this.t().week }),
  );
  protected readonly byWeek = computed(() => this.shownView() === 'week');
  protected readonly chosenDay = computed(() => Day.safeParse(this.day()).data ?? this.today());
  protected readonly week = injectWeek(this.chosenDay);
  protected readonly painted = injectPainted();
  protected readonly weekPainted = injectPainted(() => this.byWeek() && this.chosenDay());
  protected readonly shownDays = computed(() =>
    this.week.days().filter(({ day }) => this.byWeek() || day === this.chosenDay()),
  );
  protected readonly showsToday = computed(() =>
    this.shownDays().some(({ day }) => day === this.today()),
  );
  protected readonly needsServer = computed(() =>
    this.shownDays().some(({ day }) => !this.week.isStored(day)),
  );
  protected readonly next = computed(() =>
    this.showsToday() ? nextSession(this.agenda.sessions(), this.clock.now()) : undefined,
  );
  /** The day's list, without the visit that stands on top. */
  protected readonly daySessions = computed(() =>
    this.shownDays().flatMap(({ sessions }) => sessions.filter(({ id }) => id !== this.next()?.id)),
  );
  protected readonly unreported = computed(() => {
    const earlier = unreportedSessions(this.agenda.sessions(), timeAt(this.today()));
    return this.showsToday() ? earlier.filter(({ id }) => id !== this.next()?.id) : [];
  });

  protected readonly showing = computed(() =>
    [this.shownView(), this.chosenDay(), this.next()?.id].join(),
  );
  protected readonly heading = computed(() => {
    const [day, language, t] = [this.chosenDay(), this.language(), this.t()];
    if (!this.byWeek()) return formatNearDay(day, this.today(), language);
    return this.showsToday()
      ? t.thisWeek
      : t.weekOf(formatDay(mondayOf(day), language, 'dayMonth'));
  });

  protected step(direction: 1 | -1): string {
    return addDays(this.chosenDay(), direction * (this.byWeek() ? 7 : 1));
  }

  protected show(day: string, view = this.shownView()): void {
    const queryParams = {
      day: day === this.today() ? null : day,
      view: view === 'day' ? null : view,
    };
    void this.router.navigate(['/nurse/schedule'], { queryParams, replaceUrl: true });
  }
}
