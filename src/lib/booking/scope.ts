import type { Session } from '#types/sessions/session';

/** One visit, the family's from it on, the rest of its package, or all with its nurse or with none. */
const changeScopes = ['one', 'remaining', 'package', 'nurse', 'unassigned'] as const;
export type ChangeScope = (typeof changeScopes)[number];

/** The visits that a change reaches, from a customer's sessions. Only scheduled ones can change. */
export function sessionsInScope(
  sessions: readonly Session[],
  anchor: Session,
  scope: ChangeScope,
): Session[] {
  const reaches: Record<ChangeScope, (session: Session) => boolean> = {
    one: (session) => session.id === anchor.id,
    remaining: (session) => session.startAt >= anchor.startAt,
    package: (session) => session.packageId === anchor.packageId,
    nurse: (session) =>
      anchor.nurseId === null ? session.id === anchor.id : session.nurseId === anchor.nurseId,
    unassigned: (session) =>
      anchor.nurseId === null ? session.nurseId === null : session.id === anchor.id,
  };
  return sessions.filter((session) => session.status === 'scheduled' && reaches[scope](session));
}

/** The scopes worth a choice: of those that reach the same visits, `preferred` or else the first. */
export function distinctScopes(
  sessions: readonly Session[],
  anchor: Session,
  preferred: ChangeScope,
): { scope: ChangeScope; count: number }[] {
  const byReach = new Map<string, { scope: ChangeScope; count: number }>();
  for (const scope of changeScopes) {
    const ids = sessionsInScope(sessions, anchor, scope).map((session) => session.id);
    const reach = ids.join();
    if (!byReach.has(reach) || scope === preferred)
      byReach.set(reach, { scope, count: ids.length });
  }
  return [...byReach.values()];
}

/**
 * Whether giving these visits away ends the main nurse's care of the family. It does when she keeps
 * none to come, except for one visit's cover at a family that she already knows.
 */
export function isHandover(
  mainNurseId: string | null,
  sessions: readonly Session[],
  givenAwayIds: readonly string[],
): boolean {
  const ids = new Set(givenAwayIds);
  const kept = sessions.filter(({ id, nurseId }) => nurseId === mainNurseId && !ids.has(id));
  if (kept.some((session) => session.status === 'scheduled')) return false;
  const isNewWork = sessions.some((one) => ids.has(one.id) && !one.nurseId && !one.makeUpFor);
  return isNewWork || ids.size > 1 || kept.every((session) => session.status === 'cancelled');
}
