import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { digest } from '#services/server/core/secrets';
import { company } from '#tests/support/fixture';

const owner = { phone: '0912345678', password: 'her own password' };

async function behindProxy() {
  const server = await company({ env: { TRUST_PROXY: '127.0.0.1' } });
  await server.anonymous.call('register', { body: { ...owner, consent: true } });
  const signIn = async (address, body) =>
    (await server.anonymous.attempt('signIn', { body, headers: { 'x-forwarded-for': address } }))
      .status;
  return { ...server, signIn };
}

const stranger = (index) => ({
  phone: `097${String(index).padStart(7, '0')}`,
  password: 'a guess',
});

test('wrong guesses from all over one IPv6 /64 count as one address’s', async () => {
  const { signIn } = await behindProxy();
  const statuses = [];
  for (let host = 1; host <= limits.failedSignIns.perAccount; host++)
    statuses.push(await signIn(`2001:db8:0:1:${host}::1`, { ...owner, password: 'a guess' }));

  expect(statuses.filter((status) => status === 401)).toHaveLength(limits.failedSignIns.perAddress);
  expect(await signIn('2001:db8:0:2::1', owner)).toBe(200);
});

test('one address may fail only so often over all numbers, and its successes do not count', async () => {
  const { db, signIn } = await behindProxy();
  await signIn('192.0.2.1', stranger(0));
  await db
    .updateTable('counters')
    .set({ count: limits.failedSignIns.anyAccount - 1 })
    .where('key', '=', `any-password:${digest('192.0.2.1')}`)
    .execute();

  const statuses = [];
  for (const body of [owner, owner, stranger(1), stranger(2)])
    statuses.push(await signIn('192.0.2.1', body));
  expect(statuses).toEqual([200, 200, 401, 429]);
  expect(await signIn('192.0.2.2', owner)).toBe(200);
});

test('a proxy that is not trusted is logged, once', async () => {
  const { anonymous, logLines } = await company();
  const warnings = () => logLines.filter((line) => line.includes('TRUST_PROXY'));
  expect(warnings()).toEqual([]);
  for (const address of ['192.0.2.1', '192.0.2.2'])
    await anonymous.call('getCompany', { headers: { 'x-forwarded-for': address } });
  expect(warnings()).toHaveLength(1);
});
