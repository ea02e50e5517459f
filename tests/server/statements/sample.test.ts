import { expect, test } from 'vitest';
import { sampleStatement } from '#services/server/demo/statement';
import { office } from './office';

test('the demo’s statement shows each kind of transfer, and a real company has none', async () => {
  const { ha, coordinator, services, debtor, enterByHand, send } = await office();
  for (const amount of [1, 2, 3, 4, 5, 6]) await debtor({}, amount * 110_000);
  await enterByHand(ha);
  const { created, debits, problems } = await send(await sampleStatement(services));

  expect({ created, debits }).toEqual({ created: 4, debits: 1 });
  expect(problems.map(({ code }) => code).sort()).toEqual([
    'maybe_recorded',
    ...Array(4).fill('unmatched'),
  ]);
  expect((await coordinator.attempt('getSampleStatement')).status).toBe(404);
});
