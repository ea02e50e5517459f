import { computed, inject, Injectable } from '@angular/core';
import type { OutcomeInput } from '#types/care/outcome';
import type { Door, Fix } from '#types/door/door';
import type { LocatedTap } from '#types/doubts/doubt';
import type { Action } from '#types/outbox/entry';
import type { Asking } from '#types/requests/request';
import type { Session } from '#types/sessions/session';
import { countUnsentSessions, type TappedSession } from '#lib/outbox/entries';
import { syncList } from '#lib/outbox/sync-list';
import { type OwnRequest, ownRequests } from '#lib/requests/own';
import { Sync } from '../agenda/sync';

/** On a slow phone, sending at once would delay the frame that shows the save. */
const SEND_AFTER_MS = 150;

/**
 * A nurse's actions, online or not. Each resolves once the phone has saved it, and rejects
 * only with `StorageFull`.
 */
@Injectable({ providedIn: 'root' })
export class Outbox {
  private readonly sync = inject(Sync);

  /** Those that wait, and those sent in the last days. */
  readonly entries = computed(() => this.sync.state()?.entries ?? []);
  readonly lines = computed(() =>
    syncList(this.entries(), this.sync.state()?.agenda?.reviews ?? []),
  );
  readonly unsentSessions = computed(() => countUnsentSessions(this.entries()));
  /** What she has asked the office, from any phone, oldest first. */
  readonly requests = computed(() => {
    const state = this.sync.state();
    return state?.locked ? [] : ownRequests(state?.agenda?.requests ?? [], this.entries());
  });

  start(session: Session): Promise<void> {
    return this.save(session, { kind: 'start' });
  }

  observe(session: Session, outcome: OutcomeInput): Promise<void> {
    return this.save(session, { kind: 'observe', outcome });
  }

  complete(session: Session, outcome: OutcomeInput, photo?: Blob | null): Promise<void> {
    return this.save(session, { kind: 'complete', outcome }, photo);
  }

  reportProblem(session: Session, missedReason: string, photo?: Blob | null): Promise<void> {
    return this.save(session, { kind: 'miss', missedReason }, photo);
  }

  locate(session: TappedSession, tap: LocatedTap, fix: Fix): Promise<void> {
    return this.save(session, { kind: 'locate', tap, fix });
  }

  saveDoor(session: Session, door: Door): Promise<void> {
    const address = session.customer?.address;
    return this.save(session, { kind: 'door', door: { ...door, address } });
  }

  ask(session: TappedSession, request: Asking): Promise<void> {
    return this.save(session, { kind: 'ask', request });
  }

  withdraw({ ref, sessionId, startAt, service }: OwnRequest): Promise<void> {
    // A request may have outlasted its session's place in the agenda, and needs no more of it.
    const unknown = { customerId: '', durationMin: 0, number: 0, total: 0, startedAt: null };
    return this.save({ ...unknown, id: sessionId, startAt, service }, { kind: 'withdraw', ref });
  }

  /** The phone's own copy of a report's photo. */
  async photoOf(sessionId: string): Promise<Blob | null> {
    return (await this.sync.replica()).photoOf(sessionId);
  }

  async retryPhoto(entryKey: string): Promise<void> {
    await (await this.sync.replica()).retryPhoto(entryKey);
    await this.sync.run();
  }

  async dismiss(entryKey: string): Promise<void> {
    await (await this.sync.replica()).dismiss(entryKey);
  }

  private async save(session: TappedSession, action: Action, photo?: Blob | null): Promise<void> {
    await (await this.sync.replica()).save(session, action, photo);
    setTimeout(() => void this.sync.run(), SEND_AFTER_MS);
  }
}
