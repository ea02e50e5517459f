import { expect, test } from 'vitest';
import { randomUUID } from 'node:crypto';
import { at } from '#tests/support/server';
import { billedCompany } from './support';

test('Today lists a package about to end unpaid, then the refund, then cash held over a week', async () => {
  const { coordinator, nurse, params, sessions, clock } = await billedCompany();
  const listed = async () =>
    (await coordinator.call('listAttention')).items.flatMap(({ kind, amount }) =>
      amount ? `${kind} ${amount}` : [],
    );
  expect(await listed()).toEqual([]);
  clock.set(at('2027-01-13 07:00'));
  expect(await listed()).toEqual(['unpaid 2000000']);

  await nurse.call('receiveCash', {
    body: { id: randomUUID(), sessionId: sessions[7].id, amount: 2_000_000 },
  });
  expect(await listed()).toEqual([]);
  await coordinator.call('cancelCustomer', { params });
  clock.set(at('2027-01-20 08:00'));
  expect(await listed()).toEqual(['refund_due 2000000', 'cash_held 2000000']);
});
