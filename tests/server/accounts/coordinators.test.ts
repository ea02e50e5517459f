import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

const newcomer = { fullName: 'Lê Thị Mai', phone: '0987654321' };
const credentials = { phone: newcomer.phone, password: 'mật khẩu mới' };

test('a new coordinator signs in with her code, and once removed cannot sign in', async () => {
  const { coordinator, anonymous, withToken } = await company();
  const { id, signInCode: code } = await coordinator.call('addCoordinator', { body: newcomer });
  const { token, role } = await anonymous.call('redeemCode', { body: { ...credentials, code } });
  expect(role).toBe('coordinator');

  await coordinator.call('removeCoordinator', { params: { id } });
  expect((await withToken(token).attempt('getMe')).status).toBe(401);
  expect((await anonymous.attempt('signIn', { body: credentials })).status).toBe(401);
  expect((await coordinator.attempt('issueSignInCode', { params: { id } })).status).toBe(404);
  expect((await coordinator.call('listCoordinators')).items).toMatchObject([
    { id: coordinator.id },
  ]);
});

test('a nurse’s number does not make her a coordinator, nor can she be removed as one', async () => {
  const { coordinator, addNurse } = await company();
  const nurse = await addNurse();
  expect(
    (await coordinator.attempt('addCoordinator', { body: { ...newcomer, phone: nurse.phone } }))
      .body.code,
  ).toBe('duplicate');
  expect(
    (await coordinator.attempt('removeCoordinator', { params: { id: nurse.id } })).status,
  ).toBe(404);
  expect(await nurse.call('getMe')).toMatchObject({ role: 'nurse' });
});

test('the last coordinator cannot be removed', async () => {
  const { coordinator } = await company();
  expect(
    (await coordinator.attempt('removeCoordinator', { params: { id: coordinator.id } })).body.code,
  ).toBe('last_coordinator');
});

test('two coordinators who remove each other at once leave one', async () => {
  const { coordinator, addCoordinator, anonymous } = await company();
  const other = await addCoordinator();
  const answers = await Promise.all([
    coordinator.attempt('removeCoordinator', { params: { id: other.id } }),
    other.attempt('removeCoordinator', { params: { id: coordinator.id } }),
  ]);
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
  expect(await anonymous.call('getCompany')).toMatchObject({ ready: true });
});
