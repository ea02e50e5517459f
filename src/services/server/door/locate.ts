import { pinOf } from '#lib/door/pin';
import { isFar } from '#lib/doubts/rules';
import { metresBetween } from '#lib/places/ride';
import { lockOwnSession } from '../care/tap';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import { addDoubts } from '../doubts/raise';
import { readSession } from '../sessions/read';

export const locateTap = command('locateTap', {
  async run(context, { params: { id }, body: { tap, accuracyM, ...position } }) {
    const { db } = context;
    const { schedule, session } = await lockOwnSession(context, id);
    const company = db.selectFrom('company').select('checkLocation');
    if (!(await company.executeTakeFirstOrThrow()).checkLocation) return id;
    const wasTapped = tap === 'start' ? session.startedAt !== null : session.status === 'completed';
    if (!wasTapped) throw new Refusal('wrong_status');

    const row = await db
      .selectFrom('sessions')
      .select(['id', 'doubts', 'distances', 'formerPlace'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const customer = found(schedule.customers.get(session.customerId));
    const pin = pinOf(row.formerPlace ? fromJson(row.formerPlace) : customer);
    const distances = row.distances ? fromJson(row.distances) : {};
    // A tap has one fix: a later one cannot improve on it.
    if (!pin || distances[tap]) return id;

    const distance = { distanceM: metresBetween(position, pin), accuracyM: Math.round(accuracyM) };
    await db
      .updateTable('sessions')
      .set({ distances: toJson({ ...distances, [tap]: distance }) })
      .where('id', '=', id)
      .execute();
    if (isFar(distance) && session.status !== 'missed') await addDoubts(context, row, ['far']);
    return id;
  },
  answer: readSession,
});
