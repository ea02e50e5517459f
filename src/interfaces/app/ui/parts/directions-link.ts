import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
} from '@angular/core';
import { actionMessages } from '#shared/messages/core/actions';
import {
  appleDirectionsUrl,
  type Destination,
  motorbikeDirectionsUrl,
} from '#lib/places/directions';
import { ExternalLinks } from '#services/device/platform/external-links';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';

/** Opens Apple Maps, or with `motorbike` Google Maps. Always show the address beside it. */
@Component({
  selector: 'a[appDirections]',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[href]': 'url()', '(click)': 'open($event)' },
  template: `
    <app-icon [name]="motorbike() ? 'bike' : 'navigate'" />
    {{ motorbike() ? t().motorbikeRoute : t().directions }}
  `,
  styles: ':host([motorbike]) { font-size: var(--text-sm); font-weight: 500; }',
})
export class DirectionsLink {
  readonly appDirections = input.required<Destination>();
  readonly motorbike = input(false, { transform: booleanAttribute });

  private readonly links = inject(ExternalLinks);
  protected readonly t = injectMessages(actionMessages);
  protected readonly url = computed(() =>
    (this.motorbike() ? motorbikeDirectionsUrl : appleDirectionsUrl)(this.appDirections()),
  );

  protected open(event: Event): void {
    event.preventDefault();
    void this.links.open(this.url());
  }
}
