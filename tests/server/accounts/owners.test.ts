import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

test('a new coordinator is no owner unless asked, and a promotion counts at once', async () => {
  const { coordinator, as } = await company();
  const { id, owner } = await coordinator.call('addCoordinator', {
    body: { fullName: 'Lê Thị Mai', phone: '0987654321' },
  });
  const mai = await as(id);
  expect([owner, (await mai.call('getMe')).owner]).toEqual([false, false]);

  await coordinator.call('updateCoordinator', { params: { id }, body: { owner: true } });
  expect((await mai.call('getMe')).owner).toBe(true);
});

test('a coordinator helps a nurse to sign in, and not another coordinator', async () => {
  const { coordinator, addCoordinator, addNurse } = await company();
  const mai = await addCoordinator('Lê Thị Mai', { owner: false });
  const request = { params: { id: coordinator.id } };
  for (const name of ['issueSignInCode', 'signOutDevices', 'releaseSignInNumber'])
    expect((await mai.attempt(name, request)).status, name).toBe(403);
  const body = { phone: '0987654321' };
  expect((await mai.attempt('changeSignInNumber', { ...request, body })).status).toBe(403);

  const { id } = await addNurse();
  expect((await mai.attempt('issueSignInCode', { params: { id } })).status).toBe(201);
});

test('the last owner who can sign in stays one, however many coordinators there are', async () => {
  const { coordinator, addCoordinator } = await company();
  await addCoordinator('Lê Thị Mai', { owner: false });
  const params = { id: coordinator.id };
  const answers = [
    await coordinator.attempt('updateCoordinator', { params, body: { owner: false } }),
    await coordinator.attempt('removeCoordinator', { params }),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual(['last_coordinator', 'last_coordinator']);
});

test('a former owner cannot come back through a code that she issued', async () => {
  const { coordinator, addCoordinator, anonymous } = await company();
  const mai = await addCoordinator('Lê Thị Mai');
  const { signInCode: code } = await mai.call('issueSignInCode', {
    params: { id: coordinator.id },
  });
  await coordinator.call('updateCoordinator', { params: { id: mai.id }, body: { owner: false } });

  const body = { phone: coordinator.phone, code, password: 'mật khẩu mới' };
  expect((await anonymous.attempt('redeemCode', { body })).status).toBe(401);
});
