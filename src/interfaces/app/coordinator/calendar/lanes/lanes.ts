import { NgTemplateOutlet } from '@angular/common';
import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { type CalendarQuery, NO_NURSE } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { isFiltered } from '#lib/calendar/address';
import { describeAbsence } from '#lib/calendar/describe';
import { firstHourShown, hourOf } from '#lib/calendar/timeline';
import { laneHeight, laneHeights, type Rows, rowsToDraw } from '#lib/calendar/window';
import { daysOf } from '#lib/leave/days';
import { Clock } from '#services/device/core/clock';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { DayLane } from './day-lane';
import { Dragging } from './dragging';
import { injectLaneWindow, injectUnassigned } from './lane-data';
import { LanesHeader } from './lanes-header';
import { injectOpenNurse } from './open-nurse';
import { WeekCell } from './week-cell';

const NARROWEST_HOUR_REM = 3.875;
const HOURS_IN_SIGHT = 12.5;
/** Left for the row with no nurse, which grows with what it holds. */
const UNASSIGNED_REM = 3.5;

/** A lane for each nurse over a day or a week. Only the rows in sight are fetched and drawn. */
@Component({
  selector: 'app-lanes',
  imports: [DayLane, EmptyState, LanesHeader, LoadState, NgTemplateOutlet, RouterLink, WeekCell],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './lanes.html',
  styleUrl: './lanes.css',
})
export class Lanes {
  readonly query = input.required<CalendarQuery>();
  readonly unassignedCount = input<number>();

  protected readonly names = inject(DeskNames);
  private readonly clock = inject(Clock);
  private readonly dragging = inject(Dragging);
  private readonly byFinger = matchMedia('(pointer: coarse)').matches;
  private readonly language = injectLanguage();
  private readonly scroller = viewChild.required<ElementRef<HTMLElement>>('scroller');
  private readonly header = viewChild.required<ElementRef<HTMLElement>>('header');
  private readonly corner = viewChild.required<ElementRef<HTMLElement>>('corner');
  private readonly inSight = signal<Rows>(
    { offset: 0, limit: Math.ceil(innerHeight / (laneHeights.day.least * remInPixels())) },
    { equal: (a, b) => a.offset === b.offset && a.limit === b.limit },
  );

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly openNurse = injectOpenNurse();
  /** Measured here: in container units, every block would be restyled at each new row. */
  protected readonly hourWidth = signal<number | null>(null);
  private readonly laidOut = computed(() => this.hourWidth() !== null);
  /** The height that the nurses' rows share, in rem. */
  private readonly room = signal(0);
  private readonly scrolled = computed(() => this.inSight().offset > 0);
  protected readonly pointedAt = signal(false);
  protected readonly focused = signal(false);
  private readonly inUse = computed(
    () => this.pointedAt() || this.focused() || this.scrolled() || this.dragging.current() !== null,
  );
  protected readonly lanes = injectLaneWindow(this.query, this.inSight, this.inUse);
  protected readonly unassigned = injectUnassigned(this.query);

  /** What the lanes on screen answer, which lags behind `query` while it loads. */
  private readonly shown = computed(() => this.lanes.value()?.query ?? this.query());
  protected readonly days = computed(() => daysOf(this.shown()), {
    equal: (a, b) => a.join() === b.join(),
  });
  protected readonly firstDay = computed(() => this.shown().firstDay);
  protected readonly isWeek = computed(() => this.days().length > 1);
  protected readonly alone = computed(() => this.shown().nurseId !== undefined);
  protected readonly filtered = computed(() => isFiltered(this.shown()));
  protected readonly total = computed(() => this.lanes.value()?.total ?? 0);
  protected readonly rowRem = computed(() =>
    laneHeight(
      this.isWeek() ? 'week' : 'day',
      this.byFinger ? Infinity : this.room(),
      this.total(),
    ),
  );
  protected readonly dense = computed(
    () => this.rowRem() < laneHeights[this.isWeek() ? 'week' : 'day'].most && !this.alone(),
  );
  protected readonly nowHour = computed(() =>
    this.firstDay() === this.clock.today() ? hourOf(this.clock.now(), this.firstDay()) : null,
  );
  protected readonly rows = computed(() => {
    const { items = [], offset = 0 } = this.lanes.value() ?? {};
    return rowsToDraw(this.inSight(), this.total()).map((index) => {
      const lane = items[index - offset];
      // In a week, each day says for itself whether the nurse is off.
      const absence =
        lane && !this.isWeek() && describeAbsence(lane, this.firstDay(), this.language());
      return { index, lane, absence };
    });
  });
  protected readonly empty = computed(
    () => this.lanes.value()?.total === 0 && !this.unassigned.value()?.length,
  );
  protected readonly unassignedAddress = computed(() => {
    const { firstDay, lastDay, ...filter } = this.shown();
    return { ...filter, nurseId: NO_NURSE, day: firstDay, view: this.isWeek() ? 'week' : 'list' };
  });

  constructor() {
    const resizing = new ResizeObserver(() => this.measure());
    resizing.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => resizing.disconnect());
    afterRenderEffect(() => {
      this.isWeek();
      this.laidOut();
      untracked(() => this.placeScroll());
    });
    afterRenderEffect(() => {
      this.rowRem();
      untracked(() => this.measure());
    });
  }

  protected measure(): void {
    const { scrollTop, clientHeight } = this.scroller().nativeElement;
    // A page that lies under another has no size, and keeps its rows for the way back.
    if (clientHeight === 0) return;
    const rem = remInPixels();
    this.room.set((clientHeight - this.header().nativeElement.offsetHeight) / rem - UNASSIGNED_REM);
    const row = this.rowRem() * rem;
    this.hourWidth.set(Math.max(NARROWEST_HOUR_REM * rem, this.roomForHours() / HOURS_IN_SIGHT));
    this.inSight.set({
      offset: Math.max(0, Math.floor(scrollTop / row)),
      limit: Math.ceil(clientHeight / row),
    });
  }

  private roomForHours(): number {
    return this.scroller().nativeElement.clientWidth - this.corner().nativeElement.offsetWidth;
  }

  private placeScroll(): void {
    const scroller = this.scroller().nativeElement;
    const hour = this.hourWidth();
    if (hour === null) return;
    const first = firstHourShown(this.firstDay(), this.clock.now(), this.roomForHours() / hour);
    scroller.scrollLeft = this.isWeek() ? 0 : first * hour;
    // A week's rows are taller than a day's, and the same nurse should stay on top.
    scroller.scrollTop = this.inSight().offset * this.rowRem() * remInPixels();
    this.measure();
  }
}

function remInPixels(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize);
}
