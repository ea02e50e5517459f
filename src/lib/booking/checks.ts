import type { SessionCheck, SessionEdit } from '#types/booking/change';
import type { Fit } from '#types/booking/fit';
import type { DayRange } from '#types/leave/leave';
import type { NurseProfile } from '#types/nurses/nurse';
import { mismatches } from '../offers/matching';
import { isClosed } from '../packages/expand';
import { spanOfRow } from '../sessions/overlap';
import { isBusy } from '../sessions/status';
import { dayOf, overlaps } from '../time/vietnam-time';
import { isCancelled, isMoved, isReassigned, type Move, type Planned } from './moves';

/** A booking that has been worked out but not saved, and what is known around it. */
interface Trial {
  moves: readonly Move[];
  fit: Fit;
  now: number;
  customer: { motherName: string; district: string };
  /** All the customer's sessions, as they are now. */
  sessions: readonly Planned[];
  nurses: readonly NurseProfile[];
  closures: readonly (DayRange & { name: string })[];
  /** Whose the clashing sessions are, by their ids. */
  customerNames: ReadonlyMap<string, string>;
}

const allClear: SessionCheck = {
  clash: null,
  tightRide: null,
  dayOff: null,
  closure: null,
  outsideDistricts: false,
  outsideSkills: false,
  familyBusy: false,
  past: false,
};

/** One check for each requested change, in the same order. */
export function checkSessions(sessions: readonly SessionEdit[], trial: Trial): SessionCheck[] {
  const added = trial.moves.filter((move) => !move.before);
  const moves = new Map(trial.moves.map((move) => [move.after.id, move]));
  const customer = [
    ...trial.sessions.filter((session) => !moves.has(session.id)),
    ...trial.moves.map((move) => move.after),
  ].filter(isBusy);

  return sessions.map((session) => {
    const move = session.kind === 'add' ? added.shift() : moves.get(session.sessionId);
    if (!move || isCancelled(move)) return allClear;
    return {
      ...allClear,
      ...checkFit(move.after, trial),
      ...(isReassigned(move) && checkNurse(move.after, trial)),
      ...(isMoved(move) && checkTime(move.after, customer, trial)),
    };
  });
}

function checkFit({ id }: Planned, { fit, customer, customerNames }: Trial): Partial<SessionCheck> {
  const isThis = ({ sessionId }: { sessionId: string }): boolean => sessionId === id;
  const clash = fit.clashes.find(isThis);
  const ride = fit.tightRides.find(isThis);
  return {
    clash: clash
      ? {
          // A visit that is being added with this one is not saved, so it has no name on file.
          customerName: customerNames.get(clash.otherSessionId) ?? customer.motherName,
          startAt: clash.otherStartAt,
          endAt: clash.otherEndAt,
        }
      : null,
    tightRide: ride ? { gapMin: ride.gapMin, rideMin: ride.rideMin } : null,
    dayOff: fit.daysOff.find(isThis)?.reason ?? null,
  };
}

function checkNurse(session: Planned, { nurses, customer }: Trial): Partial<SessionCheck> {
  const nurse = nurses.find(({ userId }) => userId === session.nurseId);
  const need = { district: customer.district, skills: [session.service] };
  const reasons = nurse ? mismatches(nurse, need) : [];
  return {
    outsideDistricts: reasons.includes('district'),
    outsideSkills: reasons.includes('skill'),
  };
}

function checkTime(
  session: Planned,
  customer: readonly Planned[],
  { closures, now }: Trial,
): Partial<SessionCheck> {
  const { id, startAt } = session;
  const day = dayOf(startAt);
  return {
    closure: closures.find((closure) => isClosed(day, [closure]))?.name ?? null,
    familyBusy: customer.some(
      (other) => other.id !== id && overlaps(spanOfRow(session), spanOfRow(other)),
    ),
    past: startAt < now,
  };
}
