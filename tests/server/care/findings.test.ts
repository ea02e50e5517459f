import { expect, test } from 'vitest';
import { sessionWarning } from '#lib/care/session-warning';
import { HOUR } from '#lib/time/vietnam-time';
import { repeatUrgentAlerts } from '#services/server/care/jobs';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { alertsOnToday, reportedSession } from './support';

const kindsOf = (alerts) => alerts.flatMap(({ findings }) => findings.map(({ kind }) => kind));

test('when only the fever is corrected, the weight loss stays a live alert', async () => {
  const world = await reportedSession({ babyTempC: 38.6, babyWeightG: 2845 });

  await world.correct(world.nurse, { babyTempC: 36.8 });

  expect((await alertsOnToday(world, 'en')).map(({ title }) => title).sort()).toEqual([
    'Baby is 13.8% under birth weight',
    'Report corrected; it first said: Baby has a fever of 38.6 °C',
  ]);
});

test('a birth weight entered after a visit shows nurse and office the same loss, until it is put right', async () => {
  const { coordinator, nurse, customer, session, alerts } = await reportedSession(
    { babyWeightG: 2600 },
    { birthWeightG: null },
  );
  async function enter(birthWeightG) {
    await coordinator.call('updateCustomer', { params: customer, body: { birthWeightG } });
    const agenda = await nurse.call('getAgenda');
    const { open } = sessionWarning(session, agenda.customers[0], agenda.alerts);
    expect((await alerts()).flatMap(({ findings }) => findings)).toEqual(open);
    return open;
  }

  expect(await enter(3200)).toMatchObject([{ kind: 'weight_loss', value: 18.8 }]);
  expect(await enter(2700)).toEqual([]);
});

test('a fever sent late shows the time when it was measured, on Today and in the history', async () => {
  const world = await reportedSession(
    { babyTempC: 36.8 },
    { sessions: [newSession('08:00'), newSession('10:00')] },
  );
  const { nurse, coordinator, customer, clock } = world;
  const params = customer.sessions[1];
  clock.set(at('15:00'));
  await nurse.call('startSession', { params, body: { occurredAt: at('10:00') } });
  await nurse.call('completeSession', { params, body: { occurredAt: at('10:40'), babyTempC: 39 } });

  expect((await alertsOnToday(world))[0].detail).toContain('ghi lúc 10:40');
  const { items } = await coordinator.call('listCustomerHistory', { params: customer });
  expect(items[0]).toMatchObject({
    action: 'session_completed',
    at: at('10:40'),
    details: { receivedAt: at('15:00') },
  });
});

test('a fever that the office records or corrects in says who recorded it', async () => {
  const world = await reportedSession({ babyTempC: 36.8 });
  const { coordinator, customer, clock, correct } = world;
  await correct(coordinator, { babyTempC: 38.2 });
  clock.set(at('2027-01-08 11:00'));
  await coordinator.call('recordSession', {
    params: customer.sessions[1],
    body: { status: 'completed', reason: 'Điện thoại hết pin', babyTempC: 39 },
  });

  const details = (await alertsOnToday(world, 'en')).map(({ detail }) => detail);
  expect(details).toEqual(Array(2).fill(expect.stringContaining('Recorded by Phạm Thu Hương for')));
});

test('a warm baby is a watch alert that is pushed once', async () => {
  const { services, clock, alerts, notices } = await reportedSession({ babyTempC: 37.6 });
  clock.advance(HOUR);
  await repeatUrgentAlerts.run(services);

  expect(await alerts()).toMatchObject([{ level: 'watch' }]);
  expect((await notices()).filter(({ alertId }) => alertId)).toMatchObject([
    { kind: 'warm_alert' },
  ]);
});

test('a fall from 4,200 g to 3,200 g is watched, until the first weight is found to be a slip', async () => {
  const { coordinator, nurse, customer, doSession, correct, alerts } = await reportedSession({
    babyWeightG: 4200,
  });

  await doSession(nurse, customer.sessions[1], { babyWeightG: 3200 });
  expect(await alerts()).toMatchObject([
    { level: 'watch', findings: [{ kind: 'weight_fall', value: 23.8 }] },
  ]);

  await correct(coordinator, { babyWeightG: 3220 });
  expect(await alerts()).toEqual([]);
});

test('a weight that arrives after a later one still shows the fall', async () => {
  const sessions = ['05', '06', '07'].map((day) => newSession(`2027-01-${day} 09:00`));
  const { coordinator, nurse, customer, doSession, alerts } = await reportedSession(
    { motherNotes: 'Mẹ ổn' },
    { sessions },
  );
  await doSession(nurse, customer.sessions[2], { babyWeightG: 3200 });

  await coordinator.call('recordSession', {
    params: customer.sessions[1],
    body: { status: 'completed', reason: 'Quên ghi', babyWeightG: 3700 },
  });

  expect(await alerts()).toMatchObject([
    { sessionId: customer.sessions[2].id, findings: [{ kind: 'weight_fall' }] },
  ]);
});

test('birth weight not regained is watched from day 21', async () => {
  const { nurse, customer, doSession, alerts } = await reportedSession(
    { babyWeightG: 3250 },
    { babyBirthDate: '2026-12-18' },
  );
  expect(await alerts()).toEqual([]);

  await doSession(nurse, customer.sessions[1], { babyWeightG: 3280 });
  expect(await alerts()).toMatchObject([
    { level: 'watch', findings: [{ kind: 'weight_not_regained', value: 20 }] },
  ]);
});

test('the same vitals are judged as a mother’s or as a patient’s, by the visit’s service', async () => {
  const report = { motherNotes: 'Mệt', vitals: { pulse: 125, systolic: 165, diastolic: 95 } };
  const mother = await reportedSession(report);
  const patient = await reportedSession(report, {
    sessions: [newSession('09:00', { service: 'elderly_care' })],
  });

  expect(kindsOf(await mother.alerts())).toEqual(['fast_pulse', 'high_pressure']);
  expect(await patient.alerts()).toEqual([]);
  expect(patient.session.vitals).toEqual({ ...report.vitals, tempC: null, spo2: null });
});

test('only vitals that no body can show are refused, and a correction changes one at a time', async () => {
  const { nurse, correct } = await reportedSession({
    motherNotes: 'Mệt',
    vitals: { systolic: 120, diastolic: 80 },
  });
  const errorOf = async (vitals) => (await correct(nurse, { vitals })).body.errors?.[0];

  expect(await errorOf({ spo2: 101 })).toEqual({ field: 'vitals.spo2', code: 'out_of_range' });
  expect(await errorOf({ diastolic: 130 })).toEqual({
    field: 'vitals.diastolic',
    code: 'pressure_order',
  });
  expect((await correct(nurse, { vitals: { tempC: 28, pulse: 250 } })).body.vitals).toMatchObject({
    tempC: 28,
    systolic: 120,
  });
});
