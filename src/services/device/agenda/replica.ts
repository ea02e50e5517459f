import {
  commandFor,
  dismissed,
  hasUnsentWork,
  isExpired,
  needsResending,
  resent,
} from '#lib/agenda/commands';
import { knownFamilies, mergeAgenda } from '#lib/agenda/merge';
import { isSecondTap } from '#lib/agenda/second-tap';
import { fitAgenda } from '#lib/agenda/window';
import type { Agenda } from '#types/agenda/agenda';
import type { Action, Command } from '#types/agenda/command';
import { getAgenda } from '#types/contract/agenda';
import type { Session } from '#types/sessions/session';
import { ApiFailure } from '../api/api-failure';
import { newIdempotencyKey } from '../api/idempotency-key';
import { CommandLog } from '../outbox/command-log';
import { Courier } from '../outbox/courier';
import type { Author, Phone } from '../outbox/phone';
import { StorageFull } from '../outbox/storage-full';
import { sweep } from '../outbox/sweep';
import { coalesced } from './coalesced';
import { SnapshotCache } from './snapshot-cache';

export interface ReplicaState {
  agenda: Agenda | null;
  commands: readonly Command[];
  /** Commands that only a later release can send. */
  unreadable: number;
  checkedAt: number | null;
  locked: boolean;
}

/** One nurse's work on one phone, from her sign-in to her sign-out: her agenda and her commands. */
export class Replica {
  private readonly cache: SnapshotCache;
  private readonly log: CommandLog;
  private readonly courier: Courier;
  private readonly saving = new Map<string, Promise<void>>();
  private swept = false;
  private closed = false;

  /** Sends her commands and fetches the agenda. Rejects with the failure that stopped it. */
  readonly sync = coalesced(() => this.exchange());
  readonly sendPhotos = coalesced(() => this.courier.sendPhotos());

  constructor(
    private readonly phone: Phone,
    private readonly author: Author,
    private readonly onChange: (state: ReplicaState) => void,
  ) {
    this.cache = new SnapshotCache(phone, author.id);
    this.log = new CommandLog(phone, author.id, () => this.announce());
    this.courier = new Courier(phone, author, this.log, {
      epoch: () => this.state.agenda?.epoch ?? null,
      closed: () => this.closed,
    });
  }

  get state(): ReplicaState {
    const { snapshot, checkedAt, locked } = this.cache;
    const { all: commands, unreadable } = this.log;
    return { agenda: snapshot?.value ?? null, commands, unreadable, checkedAt, locked };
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
  save(session: Session, action: Action, photo?: Blob | null): Promise<void> {
    const tap = `${session.id} ${action.kind}`;
    const saved =
      this.saving.get(tap) ??
      this.append(session, action, photo).finally(() => this.saving.delete(tap));
    this.saving.set(tap, saved);
    return saved;
  }

  photoOf(sessionId: string): Promise<Blob | null> {
    const command = this.log.all.findLast(({ visit, photo }) => visit.id === sessionId && photo);
    return command ? this.log.photoOf(command) : Promise.resolve(null);
  }

  retryPhoto(key: string): Promise<void> {
    return this.log.update(key, ({ photo }) => ({
      photo: photo && { ...photo, stage: 'waiting', url: null },
    }));
  }

  dismiss(key: string): Promise<void> {
    return this.log.update(key, dismissed);
  }

  private async append(seen: Session, action: Action, photo?: Blob | null): Promise<void> {
    const time = this.phone.now();
    const tap = { session: seen, action, hasPhoto: !!photo, key: newIdempotencyKey(), time };
    const { agenda, commands } = this.state;
    const command = commandFor(tap, commands);
    if (agenda && isSecondTap(command, agenda, commands)) return;

    const waysToMakeRoom = [
      () => undefined,
      () => this.log.dropSentPhotos(),
      () => this.log.dropSentReports(),
      () => this.cache.evict(),
    ];
    let failure: unknown;
    for (const makeRoom of waysToMakeRoom) {
      try {
        await makeRoom();
        return await this.log.add(command, photo);
      } catch (error) {
        failure = error;
      }
    }
    // Giving up the agenda did not help, so she may as well have it.
    await this.cache.store();
    throw new StorageFull(failure);
  }

  private async exchange(): Promise<void> {
    await this.cache.lockIfOld();
    this.announce();
    // A restore ends every token, and so clears the snapshot. Without one, learn first whether
    // earlier commands must go again ahead of the new ones.
    if (!this.cache.snapshot && this.log.all.length > 0)
      await this.fetch().catch(unlessServerError);
    try {
      await this.courier.sendCommands();
    } catch (error) {
      unlessServerError(error);
      await this.fetch();
      throw error;
    }
    if (await this.fetch()) await this.courier.sendCommands();
  }

  /** True if the answer has put commands back in the queue. */
  private async fetch(): Promise<boolean> {
    if (this.closed) return false;
    const { api } = this.phone;
    const { token } = this.author;
    const { etag, value: held } = this.cache.snapshot ?? {};
    const query = { known: knownFamilies(held) };
    const answer = await api.callIfChanged(getAgenda, etag, { query }, { token });
    if (this.closed) return false;
    await this.cache.take(
      answer && { ...answer, value: fitAgenda(mergeAgenda(held, answer.value), this.phone.now()) },
    );
    this.announce();
    const resending = await this.reviewSentCommands();
    if (!this.swept) {
      this.swept = true;
      await sweep(this.phone, this.author.id);
    }
    return resending;
  }

  /** Runs only after an answer, when the phone's clock has just been set by the server's. */
  private async reviewSentCommands(): Promise<boolean> {
    const { agenda, commands } = this.state;
    if (!agenda) return false;
    const erased = new Set(agenda.erasedSessionIds);
    const now = this.phone.now();
    let resending = false;
    const reviewed = new Set(agenda.reviews.map((review) => review.reportKey));
    for (const command of commands) {
      if (erased.has(command.visit.id) && !hasUnsentWork(command)) {
        await this.log.remove(command);
      } else if (needsResending(command, agenda.epoch)) {
        await this.log.update(command.key, resent);
        resending = true;
      } else if (isExpired(command, now) && !reviewed.has(command.key)) {
        await this.log.remove(command);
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
