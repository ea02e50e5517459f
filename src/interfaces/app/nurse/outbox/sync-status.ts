import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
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
  imports: [Badge, Icon, IonItem, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-item routerLink="/nurse/sync" lines="none" [detail]="true">
      <ion-icon slot="start" name="refresh" />
      <span class="spread grow small muted">
        <span>{{ loading() ? t().title : freshness() }}</span>
        @if (count('attention'); as sessions) {
          <app-badge tone="red" icon="alert">{{ t().attentionCount(sessions) }}</app-badge>
        } @else if (outbox.unsentSessions(); as sessions) {
          <app-badge tone="amber" icon="cloud-upload">{{ t().waitingCount(sessions) }}</app-badge>
        } @else if (count('review'); as sessions) {
          <app-badge tone="blue" icon="hourglass">{{ t().reviewCount(sessions) }}</app-badge>
        }
      </span>
    </ion-item>
  `,
  styles: `
    :host {
      display: block;
      margin-block: -8px;
    }
    ion-item {
      --background: transparent;
      --border-radius: var(--radius-sm);
      --min-height: var(--target);
      --padding-start: 4px;
      --inner-padding-end: 4px;
    }
    ion-item::part(container) {
      padding-block: 4px;
    }
    ion-icon {
      margin: 0 6px 0 0;
      color: var(--muted);
      font-size: 1.125rem;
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
