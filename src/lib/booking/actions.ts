import type { Session } from '#types/sessions/session';

export type SessionAction =
  | 'move'
  | 'reassign'
  | 'offerAgain'
  | 'record'
  | 'cancel'
  | 'makeUp'
  | 'waive'
  | 'extend'
  | 'reopen';

/** What a coordinator can do with a visit, the likeliest first. */
export function actionsFor({ status, nurseId, makeUp }: Session): SessionAction[] {
  if (status === 'scheduled')
    return nurseId
      ? ['move', 'reassign', 'offerAgain', 'record', 'extend', 'cancel']
      : ['reassign', 'move', 'record', 'extend', 'cancel'];
  if (status === 'in_progress') return ['record', 'reopen'];
  if (status === 'completed') return ['extend', 'reopen'];
  if (status === 'cancelled') return [];
  if (makeUp === 'owed') return ['makeUp', 'waive', 'reopen'];
  return makeUp === 'waived' ? ['makeUp', 'reopen'] : ['reopen'];
}
