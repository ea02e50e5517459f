import { limits } from '#shared/limits';
import { observationErrors } from '#lib/care/outcome';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found, invalid, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import type { StoredObservation } from '../database/tables/sessions';
import { reportIssue } from '../requests/reported-issues';
import { readSession } from '../sessions/read';
import { historyAround, judgeArrival } from './arrival';
import { outcomeFrom, type StoredRecord } from './records';
import { acceptTap, noteTap } from './tap';

async function loadObservations({ db }: Work, sessionId: string): Promise<StoredObservation[]> {
  const session = db.selectFrom('sessions').select('observations').where('id', '=', sessionId);
  const { observations } = found(await session.executeTakeFirst());
  return observations ? fromJson(observations) : [];
}

async function saveObservations(
  { db }: Work,
  sessionId: string,
  all: StoredObservation[],
): Promise<void> {
  const inOrder = [...all].sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
  await db
    .updateTable('sessions')
    .set({ observations: toJson(inOrder) })
    .where('id', '=', sessionId)
    .execute();
}

/** Adds to the observations of a locked session. The caller raises any alert. */
export async function storeObservation(
  work: Work,
  {
    sessionId,
    observationId: id,
    nurseId,
    time,
    outcome,
  }: StoredRecord & { observationId: string },
  reportKey: string | null,
): Promise<void> {
  const earlier = await loadObservations(work, sessionId);
  if (earlier.length >= limits.observationsPerSession) throw invalid('observations', 'too_many');
  const times = { occurredAt: toIso(time), reportedAt: toIso(work.now) };
  await saveObservations(work, sessionId, [
    ...earlier,
    { id, reportKey, nurseId, ...times, ...outcome },
  ]);
}

/** Passes some of a locked session's observations, with their alerts, to a new session. */
export async function moveObservations(
  work: Work,
  fromId: string,
  toId: string,
  belongs: (observation: StoredObservation) => boolean,
): Promise<void> {
  const all = await loadObservations(work, fromId);
  const moved = all.filter(belongs);
  if (moved.length === 0) return;
  await saveObservations(
    work,
    fromId,
    all.filter((one) => !belongs(one)),
  );
  await saveObservations(work, toId, moved);
  await work.db
    .updateTable('alerts')
    .set({ sessionId: toId })
    .where('sessionId', '=', fromId)
    .where(
      'observationId',
      'in',
      moved.map(({ id }) => id),
    )
    .execute();
}

export const addObservation = command('addObservation', {
  async run(context, { params: { id }, body }) {
    // A session takes observations for just as long as it can be completed.
    const { schedule, session, time } = await acceptTap(context, id, 'complete', body);
    const customer = found(schedule.customers.get(session.customerId));
    const outcome = outcomeFrom(body, customer);
    refuseIfInvalid(observationErrors(outcome));

    const { service } = session;
    const nurseId = context.actor.id;
    const observed = { sessionId: id, observationId: newId(), nurseId, service, time, outcome };
    const history = await historyAround(context, observed, customer, schedule.sessions);
    await storeObservation(context, observed, context.idempotencyKey ?? null);
    await judgeArrival(context, observed, history);
    await reportIssue(context, observed);
    await noteTap(context, 'session_observed', session, time);
    return id;
  },
  answer: readSession,
});
