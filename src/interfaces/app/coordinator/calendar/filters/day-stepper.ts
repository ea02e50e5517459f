import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { Day } from '#types/core/fields';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { calendarMessages } from '#shared/messages/time/calendar';
import { addDays } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Back, today, forward, or any day from the platform's picker. */
@Component({
  selector: 'app-day-stepper',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button
      type="button"
      class="button outline icon"
      [attr.aria-label]="t().earlier[step()]"
      (click)="move(-1)"
    >
      <app-icon name="back" />
    </button>
    <button type="button" class="button outline grow" (click)="day.set(today())">
      {{ calendar().today }}
    </button>
    <button
      type="button"
      class="button outline icon"
      [attr.aria-label]="t().later[step()]"
      (click)="move(1)"
    >
      <app-icon name="forward" />
    </button>
    <span class="picker">
      <button
        type="button"
        class="button outline icon"
        [attr.aria-label]="t().goToDay"
        (click)="picker.showPicker()"
      >
        <app-icon name="calendar" />
      </button>
      <input
        #picker
        type="date"
        tabindex="-1"
        aria-hidden="true"
        [value]="day()"
        (change)="pick(picker.value)"
      />
    </span>
  `,
  styles: `
    :host {
      display: flex;
      gap: 6px;
    }
    .grow {
      white-space: nowrap;
      flex: 1 1 auto;
    }
    .picker {
      position: relative;
      display: flex;
    }
    input {
      position: absolute;
      inset: 0;
      width: 100%;
      opacity: 0;
    }
    /* Safari on a phone opens its picker only for a tap on the input itself. */
    @media (pointer: fine) {
      input {
        pointer-events: none;
      }
    }
  `,
})
export class DayStepper {
  readonly day = model.required<string>();
  readonly step = input.required<'day' | 'week'>();

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly calendar = injectMessages(calendarMessages);
  protected readonly today = inject(Clock).today;
  private readonly days = computed(() => (this.step() === 'week' ? 7 : 1));

  protected move(direction: number): void {
    this.pick(addDays(this.day(), direction * this.days()));
  }

  protected pick(day: string): void {
    if (Day.safeParse(day).success) this.day.set(day);
  }
}
