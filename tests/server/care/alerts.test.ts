import { expect, test } from 'vitest';
import { MINUTE } from '#lib/time/vietnam-time';
import { repeatUrgentAlerts } from '#services/server/care/jobs';
import { reportedSession } from './support';

test('the nurse sees who acknowledged her fever alert, and the note', async () => {
  const { coordinator, nurse, alerts } = await reportedSession({ babyTempC: 38.5 });
  const [alert] = await alerts();
  expect(alert).toMatchObject({ level: 'urgent', acknowledgedAt: null });

  const request = { params: { id: alert.id }, body: { note: 'Đã gọi gia đình' } };
  await coordinator.call('acknowledgeAlert', request);

  expect(await alerts(nurse)).toMatchObject([
    { acknowledgedByName: 'Phạm Thu Hương', acknowledgementNote: 'Đã gọi gia đình' },
  ]);
});

test('acknowledging needs a note, and a colleague cannot overwrite it', async () => {
  const { coordinator, addCoordinator, alerts } = await reportedSession({ babyTempC: 35 });
  const params = { id: (await alerts())[0].id };
  const acknowledge = (by, note) => by.attempt('acknowledgeAlert', { params, body: { note } });

  expect((await acknowledge(coordinator, ' ')).body.errors).toEqual([
    { field: 'note', code: 'required' },
  ]);
  await acknowledge(coordinator, 'Đã ủ ấm');
  expect((await acknowledge(await addCoordinator(), 'Khác')).body.code).toBe('wrong_status');
  expect((await alerts())[0].acknowledgementNote).toBe('Đã ủ ấm');
});

test('an urgent alert is pushed every ten minutes until it is acknowledged', async () => {
  const { coordinator, services, clock, alerts, urgentPushes } = await reportedSession({
    dangerSigns: ['baby_convulsions'],
    motherNotes: 'Mẹ ổn',
  });
  async function pushesAfter(ms) {
    clock.advance(ms);
    await repeatUrgentAlerts.run(services);
    return urgentPushes();
  }

  expect(await pushesAfter(10 * MINUTE - 1)).toBe(1);
  expect(await pushesAfter(1)).toBe(2);
  expect(await pushesAfter(MINUTE)).toBe(2);
  expect(await pushesAfter(9 * MINUTE)).toBe(3);

  const params = { id: (await alerts())[0].id };
  await coordinator.call('acknowledgeAlert', { params, body: { note: 'Đã gọi 115' } });
  expect(await pushesAfter(60 * MINUTE)).toBe(3);
});

test('a watch alert is listed and never pushed', async () => {
  const { services, clock, alerts, urgentPushes } = await reportedSession({ babyWeightG: 2900 });
  clock.advance(60 * MINUTE);
  await repeatUrgentAlerts.run(services);

  expect(await alerts()).toMatchObject([{ level: 'watch', findings: [{ kind: 'weight_loss' }] }]);
  expect(await urgentPushes()).toBe(0);
});

test('a substitute sees the family’s alerts, and no other nurse does', async () => {
  const { coordinator, addNurse, customer, alerts } = await reportedSession({ babyTempC: 38 });
  const other = await addNurse();
  expect((await other.attempt('listAlerts', { params: { id: customer.id } })).status).toBe(404);

  const params = { id: customer.sessions[1].id };
  await coordinator.call('assignSession', { params, body: { nurseId: other.id } });
  expect(await alerts(other)).toHaveLength(1);
});
