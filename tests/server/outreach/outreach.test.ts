import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { companyWithCustomer, update } from '../booking/customer';

const on = (...days) => days.map((day) => newSession(`2027-01-${day} 09:00`));

async function family(sessions) {
  const world = await companyWithCustomer(sessions);
  const { coordinator, customer: params } = world;
  return {
    ...world,
    params,
    outreach: () => coordinator.call('getOutreach', { params }),
    /** The list's length, which its count on Today must match. */
    async sizeOf(list) {
      const { items } = await coordinator.call('listOutreach', { query: { list } });
      expect((await coordinator.call('countOutreach'))[list]).toBe(items.length);
      return items.length;
    },
  };
}

test('a change stays to be told until it is ticked, and a later one is not ticked unseen', async () => {
  const { coordinator, params, sessions, apply, outreach, sizeOf } = await family(on(11, 12, 13));
  const tick = ({ changedAt }) => coordinator.attempt('markTold', { params, body: { changedAt } });
  expect(await sizeOf('untold')).toBe(0);

  await apply({ visits: [update(sessions[0], { startAt: at('2027-01-11 15:00') })] });
  const { untold: seen } = await outreach();
  expect(seen.believed).toMatchObject([
    { sessionId: sessions[0].id, startAt: sessions[0].startAt },
  ]);
  await coordinator.call('cancelSession', { params: sessions[1] });
  expect((await tick(seen)).body.code).toBe('stale');
  expect(await sizeOf('untold')).toBe(1);

  expect((await tick((await outreach()).untold)).body.untold).toBeNull();
  expect(await sizeOf('untold')).toBe(0);
});

test('a session that is moved and moved back leaves nothing to tell', async () => {
  const { coordinator, sessions, sizeOf } = await family(on(11));
  const [params] = sessions;

  for (const startAt of [at('2027-01-12 10:00'), at('2027-01-13 10:00'), params.startAt])
    await coordinator.call('moveSession', { params, body: { startAt } });
  expect(await sizeOf('untold')).toBe(0);
});

test('another nurse is news to a family, but its first nurse is not', async () => {
  const { coordinator, nurse, addNurse, addCustomer, sizeOf } = await family([]);
  const { offer, sessions } = await addCustomer({ sessions: on(11), publish: true });
  await nurse.call('claimOffer', { params: offer });
  expect(await sizeOf('untold')).toBe(0);

  const body = { nurseId: (await addNurse()).id };
  await coordinator.call('assignSession', { params: sessions[0], body });
  expect(await sizeOf('untold')).toBe(1);
});

test('a package is ending from its last two sessions until it is extended', async () => {
  const { nurse, sessions, doSession, apply, outreach, sizeOf } = await family(on(11, 12, 13, 14));
  await doSession(nurse, sessions[0]);
  expect(await sizeOf('ending')).toBe(0);

  await doSession(nurse, sessions[1]);
  const { packageId, id: lastSessionId } = sessions[3];
  expect((await outreach()).endings).toMatchObject([{ packageId, lastSessionId, left: 2 }]);
  expect(await sizeOf('ending')).toBe(1);

  await apply({ visits: on(15, 16).map((session) => ({ kind: 'add', ...session, packageId })) });
  expect(await sizeOf('ending')).toBe(0);
});

test('a family that is not renewing is not asked again as its last sessions pass', async () => {
  const { coordinator, nurse, params, sessions, doSession, sizeOf } = await family(on(11, 12, 13));
  const request = { params, body: { packageId: sessions[0].packageId, reason: 'Về quê' } };
  expect((await coordinator.attempt('declineRenewal', request)).body.code).toBe('wrong_status');

  await doSession(nurse, sessions[0]);
  await coordinator.call('declineRenewal', request);
  expect(await sizeOf('ending')).toBe(0);
  await doSession(nurse, sessions[1]);
  expect(await sizeOf('ending')).toBe(0);
});

test('a package that ran out unanswered is listed for a week more', async () => {
  const { nurse, clock, sessions, doSession, sizeOf } = await family(on(11, 12, 13));
  for (const session of sessions) await doSession(nurse, session);

  clock.set(at('2027-01-20 09:59'));
  expect(await sizeOf('ending')).toBe(1);
  clock.set(at('2027-01-20 10:00'));
  expect(await sizeOf('ending')).toBe(0);
});

test('a single session, and a package that was cut short, ask for no renewal', async () => {
  const { coordinator, nurse, sessions, addCustomer, doSession, sizeOf } = await family(
    on(11, 12, 13, 14),
  );
  await addCustomer({ sessions: on(10), nurse });
  for (const session of sessions.slice(0, 3)) await doSession(nurse, session);
  await coordinator.call('cancelSession', { params: sessions[3] });

  expect(await sizeOf('ending')).toBe(0);
});

async function expectingFamily() {
  const world = await family(on(12, 13));
  const { coordinator, params } = world;
  await coordinator.call('updateCustomer', { params, body: { babyBirthDate: '2027-01-08' } });
  return {
    ...world,
    record: (body) => coordinator.attempt('recordBirth', { params, body }),
    asked: async () =>
      (await coordinator.call('listAttention')).items.some(({ kind }) => kind === 'birth_due'),
  };
}

test('Today asks about a birth from the day after it was due, until it is recorded', async () => {
  const { coordinator, params, clock, record, asked, sizeOf } = await expectingFamily();
  expect(await sizeOf('expecting')).toBe(1);
  clock.set(at('2027-01-08 23:59'));
  expect(await asked()).toBe(false);

  clock.set(at('2027-01-09 08:00'));
  const edit = { notes: 'Hẻm 12', babyBirthDate: '2027-01-08' };
  await coordinator.call('updateCustomer', { params, body: edit });
  expect(await asked()).toBe(true);

  expect((await record({ babyBirthDate: '2027-01-08' })).body.dueDate).toBeNull();
  expect([await asked(), await sizeOf('expecting')]).toEqual([false, 0]);
  expect((await record({ babyBirthDate: '2027-01-08' })).body.code).toBe('wrong_status');
});

test('a day still to come is a new due date', async () => {
  const { record } = await expectingFamily();

  expect((await record({ babyBirthDate: '2027-01-10' })).body.dueDate).toBe('2027-01-10');
});

test('a birth and its moves are saved together or not at all', async () => {
  const { nurse, sessions, addCustomer, record, customerNow, sessionsNow } =
    await expectingFamily();
  await addCustomer({ sessions: on('07'), nurse });
  const birth = {
    babyBirthDate: '2027-01-04',
    birthWeightG: 2600,
    otherBabies: [{ babyName: 'Na' }],
  };
  const movedTo = (day) => ({
    visits: [update(sessions[0], { startAt: at(`2027-01-${day} 09:00`) })],
  });

  expect((await record({ ...birth, change: movedTo('07') })).body.code).toBe('overlap');
  expect(await customerNow()).toMatchObject({ dueDate: '2027-01-08', birthWeightG: null });

  expect((await record({ ...birth, change: movedTo('06') })).body).toMatchObject({
    ...birth,
    dueDate: null,
  });
  expect((await sessionsNow())[0].startAt).toBe(at('2027-01-06 09:00'));
});
