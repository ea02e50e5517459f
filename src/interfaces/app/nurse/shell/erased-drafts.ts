import { effect, inject } from '@angular/core';
import { Drafts } from '#services/device/account/drafts';
import { Sync } from '#services/device/agenda/sync';
import { QueuedFiles } from '#services/device/platform/queued-files';

/** The notes and photos of forms that she never sent go with the family that they are about. */
export function dropErasedVisitDrafts(): void {
  const drafts = inject(Drafts);
  const files = inject(QueuedFiles);
  const sync = inject(Sync);

  async function drop(sessionIds: readonly string[]): Promise<void> {
    for (const key of await drafts.removeAbout(sessionIds)) await files.remove(key);
  }

  effect(() => {
    const sessionIds = sync.state()?.agenda?.erasedSessionIds ?? [];
    if (sessionIds.length > 0) void drop(sessionIds);
  });
}
