import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { CustomerStatus } from '#types/customers/customer';
import type { SessionStatus } from '#types/sessions/session';
import { termMessages } from '#shared/messages/core/terms';
import { injectMessages } from '../text/messages';
import { Badge } from './badge';
import { customerLook, sessionLook } from './tone';

@Component({
  selector: 'app-session-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-badge [tone]="look().tone" [icon]="look().icon">
      {{ t().sessionStatuses[status()] || t().unknown }}
    </app-badge>
  `,
  host: { style: 'display: inline-flex' },
})
export class SessionBadge {
  readonly status = input.required<SessionStatus>();
  protected readonly t = injectMessages(termMessages);
  protected readonly look = computed(() => sessionLook(this.status()));
}

@Component({
  selector: 'app-customer-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-badge [tone]="look().tone" [icon]="look().icon">
      {{ t().customerStatuses[status()] || t().unknown }}
    </app-badge>
  `,
  host: { style: 'display: inline-flex' },
})
export class CustomerBadge {
  readonly status = input.required<CustomerStatus>();
  protected readonly t = injectMessages(termMessages);
  protected readonly look = computed(() => customerLook(this.status()));
}
