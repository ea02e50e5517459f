import { addDays } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

/** Sessions on consecutive days, the first on `from`. */
export function daily(count, { from = '2027-01-06', time = '09:00', ...fields } = {}) {
  return Array.from({ length: count }, (_, day) =>
    newSession(`${addDays(from, day)} ${time}`, fields),
  );
}

/** A company with one nurse, and one customer who has bought `count` sessions for `price`. */
export async function billedCompany(price = 2_000_000, count = 10) {
  const server = await company();
  const { coordinator } = server;
  const nurse = await server.addNurse();
  const customer = await server.addCustomer();
  const params = { id: customer.id };
  const body = { sessions: daily(count), nurseId: nurse.id, price };
  const { items: sessions } = await coordinator.call('addSessions', { params, body });
  return {
    ...server,
    nurse,
    customer,
    params,
    sessions,
    account: () => coordinator.call('getCustomerAccount', { params }),
    pay: (amount, fields) =>
      coordinator.call('addPayment', { params, body: { amount, method: 'cash', ...fields } }),
    cancel: (session) => coordinator.call('cancelSession', { params: { id: session.id } }),
    change: (body) => coordinator.call('applyChange', { params, body }),
    async miss(session) {
      server.clock.set(session.startAt);
      await nurse.call('missSession', {
        params: { id: session.id },
        body: { missedReason: 'Vắng nhà' },
      });
    },
  };
}
