import { booleanAttribute, ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';
import { LookedButton } from './looked-button';

/** Says "Call" unless given other words, and hides when there is no number. */
@Component({
  selector: 'app-call-button',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!phone()' },
  template: `
    <ion-button
      [class]="look()"
      [fill]="fill()"
      [href]="'tel:' + phone()"
      [attr.aria-label]="label() ?? (iconOnly() ? t().call : null)"
    >
      @if (iconOnly()) {
        <ion-icon slot="icon-only" name="call" />
      } @else {
        <ion-icon slot="start" name="call" /><ng-content>{{ t().call }}</ng-content>
      }
    </ion-button>
  `,
})
export class CallButton extends LookedButton {
  readonly phone = input.required<string | null | undefined>();
  readonly iconOnly = input(false, { transform: booleanAttribute });
  protected readonly t = injectMessages(actionMessages);
}
