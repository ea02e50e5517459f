import type { ProxyOutcome, ScheduleChange, SessionEdit } from '#types/booking/change';
import type { Change } from '#lib/booking/moves';
import { newId } from '../core/ids';
import { found, invalid, Refusal } from '../core/refusal';
import type { Patterns } from '../packages/write';
import { type Schedule, type ScheduledSession, type Scope, sessionIn } from '../sessions/schedule';

type Addition = Extract<SessionEdit, { kind: 'add' }>;

export function scopeOf(
  customerId: string,
  { visits: sessions, mainNurseId }: ScheduleChange,
): Scope {
  const nurseIds = sessions.map((session) => (session.kind === 'cancel' ? null : session.nurseId));
  return { customerIds: [customerId], nurseIds: [mainNurseId, ...nurseIds] };
}

export function hasChangedSince(seen: ProxyOutcome['seen'], session: ScheduledSession): boolean {
  if (!seen) return false;
  return Date.parse(seen.startAt) !== session.startAt || seen.nurseId !== session.nurseId;
}

/** A request in the terms of `book`, once it is known to fit the customer's schedule as it is now. */
export function bookingOf(
  schedule: Schedule,
  customerId: string,
  { visits: sessions, patterns = [], mainNurseId, pricing }: ScheduleChange,
): { changes: Change[]; patterns: Patterns } {
  found(schedule.customers.get(customerId));
  refuseIfOutdated(schedule, sessions);
  refuseIfMadeUpTwice(schedule, sessions);
  const additions = sessions.filter((session) => session.kind === 'add');
  const newPackageIds = new Map(additions.map(({ service }) => [service, newId()]));
  // A package has one unit, so an extension at a price of its own starts another.
  const hasOwnPrice = ({ service, makeUpFor }: Addition): boolean =>
    !makeUpFor && (pricing?.prices ?? []).some((part) => part.service === service);
  const changes = sessions.map((session, index): Change => {
    if (session.kind === 'cancel') return session;
    if (session.kind === 'update')
      return { ...session, startAt: session.startAt ? Date.parse(session.startAt) : undefined };
    const newPackageId = newPackageIds.get(session.service);
    return {
      ...session,
      customerId,
      nurseId: session.nurseId ?? null,
      startAt: Date.parse(session.startAt),
      packageId: hasOwnPrice(session)
        ? newPackageId
        : (packageOf(schedule, session, index) ?? newPackageId),
    };
  });
  if (mainNurseId !== undefined)
    changes.push({ kind: 'main_nurse', customerId, nurseId: mainNurseId });
  const byPackage = patterns.flatMap(
    ({ packageId, service = additions[0]?.service, ...pattern }, index) => {
      refuseIfForeign(schedule, packageId, `patterns.${index}.packageId`);
      const id = packageId ?? (service && newPackageIds.get(service));
      return id ? [[id, pattern] as const] : [];
    },
  );
  return { changes, patterns: new Map(byPackage) };
}

function refuseIfForeign(schedule: Schedule, packageId: string | undefined, field: string): void {
  if (packageId && !schedule.sessions.some((session) => session.packageId === packageId))
    throw invalid(field, 'invalid');
}

function refuseIfOutdated(schedule: Schedule, sessions: readonly SessionEdit[]): void {
  const staleIds = sessions.flatMap((session) =>
    session.kind !== 'add' && hasChangedSince(session.seen, sessionIn(schedule, session.sessionId))
      ? session.sessionId
      : [],
  );
  if (staleIds.length > 0) throw new Refusal('stale', { staleIds });
}

/** Only a missed visit is made up, and only once. */
function refuseIfMadeUpTwice(schedule: Schedule, sessions: readonly SessionEdit[]): void {
  const madeUp = new Set<string>();
  for (const session of sessions) {
    if (session.kind !== 'add' || !session.makeUpFor) continue;
    const missed = sessionIn(schedule, session.makeUpFor);
    if (missed.status !== 'missed') throw new Refusal('wrong_status');
    if (missed.makeUp === 'booked' || madeUp.has(missed.id)) throw new Refusal('duplicate');
    madeUp.add(missed.id);
  }
}

function packageOf(schedule: Schedule, session: Addition, index: number): string | undefined {
  const { makeUpFor, packageId } = session;
  if (makeUpFor) return sessionIn(schedule, makeUpFor).packageId;
  refuseIfForeign(schedule, packageId, `visits.${index}.packageId`);
  return packageId;
}
