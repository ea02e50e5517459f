import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { requestMessages } from '#shared/messages/requests/requests';
import type { RequestState } from '#lib/requests/own';
import { Badge } from '../parts/badge';
import type { Look } from '../parts/tone';
import { injectMessages } from '../text/messages';

const looks: Record<RequestState, Look> = {
  unsent: { tone: 'amber', icon: 'cloud-upload' },
  refused: { tone: 'red', icon: 'warning' },
  open: { tone: 'blue', icon: 'cloud-done' },
  done: { tone: 'green', icon: 'check' },
  answered: { tone: 'green', icon: 'chat' },
  declined: { tone: 'red', icon: 'ban' },
  withdrawn: { tone: 'grey', icon: 'close' },
  lapsed: { tone: 'grey', icon: 'time' },
};

@Component({
  selector: 'app-request-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-badge [tone]="look().tone" [icon]="look().icon">{{
    t().states[known()]
  }}</app-badge>`,
})
export class RequestBadge {
  readonly state = input.required<RequestState>();

  protected readonly t = injectMessages(requestMessages);
  /** A later server may have statuses that this release does not know. */
  protected readonly known = computed(() => (this.state() in looks ? this.state() : 'answered'));
  protected readonly look = computed(() => looks[this.known()]);
}
