import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { HOUR, timeAt } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { ClockPipe, DayPipe } from '#interfaces/app/ui/text/date-pipes';

/** The hours of one day, or the days of a week. */
@Component({
  selector: 'app-lanes-header',
  imports: [ClockPipe, DayPipe, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (days().length > 1) {
      @for (day of days(); track day) {
        <a
          routerLink="/coordinator/calendar"
          queryParamsHandling="merge"
          [queryParams]="{ day, view: undefined }"
          [attr.aria-current]="day === clock.today() ? 'date' : null"
          >{{ day | day }}</a
        >
      }
    } @else {
      @for (hour of hours; track hour) {
        <span class="hour" aria-hidden="true">{{ hour | clock }}</span>
      }
      @if (days()[0] === clock.today()) {
        <span class="now"></span>
      }
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      flex: 1;
      align-items: center;
      color: var(--muted);
      font-size: var(--text-xs);
      font-variant-numeric: tabular-nums;
      isolation: isolate;
    }
    .hour {
      flex: none;
      width: var(--hour);
      padding-left: 4px;
    }
    .now {
      position: absolute;
      bottom: 0;
      left: calc(var(--now) * var(--hour));
      border: 6px solid transparent;
      border-top: 8px solid var(--teal);
      border-bottom: 0;
      translate: -50%;
    }
    a {
      display: flex;
      flex: 1 0 var(--day);
      align-items: center;
      align-self: stretch;
      padding-inline: 8px;
      border-left: 1px solid var(--line);
      outline-offset: -3px;
      color: var(--text);
      font-weight: 600;
      text-decoration: none;
    }
    a[aria-current] {
      background: var(--teal-soft);
      color: var(--teal);
    }
  `,
})
export class LanesHeader {
  readonly days = input.required<string[]>();

  protected readonly clock = inject(Clock);
  protected readonly hours = Array.from(
    { length: 24 },
    (_, hour) => timeAt(this.clock.today()) + hour * HOUR,
  );
}
