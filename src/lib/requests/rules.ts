import type { Asking, NurseRequest, RequestKind } from '#types/requests/request';
import type { SessionStatus } from '#types/sessions/session';
import { MINUTE } from '../time/vietnam-time';

/** How long a nurse is waited for if she did not say. */
const UNSTATED_MINUTES = 30;

/** These are about a session that has not begun, so what happens to the session can end them. */
export const plannedKinds: readonly RequestKind[] = ['late', 'hand_back', 'other_time'];

type Details = Pick<NurseRequest, 'kind' | 'note' | 'minutes' | 'rest' | 'wantedAt'>;

/** What a nurse said, without any detail that belongs to another kind. */
export function detailsOf({ kind, note, minutes, rest, wantedAt }: Asking): Details {
  return {
    kind,
    note: note ?? null,
    minutes: kind === 'late' ? (minutes ?? null) : null,
    rest: kind === 'hand_back' && rest === true,
    wantedAt: kind === 'other_time' ? (wantedAt ?? null) : null,
  };
}

export function expectedAt({
  startAt,
  minutes,
}: {
  startAt: number;
  minutes: number | null;
}): number {
  return startAt + (minutes ?? UNSTATED_MINUTES) * MINUTE;
}

export interface Asked {
  kind: RequestKind;
  sessionId: string;
  nurseId: string;
  startAt: number;
  rest: boolean;
}

interface Placed {
  id: string;
  nurseId: string | null;
  startAt: number;
  status: SessionStatus;
}

/** Of a customer's sessions, those that a nurse has asked to hand back and still has. */
export function stillToHandBack<Session extends Placed>(
  request: Asked,
  sessions: readonly Session[],
): Session[] {
  return sessions.filter(
    ({ id, nurseId, startAt, status }) =>
      status === 'scheduled' &&
      nurseId === request.nurseId &&
      (id === request.sessionId || (request.rest && startAt >= request.startAt)),
  );
}

/** Whether a request still asks anything of the office, given its customer's sessions. */
export function stillStands(request: Asked, sessions: readonly Placed[]): boolean {
  if (!plannedKinds.includes(request.kind)) return true;
  if (request.kind === 'hand_back') return stillToHandBack(request, sessions).length > 0;
  const session = sessions.find(({ id }) => id === request.sessionId);
  if (session?.status !== 'scheduled' || session.startAt !== request.startAt) return false;
  // The family wants its other time whoever the nurse is.
  return request.kind === 'other_time' || session.nurseId === request.nurseId;
}
