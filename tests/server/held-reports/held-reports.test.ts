import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { fetchPhoto, jpeg, uploadPhoto } from '#tests/support/photos';
import { at } from '#tests/support/server';

const report = {
  startAt: at('09:00'),
  startedAt: at('09:02'),
  occurredAt: at('09:50'),
  babyWeightG: 3200,
  motherNotes: 'Mẹ ổn',
};

/** Lan has a visit at 09:00, and her phone finds a signal at noon. */
async function afterTheSession() {
  const server = await company();
  const { db, coordinator, clock } = server;
  const [lan, mai] = [await server.addNurse(), await server.addNurse({ fullName: 'Lê Thị Mai' })];
  const customer = await server.addCustomer({ nurse: lan, sessions: [newSession('09:00')] });
  const params = { id: customer.sessions[0].id };
  clock.set(at('12:00'));
  return {
    ...server,
    lan,
    mai,
    family: customer,
    params,
    async hold(body = report, request = {}) {
      await lan.call('holdReport', { params, body, ...request });
      return db.selectFrom('heldReports').select('id').executeTakeFirstOrThrow();
    },
    sessions: async () =>
      (await coordinator.call('listSessions', { query: { customerId: customer.id } })).items,
    alerts: () => db.selectFrom('alerts').selectAll().execute(),
  };
}

describe('holding', () => {
  test('answers the same for her session, a colleague’s and one that does not exist', async () => {
    const { lan, mai, params } = await afterTheSession();
    for (const [nurse, id] of [
      [lan, params.id],
      [mai, params.id],
      [mai, randomUUID()],
      [mai, 'no-such-id'],
    ]) {
      const answer = await nurse.attempt('holdReport', { params: { id }, body: report });
      expect(answer).toMatchObject({ status: 202, body: undefined });
    }
    const { reviews, sessions, customers } = await mai.call('getAgenda');
    expect([reviews.length, sessions, customers]).toEqual([3, [], []]);
  });

  test('is open to a deactivated nurse, who also learns the outcome', async () => {
    const { db, coordinator, lan, hold, sessions } = await afterTheSession();
    await db.updateTable('nurses').set({ active: 0 }).execute();
    const held = await hold();
    await coordinator.call('acceptHeldReport', { params: held, body: { placement: 'replace' } });
    expect((await lan.call('getAgenda')).reviews).toMatchObject([{ status: 'accepted' }]);
    expect(await sessions()).toMatchObject([{ status: 'completed', nurseId: lan.id }]);
  });

  test('keeps invalid values, and treats an impossible temperature as urgent', async () => {
    const { coordinator, hold, alerts, sessions } = await afterTheSession();
    const held = await hold({ ...report, babyTempC: 385, occurredAt: 'yesterday', photoUrl: 7 });
    expect((await coordinator.call('getHeldReport', { params: held })).report).toMatchObject({
      babyWeightG: 3200,
      babyTempC: null,
      invalidValues: [
        { field: 'babyTempC', value: '385' },
        { field: 'occurredAt', value: '"yesterday"' },
      ],
    });
    expect(await alerts()).toMatchObject([{ level: 'urgent' }]);

    await coordinator.call('acceptHeldReport', { params: held, body: { placement: 'replace' } });
    expect(await sessions()).toMatchObject([{ issues: '385 °C', completedAt: at('10:00') }]);
  });

  test('a fever alerts once, at holding, however often it is sent and whatever is decided', async () => {
    const { coordinator, params, hold, alerts, notices } = await afterTheSession();
    await coordinator.call('cancelSession', { params });
    const fever = { ...report, babyTempC: 38.5 };
    const [held] = await Promise.all([1, 2, 3].map(() => hold(fever, { key: 'one' })));
    expect(await alerts()).toMatchObject([{ level: 'urgent', heldReportId: held.id }]);

    await coordinator.call('acceptHeldReport', { params: held });
    expect(await alerts()).toHaveLength(1);
    expect((await notices()).filter(({ kind }) => kind === 'urgent_alert')).toHaveLength(1);
  });

  test('a report that was applied cannot also be held under its key, nor the reverse', async () => {
    const { lan, params, hold } = await afterTheSession();
    await hold({ missedReason: 'Vắng nhà' }, { key: 'held' });
    const miss = (key) => lan.attempt('missSession', { params, key, body: { missedReason: 'x' } });
    expect((await miss('held')).body.code).toBe('key_reused');
    expect((await miss('applied')).status).toBe(200);
    const again = await lan.attempt('holdReport', { params, key: 'applied', body: report });
    expect(again.body.code).toBe('key_reused');
  });
});

describe('accepting', () => {
  test('a cancelled visit becomes hers and done, with her times, and the family is finished', async () => {
    const { coordinator, lan, family: booked, params, hold, sessions } = await afterTheSession();
    await coordinator.call('cancelSession', { params });
    const held = await hold();
    expect(await coordinator.call('getHeldReport', { params: held })).toMatchObject({
      session: { status: 'cancelled' },
      placements: ['replace'],
    });

    await coordinator.call('acceptHeldReport', { params: held });
    expect(await sessions()).toMatchObject([
      {
        status: 'completed',
        nurseId: lan.id,
        number: 1,
        startedAt: at('09:02'),
        completedAt: at('09:50'),
        babyWeightG: 3200,
      },
    ]);
    const customer = await coordinator.call('getCustomer', { params: { id: booked.id } });
    expect(customer).toMatchObject({ status: 'finished', visitsDone: 1 });
  });

  test('where the visit is still planned, the coordinator must choose', async () => {
    const { coordinator, hold } = await afterTheSession();
    const answer = await coordinator.attempt('acceptHeldReport', { params: await hold() });
    expect(answer.body.errors).toEqual([{ field: 'placement', code: 'required' }]);
  });

  test('replacing the plan brings the visit back from tomorrow and tells the colleague', async () => {
    const { coordinator, lan, mai, params, hold, sessions } = await afterTheSession();
    await coordinator.call('moveSession', { params, body: { startAt: at('2027-01-06 15:00') } });
    await coordinator.call('assignSession', { params, body: { nurseId: mai.id } });
    const body = { placement: 'replace' };
    await coordinator.call('acceptHeldReport', { params: await hold(), body });

    expect(await sessions()).toMatchObject([
      { status: 'completed', nurseId: lan.id, startAt: at('09:00') },
    ]);
    expect((await mai.call('getAgenda')).taken).toMatchObject([params]);
  });

  test('an extra visit leaves the plan alone, and may overlap her other work', async () => {
    const { coordinator, addCustomer, lan, params, hold, sessions } = await afterTheSession();
    await coordinator.call('moveSession', { params, body: { startAt: at('2027-01-06 15:00') } });
    await addCustomer({ nurse: lan, sessions: [newSession('09:30')] });
    const body = { placement: 'extra' };
    await coordinator.call('acceptHeldReport', { params: await hold(), body });

    expect(await sessions()).toMatchObject([
      { status: 'completed', nurseId: lan.id, startAt: at('09:00') },
      { ...params, status: 'scheduled', startAt: at('2027-01-06 15:00') },
    ]);
  });

  test('a colleague’s report is never overwritten', async () => {
    const { coordinator, lan, mai, params, hold, sessions } = await afterTheSession();
    await coordinator.call('assignSession', { params, body: { nurseId: mai.id } });
    const held = await hold();
    await mai.call('startSession', { params });
    await mai.call('completeSession', { params, body: { babyWeightG: 3300 } });

    const body = { placement: 'replace' };
    const refused = await coordinator.attempt('acceptHeldReport', { params: held, body });
    expect(refused.body.code).toBe('stale');
    await coordinator.call('acceptHeldReport', { params: held });
    const weights = (await sessions()).map((session) => [session.nurseId, session.babyWeightG]);
    expect(Object.fromEntries(weights)).toEqual({ [lan.id]: 3200, [mai.id]: 3300 });
  });

  test('two coordinators at once credit her once', async () => {
    const { coordinator, addCoordinator, hold, sessions } = await afterTheSession();
    const request = { params: await hold(), body: { placement: 'extra' } };
    const answers = await Promise.all(
      [coordinator, await addCoordinator()].map((one) => one.attempt('acceptHeldReport', request)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await sessions()).filter(({ status }) => status === 'completed')).toHaveLength(1);
  });

  test('a visit that was taken for missed, but was done, settles the make-up', async () => {
    const { coordinator, lan, family: booked, params, hold, sessions } = await afterTheSession();
    await lan.call('missSession', { params, body: { missedReason: 'Nhầm' } });
    await coordinator.call('acceptHeldReport', { params: await hold() });
    expect((await sessions()).find(({ id }) => id === params.id).makeUp).toBe('booked');
    const customer = await coordinator.call('getCustomer', { params: { id: booked.id } });
    expect(customer).toMatchObject({ visitsDone: 1, visitsTotal: 1 });
  });

  test('"nobody home" at a cancelled visit is recorded as missed, with no make-up owed', async () => {
    const { coordinator, params, hold, sessions } = await afterTheSession();
    await coordinator.call('cancelSession', { params });
    const held = await hold({ occurredAt: at('09:10'), missedReason: 'Vắng nhà' });
    await coordinator.call('acceptHeldReport', { params: held });
    expect(await sessions()).toMatchObject([
      { status: 'missed', missedReason: 'Vắng nhà', missedAt: at('09:10'), startedAt: null },
    ]);
    expect(await sessions()).toMatchObject([{ makeUp: 'waived' }]);
  });

  test.each(['before', 'after'])(
    'a photo that arrives %s the decision joins the visit',
    async (when) => {
      const { coordinator, lan, params, hold, sessions } = await afterTheSession();
      await coordinator.call('cancelSession', { params });
      const held = await hold(report, { key: 'one' });
      const { url: photoUrl } = await lan.call('uploadPhoto', { file: await jpeg() });
      const steps = [
        () => lan.call('attachHeldPhoto', { params, body: { photoUrl, reportKey: 'one' } }),
        () => coordinator.call('acceptHeldReport', { params: held }),
      ];
      for (const step of when === 'before' ? steps : steps.reverse()) await step();

      expect(await sessions()).toMatchObject([{ photoUrl }]);
      const photo = await lan.attempt('getPhoto', { params: { id: photoUrl.split('/').at(-1) } });
      expect(photo.status).toBe(200);
    },
  );
});

describe('a report for no known session', () => {
  test('is recorded as the visit that the coordinator chooses, and its alert follows', async () => {
    const {
      coordinator,
      addCustomer,
      lan,
      mai,
      family: customer,
      params,
      hold,
      sessions,
      alerts,
    } = await afterTheSession();
    await addCustomer({ nurse: mai, sessions: [newSession('09:00')] });
    const held = await hold({ ...report, babyTempC: 38.5 }, { params: { id: randomUUID() } });
    expect(await coordinator.call('getHeldReport', { params: held })).toMatchObject({
      session: null,
      family: null,
      candidates: [params],
    });
    const accept = (body) => coordinator.attempt('acceptHeldReport', { params: held, body });
    expect((await accept({})).body.errors).toEqual([{ field: 'sessionId', code: 'required' }]);

    expect((await accept({ sessionId: params.id })).body.family.id).toBe(customer.id);
    expect(await sessions()).toMatchObject([
      { status: 'completed', nurseId: lan.id, babyWeightG: 3200, completedAt: at('09:50') },
    ]);
    expect(await alerts()).toMatchObject([{ sessionId: params.id, customerId: customer.id }]);
  });

  test('loses its notes and photo if it is declined with no family, since no erasure could find them', async () => {
    const { coordinator, lan, hold } = await afterTheSession();
    const photoUrl = await uploadPhoto(lan);
    const params = await hold({ ...report, photoUrl }, { params: { id: randomUUID() } });
    expect(
      await coordinator.call('declineHeldReport', { params, body: { reason: 'Gửi nhầm' } }),
    ).toMatchObject({ photoUrl: null, report: { motherNotes: null } });
    expect((await fetchPhoto(coordinator, photoUrl)).status).toBe(404);
  });
});

test('declining needs a reason, which the nurse sees, and leaves the session as it is', async () => {
  const { coordinator, lan, hold, sessions } = await afterTheSession();
  const params = await hold(report, { key: 'one' });
  const decline = (reason) =>
    coordinator.attempt('declineHeldReport', { params, body: { reason } });
  expect((await decline(' ')).status).toBe(422);
  expect((await decline('Gia đình đã báo hủy')).status).toBe(200);

  expect((await lan.call('getAgenda')).reviews).toMatchObject([
    { reportKey: 'one', status: 'declined', declineReason: 'Gia đình đã báo hủy' },
  ]);
  expect(await sessions()).toMatchObject([{ status: 'scheduled' }]);
  expect((await coordinator.attempt('acceptHeldReport', { params })).body.code).toBe(
    'wrong_status',
  );
});
