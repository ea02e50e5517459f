import { inject, Injectable, untracked } from '@angular/core';
import { Account } from '../account/account';
import { Drafts } from '../account/drafts';
import { Clock } from '../clock';
import { DeviceStorage } from '../platform/device-storage';
import { QueuedFiles } from '../platform/queued-files';
import { COMMANDS_PREFIX } from './command-log';
import { dropSentVisits, sweep } from './sweep';

/** What stays on the device after its author has signed out, and no sync of hers will tidy. */
@Injectable({ providedIn: 'root' })
export class Leftovers {
  private readonly account = inject(Account);
  private readonly drafts = inject(Drafts);
  private readonly clock = inject(Clock);
  private readonly phone = {
    storage: inject(DeviceStorage),
    files: inject(QueuedFiles),
    now: (): number => this.clock.time(),
  };

  /** Not after a 401: that is also how a restore of the server shows, which needs them sent again. */
  dropSent(nurseId: string): Promise<void> {
    return dropSentVisits(this.phone, nurseId);
  }

  async dropExpired(): Promise<void> {
    const abandoned = await this.drafts.removeAbandoned();
    const commands = await this.phone.storage.keys(COMMANDS_PREFIX);
    if (abandoned.length + commands.length > 0) await sweep(this.phone, untracked(this.account.id));
  }
}
