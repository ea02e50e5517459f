import type { OutboxEntry } from '#types/outbox/entry';
import { hasUnsentWork, inOrder } from '#lib/outbox/entries';
import { endsSession, isReadable, isStep } from '#lib/outbox/kinds';
import type { Phone } from './phone';

export const OUTBOX_PREFIX = 'outbox.';

/**
 * One nurse's entries on a phone. Each has a key of its own in the store, so that two tabs never
 * overwrite each other's, and saving takes no longer with a long queue.
 */
export class EntryLog {
  private readonly prefix: string;
  private entries: readonly OutboxEntry[] = [];
  private turn: Promise<unknown> = Promise.resolve();

  /** Entries that a later release saved. They are left as they are until it runs again. */
  unreadable = 0;

  constructor(
    private readonly phone: Pick<Phone, 'storage' | 'files'>,
    nurseId: string,
    private readonly onChange: () => void,
  ) {
    this.prefix = `${OUTBOX_PREFIX}${nurseId}.`;
  }

  /** In the order of sending. */
  get all(): readonly OutboxEntry[] {
    return this.entries;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const { storage } = this.phone;
      const keys = await storage.keys(this.prefix);
      const stored = await Promise.all(keys.map((key) => storage.get<{ format: number }>(key)));
      const readable = stored.filter(isReadable);
      this.unreadable = stored.filter((value) => value?.format).length - readable.length;
      this.show(readable);
    });
  }

  /** Rejects if the phone cannot keep it. */
  add(entry: OutboxEntry, photo?: Blob | null): Promise<void> {
    const name = this.prefix + entry.key;
    return this.inTurn(async () => {
      try {
        if (photo) await this.phone.files.write(name, photo);
        await this.phone.storage.set(name, entry);
      } catch (error) {
        if (photo) await this.phone.files.remove(name);
        throw error;
      }
      this.show([...this.entries, entry]);
    });
  }

  update(key: string, changesTo: (entry: OutboxEntry) => Partial<OutboxEntry>): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.phone.storage.get<OutboxEntry>(this.prefix + key);
      if (!before) return this.show(this.without(key));
      const after = { ...before, ...changesTo(before) } as OutboxEntry;
      // If a full store refuses this, the entry is sent again later, which its key makes harmless.
      await this.phone.storage.set(this.prefix + key, after).catch(() => undefined);
      this.show([...this.without(key), after]);
    });
  }

  remove({ key, photo }: OutboxEntry): Promise<void> {
    return this.inTurn(async () => {
      if (photo) await this.phone.files.remove(this.prefix + key);
      await this.phone.storage.remove(this.prefix + key);
      this.show(this.without(key));
    });
  }

  photoOf({ key }: OutboxEntry): Promise<Blob | null> {
    return this.phone.files.read(this.prefix + key);
  }

  /** Makes room: these copies only guard against a restore of the server. */
  async dropSentPhotos(): Promise<void> {
    for (const { key, photo } of this.entries) {
      if (photo?.stage !== 'attached' || !photo.kept) continue;
      await this.phone.files.remove(this.prefix + key);
      await this.update(key, () => ({ photo: { ...photo, kept: false } }));
    }
  }

  /** Makes more room, from finished visits that the server has whole. */
  async dropSentOutcomes(isInAgenda: (entry: OutboxEntry) => boolean): Promise<void> {
    const done = this.entries.filter(
      (entry) =>
        endsSession(entry) &&
        isInAgenda(entry) &&
        !hasUnsentWork(entry) &&
        entry.photo?.stage !== 'refused',
    );
    for (const entry of this.entries) {
      const isUnreadRefusal = entry.stage === 'refused' && !entry.dismissed && !isStep(entry);
      if (
        !isUnreadRefusal &&
        !hasUnsentWork(entry) &&
        done.some(
          ({ visit: session, order }) => session.id === entry.visit.id && order >= entry.order,
        )
      )
        await this.remove(entry);
    }
  }

  private without(key: string): OutboxEntry[] {
    return this.entries.filter((entry) => entry.key !== key);
  }

  private show(entries: readonly OutboxEntry[]): void {
    this.entries = inOrder(entries);
    this.onChange();
  }

  /** One at a time, so that a slow load cannot hide an entry saved meanwhile. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    const result = this.turn.then(task);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
