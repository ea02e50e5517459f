import { expect, test } from 'vitest';
import { Random } from '#lib/core/random';
import { MINUTE } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';
import { expectStandingRules } from './standing-rules';
import { drawStep } from './steps';

const FIRST_SEED = Number(process.env.SEED ?? 2027);
const RUNS = Number(process.env.MODEL_RUNS ?? 1);
const STEPS = 200;

/** Three nurses, each with a family of twins that has two packages, as a month ends. */
async function smallCompany() {
  const server = await company({ now: at('2027-01-30 07:00') });
  const nurses = [];
  for (const fullName of ['Nguyễn Thị Lan', 'Lê Thị Mai', 'Võ Hải Yến']) {
    const nurse = await server.addNurse({ fullName });
    const sessions = ['2027-01-30', '2027-01-31', '2027-02-01'].flatMap((day) => [
      newSession(`${day} 08:00`),
      newSession(`${day} 09:00`, { service: 'postpartum_care' }),
    ]);
    await server.addCustomer({
      nurse,
      sessions,
      babyName: 'Cốm',
      otherBabies: [{ babyName: 'Nếp' }],
    });
    nurses.push(nurse);
  }
  await server.addCustomer({ sessions: [newSession('2027-01-31 14:00')], publish: true });
  return { ...server, nurses };
}

test.each(Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run))(
  'the standing rules hold after every write, in random order (seed %i)',
  async (seed) => {
    const world = await smallCompany();
    const random = new Random(seed);
    const taken = [];

    for (let step = 0; step < STEPS; step++) {
      world.clock.advance(random.between(0, 30) * MINUTE);
      const { name, request, caller } = await drawStep(world, random);
      const { status } = await caller.attempt(name, request);
      const told = `${name} ${JSON.stringify(request)}`;
      expect(status, told).toBeLessThan(500);
      if (status >= 400) continue;
      taken.push(name);
      await expectStandingRules(world).catch((error) => {
        error.message = `After ${taken.slice(-6, -1).join(', ')}, ${told}: ${error.message}`;
        throw error;
      });
    }

    expect(new Set(taken).size).toBeGreaterThan(10);
  },
);
