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
import { RouteChoice } from '#services/device/accounts/route-choice';
import { ExternalLinks } from '#services/device/platform/external-links';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';
import { LookedButton } from './looked-button';

/** Opens the user's usual map, or with `motorbike` the other one. Always show the address beside it. */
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
      <ion-icon slot="start" [name]="byMotorbike() ? 'bike' : 'navigate'" />
      {{ !motorbike() ? t().directions : byMotorbike() ? t().motorbikeRoute : 'Apple Maps' }}
    </ion-button>
  `,
  styles: ':host([motorbike]) ion-button { font-size: var(--text-sm); font-weight: 500; }',
})
export class DirectionsButton extends LookedButton {
  readonly to = input.required<Destination>();
  readonly motorbike = input(false, { transform: booleanAttribute });

  private readonly route = inject(RouteChoice);
  private readonly links = inject(ExternalLinks);
  protected readonly t = injectMessages(actionMessages);
  protected readonly byMotorbike = computed(() => this.motorbike() !== this.route.byMotorbike());
  protected readonly url = computed(() =>
    (this.byMotorbike() ? motorbikeDirectionsUrl : appleDirectionsUrl)(this.to()),
  );

  protected open(event: Event): void {
    event.preventDefault();
    void this.links.open(this.url());
  }
}
