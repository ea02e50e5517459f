import { Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { WorkTotals } from '#types/work/work-summary';
import { formatNumber } from '#lib/text/format/numbers';
import { hoursOf, onTimePercent } from '#lib/work/totals';
import { LanguagePipe } from '../text/language-pipe';

/** Minutes as "13,75". */
@Pipe({ name: 'hours', pure: false })
export class HoursPipe extends LanguagePipe<number> implements PipeTransform {
  protected readonly format = (minutes: number, language: Language): string =>
    formatNumber(hoursOf(minutes), language);
}

@Pipe({ name: 'onTime' })
export class OnTimePipe implements PipeTransform {
  transform(totals: WorkTotals): string {
    const percent = onTimePercent(totals);
    return percent === null ? '–' : `${percent}%`;
  }
}
