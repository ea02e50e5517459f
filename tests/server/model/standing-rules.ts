import { expect } from 'vitest';
import { knownCustomers, mergeAgenda } from '#lib/agenda/merge';
import { DAY } from '#lib/time/vietnam-time';

// What must hold after any write, worked out from the rows without the product's own rules.

const isToDo = ({ status }) => status === 'scheduled' || status === 'in_progress';
const isBought = ({ status, makeUpFor }) => status !== 'cancelled' && makeUpFor === null;

function expectNoOverlap({ sessions }) {
  const booked = sessions.filter((session) => isToDo(session) && session.nurseId);
  const doubled = booked.filter((a) =>
    booked.some(
      (b) => a !== b && a.nurseId === b.nurseId && a.startAt < b.endAt && b.startAt < a.endAt,
    ),
  );
  expect(doubled).toEqual([]);
}

function expectStatusAndNumbers({ sessions, packages }, customer) {
  const own = sessions.filter(({ customerId }) => customerId === customer.id);
  expect(customer).toMatchObject({
    visitsDone: own.filter(({ status }) => status === 'completed').length,
    visitsTotal: own.filter(isBought).length,
  });
  if (customer.status !== 'cancelled')
    expect(customer.status === 'finished').toBe(own.length > 0 && !own.some(isToDo));

  for (const service of new Set(own.map((session) => session.service))) {
    const bought = own.filter((session) => session.service === service && isBought(session));
    const numbers = bought.map(({ number, total }) => [number, total]).sort(([a], [b]) => a - b);
    expect(numbers).toEqual(bought.map((_, index) => [index + 1, bought.length]));
  }
  for (const { packageId, service, status, nurseId, endedAt } of own) {
    expect(packages.find(({ id }) => id === packageId)).toMatchObject({
      customerId: customer.id,
      service,
    });
    if (status === 'completed') expect(nurseId).not.toBeNull();
    if (status === 'scheduled') expect(endedAt).toBeNull();
  }
}

async function expectAccess({ sessions, customers, nurses, blocks }, nurse, now) {
  const { active } = nurses.find(({ userId }) => userId === nurse.id);
  const mayRead = ({ id, nurseId }) => {
    const hers = sessions.filter((one) => one.customerId === id && one.nurseId === nurse.id);
    if (hers.some(isToDo)) return true;
    if (blocks.some((block) => block.customerId === id && block.nurseId === nurse.id)) return false;
    return nurseId === nurse.id || hers.some(({ endedAt }) => endedAt > now - 7 * DAY);
  };
  const { items = [] } = (await nurse.attempt('listCustomers')).body;
  const idsOf = (list) => list.map(({ id }) => id).sort();
  expect(idsOf(items)).toEqual(idsOf(active ? customers.filter(mayRead) : []));
}

/** A phone that fetches only what has changed holds the same as one that fetches everything. */
async function expectFreshPhone(nurse) {
  const changes = await nurse.call('getAgenda', { query: { known: knownCustomers(nurse.agenda) } });
  const { sessions, customers, alerts } = await nurse.call('getAgenda');
  nurse.agenda = mergeAgenda(nurse.agenda, changes);
  const withoutNotice = (session) => ({ ...session, change: null });
  expect(nurse.agenda.sessions.map(withoutNotice)).toEqual(sessions.map(withoutNotice));
  expect(nurse.agenda).toMatchObject({ customers, alerts });
}

/** The balance that lists are sorted by is the account's own, and what was paid is its payments. */
async function expectBalance({ payments }, customer, coordinator) {
  const account = await coordinator.call('getCustomerAccount', { params: customer });
  const sumOf = (kind) =>
    payments
      .filter((one) => one.customerId === customer.id && one.kind === kind && one.voidedAt === null)
      .reduce((sum, { amount }) => sum + amount, 0);
  expect(account.paid).toBe(sumOf('payment') - sumOf('refund'));
  expect(account.balance).toBe(account.charged - account.paid);
  expect(customer.balance ?? 0).toBe(account.balance);
}

export async function expectStandingRules({ db, clock, coordinator, nurses }) {
  const rows = {};
  for (const table of ['sessions', 'customers', 'packages', 'nurses', 'blocks', 'payments'])
    rows[table] = await db.selectFrom(table).selectAll().execute();

  expectNoOverlap(rows);
  for (const customer of rows.customers) {
    expectStatusAndNumbers(rows, customer);
    await expectBalance(rows, customer, coordinator);
  }
  for (const nurse of nurses) {
    await expectAccess(rows, nurse, clock.now());
    await expectFreshPhone(nurse);
  }
}
