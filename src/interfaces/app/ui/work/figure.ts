import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';

/** One large number with its name. */
@Component({
  selector: 'app-figure',
  imports: [IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[attr.aria-label]': 'label()' },
  template: `
    <ion-card>
      <span class="small muted">{{ label() }}</span>
      <span class="value numeric">{{ value() }}</span>
    </ion-card>
  `,
  styles: `
    :host {
      display: grid;
    }
    ion-card {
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
