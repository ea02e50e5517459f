import { lifetimes } from '#shared/limits';
import { type Action, type Command, STORE_FORMAT } from '#types/agenda/command';
import type { Session } from '#types/sessions/session';
import { DAY, toIso } from '../time/vietnam-time';

export interface Tap {
  session: Session;
  action: Action;
  hasPhoto: boolean;
  key: string;
  time: number;
}

export function commandFor(
  { session, action, hasPhoto, key, time }: Tap,
  earlier: readonly Command[],
): Command {
  const { id, customerId, service, startAt, durationMin, number, total, startedAt } = session;
  const name = session.customer?.motherName ?? '';
  return {
    ...action,
    format: STORE_FORMAT,
    key,
    order: Math.max(0, ...earlier.map((command) => command.order)) + 1,
    visit: { id, customerId, service, startAt, durationMin, number, total, startedAt, name },
    // A clock that is put back during a visit must not end it before it began.
    occurredAt: toIso(Math.max(time, startedAt ? Date.parse(startedAt) : time)),
    stage: 'waiting',
    refusal: null,
    photo: hasPhoto ? { stage: 'waiting', url: null, kept: true } : null,
    sentAt: null,
    epoch: null,
    dismissed: false,
  };
}

/** Two tabs may pick the same number. */
export function inOrder(commands: Iterable<Command>): Command[] {
  return [...commands].sort(
    (a, b) => a.order - b.order || (a.occurredAt + a.key < b.occurredAt + b.key ? -1 : 1),
  );
}

export function isUnsent({ stage }: Command): boolean {
  return stage === 'waiting' || stage === 'stuck';
}

/** Something of it is on this phone only. */
export function hasUnsentWork(command: Command): boolean {
  return isUnsent(command) || command.photo?.stage === 'waiting';
}

/** The visits that have something on this phone only. */
export function countUnsentVisits(commands: readonly Command[]): number {
  return new Set(commands.filter(hasUnsentWork).map((command) => command.visit.id)).size;
}

/** A restore may have undone what the server took under another epoch. */
export function needsResending(command: Command, epoch: string): boolean {
  return !isUnsent(command) && command.epoch !== epoch;
}

export function resent({ photo }: Command): Partial<Command> {
  return {
    stage: 'waiting',
    // Without the file, the photo can still be attached if the backup has it.
    photo:
      photo?.stage === 'attached' || photo?.stage === 'waiting'
        ? { ...photo, stage: 'waiting', url: photo.kept ? null : photo.url }
        : photo,
  };
}

/** What changes when she has read a command's bad news. */
export function dismissed({ photo }: Command): Partial<Command> {
  if (photo?.stage === 'refused') return { photo: { ...photo, stage: 'abandoned' } };
  return { dismissed: true };
}

export function isExpired(command: Command, now: number): boolean {
  if (hasUnsentWork(command) || command.sentAt === null) return false;
  if (command.photo?.stage === 'refused') return false;
  return now - command.sentAt > lifetimes.sentCommandDays * DAY;
}
