import { adjustmentEntry } from '#lib/pay/ledger';
import { MarginTally } from '#lib/pay/margin';
import { daysOfMonth, spanOfMonth } from '#lib/time/month';
import { spanOfDays } from '#lib/time/vietnam-time';
import { letOthersIn } from '../core/pacing';
import { useCase } from '../core/use-case';
import { loadTariff } from './books';
import { selectCompleted, selectStanding } from './earnings';

/** By the day of each session, whichever payslip it reached. Bonuses belong to no service. */
export const getMargin = useCase('getMargin', async ({ db }, { query: { month } }) => {
  const [tariff, tally] = [await loadTariff(db), new MarginTally()];
  for (const day of daysOfMonth(month)) {
    const sessions = await db
      .selectFrom(selectCompleted(db, spanOfDays(day)).select('packageId').as('done'))
      .leftJoin('packages', 'packages.id', 'done.packageId')
      .selectAll('done')
      .select(['price', 'pricedCount'])
      .execute();
    for (const session of sessions) {
      const { nurseId } = session;
      tally.addSession(session, nurseId ? (tariff.price(nurseId, session)?.amount ?? null) : 0);
    }
    await letOthersIn();
  }
  for (const trip of await selectStanding(db, spanOfMonth(month)).execute())
    if (trip.service) tally.addPay(trip.service, adjustmentEntry(tariff, trip).amount);
  return { month, ...tally.result() };
});
