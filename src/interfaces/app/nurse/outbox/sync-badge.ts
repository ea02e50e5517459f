import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { syncMessages } from '#shared/messages/outbox/sync';
import type { AgendaSession } from '#lib/agenda/view';
import type { SyncState } from '#lib/outbox/sync-list';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { syncLooks } from './sync-look';

/** Says what the office does not have yet of a visit, and nothing once it has it all. */
@Component({
  selector: 'app-sync-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (state(); as state) {
      <app-badge [tone]="looks[state].tone" [icon]="looks[state].icon">
        {{ t().states[state] }}
      </app-badge>
    }
  `,
  styles: ':host { display: contents; }',
})
export class SyncBadge {
  readonly session = input.required<AgendaSession>();

  protected readonly t = injectMessages(syncMessages);
  protected readonly looks = syncLooks;
  protected readonly state = computed((): SyncState | null => {
    const { sync, photoPending } = this.session();
    if (sync === 'pending') return 'waiting';
    if (sync === 'held' || sync === 'declined') return sync;
    return photoPending ? 'photo_waiting' : null;
  });
}
