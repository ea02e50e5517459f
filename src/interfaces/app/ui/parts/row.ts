import { ChangeDetectionStrategy, Component, ElementRef, inject, input } from '@angular/core';
import { Icon } from './icon';

/** A row of a `.list`, or a card of its own with the class `card`. Slots: `start`, `end`. */
@Component({
  // An attribute, so that a row is a real link or button.
  selector: 'app-row, [appRow]',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.pressable]': 'pressable' },
  template: `
    <ng-content select="[start]" />
    <span class="body">
      <span class="text">
        <span class="heading">{{ heading() }}</span>
        @if (detail()) {
          <span class="small muted">{{ detail() }}</span>
        }
        <ng-content />
      </span>
      <ng-content select="[end]" />
    </span>
    @if (isLink) {
      <app-icon class="muted small" name="forward" />
    }
  `,
  styles: `
    :host {
      display: flex;
      align-items: center;
      gap: 12px;
      width: 100%;
      min-height: var(--main-target);
      padding: 10px 14px;
      color: var(--text);
      text-align: start;
      text-decoration: none;
    }
    :host(button:not(.card)) {
      border: solid var(--line);
      border-width: 1px 0 0;
      background-color: transparent;
    }
    :host(button:not(.card):first-child) {
      border-width: 0;
    }
    .body {
      display: flex;
      flex: 1;
      flex-wrap: wrap;
      align-items: center;
      gap: 4px 12px;
      min-width: 0;
    }
    .text {
      display: flex;
      flex: 1 1 8rem;
      flex-direction: column;
      gap: 1px;
      min-width: 0;
    }
    .heading {
      font-weight: 500;
    }
  `,
})
export class Row {
  readonly heading = input.required<string>();
  readonly detail = input<string | null>();

  private readonly tag = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.localName;
  protected readonly isLink = this.tag === 'a';
  protected readonly pressable = ['a', 'button', 'label'].includes(this.tag);
}
