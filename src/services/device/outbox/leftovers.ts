import { inject, Injectable, untracked } from '@angular/core';
import { Account } from '../accounts/account';
import { Drafts } from '../accounts/drafts';
import { Clock } from '../core/clock';
import { QueuedFiles } from '../platform/queued-files';
import { OUTBOX_PREFIX } from './entry-log';
import { OUTBOX_STORAGE } from './outbox-storage';
import { dropSentSessions, sweep } from './sweep';

/** What stays on the device after a nurse has signed out, when no sync will tidy it. */
@Injectable({ providedIn: 'root' })
export class Leftovers {
  private readonly account = inject(Account);
  private readonly drafts = inject(Drafts);
  private readonly clock = inject(Clock);
  private readonly phone = {
    storage: inject(OUTBOX_STORAGE),
    files: inject(QueuedFiles),
    now: (): number => this.clock.time(),
  };

  /** Not after a 401: that is also how a restore of the server shows, which needs them sent again. */
  dropSent(nurseId: string): Promise<void> {
    return dropSentSessions(this.phone, nurseId);
  }

  async dropExpired(): Promise<void> {
    const abandoned = await this.drafts.removeAbandoned();
    const entries = await this.phone.storage.keys(OUTBOX_PREFIX);
    if (abandoned.length + entries.length > 0) await sweep(this.phone, untracked(this.account.id));
  }
}
