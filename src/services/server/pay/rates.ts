import type { NewPayRate, RateEffect } from '#types/pay/rate';
import { sumOf } from '#lib/billing/money';
import { countedDays } from '#lib/holidays/calendar';
import { statusOf } from '#lib/pay/ledger';
import { type Rate, Tariff } from '#lib/pay/price';
import { rateErrors, rateOf, replaces } from '#lib/pay/rates';
import { addMonths, monthOf, spanOfMonth } from '#lib/time/month';
import { dayOf, timeAt } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { inSlices } from '../core/pacing';
import { paginate } from '../core/paging';
import { found, invalid, refuseIfInvalid } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { loadHolidayChoices, loadHolidays } from '../holidays/holidays';
import { loadNurses } from '../nurses/directory';
import { markPay } from '../sessions/pay-marks';
import { loadBooks } from './books';
import { NURSES_AT_ONCE, selectCompleted, selectStanding } from './earnings';

export async function refuseIfUnknownNurse(db: Db, nurseId: string): Promise<void> {
  const nurse = db.selectFrom('nurses').select('userId').where('userId', '=', nurseId);
  if (!(await nurse.executeTakeFirst())) throw invalid('nurseId', 'unknown_nurse');
}

async function checkedRate(db: Db, typed: NewPayRate): Promise<Rate> {
  const rate = rateOf(typed);
  refuseIfInvalid(rateErrors(rate));
  if (rate.nurseId !== null) await refuseIfUnknownNurse(db, rate.nurseId);
  return rate;
}

async function noteChange(
  work: Work,
  action: 'pay_rate_set' | 'pay_rate_removed',
  { nurseId, ...rate }: Rate,
): Promise<void> {
  await markPay(work, nurseId, monthOf(rate.from));
  const given = Object.entries(rate).flatMap(([name, value]) => (value ? [[name, value]] : []));
  const facts = Object.fromEntries(given) as Record<string, string | number>;
  await record(work, { action, subjectId: nurseId ?? 'company', facts });
}

export const listPayRates = useCase('listPayRates', ({ db }, { query }) =>
  paginate(
    db
      .selectFrom('payRates')
      .leftJoin('nurses', 'nurses.userId', 'payRates.nurseId')
      .selectAll('payRates')
      .select('fullName as nurseName'),
    { by: 'from', type: 'text', id: 'id', descending: true },
    query,
  ),
);

export const addPayRate = command('addPayRate', {
  async run(context, { body }) {
    const { db } = context;
    const rate = await checkedRate(db, body);
    // The company's one row makes two owners who set the same rate take turns.
    await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
    const rates = await db.selectFrom('payRates').selectAll().execute();
    const replaced = rates.filter((other) => replaces(rate, other)).map(({ id }) => id);
    await db.deleteFrom('payRates').where('id', 'in', replaced).execute();
    const id = newId();
    await db
      .insertInto('payRates')
      .values({ id, ...rate })
      .execute();
    await noteChange(context, 'pay_rate_set', rate);
    return id;
  },
  answer: async ({ db }, id) =>
    found(await db.selectFrom('payRates').selectAll().where('id', '=', id).executeTakeFirst()),
});

export const removePayRate = command('removePayRate', {
  async run(context, { params }) {
    const removed = context.db.deleteFrom('payRates').where('id', '=', params.id).returningAll();
    const { id, ...rate } = found(await removed.executeTakeFirst());
    await noteChange(context, 'pay_rate_removed', rate);
    return id;
  },
});

/** From the month of the first session that the rate could touch, up to this one. */
async function monthsTouchedBy({ db, now }: Work, rate: Rate): Promise<string[]> {
  const first = await db
    .selectFrom('sessions')
    .select('startAt')
    .where('startAt', '>=', timeAt(rate.from))
    .orderBy('startAt')
    .limit(1)
    .executeTakeFirst();
  const months: string[] = [];
  if (!first) return months;
  const thisMonth = monthOf(dayOf(now));
  for (let month = monthOf(dayOf(first.startAt)); month <= thisMonth; month = addMonths(month, 1))
    months.push(month);
  return months;
}

export const previewPayRate = useCase('previewPayRate', async (context, { body }) => {
  const { db } = context;
  const rate = await checkedRate(db, body);
  const [books, isHoliday] = [await loadBooks(db), await loadHolidays(db)];
  const rates = await db.selectFrom('payRates').selectAll().execute();
  const before = new Tariff(rates, isHoliday);
  const after = new Tariff([rate, ...rates.filter((other) => !replaces(rate, other))], isHoliday);
  const nurseIds = rate.nurseId ? [rate.nurseId] : [...(await loadNurses(db)).keys()];

  const months: RateEffect['months'] = [];
  for (const month of await monthsTouchedBy(context, rate)) {
    const changed: { nurseId: string | null; by: number }[] = [];
    const compare = (nurseId: string | null, pay: (tariff: Tariff) => number | undefined): void => {
      const [was, is] = [pay(before), pay(after)];
      if (was !== is) changed.push({ nurseId, by: (is ?? 0) - (was ?? 0) });
    };
    const span = spanOfMonth(month);
    for await (const slice of inSlices(nurseIds, NURSES_AT_ONCE)) {
      const sessions = selectCompleted(db, span).where('service', '=', rate.service);
      for (const session of await sessions.where('nurseId', 'in', slice).execute())
        compare(session.nurseId, (tariff) => tariff.price(session.nurseId, session)?.amount);
    }
    for (const { nurseId, service, at } of await selectStanding(db, span).execute())
      if (service) compare(nurseId, (tariff) => tariff.rateAt(nurseId, service, at)?.wastedTrip);
    if (changed.length === 0) continue;
    months.push({
      month,
      closed: books.lastClosed !== null && statusOf(month, books) !== 'open',
      sessions: changed.length,
      nurses: new Set(changed.map(({ nurseId }) => nurseId)).size,
      difference: sumOf(changed, ({ by }) => by),
    });
  }
  return { months };
});

export const getMyPayTerms = useCase('getMyPayTerms', async ({ db, actor, now }) => {
  const rates = await db
    .selectFrom('payRates')
    .selectAll()
    .where((rate) => rate('nurseId', 'is', null).or('nurseId', '=', actor.id))
    .orderBy('id')
    .execute();
  const [choices, year] = [await loadHolidayChoices(db), Number(dayOf(now).slice(0, 4))];
  return { rates, holidays: [-1, 0, 1].flatMap((step) => countedDays(year + step, choices)) };
});
