import { Pipe, type PipeTransform } from '@angular/core';
import { describeDays } from '#lib/people/leave/describe';
import type { DayRange } from '#types/people/leave';
import { LanguagePipe } from '../text/language-pipe';

@Pipe({ name: 'days', pure: false })
export class DaysPipe extends LanguagePipe<DayRange> implements PipeTransform {
  protected readonly format = describeDays;
}
