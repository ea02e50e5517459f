import type { Placement, SalvagedReport } from '#types/held-reports/held-report';
import { distinct } from '#lib/core/collections';
import { outcomeFor, placementsFor, timesFor } from '#lib/held-reports/acceptance';
import { salvage, withoutWords } from '#lib/held-reports/salvage';
import { isUnfinished } from '#lib/sessions/status';
import { MINUTE, type Span } from '#lib/time/vietnam-time';
import { book } from '../booking/book';
import { endSession } from '../care/end-session';
import { moveObservations } from '../care/observations';
import { outcomeCustomerOf } from '../care/records';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import type { HeldReportRow } from '../database/tables/held-reports';
import { discardPhotos } from '../photos/discard';
import { waive } from '../sessions/make-ups';
import {
  lockSchedule,
  type Schedule,
  type ScheduledSession,
  sessionIn,
} from '../sessions/schedule';
import { saveSessions } from '../sessions/settle';
import { amendSession } from './amend';
import { reinstateMakeUp } from './make-up';
import { acceptObservation } from './observations';
import { passPhotoToSession } from './photo';
import { readHeldReport } from './read';

type ReportedWork = Pick<HeldReportRow, 'sessionId' | 'nurseId'>;
type Decision = Pick<HeldReportRow, 'status'> & Partial<HeldReportRow>;

interface Acceptance {
  named: ScheduledSession;
  placement: Placement;
  report: SalvagedReport;
}

/** The nurse's lock makes two coordinators, and her late photo, take turns. */
async function lockUndecided(
  context: Context,
  id: string,
  chosenSessionId?: string,
): Promise<{ held: HeldReportRow; schedule: Schedule }> {
  const query = context.db.selectFrom('heldReports').selectAll().where('id', '=', id);
  const { sessionId, customerId, nurseId } = found(await query.executeTakeFirst());
  const schedule = await lockSchedule(context, {
    sessionIds: distinct([sessionId, chosenSessionId]),
    customerIds: distinct([customerId]),
    nurseIds: [nurseId],
  });
  const held = await query.executeTakeFirstOrThrow();
  if (held.status !== 'held') throw new Refusal('wrong_status');
  return { held, schedule };
}

async function decide(context: Context, held: HeldReportRow, decision: Decision): Promise<string> {
  await context.db
    .updateTable('heldReports')
    .set({ ...decision, decidedAt: context.now, decidedBy: context.actor.id })
    .where('id', '=', held.id)
    .execute();
  await record(context, {
    action: decision.status === 'accepted' ? 'held_report_accepted' : 'held_report_declined',
    subjectId: decision.customerId ?? held.customerId ?? held.nurseId,
    nurseId: held.nurseId,
    reason: decision.declineReason ?? undefined,
  });
  return held.id;
}

function choose(possible: Placement[], chosen: Placement | undefined): Placement {
  const [placement, other] = possible.filter((placement) => !chosen || placement === chosen);
  // The session has changed since the coordinator looked.
  if (!placement) throw new Refusal('stale');
  if (other) throw invalid('placement', 'required');
  return placement;
}

/** The session that a report names or, if a restore has lost that, the one chosen in its place. */
function sessionFor(
  schedule: Schedule,
  held: HeldReportRow,
  chosenId: string | undefined,
): ScheduledSession {
  const named = schedule.sessions.find(({ id }) => id === held.sessionId);
  if (named) return named;
  if (!chosenId) throw invalid('sessionId', 'required');
  return sessionIn(schedule, chosenId);
}

/** Puts the planned session where the visit took place. */
async function replacePlan(
  context: Context,
  schedule: Schedule,
  { sessionId, nurseId }: ReportedWork,
  slot: Span,
): Promise<ScheduledSession> {
  const planned = sessionIn(schedule, sessionId);
  // A colleague who was given the visit must hear that she need not go.
  if (isUnfinished(planned) && planned.nurseId !== nurseId)
    await book(context, schedule, [{ kind: 'update', sessionId, nurseId: null }]);
  const done = { startAt: slot.start, endAt: slot.end, changeKind: null };
  await saveSessions(context, schedule, [{ ...sessionIn(schedule, sessionId), ...done }]);
  return sessionIn(schedule, sessionId);
}

async function addExtraSession(
  context: Context,
  schedule: Schedule,
  { sessionId, nurseId }: ReportedWork,
  slot: Span,
  completed: boolean,
): Promise<ScheduledSession> {
  const { customerId, service, packageId, makeUp } = sessionIn(schedule, sessionId);
  const time = { startAt: slot.start, durationMin: (slot.end - slot.start) / MINUTE };
  // A visit that the office took for missed was done after all: the family has bought no more.
  const makesUp = completed && (makeUp === 'owed' || makeUp === 'waived');
  const origin = makesUp ? { makeUpFor: sessionId, packageId } : {};
  const extra = { kind: 'add', customerId, nurseId, service, ...time, ...origin } as const;
  const { moves } = await book(context, schedule, [extra], { alreadyDone: true });
  return sessionIn(schedule, found(moves[0]).after.id);
}

/** Ends the session that a held outcome belongs in, and gives its id. */
async function acceptOutcome(
  context: Context,
  schedule: Schedule,
  held: HeldReportRow,
  { named, placement, report }: Acceptance,
): Promise<string> {
  const reported = { sessionId: named.id, nurseId: held.nurseId };
  const planned = { start: named.startAt, end: named.endAt };
  const { slot, ...times } = timesFor(report, planned, held.heldAt);
  const completed = report.status === 'completed';
  const wasOnPlan = placement === 'replace' && named.status !== 'cancelled';
  const missedId = named.status === 'cancelled' && named.makeUpFor;
  const replaces = missedId
    ? completed && (await reinstateMakeUp(context, schedule, named, missedId))
    : placement === 'replace';
  const session = await (replaces
    ? replacePlan(context, schedule, reported, slot)
    : addExtraSession(context, schedule, reported, slot, completed));

  await endSession(context, schedule, session, {
    nurseId: held.nurseId,
    ...times,
    clockWrong: times.clockWrong || fromJson(held.report).clockWrong === true,
    ...(completed
      ? { status: 'completed', outcome: outcomeFor(report) }
      : { status: 'missed', missedReason: report.missedReason ?? '' }),
  });
  // What the nurse observed during the visit goes with it.
  if (placement === 'extra')
    await moveObservations(context, named.id, session.id, ({ nurseId, occurredAt }) => {
      const time = Date.parse(occurredAt);
      return (
        nurseId === held.nurseId && time >= (times.startedAt ?? Infinity) && time <= times.endedAt
      );
    });
  // A wasted trip to a visit that was moved or cancelled leaves the family owed nothing, and owing nothing.
  if (!completed && !wasOnPlan) await waive(context, [session], { forgive: true });
  if (held.photoId) await passPhotoToSession(context, held.photoId, session.id);
  return session.id;
}

export const acceptHeldReport = command('acceptHeldReport', {
  async run(context, { params, body }) {
    const { held, schedule } = await lockUndecided(context, params.id, body.sessionId);
    const named = sessionFor(schedule, held, body.sessionId);
    const { customerId } = named;
    const customer = found(schedule.customers.get(customerId));
    if (customer.erasedAt !== null) throw new Refusal('wrong_status');

    // A visit that was booked again for this report is there to be replaced.
    const isRebooked = named.id !== held.sessionId && held.kind !== 'observation';
    const wanted = body.placement ?? (isRebooked ? 'replace' : undefined);
    const placement = choose(placementsFor(named, held.nurseId, held.kind), wanted);
    const report = salvage(fromJson(held.report), outcomeCustomerOf(customer));
    const sessionId = await (placement === 'observation'
      ? acceptObservation(context, held, named, report)
      : placement === 'amend'
        ? amendSession(context, schedule, named, report, held)
        : acceptOutcome(context, schedule, held, { named, placement, report }));

    // Its alert was raised when it was held, and follows it.
    await context.db
      .updateTable('alerts')
      .set({ sessionId, customerId })
      .where('sessionId', '=', held.sessionId)
      .where('heldReportId', '=', held.id)
      .execute();
    return decide(context, held, { status: 'accepted', customerId, recordedSessionId: sessionId });
  },
  answer: readHeldReport,
});

export const declineHeldReport = command('declineHeldReport', {
  async run(context, { params, body }) {
    const { held, schedule } = await lockUndecided(context, params.id);
    // Words about an erased family would outlive its erasure.
    const erased = schedule.customers.get(held.customerId ?? '')?.erasedAt != null;
    const declined = { status: 'declined', declineReason: erased ? null : body.reason } as const;
    if (held.customerId) return decide(context, held, declined);

    // No family's erasure could ever find this one's notes and photo.
    await discardPhotos(context.db).where('ownerId', '=', held.id).execute();
    const report = toJson(withoutWords(fromJson(held.report)));
    return decide(context, held, { ...declined, report, photoId: null });
  },
  answer: readHeldReport,
});
