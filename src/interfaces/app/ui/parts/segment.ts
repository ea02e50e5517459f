import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  model,
} from '@angular/core';
import type { Choice } from './choice';
import { uniqueId } from './unique-id';

/** Switches between filters. Many choices scroll sideways when they do not fit. */
@Component({
  selector: 'app-segment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'radiogroup', '[attr.aria-label]': 'label()' },
  template: `
    @for (choice of choices(); track choice.value) {
      <label [class.chosen]="choice.value === value()">
        <input
          class="covering-input"
          type="radio"
          [name]="name"
          [checked]="choice.value === value()"
          (change)="value.set(choice.value)"
        />
        {{ choice.label }}
        @if (choice.count !== undefined) {
          <span class="count numeric">{{ choice.count }}</span>
        }
      </label>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      flex: none;
      width: fit-content;
      max-width: 100%;
      overflow-x: auto;
      border-radius: 24px;
      background: var(--grey-soft);
      scrollbar-width: none;
    }
    :host(.fill) {
      width: auto;
    }
    label {
      position: relative;
      display: flex;
      flex: 1 0 auto;
      align-items: center;
      justify-content: center;
      gap: 6px;
      min-height: var(--target);
      padding: 0 12px;
      border: 4px solid transparent;
      border-radius: 24px;
      outline-offset: -3px !important;
      color: var(--grey);
      font-size: var(--text-sm);
      font-weight: 600;
      white-space: nowrap;
    }
    /* Two or three choices wrap their words rather than hide one. */
    label:first-of-type:nth-last-of-type(-n + 3),
    label:first-of-type:nth-last-of-type(-n + 3) ~ label {
      flex-shrink: 1;
      line-height: 1.1;
      text-align: center;
      white-space: normal;
    }
    input {
      inset: -4px;
      width: calc(100% + 8px);
      height: calc(100% + 8px);
    }
    .chosen {
      background: var(--teal) padding-box;
      color: var(--on-color);
    }
    .count {
      font-weight: 400;
    }
  `,
})
export class Segment<Value> {
  readonly label = input.required<string>();
  readonly choices = input.required<readonly Choice<Value>[]>();
  readonly value = model.required<Value>();
  protected readonly name = uniqueId('segment');

  constructor() {
    const strip = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Not `scrollIntoView`, which would move the page too.
    afterRenderEffect(() => {
      const index = this.choices().findIndex(({ value }) => value === this.value());
      const chosen = strip.querySelectorAll('label')[index];
      if (chosen)
        strip.scrollLeft = chosen.offsetLeft - (strip.clientWidth - chosen.offsetWidth) / 2;
    });
  }
}
