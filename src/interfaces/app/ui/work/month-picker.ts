import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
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
  imports: [DayPipe, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button
      type="button"
      class="button outline icon"
      [attr.aria-label]="t().earlier"
      (click)="step(-1)"
    >
      <app-icon name="back" />
    </button>
    <div class="field-box">
      <select #list class="strong" [attr.aria-label]="t().month" (change)="choose(list.value)">
        @for (option of months(); track option) {
          <option [value]="option" [selected]="option === month()">
            {{ option + '-01' | day: 'month' }}
          </option>
        }
      </select>
    </div>
    <button
      type="button"
      class="button outline icon"
      [attr.aria-label]="t().later"
      (click)="step(1)"
    >
      <app-icon name="forward" />
    </button>
  `,
  styles: `
    :host {
      display: flex;
      gap: 8px;
    }
    .field-box {
      min-width: 0;
      min-height: var(--target);
      border-color: var(--line);
    }
    .field-box > select {
      padding: 0;
      font-size: min(1rem, 6vw);
      appearance: none;
      cursor: pointer;
      text-align: center;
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
