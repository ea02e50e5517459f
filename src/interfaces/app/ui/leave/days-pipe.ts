import { Pipe, type PipeTransform } from '@angular/core';
import type { DayRange } from '#types/leave/leave';
import { describeDays } from '#lib/leave/describe';
import { LanguagePipe } from '../text/language-pipe';

@Pipe({ name: 'days', pure: false })
export class DaysPipe extends LanguagePipe<DayRange> implements PipeTransform {
  protected readonly format = describeDays;
}
