import { expect, test } from 'vitest';
import { addApplication, transitions } from '#tests/support/applications';
import { CU_CHI, DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { threeSessions } from '../requests/support';

test('a licence is warned of 60 days ahead, until it is renewed or its nurse has left', async () => {
  const { office, today, lan, mai } = await threeSessions();
  await office('updateNurse', lan, {
    licenceNumber: '012345/HCM-CCHN',
    licenceExpiresOn: '2027-03-06',
  });
  await office('updateNurse', mai, { licenceExpiresOn: '2027-03-07' });
  await lan.call('updateProfile', {
    body: { availableDays: [1, 2, 3, 4], licenceExpiresOn: '2035-01-01' },
  });
  expect(await today('licence_expiring')).toMatchObject([
    { nurse: { id: lan.id }, expiresOn: '2027-03-06' },
  ]);

  await office('updateNurse', lan, { licenceExpiresOn: '2032-03-06' });
  await office('updateNurse', mai, { licenceExpiresOn: '2026-12-31' });
  expect(await today('licence_expiring')).toMatchObject([{ nurse: { id: mai.id } }]);
  await office('deactivateNurse', mai);
  expect(await today('licence_expiring')).toEqual([]);
});

test('a skill that she adds shows with the work she has taken on it, until the office has looked', async () => {
  const { office, today, mai, addCustomer } = await threeSessions();
  const choose = (...skills) => mai.call('updateProfile', { body: { skills } });
  await choose('newborn_bath', 'cancer_care');
  const sessions = [newSession('14:00', { service: 'cancer_care' })];
  const { offer } = await addCustomer({ service: 'cancer_care', sessions, publish: true });
  await mai.call('claimOffer', { params: offer });
  expect(await today('skills_added')).toMatchObject([
    { skills: ['cancer_care'], kits: ['bathing'], visits: 1 },
  ]);

  await choose('newborn_bath', 'cancer_care', 'duct_clearing');
  await office('acceptSkills', mai, { skills: ['cancer_care'] });
  expect(await today('skills_added')).toMatchObject([{ skills: ['duct_clearing'], visits: 0 }]);
  await office('updateNurse', mai, { skills: ['newborn_bath', 'elderly_care'] });
  expect(await today('skills_added')).toEqual([]);
});

test('the roster is filtered by skill and district together', async () => {
  const { addNurse, coordinator } = await threeSessions();
  const wanted = await addNurse({ skills: ['duct_clearing'], districts: [DISTRICT_3, DISTRICT_1] });
  await addNurse({ skills: ['duct_clearing'] });
  await addNurse({ districts: [DISTRICT_1] });

  const { items } = await coordinator.call('listNurses', {
    query: { skill: 'duct_clearing', district: DISTRICT_1 },
  });
  expect(items.map(({ userId }) => userId)).toEqual([wanted.id]);
});

test('training is set and moved on the tracker, and the nurse keeps a link to her application', async () => {
  const scene = await threeSessions();
  const { applicant, application } = await addApplication(scene);
  const { coordinator, office, lan } = scene;
  const step = (body) => coordinator.attempt('moveApplication', { params: application, body });
  const training = {
    status: 'interviewed',
    trainingAt: at('2027-01-11 08:00'),
    trainingLocation: 'Văn phòng',
  };
  expect((await step(training)).status).toBe(409);
  await step(transitions.interview_scheduled);
  await step({ status: 'interviewed' });

  expect((await step({ ...training, trainingLocation: '' })).status).toBe(422);
  await step(training);
  await step({ ...training, trainingAt: at('2027-01-12 08:00') });
  expect(await applicant.call('getMyApplication')).toMatchObject({
    ...training,
    trainingAt: at('2027-01-12 08:00'),
  });

  await step({ status: 'trained' });
  await step(transitions.contracted);
  expect((await office('getNurse', applicant)).applicationId).toBe(application.id);
  expect((await office('getNurse', lan)).applicationId).toBeNull();
});

test('once districts are picked no other is taken, and records elsewhere can still be edited', async () => {
  const { coordinator, addCustomer, office } = await threeSessions();
  const farAway = await addCustomer({ district: CU_CHI });
  await coordinator.call('updateCompany', {
    body: { provinces: ['79', '01'], districts: [DISTRICT_3] },
  });

  await expect(addCustomer({ district: DISTRICT_1 })).rejects.toThrow('district_not_served');
  expect((await addCustomer({ district: '001' })).district).toBe('001');
  expect((await office('updateCustomer', farAway, { notes: 'Gọi trước' })).district).toBe(CU_CHI);
  const file = new File(
    [
      'Họ và tên,Số điện thoại,Khu vực,Kỹ năng,Ngày ký hợp đồng,Dụng cụ\nLê Thị Hoa,0912345678,Quận 1,Tắm bé,01/06/2026,Tắm bé',
    ],
    'nurses.csv',
  );
  expect((await coordinator.call('importNurses', { file })).problems).toMatchObject([
    { code: 'district_not_served' },
  ]);
});
