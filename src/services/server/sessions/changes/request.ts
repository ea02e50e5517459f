import type { Change } from '#lib/sessions/changes';
import type { ProxyReport, ScheduleChange, VisitChange } from '#types/sessions/change';
import type { Schedule, ScheduledSession, Scope } from '../booking/schedule';
import { found, invalid, Refusal } from '../../core/refusal';

type Addition = Extract<VisitChange, { kind: 'add' }>;

export function scopeOf(customerId: string, { visits, mainNurseId }: ScheduleChange): Scope {
  const nurseIds = visits.map((visit) => (visit.kind === 'cancel' ? null : visit.nurseId));
  return { customerIds: [customerId], nurseIds: [mainNurseId, ...nurseIds] };
}

export function sessionIn(schedule: Schedule, id: string): ScheduledSession {
  return found(schedule.sessions.find((session) => session.id === id));
}

export function hasChangedSince(seen: ProxyReport['seen'], session: ScheduledSession): boolean {
  if (!seen) return false;
  return Date.parse(seen.startAt) !== session.startAt || seen.nurseId !== session.nurseId;
}

/** A request in the terms of `book`, once it is known to fit the customer's schedule as it is now. */
export function changesOf(
  schedule: Schedule,
  customerId: string,
  { visits, mainNurseId }: ScheduleChange,
): Change[] {
  found(schedule.customers.get(customerId));
  refuseIfOutdated(schedule, visits);
  refuseIfMadeUpTwice(schedule, visits);
  const changes = visits.map((visit, index): Change => {
    if (visit.kind === 'cancel') return visit;
    if (visit.kind === 'update')
      return { ...visit, startAt: visit.startAt ? Date.parse(visit.startAt) : undefined };
    return {
      ...visit,
      customerId,
      nurseId: visit.nurseId ?? null,
      startAt: Date.parse(visit.startAt),
      packageId: packageOf(schedule, visit, index),
    };
  });
  if (mainNurseId === undefined) return changes;
  return [...changes, { kind: 'main_nurse', customerId, nurseId: mainNurseId }];
}

function refuseIfOutdated(schedule: Schedule, visits: readonly VisitChange[]): void {
  const staleIds = visits.flatMap((visit) =>
    visit.kind !== 'add' && hasChangedSince(visit.seen, sessionIn(schedule, visit.sessionId))
      ? visit.sessionId
      : [],
  );
  if (staleIds.length > 0) throw new Refusal('stale', { staleIds });
}

/** Only a missed visit is made up, and only once. */
function refuseIfMadeUpTwice(schedule: Schedule, visits: readonly VisitChange[]): void {
  const madeUp = new Set<string>();
  for (const visit of visits) {
    if (visit.kind !== 'add' || !visit.makeUpFor) continue;
    const missed = sessionIn(schedule, visit.makeUpFor);
    if (missed.status !== 'missed') throw new Refusal('wrong_status');
    if (missed.makeUp === 'booked' || madeUp.has(missed.id)) throw new Refusal('duplicate');
    madeUp.add(missed.id);
  }
}

function packageOf(schedule: Schedule, visit: Addition, index: number): string | undefined {
  const { makeUpFor, packageId } = visit;
  if (makeUpFor) return sessionIn(schedule, makeUpFor).packageId;
  if (packageId && !schedule.sessions.some((session) => session.packageId === packageId))
    throw invalid(`visits.${index}.packageId`, 'invalid');
  return packageId;
}
