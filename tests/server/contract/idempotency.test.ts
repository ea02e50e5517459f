import { expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

const body = {
  motherName: 'Võ Kim Chi',
  phone: '0912345678',
  address: '5 Kỳ Đồng',
  district: DISTRICT_3,
  service: 'newborn_bath',
};

test('a request repeated with its key, even at the same moment, is done once', async () => {
  const { coordinator } = await company();
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => coordinator.attempt('createCustomer', { body, key: 'one' })),
  );

  expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(new Set(answers.map((answer) => answer.body.id)).size).toBe(1);
  expect((await coordinator.call('listCustomers')).items).toHaveLength(1);
});

test('a repeat answers the record as it is now', async () => {
  const { coordinator } = await company();
  const { id } = await coordinator.call('createCustomer', { body, key: 'one' });
  await coordinator.call('updateCustomer', { params: { id }, body: { notes: 'Lầu 3' } });

  expect(await coordinator.call('createCustomer', { body, key: 'one' })).toMatchObject({
    id,
    notes: 'Lầu 3',
  });
});

test('a key belongs to one account and one request', async () => {
  const { coordinator, addCoordinator } = await company();
  const first = await coordinator.call('createCustomer', { body, key: 'one' });

  const other = await coordinator.attempt('createCustomer', {
    body: { ...body, motherName: 'Khác' },
    key: 'one',
  });
  expect(other.body).toMatchObject({ status: 422, code: 'key_reused' });
  expect((await (await addCoordinator()).call('createCustomer', { body, key: 'one' })).id).not.toBe(
    first.id,
  );
});

test('a refused request does not use its key up', async () => {
  const { addNurse, addCustomer, clock } = await company();
  const nurse = await addNurse();
  const [session] = (await addCustomer({ nurse, sessions: [newSession('14:00')] })).sessions;
  const start = () => nurse.attempt('startSession', { params: session, key: 'start' });

  expect((await start()).body.code).toBe('too_early');
  clock.set(session.startAt);
  expect((await start()).status).toBe(200);
});

test('a repeat answers 204 once the record is no longer hers to see, or she is deactivated', async () => {
  const { coordinator, addNurse, addCustomer, clock, db } = await company();
  const nurse = await addNurse();
  const [session] = (await addCustomer({ nurse, sessions: [newSession('07:00')] })).sessions;
  const report = () =>
    nurse.attempt('missSession', {
      params: session,
      body: { missedReason: 'Vắng nhà' },
      key: 'report',
    });
  await report();
  await db.updateTable('nurses').set({ active: 0 }).execute();
  clock.advance(DAY);

  expect((await report()).status).toBe(204);
  expect((await coordinator.call('getSession', { params: session })).missedAt).toBe(
    session.startAt,
  );
});

test('neither a body nor a sign-in code is kept with the key', async () => {
  const { coordinator, db } = await company();
  const nurse = {
    fullName: 'Lý Hải Yến',
    phone: '0987654321',
    districts: [DISTRICT_3],
    skills: ['newborn_bath'],
    availableDays: [1],
    contractDate: '2027-01-01',
    kits: ['bathing'],
  };
  const { signInCode } = await coordinator.call('addNurse', { body: nurse, key: 'one' });

  expect(JSON.stringify(await db.selectFrom('idempotencyKeys').selectAll().execute())).not.toMatch(
    new RegExp(`${signInCode}|Yến|0987654321`),
  );
  expect((await coordinator.call('addNurse', { body: nurse, key: 'one' })).signInCode).toBeNull();
});
