import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { calendarMessages } from '#shared/messages/time/calendar';
import { weekdayOf } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { sessionLook } from '#interfaces/app/ui/parts/tone';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { ScheduleDay } from './week';

/** Two rows of five. A fuller day shows its number. */
const MOST_DOTS = 10;

/** Monday to Sunday, with a dot for each session in the colour of its status. */
@Component({
  selector: 'app-week-strip',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[attr.aria-label]': 't().days' },
  template: `
    @for (cell of cells(); track cell.day) {
      <ion-button
        fill="clear"
        [class.today]="cell.day === today()"
        [class.chosen]="cell.day === chosen()"
        [attr.aria-pressed]="cell.day === chosen()"
        [attr.aria-current]="cell.day === today() ? 'date' : null"
        (click)="picked.emit(cell.day)"
      >
        <span class="cell">
          <span class="weekday">{{ cell.weekday }}</span>
          <span class="date numeric">{{ cell.date }}</span>
          <span class="visually-hidden">, {{ cell.count }}</span>
          <span class="dots" aria-hidden="true">
            @if (cell.tones.length > mostDots) {
              {{ cell.tones.length }}
            } @else {
              @for (tone of cell.tones; track $index) {
                <span [class]="'tone-' + tone"></span>
              }
            }
          </span>
        </span>
      </ion-button>
    }
  `,
  styleUrl: './week-strip.css',
})
export class WeekStrip {
  readonly days = input.required<readonly ScheduleDay[]>();
  readonly chosen = input.required<string>();
  readonly picked = output<string>();

  private readonly calendar = injectMessages(calendarMessages);

  protected readonly t = injectMessages(scheduleMessages);
  protected readonly mostDots = MOST_DOTS;
  protected readonly today = inject(Clock).today;
  protected readonly cells = computed(() =>
    this.days().map(({ day, sessions }) => {
      const standing = sessions.filter(({ status }) => status !== 'cancelled');
      return {
        day,
        weekday: this.calendar().shortWeekdays[weekdayOf(day)],
        date: Number(day.slice(-2)),
        count: this.t().sessions(standing.length),
        tones: standing.map(({ status }) => sessionLook(status).tone),
      };
    }),
  );
}
