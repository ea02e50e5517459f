import { expect, test } from 'vitest';
import { CU_CHI, newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { companyWithCustomer, update } from './customer';

/** Only what stands against each visit. */
const findings = (checks) =>
  checks.map((check) => Object.fromEntries(Object.entries(check).filter(([, value]) => value)));

test('a preview warns of each new visit’s troubles, in order, and saves nothing', async () => {
  const world = await companyWithCustomer([newSession('2027-01-13 09:00')]);
  const { coordinator, sessions, preview, apply, sessionsNow } = world;
  const nurse = await world.addNurse({ availableDays: [1, 2, 3, 4, 5, 6] });
  await world.addCustomer({ district: CU_CHI, sessions: [newSession('2027-01-07 07:50')], nurse });
  const closure = { name: 'Nghỉ lễ', firstDay: '2027-01-12', lastDay: '2027-01-12' };
  await coordinator.call('addClosure', { body: closure });
  const wanted = [
    newSession('2027-01-06 09:00'),
    newSession('2027-01-07 09:00'),
    newSession('2027-01-10 09:00'),
    newSession('2027-01-12 09:00'),
    newSession('2027-01-13 09:30'),
    newSession('2027-01-14 09:00', { service: 'duct_clearing' }),
    newSession('06:00'),
  ].map((session) => ({ kind: 'add', ...session, nurseId: nurse.id }));

  expect(findings(await preview({ visits: wanted }))).toEqual([
    {},
    { tightRide: { gapMin: 10, rideMin: expect.any(Number) } },
    { dayOff: 'not_available' },
    { closure: 'Nghỉ lễ' },
    { familyBusy: true },
    { outsideSkills: true },
    { past: true },
  ]);
  expect(await sessionsNow()).toEqual(sessions);
  expect((await apply({ visits: wanted })).status).toBe(200);
});

test('two new visits at one time clash with each other, under the family’s own name', async () => {
  const { nurse, customer, preview } = await companyWithCustomer([]);
  const sessions = [newSession('09:00'), newSession('09:30')].map((session) => ({
    kind: 'add',
    ...session,
    nurseId: nurse.id,
  }));

  expect((await preview({ visits: sessions })).map((check) => check.clash)).toEqual([
    null,
    { customerName: customer.motherName, startAt: at('09:00'), endAt: at('10:00') },
  ]);
});

test('a nurse from another district is a warning, and an unknown one a refusal', async () => {
  const { coordinator, customer, sessions, preview, addNurse } = await companyWithCustomer([
    newSession('09:00'),
  ]);
  const far = await addNurse({ districts: [CU_CHI] });
  const giving = (nurseId) => ({ visits: [update(sessions[0], { nurseId })] });

  expect(findings(await preview(giving(far.id)))).toEqual([{ outsideDistricts: true }]);
  const { body } = await coordinator.attempt('previewChange', {
    params: customer,
    body: giving(coordinator.id),
  });
  expect(body.errors).toEqual([{ field: 'nurseId', code: 'unknown_nurse' }]);
});

test('an overdue reassignment, a bath before the birth, a wrong year and a night into a closure warn', async () => {
  const world = await companyWithCustomer([newSession('05:00')]);
  const { coordinator, customer, sessions, preview } = world;
  const mai = await world.addNurse();
  expect(findings(await preview({ visits: [update(sessions[0], { nurseId: mai.id })] }))).toEqual([
    { past: true },
  ]);

  await coordinator.call('updateCustomer', {
    params: customer,
    body: { babyBirthDate: '2027-01-20' },
  });
  await coordinator.call('addClosure', {
    body: { name: 'Tết', firstDay: '2027-02-05', lastDay: '2027-02-10' },
  });
  const wanted = [
    newSession('2027-01-19 09:00'),
    newSession('2027-01-20 09:00'),
    newSession('2027-02-04 19:00', { durationMin: 720 }),
    newSession('2028-01-20 09:00'),
  ].map((session) => ({ kind: 'add', ...session }));
  expect(findings(await preview({ visits: wanted }))).toEqual([
    { beforeBirth: true },
    {},
    { closure: 'Tết' },
    { farAhead: true },
  ]);
});
