import { expect, test } from 'vitest';
import { simulate } from '#tests/support/simulation/simulate';

test('whatever goes wrong, every report that a nurse saved is applied or held exactly once', async () => {
  const { counts, breaches } = await simulate({ histories: 200 });
  expect(breaches).toEqual([]);

  const mishaps = ['none', 'lostReply', 'duplicate', 'lateCopy', 'killed', '401', 'twoTabs'];
  const changes = ['cancel', 'move', 'reassign', 'switchActive', 'review'];
  const arrivals = ['reports applied', 'reports held', 'observations applied', 'observations held'];
  const requests = ['open', 'answered', 'withdrawn', 'lapsed'].map((end) => `requests ${end}`);
  for (const event of [...mishaps, ...changes, ...arrivals, ...requests])
    expect(counts[event], event).toBeGreaterThan(5);
});

test('the simulation notices when idempotency keys are switched off', async () => {
  const { breaches } = await simulate({ histories: 20, idempotency: false });
  expect(breaches).toContainEqual(expect.stringContaining('arrived more than once'));
});
