import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Day } from '#types/core/fields';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { calendarMessages } from '#shared/messages/time/calendar';
import { addDays } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { injectPickDay } from '#interfaces/app/ui/fields/pick-day';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Back, today, forward, or any day from a calendar. */
@Component({
  selector: 'app-day-stepper',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button fill="outline" [attr.aria-label]="t().earlier[step()]" (click)="move(-1)">
      <ion-icon slot="icon-only" name="back" />
    </ion-button>
    <ion-button fill="outline" class="grow" (click)="day.set(today())">
      {{ calendar().today }}
    </ion-button>
    <ion-button fill="outline" [attr.aria-label]="t().later[step()]" (click)="move(1)">
      <ion-icon slot="icon-only" name="forward" />
    </ion-button>
    <ion-button fill="outline" [attr.aria-label]="t().goToDay" (click)="choose()"
      ><ion-icon slot="icon-only" name="calendar"
    /></ion-button>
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
  `,
})
export class DayStepper {
  readonly day = model.required<string>();
  readonly step = input.required<'day' | 'week'>();

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly calendar = injectMessages(calendarMessages);
  protected readonly today = inject(Clock).today;
  private readonly pickDay = injectPickDay();
  private readonly days = computed(() => (this.step() === 'week' ? 7 : 1));

  protected move(direction: number): void {
    this.show(addDays(this.day(), direction * this.days()));
  }

  protected async choose(): Promise<void> {
    const day = await this.pickDay({ heading: this.t().goToDay, value: this.day() });
    if (day) this.show(day);
  }

  private show(day: string): void {
    if (Day.safeParse(day).success) this.day.set(day);
  }
}
