import { inject, Injectable, untracked } from '@angular/core';
import type { LocatedTap } from '#types/doubts/doubt';
import type { Session } from '#types/sessions/session';
import { DAY } from '#lib/time/vietnam-time';
import { Account } from '../accounts/account';
import { AgendaStore } from '../agenda/agenda-store';
import { Clock } from '../core/clock';
import { Outbox } from '../outbox/outbox';
import { DeviceStorage } from '../platform/device-storage';
import { PhoneLocation } from '../platform/location';

const ASK_AGAIN_AFTER = 7 * DAY;

interface Answer {
  agreed: boolean;
  at: number;
}

/** Sends one location fix after a tap, where the company asks for it. The tap never depends on it. */
@Injectable({ providedIn: 'root' })
export class TapLocator {
  private readonly account = inject(Account);
  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly location = inject(PhoneLocation);
  private readonly outbox = inject(Outbox);
  private readonly storage = inject(DeviceStorage);

  /** Without `explain`, a nurse who has not agreed yet is not asked. */
  follow(session: Session, tap: LocatedTap, explain?: () => Promise<boolean>): void {
    if (untracked(this.agenda.checksLocation))
      this.locate(session, tap, explain).catch(console.warn);
  }

  private async locate(
    session: Session,
    tap: LocatedTap,
    explain?: () => Promise<boolean>,
  ): Promise<void> {
    const nurseId = untracked(this.account.id);
    const allowed = await this.location.isAllowed();
    if (!allowed && !(await this.agrees(`locationAnswer.${nurseId}`, explain))) return;
    const fix = await this.location.fix();
    // Someone else may have signed in while the fix was coming.
    if (fix && nurseId === untracked(this.account.id)) await this.outbox.locate(session, tap, fix);
  }

  private async agrees(key: string, explain?: () => Promise<boolean>): Promise<boolean> {
    const earlier = await this.storage.get<Answer>(key);
    if (earlier?.agreed) return true;
    const at = this.clock.time();
    if (!explain || (earlier && at - earlier.at < ASK_AGAIN_AFTER)) return false;
    const agreed = await explain();
    await this.storage.set(key, { agreed, at });
    return agreed;
  }
}
