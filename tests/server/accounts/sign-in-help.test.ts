import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

const password = 'mật khẩu mới';

test('an applicant who forgot her password is found by phone and given a code', async () => {
  const { coordinator, addApplicant, anonymous } = await company();
  const { phone, attempt } = await addApplicant();
  const { items } = await coordinator.call('findAccount', {
    query: { phone: `+84 ${phone.slice(1)}` },
  });
  expect(items).toMatchObject([{ role: 'applicant', phone, devices: 1, codeExpiresAt: null }]);
  const params = { id: items[0].id };

  const voided = await coordinator.call('issueSignInCode', { params });
  const { signInCode: code } = await coordinator.call('issueSignInCode', { params, key: 'once' });
  expect(await coordinator.call('issueSignInCode', { params, key: 'once' })).toEqual({
    signInCode: null,
  });

  expect(
    (await anonymous.attempt('redeemCode', { body: { phone, password, code: voided.signInCode } }))
      .status,
  ).toBe(401);
  await anonymous.call('redeemCode', { body: { phone, password, code } });
  expect((await attempt('getMe')).status).toBe(401);
  expect(await coordinator.call('getAccount', { params })).toMatchObject({
    hasPassword: true,
    codeExpiresAt: null,
  });
});

test('a nurse who lost her phone is signed out everywhere', async () => {
  const { coordinator, addNurse, as } = await company();
  const nurse = await addNurse();
  const tablet = await as(nurse.id);
  expect(await coordinator.call('signOutDevices', { params: { id: nurse.id } })).toMatchObject({
    devices: 0,
  });
  expect([(await nurse.attempt('getMe')).status, (await tablet.attempt('getMe')).status]).toEqual([
    401, 401,
  ]);
});

test('a coordinator who signs her own devices out stays on the one in her hand', async () => {
  const { coordinator, as } = await company();
  const lost = await as(coordinator.id);
  await coordinator.call('signOutDevices', { params: { id: coordinator.id } });
  expect([
    (await coordinator.attempt('getMe')).status,
    (await lost.attempt('getMe')).status,
  ]).toEqual([200, 401]);
});

test('a sign-in number can be changed, but not to one that is taken', async () => {
  const { coordinator, addNurse, anonymous } = await company();
  const nurse = await addNurse();
  const change = (phone) =>
    coordinator.attempt('changeSignInNumber', { params: { id: nurse.id }, body: { phone } });

  expect((await change(coordinator.phone)).body.code).toBe('duplicate');
  expect((await change('0987654321')).body.phone).toBe('0987654321');
  const body = { phone: '0987654321', code: nurse.signInCode, password };
  expect(await anonymous.call('redeemCode', { body })).toMatchObject({ id: nurse.id });
});

test('a wrongly taken number is released to its real owner', async () => {
  const { coordinator, addApplicant, addNurse } = await company();
  const squatter = await addApplicant();
  await coordinator.call('releaseSignInNumber', { params: { id: squatter.id } });

  expect((await squatter.attempt('getMe')).status).toBe(401);
  expect((await addNurse({ phone: squatter.phone })).id).not.toBe(squatter.id);
  expect(
    (await coordinator.attempt('releaseSignInNumber', { params: { id: coordinator.id } })).body
      .code,
  ).toBe('wrong_status');
});
