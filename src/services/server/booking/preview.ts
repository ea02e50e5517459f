import { checkSessions } from '#lib/booking/checks';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { toProfile } from '../nurses/profiles';
import { readSchedule } from '../sessions/schedule';
import { previewBooking } from './assess';
import { bookingOf, scopeOf } from './request';

async function customerNamesOf(db: Db, sessionIds: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'motherName'])
    .where('sessions.id', 'in', sessionIds)
    .execute();
  return new Map(rows.map((row) => [row.id, row.motherName]));
}

export const previewChange = useCase('previewChange', async (context, { params: { id }, body }) => {
  const { db, now } = context;
  const schedule = await readSchedule(context, scopeOf(id, body));
  const { moves, fit } = await previewBooking(
    context,
    schedule,
    bookingOf(schedule, id, body).changes,
  );
  const clashingIds = fit.clashes.map((clash) => clash.otherSessionId);
  return {
    checks: checkSessions(body.visits, {
      moves,
      fit,
      now,
      customer: found(schedule.customers.get(id)),
      sessions: schedule.sessions,
      nurses: [...schedule.nurses.values()].map(toProfile),
      closures: await db.selectFrom('closures').selectAll().execute(),
      customerNames: await customerNamesOf(db, clashingIds),
    }),
  };
});
