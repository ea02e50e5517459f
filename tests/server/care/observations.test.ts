import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { doorSummary } from '#lib/care/door-summary';
import { HOUR, MINUTE } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const shift = (time) => newSession(time, { service: 'hospital_patient', durationMin: 720 });
const fever = { vitals: { tempC: 38.9 } };

async function nightShift() {
  const world = await company();
  const { coordinator, clock } = world;
  const nurse = await world.addNurse();
  const sessions = [shift('19:00'), shift('2027-01-06 07:00')];
  const customer = await world.addCustomer({ nurse, sessions, service: 'hospital_patient' });
  const [params, next] = customer.sessions;
  clock.set(params.startAt);
  await nurse.call('startSession', { params });
  return {
    ...world,
    nurse,
    customer,
    params,
    next,
    observe: (body) => nurse.attempt('addObservation', { params, body }),
    complete: (body) =>
      nurse.call('completeSession', { params, body: { motherNotes: 'Xong ca', ...body } }),
    alerts: async () => (await coordinator.call('listAlerts', { params: customer })).items,
    acknowledge: (alert) =>
      coordinator.call('acknowledgeAlert', { params: alert, body: { note: 'Đã gọi' } }),
  };
}

test('an observation alerts as it arrives, and the shift goes on', async () => {
  const { clock, observe, alerts, notices } = await nightShift();
  clock.set(at('23:00'));

  const { status, body } = await observe({ ...fever, occurredAt: at('22:15') });

  expect([status, body.status]).toEqual([201, 'in_progress']);
  expect(await alerts()).toMatchObject([
    { level: 'urgent', raisedAt: at('22:15'), findings: [{ kind: 'fever', adult: 'patient' }] },
  ]);
  expect(await notices()).toContainEqual(expect.objectContaining({ kind: 'urgent_alert' }));
});

test('the next shift’s nurse has them in order of measuring, before the shift has ended', async () => {
  const { coordinator, addNurse, clock, observe, next } = await nightShift();
  const morning = await addNurse();
  await coordinator.call('assignSession', { params: next, body: { nurseId: morning.id } });
  clock.set(at('23:00'));
  await observe({ motherNotes: 'Ngủ được' });
  await observe({ motherNotes: 'Ăn cháo', occurredAt: at('20:00') });

  const { sessions } = await morning.call('getAgenda');
  const { lastObserved } = doorSummary(sessions[1], [], sessions);
  expect(lastObserved.observations.map(({ motherNotes }) => motherNotes)).toEqual([
    'Ăn cháo',
    'Ngủ được',
  ]);
});

test('an observation must say something, in a session that is in progress', async () => {
  const { nurse, next, observe, complete } = await nightShift();

  expect((await observe({ motherNotes: ' ' })).body.errors[0].code).toBe('outcome_required');
  expect((await observe({ dangerSigns: ['mother_fits'] })).status).toBe(201);
  expect((await nurse.attempt('addObservation', { params: next, body: fever })).body.code).toBe(
    'wrong_status',
  );
  expect((await complete()).observations).toHaveLength(1);
  expect((await observe(fever)).body.code).toBe('wrong_status');
});

test('what the office was just told does not ring again on completing, and a correction takes it back', async () => {
  const { nurse, params, clock, observe, complete, alerts } = await nightShift();
  await observe(fever);
  clock.advance(5 * MINUTE);
  await complete(fever);
  expect(await alerts()).toMatchObject([{ level: 'urgent' }]);

  await nurse.call('correctReport', {
    params,
    body: { vitals: { tempC: 36.9 }, reason: 'Gõ nhầm' },
  });
  expect(await alerts()).toMatchObject([{ level: 'watch', correctedAt: expect.any(String) }]);
});

test('the same fever hours after it was dealt with is news again', async () => {
  const { clock, observe, complete, alerts, acknowledge } = await nightShift();
  await observe(fever);
  await acknowledge((await alerts())[0]);
  clock.advance(3 * HOUR);

  await complete(fever);

  expect(await alerts()).toMatchObject([
    { acknowledgedAt: null },
    { acknowledgementNote: 'Đã gọi' },
  ]);
});

test('observations are in both exports, and erasure removes them', async () => {
  const { coordinator, db, customer, next, observe, complete } = await nightShift();
  await observe({ ...fever, motherNotes: 'Lạnh run' });
  await complete();

  expect(
    String(
      await coordinator.call('exportRecords', {
        params: { kind: 'sessions' },
        query: { format: 'csv' },
      }),
    ),
  ).toContain('19:00 38,9 °C; Lạnh run');
  const family = unzipSync(await coordinator.call('exportFamily', { params: customer }));
  expect(JSON.parse(strFromU8(family['family.json'])).sessions[0].observations).toMatchObject([
    fever,
  ]);

  await coordinator.call('cancelSession', { params: next });
  await coordinator.call('eraseFamily', { params: customer });
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
    'Lạnh run',
  );
});
