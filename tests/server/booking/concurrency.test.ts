import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, toIso } from '#lib/time/vietnam-time';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const NURSES = 4;
const FAMILIES = 6;
const ROUNDS = 20;
const AT_ONCE = 12;

// Few nurses and half-hourly starts within one day, so that most requests meet another.
const slot = (index) => toIso(Date.parse(at('08:00')) + index * 30 * MINUTE);
const bath = (index) => ({ startAt: slot(index), durationMin: 60, service: 'newborn_bath' });

const actions = {
  claim: ({ nurse, offer }) => nurse.attempt('claimOffer', { params: { id: offer } }),
  assignOne: ({ desk, session, nurse }) =>
    desk.attempt('assignSession', { params: session, body: { nurseId: nurse.id } }),
  assignAll: ({ desk, customer, nurse }) =>
    desk.attempt('assignCustomer', { params: customer, body: { nurseId: nurse.id } }),
  move: ({ desk, session, time }) =>
    desk.attempt('moveSession', { params: session, body: { startAt: slot(time) } }),
  shift: (step) =>
    changeAll(step, ({ startAt }) => ({ startAt: toIso(Date.parse(startAt) + HOUR) })),
  offerAgain: (step) =>
    changeAll(step, () => ({ nurseId: null }), { mainNurseId: null, publish: true }),
  add: ({ desk, customer, nurse, time }) =>
    desk.attempt('addSessions', {
      params: customer,
      body: { sessions: [bath(time)], nurseId: time % 2 ? nurse.id : null },
    }),
  cancelOne: ({ desk, session }) => desk.attempt('cancelSession', { params: session }),
  cancelCustomer: ({ desk, customer }) => desk.attempt('cancelCustomer', { params: customer }),
};

function changeAll({ desk, customer, planned, session }, change, fields) {
  const sessions = (planned.length > 0 ? planned : [session]).map((session) => ({
    kind: 'update',
    sessionId: session.id,
    ...change(session),
  }));
  return desk.attempt('applyChange', { params: customer, body: { visits: sessions, ...fields } });
}

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(actions), 'claim', 'claim', 'add', 'offerAgain'),
  nurse: fc.nat(NURSES - 1),
  customer: fc.nat(FAMILIES - 1),
  session: fc.nat(20),
  time: fc.nat(16),
});

/** The rules written out afresh, so that the product's own cannot vouch for themselves. */
function faultsIn({ customers, sessions, offers }) {
  const busy = sessions.filter(({ status, nurseId }) => status === 'scheduled' && nurseId);
  const doubleBooked = busy.filter((one) =>
    busy.some(
      (other) =>
        other !== one &&
        other.nurseId === one.nurseId &&
        Math.abs(Date.parse(other.startAt) - Date.parse(one.startAt)) < HOUR,
    ),
  );
  const misfiled = customers.filter(({ id, status, openOfferId, visitsTotal }) => {
    const left = sessions.filter((one) => one.customerId === id && one.status === 'scheduled');
    const working = left.some((session) => session.nurseId) ? 'active' : 'open';
    const allowed = left.length === 0 ? ['finished', 'cancelled'] : [working];
    const offerId = offers.find((offer) => offer.customerId === id)?.id ?? null;
    const offersNothing = offerId && left.every((session) => session.nurseId);
    return (
      !allowed.includes(status) ||
      visitsTotal !== left.length ||
      openOfferId !== offerId ||
      offersNothing
    );
  });
  return { doubleBooked, misfiled };
}

test.each([7, 2027])(
  'claims, assignments, moves and cancellations at once leave a sound schedule (seed %i)',
  async (seed) => {
    const { coordinator: desk, addNurse, addCustomer, db } = await company();
    const nurses = await Promise.all(Array.from({ length: NURSES }, () => addNurse()));
    const customers = [];
    for (let index = 0; index < FAMILIES; index++)
      customers.push(
        await addCustomer({ sessions: [bath(index), bath(index + 8)], publish: true }),
      );
    const query = { from: at('00:00'), to: at('2027-01-09 00:00'), limit: 1000 };
    const readState = async () => ({
      customers: (await desk.call('listCustomers')).items,
      sessions: (await desk.call('listSessions', { query })).items,
      offers: await db.selectFrom('offers').selectAll().where('status', '=', 'open').execute(),
    });

    const outcomes = new Set();
    let state = await readState();
    const round = fc.array(anyStep, { minLength: AT_ONCE, maxLength: AT_ONCE });
    for (const steps of fc.sample(fc.noBias(round), { seed, numRuns: ROUNDS })) {
      await Promise.all(
        steps.map(async (step) => {
          const customer = customers[step.customer];
          const hers = state.sessions.filter((session) => session.customerId === customer.id);
          const planned = hers.filter((session) => session.status === 'scheduled');
          const { status, body } = await actions[step.action]({
            ...step,
            desk,
            customer,
            planned,
            nurse: nurses[step.nurse],
            session: planned[step.session % planned.length] ?? hers[0],
            offer:
              state.offers.find((offer) => offer.customerId === customer.id)?.id ??
              customer.offer.id,
          });
          expect([200, 201, 404, 409], JSON.stringify(body)).toContain(status);
          outcomes.add(status < 400 ? step.action : body.code);
        }),
      );
      state = await readState();
      expect(faultsIn(state)).toEqual({ doubleBooked: [], misfiled: [] });
    }
    expect([...outcomes]).toEqual(expect.arrayContaining([...Object.keys(actions), 'overlap']));
  },
);
