import type { DayRange } from '#types/people/leave';
import type { Fit } from '#types/sessions/booking';
import type { VisitChange, VisitCheck } from '#types/sessions/change';
import type { NurseProfile } from '#types/people/nurse';
import { mismatches } from '../../offers/matching';
import {
  isCancelled,
  isMoved,
  isReassigned,
  type Move,
  type Planned,
} from '../../sessions/changes';
import { isClosed } from '../../sessions/package';
import { isBusy } from '../../sessions/status';
import { dayOf } from '../../time/vietnam-time';

/** A booking that has been worked out but not saved, and what is known around it. */
interface Trial {
  moves: readonly Move[];
  fit: Fit;
  now: number;
  customer: { motherName: string; district: string };
  /** All of hers, as they are now. */
  sessions: readonly Planned[];
  nurses: readonly NurseProfile[];
  closures: readonly (DayRange & { name: string })[];
  /** Whose the clashing sessions are, by their ids. */
  customerNames: ReadonlyMap<string, string>;
}

const allClear: VisitCheck = {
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
export function checkVisits(visits: readonly VisitChange[], trial: Trial): VisitCheck[] {
  const added = trial.moves.filter((move) => !move.before);
  const moves = new Map(trial.moves.map((move) => [move.after.id, move]));
  const family = [
    ...trial.sessions.filter((session) => !moves.has(session.id)),
    ...trial.moves.map((move) => move.after),
  ].filter(isBusy);

  return visits.map((visit) => {
    const move = visit.kind === 'add' ? added.shift() : moves.get(visit.sessionId);
    if (!move || isCancelled(move)) return allClear;
    return {
      ...allClear,
      ...checkFit(move.after, trial),
      ...(isReassigned(move) && checkNurse(move.after, trial)),
      ...(isMoved(move) && checkTime(move.after, family, trial)),
    };
  });
}

function checkFit({ id }: Planned, { fit, customer, customerNames }: Trial): Partial<VisitCheck> {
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

function checkNurse(session: Planned, { nurses, customer }: Trial): Partial<VisitCheck> {
  const nurse = nurses.find(({ userId }) => userId === session.nurseId);
  const need = { district: customer.district, skills: [session.service] };
  const reasons = nurse ? mismatches(nurse, need) : [];
  return {
    outsideDistricts: reasons.includes('district'),
    outsideSkills: reasons.includes('skill'),
  };
}

function checkTime(
  { id, startAt, endAt }: Planned,
  family: readonly Planned[],
  { closures, now }: Trial,
): Partial<VisitCheck> {
  const day = dayOf(startAt);
  return {
    closure: closures.find((closure) => isClosed(day, [closure]))?.name ?? null,
    familyBusy: family.some(
      (other) => other.id !== id && other.startAt < endAt && startAt < other.endAt,
    ),
    past: startAt < now,
  };
}
