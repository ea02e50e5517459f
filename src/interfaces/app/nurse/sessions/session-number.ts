import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Session } from '#types/sessions/session';
import { sessionMessages } from '#shared/messages/sessions/own';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-session-number',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (session().makeUpFor) {
      <app-badge>{{ t().makeUp }}</app-badge>
    } @else if (session().number > 0) {
      <app-badge>{{ t().number(session().number, session().total) }}</app-badge>
    }
  `,
  styles: ':host { display: contents; }',
})
export class SessionNumberBadge {
  readonly session = input.required<Session>();
  protected readonly t = injectMessages(sessionMessages);
}
