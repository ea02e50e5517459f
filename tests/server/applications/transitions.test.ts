import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '#lib/time/vietnam-time';
import { addApplication, answers, move, transitions } from '#tests/support/applications';
import { DISTRICT_1, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

test('no sequence of transitions skips a step, goes back, or makes a nurse without a kit', async () => {
  const office = await company();
  const order = ['submitted', 'interview_scheduled', 'interviewed', 'trained', 'contracted'];
  const forward = order.slice(1).map((status) => transitions[status]);
  const request = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...forward) },
    {
      weight: 3,
      arbitrary: fc
        .constantFrom([], undefined, ['ladder'])
        .map((kits) => ({ ...transitions.contracted, kits })),
    },
    fc.constantFrom({ status: 'submitted' }, transitions.rejected),
  );
  let hired = 0;

  const property = fc.asyncProperty(
    fc.array(request, { minLength: 15, maxLength: 30 }),
    async (requests) => {
      const { applicant, application } = await addApplication(office);
      const seen = ['submitted'];
      for (const body of requests) {
        const answer = await move(office, application, body);
        if (answer.status === 200 && answer.body.status !== seen.at(-1))
          seen.push(answer.body.status);
      }
      const climbed = seen.at(-1) === 'rejected' ? seen.slice(0, -1) : seen;
      expect(climbed).toEqual(order.slice(0, climbed.length));

      const me = await applicant.call('getMe');
      expect(me.applicationStatus).toBe(seen.at(-1));
      expect(me.role).toBe(seen.includes('contracted') ? 'nurse' : 'applicant');
      if (me.role !== 'nurse') return;
      hired++;
      expect((await applicant.call('getProfile')).kits).toEqual(['bathing']);
    },
  );
  await fc.assert(property, { numRuns: 25 });
  expect(hired).toBeGreaterThan(0);
});

test('moving an interview keeps the status, and she hears of each time', async () => {
  const office = await company();
  const { applicant, application } = await addApplication(office, {
    status: 'interview_scheduled',
  });
  const moved = {
    status: 'interview_scheduled',
    interviewMode: 'office',
    interviewAt: at('2027-01-09 14:00'),
  };
  expect((await move(office, application, moved)).body.errors).toEqual([
    { field: 'interviewLocation', code: 'required' },
  ]);

  await move(office, application, { ...moved, interviewLocation: '7 Kỳ Đồng' });
  expect(await applicant.call('getMyApplication')).toMatchObject({
    ...moved,
    interviewLocation: '7 Kỳ Đồng',
  });
  const news = { kind: 'application_step', userId: applicant.id, status: 'interview_scheduled' };
  expect((await office.notices()).filter(({ kind }) => kind === news.kind)).toEqual([news, news]);
});

test('a contract needs a kit, and makes her a nurse on the token that she has', async () => {
  const office = await company();
  const { applicant, application } = await addApplication(office, { status: 'trained' });
  const bare = await move(office, application, { ...transitions.contracted, kits: [] });
  expect(bare.body.errors).toEqual([{ field: 'kits', code: 'kit_required' }]);

  const twice = await Promise.all(
    [1, 2].map(() => move(office, application, transitions.contracted)),
  );
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await applicant.call('getProfile')).toMatchObject({
    fullName: answers.fullName,
    districts: [answers.district],
    skills: answers.skills,
    availableDays: [0, 1, 2, 3, 4, 5, 6],
    contractDate: '2027-01-05',
    kits: ['bathing'],
    active: true,
    confirmed: false,
  });
});

test('rejecting needs a reason, and ends a contracted nurse’s access at once', async () => {
  const office = await company();
  const { applicant: nurse, application } = await addApplication(office, { status: 'contracted' });
  await office.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const blank = await move(office, application, { status: 'rejected', rejectReason: ' ' });
  expect(blank.body.errors).toEqual([{ field: 'rejectReason', code: 'required' }]);

  await move(office, application, transitions.rejected);
  expect((await nurse.attempt('listCustomers')).body.code).toBe('inactive');
  expect((await nurse.call('getMyApplication')).rejectReason).toBe(
    transitions.rejected.rejectReason,
  );
});

test('rejected after her contract, she can apply again, and a new contract brings her back', async () => {
  const office = await company();
  const { applicant: nurse, application } = await addApplication(office, { status: 'contracted' });
  const body = { ...answers, degreeImageUrl: application.degreeImageUrl, district: DISTRICT_1 };
  expect((await nurse.attempt('submitApplication', { body })).status).toBe(403);
  await move(office, application, transitions.rejected);

  const second = await nurse.call('submitApplication', { body });
  await nurse.call('updateMyApplication', { body: { experienceYears: 3 } });
  expect(await nurse.call('getMe')).toMatchObject({
    active: false,
    applicationStatus: 'submitted',
  });
  expect((await nurse.attempt('listCustomers')).body.code).toBe('inactive');

  for (const step of ['interview_scheduled', 'interviewed', 'trained', 'contracted'])
    expect((await move(office, second, transitions[step])).status).toBe(200);
  expect(await nurse.call('getProfile')).toMatchObject({ active: true, districts: [DISTRICT_1] });
});

test('a decision on answers that she has changed since is refused', async () => {
  const office = await company();
  const { applicant, application } = await addApplication(office);
  await applicant.call('updateMyApplication', { body: { experienceYears: 5 } });
  const answer = await move(office, application, {
    ...transitions.rejected,
    version: application.version,
  });
  expect(answer.body.code).toBe('stale');
});

test('the office counts, searches and lists applications in the order to attend to them', async () => {
  const office = await company();
  const add = async (fields) => {
    office.clock.advance(MINUTE);
    return (await addApplication(office, fields)).application;
  };
  await add({ fullName: 'Lê An' });
  await add({ fullName: 'Võ Bình', phone: '0987001122' });
  await add({ fullName: 'Hồ Chi', status: 'interview_scheduled' });
  const sooner = { ...transitions.interview_scheduled, interviewAt: at('2027-01-06 09:00') };
  await move(office, await add({ fullName: 'Đỗ Dung' }), sooner);
  const list = (query) => office.coordinator.call('listApplications', { query });
  const names = async (query) => (await list(query)).items.map(({ fullName }) => fullName);

  expect(await names({ status: 'submitted' })).toEqual(['Lê An', 'Võ Bình']);
  const { nextCursor: cursor } = await list({ status: 'interview_scheduled', limit: 1 });
  expect(await names({ status: 'interview_scheduled', cursor })).toEqual(['Hồ Chi']);
  expect(await names({ q: 'DUNG do' })).toEqual(['Đỗ Dung']);
  expect(await names({ q: '1122' })).toEqual(['Võ Bình']);
  expect(await office.coordinator.call('countApplications')).toMatchObject({
    submitted: 2,
    interview_scheduled: 2,
    trained: 0,
  });
});
