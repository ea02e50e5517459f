import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { stateMessages } from '#shared/messages/core/states';
import { injectMessages } from '../text/messages';

@Component({
  selector: 'app-skeleton',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', role: 'status', 'aria-busy': 'true', '[attr.aria-label]': 't().loading' },
  template: `
    @for (card of cards(); track $index) {
      <div class="card stack"><span></span><span></span></div>
    }
  `,
  styles: `
    span {
      width: 45%;
      height: 1rem;
      border-radius: 8px;
      background: var(--grey-soft);
      animation: pulse 0.9s ease-in-out infinite alternate;
    }
    span + span {
      width: 75%;
      height: 0.75rem;
    }
    @keyframes pulse {
      to {
        opacity: 0.4;
      }
    }
  `,
})
export class Skeleton {
  readonly count = input(4);
  protected readonly t = injectMessages(stateMessages);
  protected readonly cards = computed(() => Array.from({ length: this.count() }));
}
