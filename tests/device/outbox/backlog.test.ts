import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { dayWithNoSignal } from '#tests/support/phone/day';

test('past her undecided reports the next waits on her phone, and a fever behind it gets through', async () => {
  const day = await dayWithNoSignal(['09:00', '10:30']);
  const { coordinator, lan, app, sessions, work, rows, reconnect } = day;
  for (let count = 0; count < limits.undecidedReports; count++)
    await lan.call('holdReport', { params: { id: randomUUID() }, body: { motherNotes: 'Mẹ ổn' } });
  for (const { id } of sessions) await coordinator.call('cancelSession', { params: { id } });
  const heldFor = async ({ id }) =>
    (await rows('heldReports')).filter((held) => held.sessionId === id);

  await work(sessions[0]);
  await work(sessions[1], { babyTempC: 39 });
  await reconnect();
  expect(await rows('alerts')).toMatchObject([{ sessionId: sessions[1].id }]);
  expect(await heldFor(sessions[0])).toEqual([]);

  for (const { id } of (await rows('heldReports')).slice(0, 2))
    await coordinator.call('declineHeldReport', { params: { id }, body: { reason: 'Trùng' } });
  await app.sync();
  expect(await heldFor(sessions[0])).toHaveLength(1);
});
