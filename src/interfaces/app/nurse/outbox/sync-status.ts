import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { syncMessages } from '#shared/messages/outbox/sync';
import type { SyncGroup } from '#lib/outbox/sync-list';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Outbox } from '#services/device/outbox/outbox';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectFreshness } from './freshness';

/** One quiet line: how fresh the screen is, and what waits. It leads to the sync screen. */
@Component({
  selector: 'app-sync-status',
  imports: [Badge, Icon, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <a routerLink="/nurse/sync" class="pressable small muted">
      <app-icon name="refresh" />
      <span class="spread grow">
        <span>{{ loading() ? t().title : freshness() }}</span>
        @if (count('attention'); as sessions) {
          <app-badge tone="red" icon="alert">{{ t().attentionCount(sessions) }}</app-badge>
        } @else if (outbox.unsentSessions(); as sessions) {
          <app-badge tone="amber" icon="cloud-upload">{{ t().waitingCount(sessions) }}</app-badge>
        } @else if (count('review'); as sessions) {
          <app-badge tone="blue" icon="hourglass">{{ t().reviewCount(sessions) }}</app-badge>
        }
      </span>
      <app-icon name="forward" />
    </a>
  `,
  styles: `
    :host {
      display: block;
      margin-block: -8px;
    }
    a {
      display: flex;
      align-items: center;
      gap: 6px;
      min-height: var(--target);
      padding: 4px;
      border-radius: var(--radius-sm);
      text-decoration: none;
    }
  `,
})
export class SyncStatus {
  private readonly agenda = inject(AgendaStore);
  protected readonly outbox = inject(Outbox);
  protected readonly t = injectMessages(syncMessages);
  protected readonly freshness = injectFreshness();
  protected readonly loading = computed(() => this.agenda.state() === 'loading');

  protected count(group: SyncGroup): number {
    return this.outbox.lines().filter((line) => line.group === group).length;
  }
}
