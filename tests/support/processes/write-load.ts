import { sessionInDays } from './running-company';

const SESSIONS_PER_WRITE = 5;

/**
 * Four writers who each create customers and book them a package, until stopped or refused. It
 * notes every write that the server acknowledged.
 */
export function startWriteLoad({ coordinator }, { maxWrites = 5_000 } = {}) {
  const acknowledged = { customers: [], packages: [] };
  const waiting = [];
  let stopped = false;

  async function write() {
    while (!stopped && acknowledged.customers.length < maxWrites) {
      const body = {
        motherName: 'Khách Thử',
        phone: '0912345678',
        address: '1 Lê Lợi',
        district: '770',
        service: 'newborn_bath',
      };
      const customer = await coordinator.call('createCustomer', { body });
      acknowledged.customers.push(customer.id);
      const sessions = Array.from({ length: SESSIONS_PER_WRITE }, (_, day) =>
        sessionInDays(day + 1),
      );
      await coordinator.call('addSessions', { params: customer, body: { sessions } });
      acknowledged.packages.push(customer.id);
      for (const { count, resolve } of waiting)
        if (acknowledged.packages.length >= count) resolve();
    }
  }
  const writers = Promise.allSettled([write(), write(), write(), write()]);

  return {
    acknowledged,
    /** Resolves once this many packages are booked, or the writers have all ended. */
    reach: (count) =>
      Promise.race([writers, new Promise((resolve) => waiting.push({ count, resolve }))]),
    /** Gives the errors that ended writers early. */
    async ended() {
      return (await writers).flatMap(({ reason }) => reason ?? []);
    },
    stop() {
      stopped = true;
      return this.ended();
    },
  };
}

/** What a crash may not do: lose an acknowledged write, or leave part of one. */
export async function damageIn(db, acknowledged) {
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'visitsTotal'])
    .select((row) =>
      row
        .selectFrom('sessions')
        .select(row.fn.countAll().as('n'))
        .whereRef('customerId', '=', 'customers.id')
        .as('sessions'),
    )
    .select((row) =>
      row
        .selectFrom('history')
        .select(row.fn.countAll().as('n'))
        .whereRef('subjectId', '=', 'customers.id')
        .as('events'),
    )
    .execute();
  const byId = new Map(customers.map((customer) => [customer.id, customer]));
  const isWhole = ({ sessions, visitsTotal, events }) =>
    sessions === visitsTotal &&
    (sessions === 0 ? events === 1 : sessions === SESSIONS_PER_WRITE && events === 2);
  return {
    lost: [
      ...acknowledged.customers.filter((id) => !byId.has(id)),
      ...acknowledged.packages.filter((id) => !byId.get(id)?.sessions),
    ],
    halfWritten: customers.filter((customer) => !isWhole(customer)),
  };
}
