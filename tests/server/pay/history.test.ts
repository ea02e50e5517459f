import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths } from '#lib/time/month';
import { addDays, dayOf } from '#lib/time/vietnam-time';
import { at } from '#tests/support/server';
import { BATH, payingCompany } from './paying-company';

const SESSIONS = 8;
const day = fc.nat(75).map((offset) => addDays('2026-12-25', offset));
const [session, nurse] = [fc.nat(SESSIONS - 1), fc.nat(1)];
const step = (kind, fields = {}, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('complete', { session }, 6),
    step('miss', { session }),
    step('reopen', { session }, 2),
    step('move', { session, nurse, day }, 2),
    step('rate', { day, nurse: fc.option(nurse, { freq: 2 }), amount: fc.nat(99_999) }, 2),
    step('unrate'),
    step('holiday', { session, counts: fc.boolean() }),
    step('advance', { nurse, amount: fc.integer({ min: 1, max: 300_000 }) }),
    step('void'),
    step('close', {}, 2),
  ),
  { minLength: 30, maxLength: 40 },
);

/** Her whole history, from the plain records and with none of the product's pay code. */
async function earnedBy(db, nurseId, holidays) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const rates = (await all('payRates')).sort((a, b) => b.from.localeCompare(a.from));
  const adjustments = (await all('payAdjustments')).filter(
    (row) => row.nurseId === nurseId && !row.voidedAt,
  );
  let total = adjustments.reduce((sum, { amount }) => sum + amount, 0);
  for (const { id, status, startAt, nurseId: whose } of await all('sessions')) {
    const begun = rates.filter(({ from }) => from <= dayOf(startAt));
    const rate = begun.find((one) => one.nurseId === nurseId) ?? begun.find((one) => !one.nurseId);
    if (whose !== nurseId || !rate) continue;
    const isGranted = adjustments.some((row) => row.sessionId === id && row.at === startAt);
    if (status === 'missed' && isGranted) total += rate.wastedTrip;
    if (status === 'completed')
      total += Math.round(rate.perVisit * (holidays.has(dayOf(startAt)) ? 1.5 : 1));
  }
  return total;
}

async function play(history) {
  const supplements = { holidayPercent: 50, wastedTrip: 30_000 };
  const { owner, lan, db, addNurse, book, goTo } = await payingCompany(supplements);
  const nurses = [lan, await addNurse()];
  const sessions = [];
  for (let index = 0; index < SESSIONS; index++)
    sessions.push(
      await book(`${addDays('2027-01-05', index * 8)} 09:00`, { nurse: nurses[index % 2] }),
    );
  await goTo('2027-04-02 09:00', nurses[1]);
  const holidays = new Set(
    ['01-01', '02-05', '02-06', '02-07', '02-08', '02-09'].map((date) => `2027-${date}`),
  );
  const [rateIds, adjustmentIds, frozen] = [[], [], new Map()];
  const reason = 'Lý do';

  const moves = {
    async complete({ params }) {
      const { nurseId, startAt: occurredAt } = await owner.call('getSession', { params });
      const hers = nurses.find(({ id }) => id === nurseId);
      await hers?.attempt('startSession', { params, body: { occurredAt } });
      await hers?.attempt('completeSession', { params, body: { occurredAt, motherNotes: 'Ổn' } });
    },
    async miss({ params }) {
      const { nurseId } = await owner.call('getSession', { params });
      const hers = nurses.find(({ id }) => id === nurseId);
      await hers?.attempt('missSession', { params, body: { missedReason: reason } });
      await owner.attempt('grantWastedTrip', { params });
    },
    reopen: ({ params }) => owner.attempt('reopenSession', { params, body: { reason } }),
    async move({ params, nurseId, day }) {
      await moves.reopen({ params });
      await owner.attempt('assignSession', { params, body: { nurseId } });
      await owner.attempt('moveSession', { params, body: { startAt: at(`${day} 09:00`) } });
    },
    async rate({ day, nurseId, amount }) {
      const body = { ...BATH, ...supplements, from: day, nurseId, perVisit: amount };
      rateIds.push((await owner.call('addPayRate', { body })).id);
    },
    unrate: () =>
      rateIds.length > 0 && owner.attempt('removePayRate', { params: { id: rateIds.pop() } }),
    async holiday({ params, counts }) {
      const day = dayOf(Date.parse(params.startAt));
      await owner.call('setHoliday', { params: { day }, body: { counts } });
      holidays[counts ? 'add' : 'delete'](day);
    },
    async advance({ nurseId, amount, next }) {
      const body = { nurseId, amount, kind: 'advance', reason, month: next };
      if (next) adjustmentIds.push((await owner.call('addPayAdjustment', { body })).id);
    },
    void: () =>
      adjustmentIds.length > 0 &&
      owner.call('voidPayAdjustment', { params: { id: adjustmentIds.shift() }, body: { reason } }),
    close: ({ next }) => owner.attempt('closePayMonth', { body: { month: next } }),
  };

  const months = [0, 1, 2, 3, 4].map((offset) => addMonths('2026-12', offset));
  let next = '2027-01';
  for (const move of history) {
    const [params, nurseId] = [sessions[move.session], nurses[move.nurse]?.id];
    await moves[move.kind]({ ...move, params, nurseId, next });

    const paid = new Map(nurses.map(({ id }) => [id, 0]));
    for (const month of months) {
      const totals = await owner.call('getPayMonth', { query: { month } });
      next = totals.nextToClose;
      for (const { nurseId, total } of totals.nurses) paid.set(nurseId, paid.get(nurseId) + total);
      if (totals.status !== 'closed') continue;
      expect(totals.nurses).toEqual(frozen.get(month) ?? totals.nurses);
      expect(totals.nurses.filter(({ total }) => total < 0)).toEqual([]);
      frozen.set(month, totals.nurses);
    }
    for (const [id, total] of paid) expect(total, move.kind).toBe(await earnedBy(db, id, holidays));
  }
}

test('a nurse’s payslips always add up to her history worked out afresh', async () => {
  await fc.assert(fc.asyncProperty(steps, play), { numRuns: 5, endOnFailure: true });
}, 120_000);
