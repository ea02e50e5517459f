import { subMinutes } from 'date-fns/subMinutes';
import type { SessionStatus } from '#types/sessions/session';

const START_WINDOW_MINUTES = 30;

export const unfinishedStatuses = ['scheduled', 'in_progress'] as const;

/** The statuses in which a session takes up its nurse's time. */
export const busyStatuses = [...unfinishedStatuses, 'completed'] as const;

export type SessionAction = 'start' | 'complete' | 'miss' | 'cancel';

const moves: Record<SessionAction, { from: readonly SessionStatus[]; to: SessionStatus }> = {
  start: { from: ['scheduled'], to: 'in_progress' },
  complete: { from: ['in_progress'], to: 'completed' },
  miss: { from: unfinishedStatuses, to: 'missed' },
  cancel: { from: ['scheduled'], to: 'cancelled' },
};

export function isUnfinished({ status }: { status: SessionStatus }): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

export function isBusy(session: { status: SessionStatus }): boolean {
  return isUnfinished(session) || session.status === 'completed';
}

/** Whether something has been done to it that reopening would undo. */
export function isReopenable<Item extends { status: SessionStatus }>(
  session: Item,
): session is Item & { status: 'in_progress' | 'completed' | 'missed' } {
  return session.status !== 'scheduled' && session.status !== 'cancelled';
}

export function startOpensAt(startAt: number): number {
  return subMinutes(startAt, START_WINDOW_MINUTES).getTime();
}

export type Decision =
  { status: SessionStatus; refusal?: undefined } | { refusal: 'wrong_status' | 'too_early' };

/** The status that an action at `time` leads to, or why it is refused. */
export function decideAction(
  session: { status: SessionStatus; startAt: number },
  action: SessionAction,
  time: number,
): Decision {
  const { from, to } = moves[action];
  if (!from.includes(session.status)) return { refusal: 'wrong_status' };
  if (action === 'start' && time < startOpensAt(session.startAt)) return { refusal: 'too_early' };
  return { status: to };
}
