import type { SessionCheck, SessionEdit } from '#types/booking/change';
import { groupBy } from '../core/collections';
import { isBusy } from '../sessions/status';
import { toIso } from '../time/vietnam-time';
import { type Finding, slotsOf } from './assessment';
import { isCancelled, type Move, type Planned } from './moves';
import { assessTiming, type Surroundings } from './timing';

/** A booking that has been worked out but not saved, and what is known around it. */
interface Trial extends Omit<Surroundings, 'sessions'> {
  moves: readonly Move[];
  findings: readonly Finding[];
  /** All the customer's sessions, as they are now. */
  sessions: readonly Planned[];
  customerNameOf: (customerId: string) => string;
}

export const allClear: SessionCheck = {
  clash: null,
  blocked: false,
  inactive: false,
  tightRide: null,
  dayOff: null,
  outsideHours: false,
  unrested: null,
  closure: null,
  outsideDistricts: false,
  outsideSkills: false,
  familyBusy: false,
  past: false,
  beforeBirth: false,
  farAhead: false,
};

/** One check for each requested change, in the same order. */
export function checkSessions(edits: readonly SessionEdit[], trial: Trial): SessionCheck[] {
  const added = trial.moves.filter((move) => !move.before);
  const moves = new Map(trial.moves.map((move) => [move.after.id, move]));
  const sessions = [
    ...trial.sessions.filter((session) => !moves.has(session.id)),
    ...trial.moves.map((move) => move.after),
  ].filter(isBusy);
  const findings = groupBy(
    trial.findings.flatMap((finding) => slotsOf(finding).map((slot) => ({ slot, finding }))),
    ({ slot }) => slot.sessionId,
  );

  return edits.map((edit) => {
    const move = edit.kind === 'add' ? added.shift() : moves.get(edit.sessionId);
    if (!move || isCancelled(move)) return allClear;
    return (findings.get(move.after.id) ?? []).reduce<SessionCheck>(
      (check, { finding }) => ({ ...check, ...checkOf(finding, trial.customerNameOf) }),
      { ...allClear, ...assessTiming(move.after, { ...trial, sessions }) },
    );
  });
}

export function checkOf(
  finding: Finding,
  customerNameOf: Trial['customerNameOf'],
): Partial<SessionCheck> {
  switch (finding.code) {
    case 'overlap': {
      const { customerId, start, end } = finding.other;
      const customerName = customerNameOf(customerId);
      return { clash: { customerName, startAt: toIso(start), endAt: toIso(end) } };
    }
    case 'ride':
      return { tightRide: { gapMin: finding.gapMin, rideMin: finding.rideMin } };
    case 'rest':
      return { unrested: finding.reason };
    case 'hours':
      return { outsideHours: true };
    case 'leave':
    case 'not_available':
      return { dayOff: finding.code };
    case 'district':
      return { outsideDistricts: true };
    case 'skill':
      return { outsideSkills: true };
    case 'blocked':
    case 'inactive':
      return { [finding.code]: true };
  }
}
