import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { Visit } from '#lib/agenda/visits';
import { levelOf } from '#lib/care/alerts';
import { visitWarning } from '#lib/care/visit-warning';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { visitMessages } from '#shared/messages/nurse/visit';
import { SyncBadge } from '../sync/sync-badge';

/** For a list: a visit's status, or where its report is, and whether its alert has been seen. */
@Component({
  selector: 'app-visit-badges',
  imports: [Badge, SessionBadge, SyncBadge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'cluster tight' },
  template: `
    @if (!visit().sync) {
      <app-session-badge [status]="visit().status" />
    }
    <app-sync-badge [visit]="visit()" />
    @if (openLevel(); as level) {
      <app-badge icon="warning" [tone]="level === 'urgent' ? 'red' : 'amber'">
        {{ t().alertRaised }}
      </app-badge>
    } @else if (warning().acknowledged.length > 0) {
      <app-badge icon="eye" tone="teal">{{ t().alertSeen }}</app-badge>
    }
  `,
})
export class VisitBadges {
  readonly visit = input.required<Visit>();

  private readonly agenda = inject(AgendaStore);
  private readonly customer = computed(() => this.agenda.customer(this.visit().customerId));

  protected readonly t = injectMessages(visitMessages);
  protected readonly warning = computed(() =>
    visitWarning(this.visit(), this.customer(), this.agenda.alerts()),
  );
  /** The store holds the alerts only of the families that it holds. */
  protected readonly openLevel = computed(() => this.customer() && levelOf(this.warning().open));
}
