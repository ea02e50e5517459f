import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { actionMessages } from '#shared/messages/core/actions';
import { injectMessages } from '../text/messages';
import { Icon } from './icon';

/** `<a class="button" [appCall]="phone">`: says "Call" unless given other words. */
@Component({
  selector: 'a[appCall]',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[href]': '"tel:" + appCall()', '[hidden]': '!appCall()' },
  template: `<app-icon name="call" /><ng-content>{{ t().call }}</ng-content>`,
})
export class CallLink {
  readonly appCall = input.required<string | null | undefined>();
  protected readonly t = injectMessages(actionMessages);
}
