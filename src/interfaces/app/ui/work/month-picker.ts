import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { workMessages } from '#shared/messages/work/work';
import { addMonths, monthOf } from '#lib/time/month';
import { Clock } from '#services/device/core/clock';
import { Icon } from '../parts/icon';
import { DayPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';

const MONTHS_LISTED = 36;

/** Keeps the month in the address, as `?month=`, so that a reload and a link show the same. */
@Component({
  selector: 'app-month-picker',
  imports: [DayPipe, Icon, IonButton, IonSelect, IonSelectOption],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button fill="outline" [attr.aria-label]="t().earlier" (click)="step(-1)">
      <ion-icon slot="icon-only" name="back" />
    </ion-button>
    <ion-select
      interface="popover"
      [attr.aria-label]="t().month"
      [value]="month()"
      (ionChange)="choose($event.detail.value)"
    >
      @for (option of months(); track option) {
        <ion-select-option [value]="option">{{ option + '-01' | day: 'month' }}</ion-select-option>
      }
    </ion-select>
    <ion-button fill="outline" [attr.aria-label]="t().later" (click)="step(1)">
      <ion-icon slot="icon-only" name="forward" />
    </ion-button>
  `,
  styles: `
    :host {
      display: flex;
      gap: 8px;
    }
    ion-select {
      --padding-start: 8px;
      --padding-end: 4px;
      flex: 1;
      min-width: 0;
      min-height: var(--target);
      border: 1px solid var(--line);
      border-radius: var(--radius-sm);
      background: var(--surface);
      font-size: min(1rem, 5vw);
      font-weight: 600;
    }
    ion-select::part(wrapper) {
      justify-content: center;
    }
    @media (min-width: 992px) {
      :host {
        width: 19rem;
      }
    }
  `,
})
export class MonthPicker {
  readonly month = input.required<string>();

  private readonly router = inject(Router);
  private readonly clock = inject(Clock);
  protected readonly t = injectMessages(workMessages);
  protected readonly months = computed(() => {
    const thisMonth = monthOf(this.clock.today());
    const recent = Array.from({ length: MONTHS_LISTED }, (_, index) =>
      addMonths(thisMonth, -index),
    );
    return [...new Set([this.month(), ...recent])].sort().reverse();
  });

  protected step(months: number): void {
    this.choose(addMonths(this.month(), months));
  }

  protected choose(month: string): void {
    void this.router.navigate([], { queryParams: { month }, replaceUrl: true });
  }
}
