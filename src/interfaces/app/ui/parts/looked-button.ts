import { computed, Directive, input } from '@angular/core';

export type ButtonLook = 'tinted' | 'primary' | 'main' | 'outline' | 'clear';

/** The base of a component that is one `ion-button` with some behaviour of ours. */
@Directive({ host: { class: 'button-host' } })
export abstract class LookedButton {
  readonly look = input<ButtonLook>('tinted');
  /** For screen readers, where the words on it are not enough. */
  readonly label = input<string>();

  protected readonly fill = computed(() => {
    const look = this.look();
    return look === 'outline' || look === 'clear' ? look : 'solid';
  });
}
