import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { sessionMessages } from '#shared/messages/sessions/own';
import type { AgendaSession } from '#lib/agenda/view';
import { levelOf } from '#lib/care/alerts';
import { sessionWarning } from '#lib/care/session-warning';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { SyncBadge } from '../outbox/sync-badge';

/** For a list: a visit's status, or where its report is, and whether its alert has been seen. */
@Component({
  selector: 'app-session-badges',
  imports: [Badge, SessionBadge, SyncBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'cluster tight' },
  template: `
    @if (!session().sync || session().sync === 'declined') {
      <app-session-badge [status]="session().status" />
    }
    <app-sync-badge [session]="session()" />
    @if (openLevel(); as level) {
      <app-badge icon="warning" [tone]="level === 'urgent' ? 'red' : 'amber'">
        {{ t().alertRaised }}
      </app-badge>
    } @else if (warning().acknowledged.length > 0) {
      <app-badge icon="eye" tone="teal">{{ t().alertSeen }}</app-badge>
    }
  `,
})
export class SessionBadges {
  readonly session = input.required<AgendaSession>();

  private readonly agenda = inject(AgendaStore);
  private readonly customer = computed(() => this.agenda.customer(this.session().customerId));

  protected readonly t = injectMessages(sessionMessages);
  protected readonly warning = computed(() =>
    sessionWarning(this.session(), this.customer(), this.agenda.alerts()),
  );
  /** The store holds the alerts only of the families that it holds. */
  protected readonly openLevel = computed(() => this.customer() && levelOf(this.warning().open));
}
