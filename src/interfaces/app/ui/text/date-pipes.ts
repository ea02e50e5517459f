import { Pipe, type PipeTransform } from '@angular/core';
import {
  type DayStyle,
  formatClock,
  formatDay,
  formatDayTime,
  formatDuration,
  formatSpan,
  formatWeekdays,
  type When,
} from '#lib/text/format/dates';
import { LanguagePipe } from './language-pipe';

@Pipe({ name: 'clock' })
export class ClockPipe implements PipeTransform {
  transform(when: When | null | undefined): string {
    return when ? formatClock(when) : '';
  }
}

@Pipe({ name: 'span' })
export class SpanPipe implements PipeTransform {
  transform(session: { startAt: string; durationMin: number }): string {
    return formatSpan(session);
  }
}

@Pipe({ name: 'day', pure: false })
export class DayPipe extends LanguagePipe<When, DayStyle> implements PipeTransform {
  protected readonly format = formatDay;
}

@Pipe({ name: 'dayTime', pure: false })
export class DayTimePipe extends LanguagePipe<When, DayStyle> implements PipeTransform {
  protected readonly format = formatDayTime;
}

@Pipe({ name: 'duration', pure: false })
export class DurationPipe extends LanguagePipe<number> implements PipeTransform {
  protected readonly format = formatDuration;
}

@Pipe({ name: 'weekdays', pure: false })
export class WeekdaysPipe extends LanguagePipe<readonly number[]> implements PipeTransform {
  protected readonly format = formatWeekdays;
}
