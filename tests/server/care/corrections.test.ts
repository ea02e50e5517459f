import { expect, test } from 'vitest';
import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { repeatUrgentAlerts } from '#services/server/care/jobs';
import { newSession } from '#tests/support/company';
import { reportedSession } from './support';

test('a correction changes only what it names, and the first values stay in the history', async () => {
  const { db, nurse, correct } = await reportedSession({ babyWeightG: 3420, motherNotes: 'Mẹ ổn' });

  const { body } = await correct(nurse, { babyWeightG: 3240 });

  expect(body).toMatchObject({ babyWeightG: 3240, motherNotes: 'Mẹ ổn', status: 'completed' });
  const entry = await db
    .selectFrom('history')
    .selectAll()
    .where('action', '=', 'report_corrected')
    .executeTakeFirstOrThrow();
  expect(entry.actorId).toBe(nurse.id);
  expect(JSON.parse(entry.details)).toMatchObject({
    changes: { babyWeightG: [3420, 3240] },
    reason: 'Gõ nhầm',
  });
});

test('a nurse corrects for 24 hours, and a coordinator at any time', async () => {
  const { clock, coordinator, nurse, correct } = await reportedSession({ babyWeightG: 3420 });

  clock.advance(DAY - 1);
  expect((await correct(nurse, { babyWeightG: 3240 })).status).toBe(200);
  clock.advance(1);
  expect((await correct(nurse, { babyWeightG: 3250 })).body.code).toBe('wrong_status');
  expect((await correct(coordinator, { babyWeightG: 3260 })).body.babyWeightG).toBe(3260);
});

test('a finished customer is read-only to her nurse, but not to a coordinator', async () => {
  const { coordinator, nurse, correct } = await reportedSession(
    { babyWeightG: 3420 },
    { sessions: [newSession('09:00')] },
  );
  expect((await correct(nurse, { babyWeightG: 3240 })).body.code).toBe('wrong_status');
  expect((await correct(coordinator, { babyWeightG: 3240 })).status).toBe(200);
});

test('a nurse cannot correct a colleague’s report on her own family', async () => {
  const { coordinator, addNurse, customer, correct } = await reportedSession({ babyWeightG: 3420 });
  const substitute = await addNurse();
  const params = { id: customer.sessions[1].id };
  await coordinator.call('assignSession', { params, body: { nurseId: substitute.id } });

  expect((await correct(substitute, { babyWeightG: 3240 })).status).toBe(404);
});

test('a correction needs a reason, values in range, and something left in the report', async () => {
  const { nurse, correct } = await reportedSession({ babyWeightG: 3420 });
  const errorOf = async (body) => (await correct(nurse, body)).body.errors[0];

  expect(await errorOf({ reason: '' })).toEqual({ field: 'reason', code: 'required' });
  expect(await errorOf({ babyTempC: 43 })).toEqual({ field: 'babyTempC', code: 'out_of_range' });
  expect((await errorOf({ babyWeightG: null })).code).toBe('outcome_required');
});

test('of two people correcting one report, the later is told that it changed', async () => {
  const { coordinator, nurse, correct } = await reportedSession({ babyWeightG: 3420 });
  const seen = { babyWeightG: 3420 };

  expect((await correct(nurse, { babyWeightG: 3240, seen })).status).toBe(200);
  expect((await correct(coordinator, { babyWeightG: 3400, seen })).body.code).toBe('stale');
});

test('a fever that a correction brings to light alerts and is pushed', async () => {
  const { nurse, correct, alerts, urgentPushes } = await reportedSession({ babyTempC: 37.7 });

  await correct(nurse, { babyTempC: 38.7 });

  expect(await alerts()).toMatchObject([{ level: 'urgent', findings: [{ value: 38.7 }] }]);
  expect(await urgentPushes()).toBe(1);
});

test('a fever that was a slip stops ringing, yet waits for a coordinator to see it', async () => {
  const { services, clock, nurse, correct, alerts, urgentPushes } = await reportedSession({
    babyTempC: 38.6,
  });

  await correct(nurse, { babyTempC: 36.8 });
  clock.advance(30 * MINUTE);
  await repeatUrgentAlerts.run(services);

  expect(await alerts()).toMatchObject([
    { level: 'watch', correctedAt: expect.any(String), acknowledgedAt: null },
  ]);
  expect(await urgentPushes()).toBe(1);
});

test('a danger sign stays urgent when only the temperature is corrected', async () => {
  const { nurse, correct, alerts, urgentPushes } = await reportedSession({
    babyTempC: 38.6,
    dangerSigns: ['baby_not_feeding'],
  });

  await correct(nurse, { babyTempC: 36.8 });

  expect(await alerts()).toMatchObject([
    { level: 'urgent', findings: [{ sign: 'baby_not_feeding' }] },
  ]);
  expect(await urgentPushes()).toBe(1);
});

test('correcting the notes does not raise an acknowledged fever again', async () => {
  const { coordinator, nurse, correct, alerts } = await reportedSession({ babyTempC: 38.6 });
  const params = { id: (await alerts())[0].id };
  const seen = await coordinator.call('acknowledgeAlert', { params, body: { note: 'Đã gọi' } });

  await correct(nurse, { motherNotes: 'Mẹ mệt' });

  expect(await alerts()).toEqual([seen]);
});

test('the reason for a missed visit can be corrected, and a planned visit cannot', async () => {
  const { nurse, customer } = await reportedSession(
    { motherNotes: 'Mẹ ổn' },
    { sessions: [newSession('09:00'), newSession('11:00'), newSession('14:00')] },
  );
  const [, missed, planned] = customer.sessions;
  await nurse.call('missSession', { params: missed, body: { missedReason: 'Không ai ở nhà' } });
  const body = { missedReason: 'Bé nhập viện', reason: 'Gia đình vừa báo' };

  const corrected = await nurse.call('correctReport', { params: missed, body });
  expect(corrected.missedReason).toBe('Bé nhập viện');
  expect((await nurse.attempt('correctReport', { params: planned, body })).status).toBe(409);
});
