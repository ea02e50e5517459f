import { inject, Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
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
import { Clock } from '#services/device/core/clock';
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
  private readonly today = inject(Clock).today;

  protected format(when: When, language: Language, style?: DayStyle): string {
    return formatDay(when, language, style, this.today());
  }
}

@Pipe({ name: 'dayTime', pure: false })
export class DayTimePipe extends LanguagePipe<When, DayStyle> implements PipeTransform {
  private readonly today = inject(Clock).today;

  protected format(when: When, language: Language, style?: DayStyle): string {
    return formatDayTime(when, language, style, this.today());
  }
}

@Pipe({ name: 'duration', pure: false })
export class DurationPipe extends LanguagePipe<number> implements PipeTransform {
  protected readonly format = formatDuration;
}

@Pipe({ name: 'weekdays', pure: false })
export class WeekdaysPipe extends LanguagePipe<readonly number[]> implements PipeTransform {
  protected readonly format = formatWeekdays;
}
