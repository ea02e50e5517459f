import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, HOUR } from '#lib/time/vietnam-time';
import { backUp } from '#services/server/backup/backup';
import { restore } from '#services/server/backup/restore';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { installation, scratchFolder } from '#tests/support/processes/running-company';

const SERVICES = ['newborn_bath', 'postpartum_care'];
const HISTORIES = 4;

/**
 * The office's own book, kept from what was asked and accepted, with none of the product's
 * arithmetic. A place is one session bought; a make-up takes over its missed session's place.
 */
class Book {
  customers = [];
  packages = [];
  places = [];
  entries = [];

  balanceOf(customerId) {
    const own = (list) => list.filter((item) => item.customerId === customerId);
    const lines = own(this.packages).map(({ id, price, count }) => {
      const charged = this.places.filter((place) => place.packageId === id && place.charged);
      return Math.floor((2 * price * charged.length + count) / (2 * count));
    });
    const paid = own(this.entries).map(({ amount }) => -amount);
    return [...lines, ...paid].reduce((sum, amount) => sum + amount, 0);
  }
}

/** Each step may be refused, and is entered in the book only if it is not. */
function stepsOf(server, world) {
  const { nurse } = server;
  const done = async (who, name, request) => {
    const { status, body } = await world[who].attempt(name, request);
    expect(status, `${name}: ${JSON.stringify(body)}`).toBeLessThan(500);
    return status < 400 && (body ?? true);
  };
  const pick = (list, index) => list[index % list.length];
  const placesIn = (...states) => world.book.places.filter(({ state }) => states.includes(state));
  const customerOf = (place) =>
    world.book.packages.find(({ id }) => id === place.packageId).customerId;
  const slot = (fields) =>
    newSession(
      `${addDays('2026-12-01', world.slots++ >> 4)} ${String(4 + (world.slots % 16)).padStart(2, '0')}:00`,
      { durationMin: 30, ...fields },
    );

  async function addTo(place, fields) {
    const id = customerOf(place);
    const { service } = world.book.packages.find(({ id }) => id === place.packageId);
    const added = { kind: 'add', ...slot({ service }), nurseId: nurse.id, ...fields };
    if (!(await done('office', 'applyChange', { params: { id }, body: { visits: [added] } })))
      return;
    const { items } = await world.office.call('listSessions', { query: { customerId: id } });
    return items.find(({ startAt }) => startAt === added.startAt).id;
  }
  const onPlace = (states, act) => async (step) => {
    const place = pick(placesIn(...states), step.index);
    if (place) await act(place, { id: place.sessionId }, step);
  };
  const end = (status) =>
    onPlace(['scheduled'], async (place, params) => {
      const body = { status, reason: 'Ghi thay', motherNotes: 'Ổn' };
      if (await done('office', 'recordSession', { params, body })) place.state = status;
    });
  const record =
    (kind) =>
    async ({ customerId, amount }) => {
      const wanted = kind === 'refund' ? Math.max(1, amount >> 3) : amount;
      const body = { kind, amount: wanted, method: wanted % 2 ? 'cash' : 'transfer' };
      const isAllowed = kind === 'payment' || wanted <= -world.book.balanceOf(customerId);
      const entry = await done('office', 'addPayment', { params: { id: customerId }, body });
      expect(Boolean(entry)).toBe(isAllowed);
      if (entry)
        world.book.entries.push({
          id: entry.id,
          customerId,
          amount: kind === 'refund' ? -wanted : wanted,
        });
    };

  return {
    async book({ customerId, index, amount: price }) {
      const [count, service] = [1 + (index % 7), pick(SERVICES, index)];
      const body = {
        sessions: Array.from({ length: count }, () => slot({ service })),
        nurseId: nurse.id,
        price,
      };
      const booked = await done('office', 'addSessions', { params: { id: customerId }, body });
      if (!booked) return;
      const { packageId } = booked.items[0];
      world.book.packages.push({ id: packageId, customerId, service, price, count });
      for (const { id } of booked.items)
        world.book.places.push({ packageId, sessionId: id, state: 'scheduled', charged: true });
    },
    extend: onPlace(['scheduled', 'completed'], async (place) => {
      const { packageId } = place;
      const sessionId = await addTo(place, { packageId });
      if (sessionId)
        world.book.places.push({ packageId, sessionId, state: 'scheduled', charged: true });
    }),
    cancel: onPlace(['scheduled'], async (place, params) => {
      if (!(await done('office', 'cancelSession', { params }))) return;
      // A cancelled make-up leaves the missed session owed, and still charged.
      const missedId = place.missedIds?.pop();
      Object.assign(
        place,
        missedId
          ? { sessionId: missedId, state: 'missed' }
          : { state: 'cancelled', charged: false },
      );
    }),
    complete: end('completed'),
    miss: end('missed'),
    makeUp: onPlace(['missed', 'waived'], async (place, { id }) => {
      const sessionId = await addTo(place, { makeUpFor: id });
      const missedIds = [...(place.missedIds ?? []), id];
      if (sessionId)
        Object.assign(place, { sessionId, missedIds, state: 'scheduled', charged: true });
    }),
    waive: onPlace(['missed'], async (place, params, { index }) => {
      const forgive = index % 3 > 0;
      if (await done('office', 'waiveMakeUp', { params, body: { forgive } }))
        Object.assign(place, { state: 'waived', charged: !forgive });
    }),
    reopen: onPlace(['completed', 'missed', 'waived'], async (place, params) => {
      if (await done('office', 'reopenSession', { params, body: { reason: 'Ghi nhầm' } }))
        Object.assign(place, { state: 'scheduled', charged: true });
    }),
    pay: record('payment'),
    refund: record('refund'),
    cash: onPlace(
      ['scheduled', 'cancelled', 'completed'],
      async (place, { id: sessionId }, { amount }) => {
        const body = { id: randomUUID(), sessionId, amount };
        await world.nurse.call('receiveCash', { body });
        await world.nurse.call('receiveCash', { body });
        world.book.entries.push({
          id: body.id,
          customerId: customerOf(place),
          amount,
          atTheDoor: true,
        });
      },
    ),
    async void({ index }) {
      const entry = pick(world.book.entries, index);
      if (
        entry &&
        (await done('office', 'voidPayment', { params: entry, body: { reason: 'Ghi nhầm' } }))
      )
        entry.amount = 0;
    },
    async merge({ customerId, index }) {
      const { book } = world;
      const otherId = pick(book.customers, index >> 2);
      if (
        !(await done('office', 'mergeCustomers', { params: { id: customerId }, body: { otherId } }))
      )
        return;
      for (const item of [...book.packages, ...book.entries])
        if (item.customerId === otherId) item.customerId = customerId;
      book.customers = book.customers.filter((id) => id !== otherId);
    },
    async erase({ customerId }) {
      for (const place of placesIn('scheduled').filter((place) => customerOf(place) === customerId))
        await this.complete({ index: placesIn('scheduled').indexOf(place) });
      await world.office.call('eraseFamily', { params: { id: customerId } });
    },
    async backUp() {
      world.saved = {
        file: join(scratchFolder(), 'backup.tar.gz'),
        book: structuredClone(world.book),
      };
      await backUp(server.services, world.saved.file);
    },
    async restore() {
      if (!world.saved) return;
      await restore(server.services, world.saved.file, { force: true });
      world.book = Object.assign(new Book(), structuredClone(world.saved.book));
      [world.office, world.nurse] = [await server.as(world.office.id), await server.as(nurse.id)];
    },
  };
}

async function expectBookKept({ office, nurse, book }) {
  const lists = await Promise.all(
    ['oldest', 'refunds'].map((list) => office.call('listBalances', { query: { list } })),
  );
  const listed = new Map(
    lists.flatMap(({ items }) => items.map((item) => [item.customerId, item.balance])),
  );
  for (const id of book.customers) {
    const { balance } = await office.call('getCustomerAccount', { params: { id } });
    expect([balance, listed.get(id) ?? 0]).toEqual([book.balanceOf(id), book.balanceOf(id)]);
  }
  const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
  const { total, byMethod, byService } = await office.call('getTakings', {
    query: { month: '2027-01' },
  });
  expect([total.net, sum(byMethod, 'net'), sum(byService, 'net')]).toEqual(
    Array(3).fill(sum(book.entries, 'amount')),
  );
  const { inHand } = await office.call('getNurseCash', { params: nurse });
  expect(inHand).toBe(
    sum(
      book.entries.filter(({ atTheDoor }) => atTheDoor),
      'amount',
    ),
  );
}

const weights = {
  book: 4,
  extend: 2,
  cancel: 4,
  complete: 2,
  miss: 4,
  makeUp: 3,
  waive: 3,
  reopen: 3,
  pay: 3,
  refund: 2,
  cash: 2,
  void: 2,
  merge: 1,
  erase: 1,
  backUp: 1,
  restore: 1,
};
const anyStep = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  index: fc.noBias(fc.nat(10_000)),
  amount: fc.noBias(fc.integer({ min: 1, max: 5_000_000 })),
});
const histories = fc.sample(
  fc.array(fc.noBias(anyStep), { minLength: 60, maxLength: 60 }),
  HISTORIES,
);

test.each(histories.map((steps) => [steps]))(
  'history %# leaves every balance and the takings as the office’s own book has them',
  async (steps) => {
    const env = await installation();
    const server = await company({ env, services: { db: connect(databaseLocationOf(env)) } });
    const nurse = await server.addNurse();
    const world = { office: server.coordinator, nurse, book: new Book(), slots: 0 };
    const actions = stepsOf({ ...server, nurse }, world);

    for (const step of steps) {
      const { customers } = world.book;
      while (customers.length < 3) {
        const body = {
          motherName: 'Trần Thu Hà',
          phone: '0912345678',
          address: '1 Bàn Cờ',
          district: '770',
          service: 'newborn_bath',
        };
        customers.push((await world.office.call('createCustomer', { body })).id);
      }
      server.clock.advance(HOUR);
      await actions[step.kind]({ ...step, customerId: customers[step.index % customers.length] });
      await expectBookKept(world);
    }
  },
  60_000,
);
