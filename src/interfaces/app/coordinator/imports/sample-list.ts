import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { SampleRow } from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { DayPipe, DurationPipe, WeekdaysPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe, PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

/** The first good rows in the app's own words, with weekdays, so that a misread date stands out. */
@Component({
  selector: 'app-sample-list',
  imports: [AmountPipe, DayPipe, DistrictPipe, DurationPipe, PhonePipe, ServicePipe, WeekdaysPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread">
      <h2>{{ t().sample }}</h2>
      @if (total() > rows().length) {
        <p class="small muted">{{ t().firstOf(rows().length, total() | amount) }}</p>
      }
    </div>
    <ul class="list numeric">
      @for (row of rows(); track $index) {
        <li>
          <p>
            <span class="strong">{{ row.name }}</span>
            <span class="small muted">{{ t().row(row.row) }} · {{ row.phone | phone }}</span>
          </p>
          <p>
            <span>
              @for (service of row.services; track service) {
                {{ service | service: 'short' }}{{ $last ? '' : ',' }}
              }
            </span>
            <span class="small muted">{{ row.districts | district }}</span>
          </p>
          @if (row.availableDays; as days) {
            <p>{{ days | weekdays }}</p>
          } @else {
            <p>
              @if (row.visits; as sessions) {
                <span>{{ t().sessionsFrom(sessions.count, sessions.firstDay | day: 'full') }}</span>
                <span class="small muted">
                  {{ sessions.clock }} · {{ sessions.durationMin | duration }} ·
                  {{ sessions.weekdays | weekdays }} ·
                  {{ row.nurseName ?? t().noNurse }}
                </span>
              } @else {
                <span>{{ t().noSessions }}</span>
                <span class="small muted">{{ row.nurseName ?? t().noNurse }}</span>
              }
            </p>
          }
        </li>
      }
    </ul>
  `,
  styles: `
    li {
      display: flex;
      flex-wrap: wrap;
      gap: 6px 16px;
      padding: 10px 14px;
    }
    li > p {
      display: flex;
      flex: 1 1 8rem;
      flex-direction: column;
      min-width: 0;
      overflow-wrap: anywhere;
    }
    li > p:last-child {
      flex: 1.4 1 16rem;
    }
  `,
})
export class SampleList {
  readonly rows = input.required<readonly SampleRow[]>();
  readonly total = input.required<number>();

  protected readonly t = injectMessages(importMessages);
}
