import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

const password = 'a new password';

async function office() {
  const server = await company();
  return {
    ...server,
    codeFor: async (issuer, { id }) =>
      (await issuer.call('issueSignInCode', { params: { id } })).signInCode,
    redeem: ({ phone }, code) =>
      server.anonymous.attempt('redeemCode', { body: { phone, code, password } }),
  };
}

test('removing a coordinator voids the codes that she issued, and no others', async () => {
  const { coordinator, addCoordinator, addNurse, codeFor, redeem } = await office();
  const [leaver, nurse] = [await addCoordinator(), await addNurse()];
  const code = await codeFor(leaver, coordinator);
  await coordinator.call('removeCoordinator', { params: leaver });

  expect((await redeem(coordinator, code)).status).toBe(401);
  expect((await coordinator.call('getAccount', { params: coordinator })).codeExpiresAt).toBeNull();
  expect((await redeem(nurse, nurse.signInCode)).status).toBe(200);
});

test('the only coordinator with a password can neither remove herself nor delete her account', async () => {
  const { coordinator, anonymous, addCoordinator, withToken, codeFor, redeem } = await office();
  const her = withToken(
    (await redeem(coordinator, await codeFor(coordinator, coordinator))).body.token,
  );
  const colleague = await addCoordinator();
  const remove = () => her.attempt('removeCoordinator', { params: coordinator });

  expect((await remove()).body.code).toBe('last_coordinator');
  const body = { phone: coordinator.phone, password };
  expect((await anonymous.attempt('deleteAccount', { body })).body.code).toBe('last_coordinator');
  await redeem(colleague, await codeFor(her, colleague));
  expect((await remove()).status).toBe(204);
});
