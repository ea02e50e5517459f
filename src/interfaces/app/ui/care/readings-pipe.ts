import { Pipe, type PipeTransform } from '@angular/core';
import { describeReadings } from '#lib/care/describe';
import type { Readings } from '#types/sessions/report';
import { LanguagePipe } from '../text/language-pipe';

/** "3.240 g · 36,8 °C" */
@Pipe({ name: 'readings', pure: false })
export class ReadingsPipe extends LanguagePipe<Readings> implements PipeTransform {
  protected readonly format = describeReadings;
}
