import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

test('the history names who changed what, newest first, for a family or for one visit', async () => {
  const { coordinator, addCoordinator, addNurse, addCustomer, clock } = await company();
  const [lan, yen] = [await addNurse(), await addNurse({ fullName: 'Đỗ Hải Yến' })];
  const colleague = await addCoordinator('Bùi Mai Chi');
  const { id, sessions } = await addCustomer({
    sessions: [newSession('09:00'), newSession('11:00')],
    nurse: lan,
  });
  const params = { id };
  clock.set(at('07:10'));
  await colleague.call('assignSession', { params: sessions[1], body: { nurseId: yen.id } });
  clock.set(at('07:20'));
  await coordinator.call('updateCustomer', { params, body: { address: '9 Lê Lợi' } });

  const first = await coordinator.call('listCustomerHistory', { params, query: { limit: 2 } });
  expect(first.items).toMatchObject([
    {
      action: 'customer_edited',
      at: at('07:20'),
      actorName: 'Phạm Thu Hương',
      details: { changes: { address: ['12 Đường Số 1, Bàn Cờ', '9 Lê Lợi'] } },
    },
    {
      action: 'sessions_assigned',
      actorName: 'Bùi Mai Chi',
      nurseNames: { [lan.id]: lan.fullName, [yen.id]: 'Đỗ Hải Yến' },
    },
  ]);

  const actions = async (query) =>
    (await coordinator.call('listCustomerHistory', { params, query })).items.map(
      (entry) => entry.action,
    );
  expect((await actions({ cursor: first.nextCursor })).sort()).toEqual([
    'customer_created',
    'main_nurse_changed',
    'sessions_added',
  ]);
  expect(await actions({ sessionId: sessions[0].id })).toEqual(['sessions_added']);
});

test('the history of a nurse’s account cannot be read as a customer’s', async () => {
  const { coordinator, addNurse } = await company();
  const params = { id: (await addNurse()).id };

  expect((await coordinator.attempt('listCustomerHistory', { params })).status).toBe(404);
});
