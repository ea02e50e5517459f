import { expect, test } from 'vitest';
import { describeHistory } from '#lib/customers/history';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

async function oneSession() {
  const world = await company();
  const { coordinator } = world;
  const nurse = await world.addNurse();
  const customer = await world.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const [session] = customer.sessions;
  const miss = (params) => nurse.call('missSession', { params, body: { missedReason: 'Vắng' } });
  return {
    ...world,
    nurse,
    customer,
    session,
    miss,
    reopen: async (body = {}) =>
      (
        await coordinator.attempt('reopenSession', {
          params: session,
          body: { reason: 'Bấm nhầm', ...body },
        })
      ).body,
    customerNow: () => coordinator.call('getCustomer', { params: customer }),
    sessionNow: (params) => coordinator.call('getSession', { params }),
    history: async () =>
      describeHistory(
        (await coordinator.call('listCustomerHistory', { params: customer })).items,
        'en',
      ),
    async missAndMakeUp() {
      await miss(session);
      const makeUp = { kind: 'add', ...newSession('14:00'), nurseId: nurse.id };
      const visits = [{ ...makeUp, makeUpFor: session.id }];
      await coordinator.call('applyChange', { params: customer, body: { visits } });
      const query = { customerId: customer.id };
      return (await coordinator.call('listSessions', { query })).items[1];
    },
  };
}

test('a completed session is scheduled again, and only its history and its alert remember', async () => {
  const { coordinator, nurse, session, doSession, reopen, customerNow, history, clock } =
    await oneSession();
  await doSession(nurse, session, { babyTempC: 38.5 });
  clock.set(at('09:30'));

  expect(await reopen()).toMatchObject({
    status: 'scheduled',
    nurseId: nurse.id,
    startedAt: null,
    completedAt: null,
    babyTempC: null,
    doubts: [],
    reopenedAt: at('09:30'),
  });
  expect(await customerNow()).toMatchObject({ status: 'active', visitsDone: 0 });
  expect((await history())[0].lines).toEqual([
    'It was: Completed, 09:00–09:00',
    'Temperature: 38.5 °C → (blank)',
    '“Bấm nhầm”',
  ]);
  expect((await coordinator.call('listAttention')).items[0].kind).toBe('urgent_alert');
  expect((await doSession(nurse, session)).status).toBe('completed');
});

test('it needs a reason, something to undo, and the status that the coordinator saw', async () => {
  const { session, miss, reopen } = await oneSession();
  expect((await reopen()).code).toBe('wrong_status');
  await miss(session);

  expect((await reopen({ reason: ' ' })).errors[0].field).toBe('reason');
  expect((await reopen({ seenStatus: 'in_progress' })).code).toBe('stale');
  expect(await reopen({ seenStatus: 'missed' })).toMatchObject({ makeUp: null });
});

test('the old taps, sent again, change nothing', async () => {
  const { nurse, session, clock, reopen } = await oneSession();
  clock.set(session.startAt);
  const taps = async () => [
    await nurse.call('startSession', { params: session, key: 'start' }),
    await nurse.call('completeSession', { params: session, body: { babyTempC: 37 }, key: 'end' }),
  ];
  await taps();
  await reopen();

  expect(await taps()).toMatchObject([{ status: 'scheduled' }, { status: 'scheduled' }]);
  expect((await nurse.call('getAgenda')).withdrawnKeys).toEqual(['end', 'start']);
});

test('a make-up that is still to do is cancelled', async () => {
  const { missAndMakeUp, reopen, sessionNow, customerNow } = await oneSession();
  const makeUp = await missAndMakeUp();
  await reopen();

  expect((await sessionNow(makeUp)).status).toBe('cancelled');
  expect((await customerNow()).visitsTotal).toBe(1);
});

test('a make-up that was done counts as a session of its own', async () => {
  const { nurse, missAndMakeUp, doSession, reopen, customerNow } = await oneSession();
  await doSession(nurse, await missAndMakeUp());
  await reopen();

  expect(await customerNow()).toMatchObject({ visitsDone: 1, visitsTotal: 2 });
});

test('a nurse whose time was booked again is not double-booked', async () => {
  const { nurse, session, miss, addCustomer, reopen } = await oneSession();
  await miss(session);
  await addCustomer({ nurse, sessions: [newSession('09:30')] });

  expect(await reopen()).toMatchObject({ status: 'scheduled', nurseId: null });
});

test('an erased family’s history keeps its counts and none of a reopened outcome', async () => {
  const { coordinator, nurse, customer, session, doSession, reopen, history } = await oneSession();
  const body = { sessions: [newSession('2027-01-08 09:00')] };
  await coordinator.call('addSessions', { params: customer, body });
  await doSession(nurse, session, { motherNotes: 'Bí mật' });
  await reopen();
  await coordinator.call('cancelCustomer', { params: customer });
  await coordinator.call('eraseFamily', { params: customer });

  expect((await history()).map(({ deed }) => deed)).toContain('cancelled 2 sessions');
  expect(JSON.stringify(await history())).not.toMatch(/Bí mật|Bấm nhầm/);
  expect((await reopen()).code).toBe('wrong_status');
});
