import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { DayWork, WorkSummary } from '#types/work/work-summary';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { workMessages } from '#shared/messages/work/work';
import { LATE_AFTER } from '#lib/attention/rules';
import { formatDay, formatDuration } from '#lib/text/format/dates';
import { MINUTE, weekdayOf } from '#lib/time/vietnam-time';
import { spreadOver } from '#lib/work/chart';
import { hoursOf, onTimePercent } from '#lib/work/totals';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';
import { type Bar, BarChart, type Series } from './bar-chart';

const MONDAY = 1;
const MOST_BARS = 50;

@Component({
  selector: 'app-work-charts',
  imports: [BarChart],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'columns', style: '--min: 19rem' },
  template: `
    <app-bar-chart [heading]="t().visitsADay" [series]="outcomes()" [bars]="sessions()" />
    <app-bar-chart
      unit="%"
      [heading]="t().onTimeStarts"
      [caption]="t().onTimeRule(graceMinutes)"
      [series]="plain"
      [bars]="starts()"
    />
    <app-bar-chart [heading]="t().load" [caption]="average()" [series]="plain" [bars]="loads()" />
  `,
})
export class WorkCharts {
  readonly summary = input.required<WorkSummary>();

  private readonly language = injectLanguage();
  private readonly names = inject(DeskNames);
  private readonly words = injectMessages(workMessages);
  protected readonly t = injectMessages(workSummaryMessages);
  protected readonly graceMinutes = LATE_AFTER / MINUTE;
  protected readonly plain: Series[] = [{ tone: 'teal' }];

  protected readonly outcomes = computed((): Series[] => [
    { tone: 'teal', name: this.words().done },
    { tone: 'red', name: this.words().missed },
    { tone: 'blue', name: this.words().open },
  ]);

  protected readonly sessions = computed(() =>
    this.summary().days.map((day) => {
      const values = [day.completed, day.missed, day.open];
      const parts = this.outcomes().flatMap(({ name }, index) =>
        values[index] ? `${values[index]} ${name?.toLowerCase()}` : [],
      );
      return this.barOfDay(day, values, parts.join(', '));
    }),
  );

  protected readonly starts = computed(() =>
    this.summary().days.map((day) => {
      const percent = onTimePercent(day);
      const text = percent === null ? '' : this.t().onTimeOf(percent, day.onTime, day.timed);
      return this.barOfDay(day, [percent ?? 0], text);
    }),
  );

  private readonly ranked = computed(() =>
    this.summary()
      .nurses.filter(({ nurseId }) => nurseId !== null)
      .sort((a, b) => b.minutes - a.minutes),
  );

  protected readonly loads = computed(() =>
    spreadOver(this.ranked(), MOST_BARS).map(
      ({ nurseId, nurseName, minutes }, index, all): Bar => ({
        values: [hoursOf(minutes)],
        text: `${this.names.full(nurseId, nurseName ?? '')}: ${formatDuration(minutes, this.language())}`,
        tick:
          index === 0 || index === all.length - 1
            ? this.names.short(nurseId, nurseName ?? '')
            : undefined,
      }),
    ),
  );

  protected readonly average = computed(() => {
    const minutes = this.summary().totals.minutes / Math.max(1, this.ranked().length);
    return this.t().average(formatDuration(minutes, this.language()));
  });

  private barOfDay({ day, isHoliday }: DayWork, values: number[], text: string): Bar {
    const name =
      formatDay(day, this.language()) + (isHoliday ? ` (${this.words().holidayMark})` : '');
    const tick =
      weekdayOf(day) === MONDAY ? formatDay(day, this.language(), 'dayMonth') : undefined;
    return { values, text: `${name}: ${text || '–'}`, tick };
  }
}
