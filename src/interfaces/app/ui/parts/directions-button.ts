import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import {
  appleDirectionsUrl,
  type Destination,
  motorbikeDirectionsUrl,
} from '#lib/places/directions';
import { ExternalLinks } from '#services/device/platform/external-links';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';
import { LookedButton } from './looked-button';

/** Opens Apple Maps, or with `motorbike` Google Maps. Always show the address beside it. */
@Component({
  selector: 'app-directions-button',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button
      [class]="look()"
      [fill]="fill()"
      [href]="url()"
      [attr.aria-label]="label()"
      (click)="open($event)"
    >
      <ion-icon slot="start" [name]="motorbike() ? 'bike' : 'navigate'" />
      {{ motorbike() ? t().motorbikeRoute : t().directions }}
    </ion-button>
  `,
  styles: ':host([motorbike]) ion-button { font-size: var(--text-sm); font-weight: 500; }',
})
export class DirectionsButton extends LookedButton {
  readonly to = input.required<Destination>();
  readonly motorbike = input(false, { transform: booleanAttribute });

  private readonly links = inject(ExternalLinks);
  protected readonly t = injectMessages(actionMessages);
  protected readonly url = computed(() =>
    (this.motorbike() ? motorbikeDirectionsUrl : appleDirectionsUrl)(this.to()),
  );

  protected open(event: Event): void {
    event.preventDefault();
    void this.links.open(this.url());
  }
}
