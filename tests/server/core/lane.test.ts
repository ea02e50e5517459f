import { expect, test } from 'vitest';
import { Lane } from '#services/server/core/lane';

test('a crowd delays only itself, and is refused past its share of the queue', async () => {
  const lane = new Lane({ atOnce: 1, waitingPerCaller: 3 });
  const order = [];
  const results = await Promise.allSettled(
    ['crowd', 'crowd', 'crowd', 'crowd', 'crowd', 'lan'].map((caller) =>
      lane.run(caller, async () => order.push(caller)),
    ),
  );
  expect(order).toEqual(['crowd', 'crowd', 'lan', 'crowd', 'crowd']);
  expect(results[4].reason).toMatchObject({ code: 'too_many_requests' });
});

test('work that fails gives its place back', async () => {
  const lane = new Lane({ atOnce: 1 });
  await expect(lane.run('lan', () => Promise.reject(new Error('no')))).rejects.toThrow('no');
  expect(await lane.run('lan', async () => 'done')).toBe('done');
});
