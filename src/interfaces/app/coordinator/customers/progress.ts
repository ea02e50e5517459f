import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';
import type { Customer } from '#types/customers/customer';
import { customerListMessages } from '#shared/messages/customers/page';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** "4/10 ca" over a bar, which `--bar: none` hides. */
@Component({
  selector: 'app-progress',
  imports: [IonProgressBar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let done = customer().visitsDone;
    @if (customer().visitsTotal; as total) {
      <span class="numeric">{{ t().progress(done, total) }}</span>
      <ion-progress-bar aria-hidden="true" [value]="done / total" />
    } @else {
      {{ t().noSessions }}
    }
  `,
  styles: `
    ion-progress-bar {
      display: var(--bar, block);
      height: 0.4em;
      margin-top: 0.3em;
    }
  `,
})
export class Progress {
  readonly customer = input.required<Pick<Customer, 'visitsDone' | 'visitsTotal'>>();
  protected readonly t = injectMessages(customerListMessages);
}
