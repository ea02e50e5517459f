import type { Believed } from '#types/outreach/outreach';
import type { Move, Planned } from '../booking/moves';
import { toIso } from '../time/vietnam-time';

/**
 * The sessions that the family has wrong after some moves. It keeps what the family heard first, so
 * a session that is moved and moved back is no news. Nor is a first nurse, or a new booking.
 */
export function believedAfter(
  believed: readonly Believed[],
  moves: readonly Move[],
  now: number,
): Believed[] {
  const wrong = new Map(believed.map((entry) => [entry.sessionId, entry]));
  for (const { before, after } of moves) {
    if (!before && !after.makeUpFor) continue;
    const entry = wrong.get(after.id) ?? {
      sessionId: after.id,
      startAt: toIso(before?.startAt ?? null),
      nurseId: before?.nurseId ?? null,
    };
    const matters = Math.max(after.endAt, before?.endAt ?? 0) > now;
    if (matters && isMistaken(entry, after)) wrong.set(after.id, entry);
    else wrong.delete(after.id);
  }
  return [...wrong.values()];
}

function isMistaken({ startAt, nurseId }: Believed, session: Planned): boolean {
  if (session.status === 'cancelled') return startAt !== null;
  return startAt !== toIso(session.startAt) || (nurseId !== null && nurseId !== session.nurseId);
}
