import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonBadge } from '@ionic/angular/ion-badge';
import { Icon } from './icon';
import type { IconName } from './icons';
import type { Tone } from './tone';

@Component({
  selector: 'app-badge',
  imports: [Icon, IonBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class]': '"tone-" + tone()' },
  template: `
    <ion-badge>
      @if (icon(); as icon) {
        <ion-icon [name]="icon" />
      }
      <span><ng-content /></span>
    </ion-badge>
  `,
  styles: `
    :host {
      display: inline-flex;
      width: fit-content;
    }
    ion-icon {
      font-size: 0.9em;
    }
  `,
})
export class Badge {
  readonly tone = input<Tone>('grey');
  readonly icon = input<IconName>();
}
