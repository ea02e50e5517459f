import { expect, test } from 'vitest';
import { simulate } from '#tests/support/simulation/simulate';

test('whatever goes wrong, the record ends as people last said, with each report in it or held once', async () => {
  const { counts, breaches } = await simulate({ histories: 200 });
  expect(breaches).toEqual([]);

  const mishaps = ['none', 'lostReply', 'duplicate', 'lateCopy', 'killed', '401', 'twoTabs'];
  const changes = ['cancel', 'move', 'reassign', 'switchActive', 'review'];
  const arrivals = ['reports applied', 'reports held', 'observations applied', 'observations held'];
  const requests = ['open', 'answered', 'withdrawn', 'lapsed'].map((end) => `requests ${end}`);
  const thoughts = ['correct', 'reopen', 'takeBack', 'decline', 'restore', 'saves refused'];
  for (const event of [...mishaps, ...changes, ...thoughts, ...arrivals, ...requests])
    expect(counts[event], event).toBeGreaterThan(5);
});

test('the simulation notices when idempotency keys are switched off', async () => {
  const { breaches } = await simulate({ histories: 20, idempotency: false });
  expect(breaches).toContainEqual(expect.stringContaining('arrived more than once'));
});
