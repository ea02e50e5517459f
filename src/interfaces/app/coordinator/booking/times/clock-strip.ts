import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  output,
} from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { nearestClock } from '#lib/booking/free-times';

/** One day's times in a row that scrolls sideways, and opens at the family's usual time. */
@Component({
  selector: 'app-clock-strip',
  imports: [IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'radiogroup', '[attr.aria-label]': 'dayName()' },
  template: `
    @for (clock of clocks(); track clock) {
      <ion-chip
        class="numeric"
        role="radio"
        [attr.data-clock]="clock"
        [attr.aria-label]="dayName() + ' ' + clock"
        [attr.aria-checked]="clock === chosen()"
        [tabindex]="clock === tabStop() ? 0 : -1"
        (click)="picked.emit(clock)"
        (keydown.space)="step($event, $index)"
        (keydown.enter)="step($event, $index)"
        (keydown.arrowLeft)="step($event, $index - 1)"
        (keydown.arrowRight)="step($event, $index + 1)"
      >
        {{ clock }}
      </ion-chip>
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
    ion-chip {
      flex: none;
      /* Known before Ionic draws it, so that the strip can be scrolled at once. */
      width: 3.875rem;
      padding-inline: 0;
      box-sizing: border-box;
      border-radius: var(--radius-sm);
    }
  `,
})
export class ClockStrip {
  readonly clocks = input.required<string[]>();
  readonly usual = input.required<string>();
  readonly chosen = input.required<string | null>();
  readonly dayName = input.required<string>();
  readonly picked = output<string>();

  private readonly strip = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly nearest = computed(() => nearestClock(this.clocks(), this.usual()));
  /** Tab stops once in a day, and the arrow keys go through its times. */
  protected readonly tabStop = computed(
    () => this.clocks().find((clock) => clock === this.chosen()) ?? this.nearest(),
  );

  constructor() {
    afterRenderEffect(() => this.centre());
    // A sheet has no width until it opens.
    const resizing = new ResizeObserver(() => this.centre());
    resizing.observe(this.strip);
    inject(DestroyRef).onDestroy(() => resizing.disconnect());
  }

  protected step(event: Event, index: number): void {
    event.preventDefault();
    const clock = this.clocks()[index];
    if (!clock) return;
    this.picked.emit(clock);
    this.chipOf(clock)?.focus();
  }

  private centre(): void {
    const { strip } = this;
    const chip = this.chipOf(this.nearest());
    if (chip) strip.scrollLeft = chip.offsetLeft - (strip.clientWidth - chip.offsetWidth) / 2;
  }

  private chipOf(clock: string | undefined): HTMLElement | null {
    return this.strip.querySelector(`[data-clock="${clock}"]`);
  }
}
