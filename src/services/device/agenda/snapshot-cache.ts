import type { Agenda } from '#types/agenda/agenda';
import { lifetimes } from '#shared/limits';
import { DAY } from '#lib/time/vietnam-time';
import type { Tagged } from '../api/api-client';
import type { Phone } from '../outbox/phone';

export const SNAPSHOT_PREFIX = 'cache.agenda.';

/** Apart from the outbox's: raising this one costs a phone one fetch, and hides no unsent work. */
const SNAPSHOT_FORMAT = 1;

interface Snapshot extends Tagged<Agenda> {
  format: number;
}

/** Kept apart from the snapshot, so that a 304 rewrites a few bytes. */
interface Check {
  at: number;
  locked: boolean;
}

/** A nurse's last agenda from the server, and when the server last vouched for it. */
export class SnapshotCache {
  private readonly snapshotKey: string;
  private readonly checkKey: string;
  private stored = false;

  snapshot: Snapshot | null = null;
  checkedAt: number | null = null;
  /** Too long has passed without reaching the server. */
  locked = false;

  constructor(
    private readonly phone: Pick<Phone, 'storage' | 'now'>,
    nurseId: string,
  ) {
    this.snapshotKey = `${SNAPSHOT_PREFIX}${nurseId}`;
    this.checkKey = `cache.agendaCheck.${nurseId}`;
  }

  async load(): Promise<void> {
    const { storage } = this.phone;
    const [snapshot, check] = await Promise.all([
      storage.get<Snapshot>(this.snapshotKey),
      storage.get<Check>(this.checkKey),
    ]);
    // Unlike an entry, a snapshot in another format can simply be fetched again.
    if (snapshot?.format !== SNAPSHOT_FORMAT || !check) return;
    this.snapshot = snapshot;
    this.stored = true;
    this.checkedAt = check.at;
    this.locked = check.locked;
    await this.lockIfOld();
  }

  /** Takes the server's answer: a new agenda, or null for "unchanged". */
  async take(answer: Tagged<Agenda> | null): Promise<void> {
    if (answer) {
      this.snapshot = { ...answer, format: SNAPSHOT_FORMAT };
      this.stored = false;
    }
    this.checkedAt = this.phone.now();
    this.locked = false;
    await this.store();
  }

  /** The lock is saved, so that putting the phone's clock back does not lift it. */
  async lockIfOld(): Promise<void> {
    if (this.checkedAt === null || this.locked) return;
    if (this.phone.now() - this.checkedAt <= lifetimes.offlineCacheDays * DAY) return;
    this.locked = true;
    await this.store();
  }

  /** Writes what the store lacks, if it has the room. */
  async store(): Promise<void> {
    const { storage } = this.phone;
    if (!this.snapshot) return;
    try {
      if (!this.stored) await storage.set(this.snapshotKey, this.snapshot);
      this.stored = true;
      await storage.set(this.checkKey, { at: this.checkedAt, locked: this.locked });
    } catch {
      // An older copy must not pass for this one after a restart.
      await this.evict();
    }
  }

  /** At a sign-out, which clears the store: nothing may be written back afterwards. */
  forget(): void {
    this.snapshot = null;
  }

  /** Frees the store. The agenda stays in memory. */
  async evict(): Promise<void> {
    this.stored = false;
    await this.phone.storage.remove(this.snapshotKey);
    await this.phone.storage.remove(this.checkKey);
  }
}
