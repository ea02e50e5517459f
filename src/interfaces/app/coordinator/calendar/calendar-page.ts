import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute, Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { CalendarQuery } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { closureMessages } from '#shared/messages/leave/closures';
import { type CalendarAddress, calendarViews, daysShown, readAddress } from '#lib/calendar/address';
import { describeDays } from '#lib/leave/describe';
import { formatDay } from '#lib/text/format/dates';
import { Clock } from '#services/device/core/clock';
import { Page } from '#interfaces/app/ui/page/page';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ClosureNotices } from './closure-notices';
import { Desk, injectRoomForLanes } from './desk';
import { CalendarFilters } from './filters/calendar-filters';
import { DayStepper } from './filters/day-stepper';
import { StateCounts } from './filters/state-counts';
import { Lanes } from './lanes/lanes';
import { SessionList } from './sessions/session-list';
import { injectSummary } from './summary';

@Component({
  selector: 'app-calendar-page',
  imports: [
    CalendarFilters,
    ClosureNotices,
    DayStepper,
    Icon,
    IonButton,
    IonRouterLink,
    Lanes,
    Page,
    RouterLink,
    Segment,
    SessionList,
    StateCounts,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './calendar-page.html',
  styleUrl: './calendar-page.css',
})
export class CalendarPage {
  private readonly router = inject(Router);
  private readonly language = injectLanguage();
  private readonly today = inject(Clock).today;
  private readonly parameters = toSignal(inject(ActivatedRoute).queryParams, { initialValue: {} });
  private readonly address = computed(() => readAddress(this.parameters()));

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly closures = injectMessages(closureMessages);
  protected readonly desk = inject(Desk);
  protected readonly roomy = injectRoomForLanes();
  protected readonly day = computed(() => this.address().day ?? this.today());
  /** On a phone every view is a list already. */
  private readonly offeredViews = computed(() =>
    calendarViews.filter((view) => this.roomy() || view !== 'list'),
  );
  protected readonly views = computed(() => choicesOf(this.offeredViews(), this.t().views));
  protected readonly view = computed(
    () => this.offeredViews().find((view) => view === this.address().view) ?? 'day',
  );
  protected readonly showsLanes = computed(() => this.roomy() && this.view() !== 'list');
  protected readonly query = computed((): CalendarQuery => {
    const { day, view, ...filter } = this.address();
    return { ...filter, ...daysShown(this.day(), this.view()) };
  });
  protected readonly summary = injectSummary(this.query);
  protected readonly heading = computed(() => {
    const [day, language] = [this.day(), this.language()];
    if (this.view() === 'week') return describeDays(this.query(), language, 'dayMonth');
    return formatDay(day, language, day.slice(0, 4) === this.today().slice(0, 4) ? 'long' : 'full');
  });

  /** An undefined value leaves the address. */
  protected show(name: keyof CalendarAddress, value: string | undefined): void {
    const queryParams = { ...this.address(), [name]: value };
    // Without a day, a calendar that is left open moves on with the days.
    if (queryParams.day === this.today()) delete queryParams.day;
    void this.router.navigate([], { queryParams, replaceUrl: true });
  }
}
