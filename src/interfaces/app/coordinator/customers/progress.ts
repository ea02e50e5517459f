import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Customer } from '#types/customers/customer';
import { customerListMessages } from '#shared/messages/customers/page';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** "4/10 ca" over a bar, which `--bar: none` hides. */
@Component({
  selector: 'app-progress',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let done = customer().visitsDone;
    @if (customer().visitsTotal; as total) {
      <span class="numeric">{{ t().progress(done, total) }}</span>
      <span class="bar"><span [style.width.%]="(100 * done) / total"></span></span>
    } @else {
      {{ t().noSessions }}
    }
  `,
  styles: `
    .bar {
      display: var(--bar, flex);
      height: 0.4em;
      margin-top: 0.3em;
      overflow: hidden;
      border-radius: 1em;
      background: var(--grey-soft);
    }
    .bar > span {
      border-radius: inherit;
      background: var(--teal);
    }
  `,
})
export class Progress {
  readonly customer = input.required<Pick<Customer, 'visitsDone' | 'visitsTotal'>>();
  protected readonly t = injectMessages(customerListMessages);
}
