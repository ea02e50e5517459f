import {
  ChangeDetectionStrategy,
  Component,
  computed,
  Directive,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import type { DatetimeCustomEvent } from '@ionic/core/components';
import { IonDatetime } from '@ionic/angular/ion-datetime';
import { Clock } from '#services/device/core/clock';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import { injectLanguage } from '../text/messages';

const YEARS_AHEAD = 2;

/**
 * Ionic marks the device's today, and has no setting for it. This pins its private `todayParts` to
 * Vietnam's. A browser test guards it.
 */
@Directive({ selector: 'ion-datetime[appVietnamToday]' })
export class VietnamToday {
  constructor() {
    const [year, month, day] = inject(Clock).today().split('-').map(Number);
    Object.defineProperty(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement, 'todayParts', {
      get: () => ({ year, month, day }),
      set: () => undefined,
    });
  }
}

@Component({
  selector: 'app-day-dialog',
  imports: [Dialog, IonDatetime, VietnamToday],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="heading()">
      <ion-datetime
        appVietnamToday
        presentation="date"
        size="cover"
        [locale]="language() === 'vi' ? 'vi-VN' : 'en-GB'"
        [firstDayOfWeek]="1"
        [value]="shown()"
        [min]="min() || undefined"
        [max]="last()"
        (ionChange)="choose($event)"
      />
    </app-dialog>
  `,
})
export class DayDialog {
  readonly heading = input.required<string>();
  readonly value = input<string>();
  readonly min = input<string>();
  readonly max = input<string>();

  readonly dialog = inject<DialogRef<string>>(DialogRef);
  protected readonly language = injectLanguage();
  private readonly today = inject(Clock).today();

  /** Left to itself, Ionic opens on the device's today and ends with this year. */
  protected readonly last = computed(
    () => this.max() || `${Number.parseInt(this.today) + YEARS_AHEAD}-12-31`,
  );
  protected readonly shown = computed(() => {
    const [, withinRange] = [this.min() ?? '', this.value() || this.today, this.last()].sort();
    return withinRange;
  });

  /** Turning the wheels of months and years changes the value too, but chooses no day yet. */
  protected choose({ target, detail }: DatetimeCustomEvent): void {
    if (!target.classList.contains('show-month-and-year'))
      this.dialog.close(String(detail.value).slice(0, 10));
  }
}
