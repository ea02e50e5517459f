import { inject, Injectable } from '@angular/core';
import { countUnsentSessions } from '#lib/outbox/entries';
import { type EndedSignIn, Identity } from '../accounts/identity';
import { QueuedFiles } from '../platform/queued-files';
import { EntryLog } from './entry-log';
import { OUTBOX_STORAGE } from './outbox-storage';

/** A sign-in that the server ended, with the work that waits on this device for its owner. */
@Injectable({ providedIn: 'root' })
export class LeftBehind {
  private readonly identity = inject(Identity);
  private readonly stores = { storage: inject(OUTBOX_STORAGE), files: inject(QueuedFiles) };

  async read(): Promise<(EndedSignIn & { unsentSessions: number }) | null> {
    const ended = await this.identity.ended();
    if (!ended) return null;
    const log = new EntryLog(this.stores, ended.accountId, () => undefined);
    await log.load();
    return { ...ended, unsentSessions: countUnsentSessions(log.all) };
  }
}
