import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { ApplicationStatus } from '#types/applications/application';
import { hiringMessages } from '#shared/messages/applications/terms';
import { termMessages } from '#shared/messages/core/terms';
import { Badge } from '../parts/badge';
import type { Look } from '../parts/tone';
import { injectMessages } from '../text/messages';

const looks: Record<ApplicationStatus, Look> = {
  submitted: { tone: 'amber', icon: 'hourglass' },
  interview_scheduled: { tone: 'blue', icon: 'calendar' },
  interviewed: { tone: 'blue', icon: 'chat' },
  trained: { tone: 'blue', icon: 'school' },
  contracted: { tone: 'green', icon: 'check' },
  rejected: { tone: 'grey', icon: 'close' },
};

@Component({
  selector: 'app-application-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-badge [tone]="look().tone" [icon]="look().icon">
      {{ t().statuses[status()] || terms().unknown }}
    </app-badge>
  `,
  styles: ':host { display: inline-flex; }',
})
export class ApplicationBadge {
  readonly status = input.required<ApplicationStatus>();

  protected readonly t = injectMessages(hiringMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly look = computed(
    (): Look => looks[this.status()] ?? { tone: 'grey', icon: 'help' },
  );
}
