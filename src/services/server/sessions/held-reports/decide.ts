import { outcomeFor, placementsFor, timesFor } from '#lib/sessions/held-reports/acceptance';
import { salvage } from '#lib/sessions/held-reports/salvage';
import { isUnfinished } from '#lib/sessions/status';
import { MINUTE, type Span } from '#lib/time/vietnam-time';
import type { Placement } from '#types/sessions/held-report';
import { book } from '../booking/book';
import { lockSchedule, type Schedule, type ScheduledSession } from '../booking/schedule';
import { saveSessions } from '../booking/settle';
import { waive } from '../changes/make-ups';
import type { Context } from '../../core/context';
import { record } from '../../core/history';
import { found, invalid, Refusal } from '../../core/refusal';
import { command } from '../../core/use-case';
import { fromJson } from '../../database/columns';
import type { HeldReportRow } from '../../database/tables/held-reports';
import { recordReport } from '../record-report';
import { passPhotoToSession } from './photo';
import { readHeldReport } from './read';

type Decision = Pick<HeldReportRow, 'status'> & Partial<HeldReportRow>;

/** The nurse's lock makes two coordinators, and her late photo, take turns. */
async function lockUndecided(
  context: Context,
  id: string,
): Promise<{ held: HeldReportRow; schedule: Schedule }> {
  const query = context.db.selectFrom('heldReports').selectAll().where('id', '=', id);
  const { sessionId, nurseId } = found(await query.executeTakeFirst());
  const schedule = await lockSchedule(context, { sessionIds: [sessionId], nurseIds: [nurseId] });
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
    subjectId: held.customerId ?? held.nurseId,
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

function sessionIn(schedule: Schedule, id: string | undefined): ScheduledSession {
  return found(schedule.sessions.find((session) => session.id === id));
}

/** Puts the planned session where the visit took place. */
async function replacePlan(
  context: Context,
  schedule: Schedule,
  { sessionId, nurseId }: HeldReportRow,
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

async function addExtraVisit(
  context: Context,
  schedule: Schedule,
  { sessionId, nurseId }: HeldReportRow,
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
  return sessionIn(schedule, moves[0]?.after.id);
}

export const acceptHeldReport = command('acceptHeldReport', {
  async run(context, { params, body }) {
    const { held, schedule } = await lockUndecided(context, params.id);
    const customer = schedule.customers.get(held.customerId ?? '');
    if (customer?.erasedAt !== null) throw new Refusal('wrong_status');

    const named = sessionIn(schedule, held.sessionId);
    const placement = choose(placementsFor(named, held.nurseId), body.placement);
    const report = salvage(fromJson(held.report));
    const planned = { start: named.startAt, end: named.endAt };
    const { slot, ...times } = timesFor(report, planned, held.heldAt);
    const completed = report.status === 'completed';
    const wasOnPlan = placement === 'replace' && named.status !== 'cancelled';
    const session = await (placement === 'replace'
      ? replacePlan(context, schedule, held, slot)
      : addExtraVisit(context, schedule, held, slot, completed));

    await recordReport(context, schedule, session, {
      nurseId: held.nurseId,
      ...times,
      ...(completed
        ? { status: 'completed', outcome: outcomeFor(report) }
        : { status: 'missed', missedReason: report.missedReason ?? '' }),
    });
    // A wasted trip to a visit that was moved or cancelled leaves the family owed nothing.
    if (!completed && !wasOnPlan) await waive(context, [session]);
    if (held.photoId) await passPhotoToSession(context, held.photoId, session.id);
    // Its alert was raised when it was held, and follows it.
    await context.db
      .updateTable('alerts')
      .set({ sessionId: session.id })
      .where('sessionId', '=', held.sessionId)
      .where('heldReportId', '=', held.id)
      .execute();
    return decide(context, held, { status: 'accepted', recordedSessionId: session.id });
  },
  answer: readHeldReport,
});

export const declineHeldReport = command('declineHeldReport', {
  async run(context, { params, body }) {
    const { held } = await lockUndecided(context, params.id);
    return decide(context, held, { status: 'declined', declineReason: body.reason });
  },
  answer: readHeldReport,
});
