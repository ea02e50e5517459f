import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { SyncState } from '#lib/agenda/sync-list';
import type { Visit } from '#lib/agenda/visits';
import { syncMessages } from '#shared/messages/nurse/sync';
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
  readonly visit = input.required<Visit>();

  protected readonly t = injectMessages(syncMessages);
  protected readonly looks = syncLooks;
  protected readonly state = computed((): SyncState | null => {
    const { sync, photoPending } = this.visit();
    if (sync === 'pending') return 'waiting';
    if (sync === 'held' || sync === 'declined') return sync;
    return photoPending ? 'photo_waiting' : null;
  });
}
