import { expect, test } from 'vitest';
import { cancelling } from '#lib/booking/requests';
import { newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { companyWithCustomer } from './customer';

async function lastSessionMissed(count) {
  const world = await companyWithCustomer(dailyBaths('2027-01-06', count));
  const { nurse, sessions } = world;
  const missed = sessions.at(-1);
  for (const session of sessions.slice(0, -1)) await world.doSession(nurse, session);
  await nurse.call('missSession', { params: missed, body: { missedReason: 'Vắng nhà' } });
  const makeUp = (time, makeUpFor = missed.id) => ({
    kind: 'add',
    ...newSession(time),
    nurseId: nurse.id,
    makeUpFor,
  });
  const debt = async () => (await world.coordinator.call('getSession', { params: missed })).makeUp;
  return { ...world, missed, makeUp, debt };
}

test('the tenth of ten is missed: she is finished at nine, and a make-up reopens her', async () => {
  const { nurse, missed, makeUp, debt, apply, customerNow, sessionsNow, doSession } =
    await lastSessionMissed(10);
  expect(await customerNow()).toMatchObject({ status: 'finished', visitsDone: 9, visitsTotal: 10 });
  expect(await debt()).toBe('owed');

  const { body: reopened } = await apply({ visits: [makeUp('2027-01-16 09:00')] });
  expect(reopened).toMatchObject({ status: 'active', visitsDone: 9, visitsTotal: 10 });
  expect(await debt()).toBe('booked');
  const added = (await sessionsNow()).at(-1);
  expect(added).toMatchObject({ number: 10, total: 10, packageId: missed.packageId });

  await doSession(nurse, added);
  expect(await customerNow()).toMatchObject({ status: 'finished', visitsDone: 10 });
});

test('only a missed visit is made up, once, and it is owed again if that is cancelled', async () => {
  const { sessions, makeUp, debt, apply, sessionsNow } = await lastSessionMissed(2);
  const refusal = async (...sessions) => (await apply({ visits: sessions })).body.code;
  const [first, second] = [makeUp('2027-01-08 09:00'), makeUp('2027-01-09 09:00')];

  expect(await refusal(makeUp('2027-01-08 09:00', sessions[0].id))).toBe('wrong_status');
  expect(await refusal(first, second)).toBe('duplicate');
  await apply({ visits: [first] });
  expect(await refusal(second)).toBe('duplicate');

  await apply({ visits: cancelling((await sessionsNow()).slice(-1)) });
  expect(await debt()).toBe('owed');
});

test('a waived make-up stays waived through later changes, with its reason on record', async () => {
  const { coordinator, customer, missed, debt, apply } = await lastSessionMissed(1);
  const waiving = { params: missed, body: { reason: 'Đã hoàn tiền' } };
  await coordinator.call('waiveMakeUp', waiving);
  await apply({ visits: [{ kind: 'add', ...newSession('2027-01-09 09:00') }] });

  expect(await debt()).toBe('waived');
  expect((await coordinator.attempt('waiveMakeUp', waiving)).body.code).toBe('wrong_status');
  const { items } = await coordinator.call('listCustomerHistory', { params: customer });
  expect(items.find((entry) => entry.action === 'make_up_waived').details.reason).toBe(
    'Đã hoàn tiền',
  );
});

test.each([
  ['done', { motherNotes: 'Mẹ ổn' }, ['completed']],
  ['a wasted trip', { missedReason: 'Vắng nhà' }, ['scheduled']],
])(
  'a held report that a cancelled make-up was %s leaves one make-up',
  async (_, body, statuses) => {
    const world = await companyWithCustomer([newSession('09:00')]);
    const { coordinator, nurse, clock, apply, sessionsNow } = world;
    const [missed] = world.sessions;
    const makeUp = (time) =>
      apply({
        visits: [{ kind: 'add', ...newSession(time), nurseId: nurse.id, makeUpFor: missed.id }],
      });
    clock.set(missed.startAt);
    await nurse.call('missSession', { params: missed, body: { missedReason: 'Vắng nhà' } });
    await makeUp('2027-01-06 09:00');
    const [, first] = await sessionsNow();
    await coordinator.call('cancelSession', { params: first });
    await makeUp('2027-01-08 09:00');
    clock.set(first.startAt);
    await nurse.call('holdReport', { params: first, body });

    const { items } = await coordinator.call('listAttention');
    const { heldReportId: id } = items.find(({ kind }) => kind === 'held_report');
    await coordinator.call('acceptHeldReport', { params: { id }, body: {} });
    const makeUps = (await sessionsNow()).filter(
      (row) => row.makeUpFor && row.status !== 'cancelled',
    );
    expect(makeUps.map(({ status }) => status)).toEqual(statuses);
  },
);
