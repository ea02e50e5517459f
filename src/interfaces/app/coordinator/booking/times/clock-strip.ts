import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
  output,
} from '@angular/core';
import { nearestClock } from '#lib/booking/free-times';

/** One day's times in a row that scrolls sideways, and opens at the family's usual time. */
@Component({
  selector: 'app-clock-strip',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (clock of clocks(); track clock) {
      <label class="chip numeric" [attr.data-clock]="clock">
        <input
          class="covering-input"
          type="radio"
          [name]="group()"
          [attr.aria-label]="dayName() + ' ' + clock"
          [checked]="clock === chosen()"
          (change)="picked.emit(clock)"
        />
        {{ clock }}
      </label>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      gap: 6px;
      padding: 5px 12px;
      mask-image: linear-gradient(90deg, transparent, #000 12px calc(100% - 12px), transparent);
      overflow-x: auto;
      overscroll-behavior-x: contain;
      scrollbar-width: thin;
    }
    .chip {
      flex: none;
      padding-inline: 10px;
      border-radius: var(--radius-sm);
    }
  `,
})
export class ClockStrip {
  readonly clocks = input.required<string[]>();
  readonly usual = input.required<string>();
  readonly chosen = input.required<string | null>();
  readonly dayName = input.required<string>();
  /** Strips that share it are one choice, and one stop for the Tab key. */
  readonly group = input.required<string>();
  readonly picked = output<string>();

  constructor() {
    const strip = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const nearest = computed(() => nearestClock(this.clocks(), this.usual()));
    afterRenderEffect(() => {
      const chip = strip.querySelector<HTMLElement>(`[data-clock="${nearest()}"]`);
      if (chip) strip.scrollLeft = chip.offsetLeft - (strip.clientWidth - chip.offsetWidth) / 2;
    });
  }
}
