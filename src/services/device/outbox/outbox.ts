import { computed, inject, Injectable } from '@angular/core';
import type { OutcomeInput } from '#types/care/outcome';
import type { Action } from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { countUnsentSessions } from '#lib/outbox/entries';
import { syncList } from '#lib/outbox/sync-list';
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

  start(session: Session): Promise<void> {
    return this.save(session, { kind: 'start' });
  }

  observe(session: Session, outcome: OutcomeInput): Promise<void> {
    return this.save(session, { kind: 'observe', outcome });
  }

  complete(session: Session, outcome: OutcomeInput, photo?: Blob | null): Promise<void> {
    return this.save(session, { kind: 'complete', outcome }, photo);
  }

  reportProblem(session: Session, missedReason: string): Promise<void> {
    return this.save(session, { kind: 'miss', missedReason });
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

  private async save(session: Session, action: Action, photo?: Blob | null): Promise<void> {
    await (await this.sync.replica()).save(session, action, photo);
    setTimeout(() => void this.sync.run(), SEND_AFTER_MS);
  }
}
