import type { Agenda } from '#types/agenda/agenda';
import { getAgenda } from '#types/contract/agenda';
import type { Action, OutboxEntry } from '#types/outbox/entry';
import { knownCustomers, mergeAgenda } from '#lib/agenda/merge';
import { fitAgenda } from '#lib/agenda/window';
import {
  dismissed,
  entryFor,
  hasUnsentWork,
  isExpired,
  type TappedSession,
} from '#lib/outbox/entries';
import {
  correctionOf,
  isWorthResending,
  predatesRestore,
  resent,
  showsByItself,
  withdrawnAmong,
} from '#lib/outbox/last-true';
import { isSecondTap } from '#lib/outbox/second-tap';
import { ApiFailure } from '../api/api-failure';
import { newIdempotencyKey } from '../api/idempotency-key';
import { coalesced } from '../core/coalesced';
import { Courier } from '../outbox/courier';
import { EntryLog } from '../outbox/entry-log';
import type { Author, Phone } from '../outbox/phone';
import { StorageFull } from '../outbox/storage-full';
import { sweep } from '../outbox/sweep';
import { SnapshotCache } from './snapshot-cache';

export interface ReplicaState {
  agenda: Agenda | null;
  entries: readonly OutboxEntry[];
  /** Entries that only a later release can send. */
  unreadable: number;
  checkedAt: number | null;
  locked: boolean;
}

/** One nurse's work on one phone, from her sign-in to her sign-out: her agenda and her entries. */
export class Replica {
  private readonly cache: SnapshotCache;
  private readonly log: EntryLog;
  private readonly courier: Courier;
  private readonly saving = new Map<string, Promise<void>>();
  private swept = false;
  private closed = false;

  /** Sends the nurse's entries and fetches the agenda. Rejects with the failure that stopped it. */
  readonly sync = coalesced(() => this.exchange());
  readonly sendPhotos = coalesced(() => this.courier.sendPhotos());

  constructor(
    private readonly phone: Phone,
    private readonly author: Author,
    private readonly onChange: (state: ReplicaState) => void,
  ) {
    this.cache = new SnapshotCache(phone, author.id);
    this.log = new EntryLog(phone, author.id, () => this.announce());
    this.courier = new Courier(phone, author, this.log, {
      epoch: () => this.state.agenda?.epoch ?? null,
      closed: () => this.closed,
    });
  }

  get state(): ReplicaState {
    const { snapshot, checkedAt, locked } = this.cache;
    const { all: entries, unreadable } = this.log;
    return { agenda: snapshot?.value ?? null, entries, unreadable, checkedAt, locked };
  }

  /** Reads the store: at the start, and when another tab has written to it. */
  async load(): Promise<void> {
    await this.cache.load();
    await this.log.load();
  }

  close(): void {
    this.closed = true;
    this.cache.forget();
  }

  /** Resolves once the phone has it. A second tap is ignored. */
  save(session: TappedSession, action: Action, photo?: Blob | null): Promise<void> {
    const tap = `${session.id} ${action.kind}`;
    const saved =
      this.saving.get(tap) ??
      this.append(session, action, photo).finally(() => this.saving.delete(tap));
    this.saving.set(tap, saved);
    return saved;
  }

  photoOf(sessionId: string): Promise<Blob | null> {
    const entry = this.log.all.findLast(
      ({ visit: session, photo }) => session.id === sessionId && photo,
    );
    return entry ? this.log.photoOf(entry) : Promise.resolve(null);
  }

  retryPhoto(key: string): Promise<void> {
    return this.log.update(key, ({ photo }) => ({
      photo: photo && { ...photo, stage: 'waiting', url: null },
    }));
  }

  dismiss(key: string): Promise<void> {
    return this.log.update(key, dismissed);
  }

  private async append(seen: TappedSession, action: Action, photo?: Blob | null): Promise<void> {
    const time = this.phone.now();
    const tap = { session: seen, action, hasPhoto: !!photo, key: newIdempotencyKey(), time };
    const { agenda, entries } = this.state;
    const entry = entryFor({ ...tap, clockWrong: this.phone.clockWrong() }, entries);
    if (agenda && isSecondTap(action, entry, agenda, entries)) return;

    const waysToMakeRoom = [
      () => undefined,
      () => this.log.dropSentPhotos(),
      () => this.log.dropSentOutcomes((sent) => !agenda || showsByItself(agenda, sent)),
      () => this.cache.evict(),
    ];
    let failure: unknown;
    for (const makeRoom of waysToMakeRoom) {
      try {
        await makeRoom();
        return await this.log.add(entry, photo);
      } catch (error) {
        failure = error;
      }
    }
    // Evicting the agenda made no room, so it is stored again.
    await this.cache.store();
    throw new StorageFull(failure);
  }

  private async exchange(): Promise<void> {
    await this.cache.lockIfOld();
    this.announce();
    // A restore ends every token, and so clears the snapshot. Without one, learn first whether
    // earlier entries must go again ahead of the new ones.
    if (!this.cache.snapshot && this.log.all.length > 0)
      await this.fetch().catch(unlessServerError);
    try {
      await this.courier.sendEntries();
    } catch (error) {
      unlessServerError(error);
      await this.fetch();
      throw error;
    }
    if (await this.fetch()) await this.courier.sendEntries();
  }

  /** True if the answer has put entries back in the queue. */
  private async fetch(): Promise<boolean> {
    if (this.closed) return false;
    const { api } = this.phone;
    const { token } = this.author;
    const { etag, value: held } = this.cache.snapshot ?? {};
    const query = { known: knownCustomers(held) };
    const answer = await api.callIfChanged(getAgenda, etag, { query }, { token });
    if (this.closed) return false;
    await this.cache.take(
      answer && { ...answer, value: fitAgenda(mergeAgenda(held, answer.value), this.phone.now()) },
    );
    this.announce();
    const resending = await this.tidySentEntries();
    if (!this.swept) {
      this.swept = true;
      await sweep(this.phone, this.author.id);
    }
    return resending;
  }

  /** Runs only after an answer, when the phone's clock has just been set by the server's. */
  private async tidySentEntries(): Promise<boolean> {
    const { agenda, entries } = this.state;
    if (!agenda) return false;
    const erased = new Set(agenda.erasedSessionIds);
    const now = this.phone.now();
    let resending = false;
    const reviewed = new Set(agenda.reviews.map((review) => review.reportKey));
    const withdrawn = withdrawnAmong(entries, agenda);
    for (const entry of entries) {
      if (withdrawn.includes(entry) || (erased.has(entry.visit.id) && !hasUnsentWork(entry))) {
        await this.log.remove(entry);
      } else if (predatesRestore(entry, agenda.epoch)) {
        const again = isWorthResending(entry, entries);
        await this.log.update(entry.key, again ? resent : () => ({ epoch: agenda.epoch }));
        resending ||= again;
      } else if (isExpired(entry, now) && !reviewed.has(entry.key)) {
        await this.log.remove(entry);
      } else {
        const corrected = correctionOf(entry, agenda);
        if (corrected) await this.log.update(entry.key, () => ({ corrected }));
      }
    }
    return resending;
  }

  private announce(): void {
    if (!this.closed) this.onChange(this.state);
  }
}

/** A fault in one route must not stop the others from being tried. */
function unlessServerError(error: unknown): void {
  if (!(error instanceof ApiFailure && error.code === 'internal')) throw error;
}
