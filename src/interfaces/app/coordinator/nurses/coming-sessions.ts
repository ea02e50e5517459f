import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Session } from '#types/sessions/session';
import { actionMessages } from '#shared/messages/core/actions';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Row } from '#interfaces/app/ui/parts/row';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';

@Component({
  selector: 'app-coming-sessions',
  imports: [DayTimePipe, DistrictPipe, RouterLink, Row, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <h2>{{ t().upcoming(total()) }}</h2>
    <div class="list">
      @for (session of sessions(); track session.id) {
        <a
          appRow
          [routerLink]="['/coordinator/sessions', session.id]"
          [heading]="session.startAt | dayTime"
        >
          <span class="small muted">
            {{ session.customer?.motherName }} · {{ session.service | service: 'short' }} ·
            {{ session.customer?.district | district }}
          </span>
        </a>
      } @empty {
        <p class="muted">{{ t().noUpcoming }}</p>
      }
    </div>
    @if (sessions().length < total()) {
      <button type="button" class="button" (click)="more.emit()">{{ actions().showMore }}</button>
    }
  `,
  styles: 'p { padding: 16px; }',
})
export class ComingSessions {
  readonly sessions = input.required<Session[]>();
  readonly total = input.required<number>();
  readonly more = output();

  protected readonly t = injectMessages(rosterMessages);
  protected readonly actions = injectMessages(actionMessages);
}
