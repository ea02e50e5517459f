import { expect, test } from 'vitest';
import { cancelling } from '#lib/desk/changes/requests';
import { visit } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { companyWithFamily } from './family';

async function lastVisitMissed(count) {
  const world = await companyWithFamily(dailyBaths('2027-01-06', count));
  const { nurse, sessions } = world;
  const missed = sessions.at(-1);
  for (const session of sessions.slice(0, -1)) await world.doVisit(nurse, session);
  await nurse.call('missSession', { params: missed, body: { missedReason: 'Vắng nhà' } });
  const makeUp = (time, makeUpFor = missed.id) => ({
    kind: 'add',
    ...visit(time),
    nurseId: nurse.id,
    makeUpFor,
  });
  const debt = async () => (await world.coordinator.call('getSession', { params: missed })).makeUp;
  return { ...world, missed, makeUp, debt };
}

test('the tenth of ten is missed: she is finished at nine, and a make-up reopens her', async () => {
  const { nurse, missed, makeUp, debt, apply, customerNow, sessionsNow, doVisit } =
    await lastVisitMissed(10);
  expect(await customerNow()).toMatchObject({ status: 'finished', visitsDone: 9, visitsTotal: 10 });
  expect(await debt()).toBe('owed');

  const { body: reopened } = await apply({ visits: [makeUp('2027-01-16 09:00')] });
  expect(reopened).toMatchObject({ status: 'active', visitsDone: 9, visitsTotal: 10 });
  expect(await debt()).toBe('booked');
  const added = (await sessionsNow()).at(-1);
  expect(added).toMatchObject({ number: 10, total: 10, packageId: missed.packageId });

  await doVisit(nurse, added);
  expect(await customerNow()).toMatchObject({ status: 'finished', visitsDone: 10 });
});

test('only a missed visit is made up, once, and it is owed again if that is cancelled', async () => {
  const { sessions, makeUp, debt, apply, sessionsNow } = await lastVisitMissed(2);
  const refusal = async (...visits) => (await apply({ visits })).body.code;
  const [first, second] = [makeUp('2027-01-08 09:00'), makeUp('2027-01-09 09:00')];

  expect(await refusal(makeUp('2027-01-08 09:00', sessions[0].id))).toBe('wrong_status');
  expect(await refusal(first, second)).toBe('duplicate');
  await apply({ visits: [first] });
  expect(await refusal(second)).toBe('duplicate');

  await apply({ visits: cancelling((await sessionsNow()).slice(-1)) });
  expect(await debt()).toBe('owed');
});

test('a waived make-up stays waived through later changes, with its reason on record', async () => {
  const { coordinator, family, missed, debt, apply } = await lastVisitMissed(1);
  const waiving = { params: missed, body: { reason: 'Đã hoàn tiền' } };
  await coordinator.call('waiveMakeUp', waiving);
  await apply({ visits: [{ kind: 'add', ...visit('2027-01-09 09:00') }] });

  expect(await debt()).toBe('waived');
  expect((await coordinator.attempt('waiveMakeUp', waiving)).body.code).toBe('wrong_status');
  const { items } = await coordinator.call('listCustomerHistory', { params: family });
  expect(items.find((entry) => entry.action === 'make_up_waived').details.reason).toBe(
    'Đã hoàn tiền',
  );
});
