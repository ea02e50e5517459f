import type { ScheduleChange, SessionEdit } from '#types/booking/change';
import type { Session } from '#types/sessions/session';
import { reschedule, type Rhythms, type Target } from '../packages/reschedule';

export function seenOf({ startAt, nurseId }: Session): Pick<Session, 'startAt' | 'nurseId'> {
  return { startAt, nurseId };
}

export function cancelling(sessions: readonly Session[]): SessionEdit[] {
  return sessions.map((session) => ({
    kind: 'cancel',
    sessionId: session.id,
    seen: seenOf(session),
  }));
}

/** Moves the anchor to the target, and the other visits after it. Without `nurseId`, each keeps its own. */
export function updating(
  sessions: readonly Session[],
  anchor: Session,
  target: Target & { nurseId?: string | null },
  rhythms: Rhythms,
): Required<Pick<ScheduleChange, 'visits' | 'patterns'>> {
  const { starts, patterns } = reschedule(sessions, anchor, target, rhythms);
  const isResized = ({ packageId }: Session): boolean =>
    packageId === anchor.packageId && target.durationMin !== anchor.durationMin;
  const visits = sessions.map((session): SessionEdit => {
    const startAt = starts.get(session.id);
    return {
      kind: 'update',
      sessionId: session.id,
      seen: seenOf(session),
      startAt: startAt === session.startAt ? undefined : startAt,
      durationMin: isResized(session) ? target.durationMin : undefined,
      nurseId: target.nurseId,
    };
  });
  return { visits, patterns };
}

/** Whether the sessions stand as these changes to them would leave them. */
export function isCarriedOut(edits: readonly SessionEdit[], sessions: readonly Session[]): boolean {
  return edits.every((edit) => {
    const session = sessions.find(({ id }) => edit.kind !== 'add' && id === edit.sessionId);
    if (!session) return false;
    if (edit.kind !== 'update') return session.status === 'cancelled';
    return (['startAt', 'durationMin', 'nurseId'] as const).every(
      (field) => edit[field] === undefined || edit[field] === session[field],
    );
  });
}
