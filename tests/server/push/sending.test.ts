import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { sendPushes } from '#services/server/push/jobs';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { pushingCompany, tokensOf } from './pushing-company';

/** A published offer that is waiting to be pushed to the phones with these tokens. */
async function offerFor(...tokens) {
  const office = await pushingCompany();
  for (const token of tokens) await office.addNurseWithPhone(token);
  const publish = () =>
    office.addCustomer({ sessions: [newSession('2027-02-01 09:00')], publish: true });
  await publish();
  return { ...office, publish };
}

const manyPhones = Array.from({ length: 70 }, (_, index) => `phone-${100 + index}`);

/** Gives these answers in turn, and accepts afterwards. */
const answering =
  (...answers) =>
  () =>
    answers.shift();

test('a token is dropped when it is unregistered, and for no other failure', async () => {
  const { fcm, flush, publish, logLines } = await offerFor(
    'good',
    'UNREGISTERED',
    'INVALID_ARGUMENT',
    'SENDER_ID_MISMATCH',
  );
  fcm.onMessage = ({ token }) => (token === 'good' ? undefined : token);
  expect(tokensOf(await flush())).toEqual(['good']);
  expect(logLines.at(-1)).toContain('messaging/mismatched-credential');

  fcm.onMessage = answering();
  await publish();
  expect(tokensOf(await flush())).toEqual(['good', 'INVALID_ARGUMENT', 'SENDER_ID_MISMATCH']);
});

test.each(['QUOTA_EXCEEDED', 'INTERNAL'])(
  'after %s a push is tried again, ever less often',
  async (failure) => {
    const { fcm, flush, clock } = await offerFor('lan');
    // Half of the jitter, so that the waits are known.
    const random = vi.spyOn(Math, 'random').mockReturnValue(0.5);
    onTestFinished(() => random.mockRestore());
    const minutes = [];
    for (let minute = 0; minute < 15; minute++) {
      fcm.onMessage = () => (minutes.push(minute) < 4 ? failure : undefined);
      expect(await flush()).toHaveLength(minutes[3] === minute ? 1 : 0);
      clock.advance(MINUTE);
    }
    const waits = minutes.slice(1).map((minute, index) => minute - minutes[index]);
    expect(waits).toEqual([2, 3, 5]);
  },
);

test.each(['UNAVAILABLE', 'silence'])(
  'a push that meets %s is sent again at once',
  async (failure) => {
    const { fcm, flush } = await offerFor('lan');
    fcm.onMessage = answering(failure);
    expect(tokensOf(await flush())).toEqual(['lan']);
  },
);

test('a request for an access token that is never answered does not stop the queue', async () => {
  const { fcm, flush, clock } = await offerFor('lan');
  fcm.onTokenRequest = () => 'silence';
  expect(await flush()).toEqual([]);

  fcm.onTokenRequest = answering();
  clock.advance(2 * MINUTE);
  expect(tokensOf(await flush())).toEqual(['lan']);
});

test('a push that has gone stale during an outage is given up', async () => {
  const { fcm, flush, clock, services } = await offerFor('lan');
  fcm.onMessage = answering('INTERNAL');
  await flush();
  clock.advance(DAY);
  expect(await sendPushes.hasWork(services)).toBe(true);
  expect(await flush()).toEqual([]);
  expect(await sendPushes.hasWork(services)).toBe(false);
});

test('of several processes exactly one sends each push', async () => {
  const { otherProcess, flush, publish } = await offerFor(...manyPhones);
  await publish();
  const sent = await Promise.all([1, 2, 3].map(() => flush(otherProcess())));
  expect(tokensOf(sent.flat()).sort()).toEqual([...manyPhones, ...manyPhones].sort());
});

test('after a restart in mid-queue the rest goes at once, and what was under way a little later', async () => {
  const { services, otherProcess, flush, clock } = await offerFor(...manyPhones);
  // This process stops for good with its first batch in hand.
  await new Promise((stopped) => {
    const send = () => new Promise(() => stopped());
    void sendPushes.run({ ...services, push: { send, web: null } });
  });

  const restarted = otherProcess();
  const rest = await flush(restarted);
  expect(rest).toHaveLength(20);
  clock.advance(7 * MINUTE);
  expect(tokensOf([...rest, ...(await flush(restarted))]).sort()).toEqual(manyPhones);
});

test('with push off the app is told so, and notices do not pile up', async () => {
  const { addNurse, addCustomer, services, notices } = await company();
  const nurse = await addNurse();
  expect(await nurse.call('getPushSettings')).toEqual({ enabled: false, web: null });
  await addCustomer({ nurse, sessions: [newSession('09:00')] });
  expect(await notices()).toHaveLength(1);
  await sendPushes.run(services);
  expect(await notices()).toEqual([]);
});
