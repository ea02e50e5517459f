import type { Books } from '#lib/pay/ledger';
import { Tariff } from '#lib/pay/price';
import { addMonths, monthOf } from '#lib/time/month';
import { dayOf } from '#lib/time/vietnam-time';
import type { Db } from '../database/database';
import { executeTogether } from '../database/together';
import { loadHolidays } from '../holidays/holidays';

export async function loadBooks(db: Db): Promise<Books> {
  const [months, [rate], [adjustment]] = await executeTogether(
    db,
    db.selectFrom('payMonths').select('month').orderBy('month'),
    db.selectFrom('payRates').select('from').orderBy('from').limit(1),
    // The first rate may have been removed since an adjustment was made.
    db
      .selectFrom('payAdjustments')
      .select('at')
      .where('voidedAt', 'is', null)
      .orderBy('at')
      .limit(1),
  );
  const lastClosed = months.at(-1)?.month ?? null;
  const [firstDay] = [rate?.from ?? [], adjustment ? dayOf(adjustment.at) : []].flat().sort();
  const firstMonth = firstDay ? monthOf(firstDay) : null;
  return {
    firstClosed: months[0]?.month ?? null,
    lastClosed,
    nextToClose: lastClosed === null ? firstMonth : addMonths(lastClosed, 1),
  };
}

export async function loadTariff(db: Db): Promise<Tariff> {
  return new Tariff(await db.selectFrom('payRates').selectAll().execute(), await loadHolidays(db));
}
