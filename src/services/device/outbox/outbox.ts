import { computed, inject, Injectable } from '@angular/core';
import { countUnsentVisits } from '#lib/agenda/commands';
import { syncList } from '#lib/agenda/sync-list';
import type { Action } from '#types/agenda/command';
import type { OutcomeInput } from '#types/sessions/report';
import type { Session } from '#types/sessions/session';
import { Sync } from '../agenda/sync';

/** On a slow phone, sending at once would delay the frame that shows the save. */
const SEND_AFTER_MS = 150;

/**
 * A nurse's three actions, online or not. Each resolves once the phone has saved it, and rejects
 * only with `StorageFull`.
 */
@Injectable({ providedIn: 'root' })
export class Outbox {
  private readonly sync = inject(Sync);

  /** Those that wait, and those sent in the last days. */
  readonly commands = computed(() => this.sync.state()?.commands ?? []);
  readonly entries = computed(() =>
    syncList(this.commands(), this.sync.state()?.agenda?.reviews ?? []),
  );
  readonly unsentVisits = computed(() => countUnsentVisits(this.commands()));

  start(visit: Session): Promise<void> {
    return this.save(visit, { kind: 'start' });
  }

  complete(visit: Session, outcome: OutcomeInput, photo?: Blob | null): Promise<void> {
    return this.save(visit, { kind: 'complete', outcome }, photo);
  }

  reportProblem(visit: Session, missedReason: string): Promise<void> {
    return this.save(visit, { kind: 'miss', missedReason });
  }

  /** The phone's own copy of a report's photo. */
  async photoOf(sessionId: string): Promise<Blob | null> {
    return (await this.sync.replica()).photoOf(sessionId);
  }

  async retryPhoto(commandKey: string): Promise<void> {
    await (await this.sync.replica()).retryPhoto(commandKey);
    await this.sync.run();
  }

  async dismiss(commandKey: string): Promise<void> {
    await (await this.sync.replica()).dismiss(commandKey);
  }

  private async save(visit: Session, action: Action, photo?: Blob | null): Promise<void> {
    await (await this.sync.replica()).save(visit, action, photo);
    setTimeout(() => void this.sync.run(), SEND_AFTER_MS);
  }
}
