import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

const HOAN_KIEM = '002';

test('the roster is ordered by given name, and searched without accents or by phone', async () => {
  const { coordinator, addNurse } = await company();
  await addNurse({ fullName: 'An Thị Yến' });
  await addNurse({ fullName: 'Đặng Thị Huệ', phone: '0987654321' });
  const left = await addNurse({ fullName: 'Võ Ngọc Ánh' });
  await coordinator.call('deactivateNurse', { params: { id: left.id } });
  const names = async (query) =>
    (await coordinator.call('listNurses', { query })).items.map((nurse) => nurse.fullName);

  expect(await names({})).toEqual(['Võ Ngọc Ánh', 'Đặng Thị Huệ', 'An Thị Yến']);
  expect(await names({ active: 'false' })).toEqual(['Võ Ngọc Ánh']);
  expect(await names({ q: 'hue dang' })).toEqual(['Đặng Thị Huệ']);
  expect(await names({ q: '4321' })).toEqual(['Đặng Thị Huệ']);
});

test('adding a nurse never promotes the account that has her number', async () => {
  const { addNurse, addApplicant } = await company();
  const applicant = await addApplicant();
  await expect(addNurse({ phone: applicant.phone })).rejects.toThrow('duplicate');
  expect(await applicant.call('getMe')).toMatchObject({ role: 'applicant' });
});

test('editing her profile’s phone leaves her sign-in number, and a later save is stale', async () => {
  const { coordinator, addNurse } = await company();
  const { id, version, phone, call } = await addNurse();
  await call('updateProfile', { body: { phone: '+84 98 765 4321', version } });

  expect(await coordinator.call('getNurse', { params: { id } })).toMatchObject({
    phone: '0987654321',
  });
  expect(await call('getMe')).toMatchObject({ phone });
  const late = await coordinator.attempt('updateNurse', {
    params: { id },
    body: { availableDays: [1], version },
  });
  expect(late.body.code).toBe('stale');
});

test('a district can be chosen once its province is served', async () => {
  const { coordinator, addNurse } = await company();
  await expect(addNurse({ districts: [HOAN_KIEM] })).rejects.toThrow('district_not_served');
  await coordinator.call('updateCompany', { body: { provinces: ['79', '01'] } });
  expect(await addNurse({ districts: [HOAN_KIEM] })).toMatchObject({ districts: [HOAN_KIEM] });
});
