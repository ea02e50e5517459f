import { Directive, effect, ElementRef, inject, input } from '@angular/core';
import { defineCustomElement } from '@ionic/core/components/ion-icon.js';
import { type IconName, icons } from './icons';

/**
 * `ion-icon` with the app's own checked names. Ionic's `IonIcon` would bring a second runtime.
 * Decoration only: the words beside it, or the button's `aria-label`, carry the meaning.
 */
@Directive({ selector: 'ion-icon', host: { 'aria-hidden': 'true' } })
export class Icon {
  readonly name = input.required<IconName>();

  constructor() {
    defineCustomElement();
    const host = inject<ElementRef<HTMLIonIconElement>>(ElementRef).nativeElement;
    // Ionic would fetch a file by this name.
    host.removeAttribute('name');
    effect(() => (host.icon = icons[this.name()]));
  }
}
