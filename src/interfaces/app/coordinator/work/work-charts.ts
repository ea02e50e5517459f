import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { DayWork, WorkSummary } from '#types/work/work-summary';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { workMessages } from '#shared/messages/work/work';
import { LATE_AFTER } from '#lib/attention/rules';
import { formatDay } from '#lib/text/format/dates';
import { MINUTE, weekdayOf } from '#lib/time/vietnam-time';
import { onTimePercent } from '#lib/work/totals';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { type Bar, BarChart, type Series } from './bar-chart';

const MONDAY = 1;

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
  `,
})
export class WorkCharts {
  readonly summary = input.required<WorkSummary>();

  private readonly language = injectLanguage();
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

  private barOfDay({ day, isHoliday }: DayWork, values: number[], text: string): Bar {
    const name =
      formatDay(day, this.language()) + (isHoliday ? ` (${this.words().holidayMark})` : '');
    const tick =
      weekdayOf(day) === MONDAY ? formatDay(day, this.language(), 'dayMonth') : undefined;
    return { values, text: `${name}: ${text || '–'}`, tick };
  }
}
