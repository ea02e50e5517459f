import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { visitMessages } from '#shared/messages/nurse/visit';
import type { Session } from '#types/sessions/session';

@Component({
  selector: 'app-visit-number',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (visit().makeUpFor) {
      <app-badge>{{ t().makeUp }}</app-badge>
    } @else if (visit().number > 0) {
      <app-badge>{{ t().number(visit().number, visit().total) }}</app-badge>
    }
  `,
  styles: ':host { display: contents; }',
})
export class VisitNumberBadge {
  readonly visit = input.required<Session>();
  protected readonly t = injectMessages(visitMessages);
}
