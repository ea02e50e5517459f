import { ChangeDetectionStrategy, Component, input } from '@angular/core';

/** One large number with its name. Put several in `.columns`. */
@Component({
  selector: 'app-figure',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card', role: 'group', '[attr.aria-label]': 'label()' },
  template: `
    <span class="small muted">{{ label() }}</span>
    <span class="value numeric">{{ value() }}</span>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      justify-content: space-between;
      gap: 2px;
      padding: 12px 14px;
    }
    .value {
      font-size: 1.375rem;
      font-weight: 700;
      line-height: 1.2;
    }
    :host([class*='tone-']) .value {
      color: var(--tone);
    }
  `,
})
export class Figure {
  readonly label = input.required<string>();
  readonly value = input.required<string>();
}
