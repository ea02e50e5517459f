import { Pipe, type PipeTransform } from '@angular/core';
import type { WorkTotals } from '#types/work/work-summary';
import { onTimePercent } from '#lib/work/totals';

@Pipe({ name: 'onTime' })
export class OnTimePipe implements PipeTransform {
  transform(totals: WorkTotals): string {
    const percent = onTimePercent(totals);
    return percent === null ? '–' : `${percent}%`;
  }
}
