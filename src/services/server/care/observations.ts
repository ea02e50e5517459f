import { limits } from '#shared/limits';
import { observationErrors } from '#lib/care/outcome';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found, invalid, refuseIfInvalid } from '../core/refusal';
import { command } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import { readSession } from '../sessions/read';
import { historyAround, judgeArrival } from './arrival';
import { outcomeFrom, type StoredRecord } from './records';
import { acceptTap, noteTap } from './tap';

/** Adds to the observations of a locked session. The caller raises any alert. */
export async function storeObservation(
  { db, now }: Work,
  {
    sessionId,
    observationId: id,
    nurseId,
    time,
    outcome,
  }: StoredRecord & { observationId: string },
  reportKey: string | null,
): Promise<void> {
  const session = db.selectFrom('sessions').select('observations').where('id', '=', sessionId);
  const { observations } = found(await session.executeTakeFirst());
  const earlier = observations ? fromJson(observations) : [];
  if (earlier.length >= limits.observationsPerSession) throw invalid('observations', 'too_many');

  const added = {
    id,
    reportKey,
    nurseId,
    occurredAt: toIso(time),
    reportedAt: toIso(now),
    ...outcome,
  };
  const all = [...earlier, added].sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
  await db
    .updateTable('sessions')
    .set({ observations: toJson(all) })
    .where('id', '=', sessionId)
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
    await noteTap(context, 'session_observed', session, time);
    return id;
  },
  answer: readSession,
});
