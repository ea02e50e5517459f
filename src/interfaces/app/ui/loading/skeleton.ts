import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import { IonSkeletonText } from '@ionic/angular/ion-skeleton-text';
import { stateMessages } from '#shared/messages/core/states';
import { injectMessages } from '../text/messages';

@Component({
  selector: 'app-skeleton',
  imports: [IonCard, IonSkeletonText],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', role: 'status', 'aria-busy': 'true', '[attr.aria-label]': 't().loading' },
  template: `
    @for (card of cards(); track $index) {
      <ion-card class="stack"
        ><ion-skeleton-text [animated]="true" /><ion-skeleton-text [animated]="true"
      /></ion-card>
    }
  `,
  styles: `
    ion-skeleton-text {
      width: 45%;
      height: 1rem;
    }
    ion-skeleton-text + ion-skeleton-text {
      width: 75%;
      height: 0.75rem;
    }
  `,
})
export class Skeleton {
  readonly count = input(4);
  protected readonly t = injectMessages(stateMessages);
  protected readonly cards = computed(() => Array.from({ length: this.count() }));
}
