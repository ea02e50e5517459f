import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { icons, type IconName } from './icons';

/** Decoration only: the words beside it, or the button's `aria-label`, carry the meaning. */
@Component({
  selector: 'app-icon',
  imports: [IonIcon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true' },
  template: `<ion-icon aria-hidden="true" [icon]="svg()" />`,
  styles: `
    :host {
      display: inline-flex;
      flex: none;
      vertical-align: -0.25em;
    }
    ion-icon {
      font-size: 1.25em;
      --ionicon-stroke-width: 36px;
    }
  `,
})
export class Icon {
  readonly name = input.required<IconName>();
  protected readonly svg = computed(() => icons[this.name()]);
}
