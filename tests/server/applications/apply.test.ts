import { describe, expect, test } from 'vitest';
import { addApplication, answers, move, transitions } from '#tests/support/applications';
import { company } from '#tests/support/fixture';
import { fetchPhoto, uploadPhoto } from '#tests/support/photos';
import { at } from '#tests/support/server';

async function readyToApply(options?) {
  const office = await company(options);
  const applicant = await office.addApplicant();
  const degreeImageUrl = await uploadPhoto(applicant);
  const submit = (fields = {}, key?) =>
    applicant.attempt('submitApplication', {
      body: { ...answers, degreeImageUrl, ...fields },
      key,
    });
  return { ...office, applicant, submit };
}

describe('applying', () => {
  test('an application is submitted, and the office hears of it and can see the degree', async () => {
    const { applicant, coordinator, addApplicant, submit, notices } = await readyToApply();
    expect((await applicant.attempt('getMyApplication')).status).toBe(404);

    const { status, body } = await submit({ phone: '+84 91 234 5678', status: 'contracted' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...answers, userId: applicant.id, status: 'submitted' });
    expect(await applicant.call('getMyApplication')).toEqual(body);
    expect(await applicant.call('getMe')).toMatchObject({
      applicationStatus: 'submitted',
      phone: applicant.phone,
    });
    expect(await notices()).toEqual([{ kind: 'new_application', applicationId: body.id }]);
    expect((await fetchPhoto(coordinator, body.degreeImageUrl)).status).toBe(200);
    expect((await fetchPhoto(await addApplicant(), body.degreeImageUrl)).status).toBe(404);
  });

  test('each broken rule is named with its field, and no application is made', async () => {
    const { applicant, addApplicant, submit } = await readyToApply();
    const cases = [
      ['experienceYears', 0.5, 'experience'],
      ['dob', '2009-01-06', 'under_age'],
      ['dob', '1996-02-30', 'invalid'],
      ['phone', '0283822123', 'mobile_phone'],
      ['honestyConfirmed', false, 'honesty'],
      ['degreeImageUrl', undefined, 'required'],
      ['degreeImageUrl', await uploadPhoto(await addApplicant()), 'photo_not_yours'],
      ['skills', [], 'required'],
      ['statement', 'a'.repeat(1001), 'too_long'],
      ['district', '001', 'district_not_served'],
    ];
    for (const [field, value, code] of cases)
      expect((await submit({ [field]: value })).body.errors).toEqual([{ field, code }]);
    expect((await applicant.attempt('getMyApplication')).status).toBe(404);
  });

  test('she is 18 from midnight in Vietnam on her birthday', async () => {
    const { submit, clock } = await readyToApply({ now: at('2027-01-05 23:50') });
    expect((await submit({ dob: '2009-01-06' })).status).toBe(422);
    clock.set(at('2027-01-06 00:10'));
    expect((await submit({ dob: '2009-01-06' })).status).toBe(201);
  });

  test('however often she taps, one application is made', async () => {
    const { coordinator, submit } = await readyToApply();
    const repeats = await Promise.all([submit({}, 'tap'), submit({}, 'tap'), submit({}, 'tap')]);
    expect(repeats.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await submit({}, 'other')).body.code).toBe('duplicate');
    expect((await coordinator.call('listApplications')).items).toHaveLength(1);
  });

  test('after a rejection she applies again with the same degree photo, and both keep one', async () => {
    const office = await company();
    const { applicant, application } = await addApplication(office, { status: 'rejected' });
    const { degreeImageUrl } = application;
    const again = await applicant.call('submitApplication', {
      body: { ...answers, degreeImageUrl },
    });

    expect(await applicant.call('getMyApplication')).toMatchObject({
      id: again.id,
      rejectReason: null,
    });
    expect(again.degreeImageUrl).not.toBe(degreeImageUrl);
    const photos = [degreeImageUrl, again.degreeImageUrl].map((url) =>
      fetchPhoto(office.coordinator, url),
    );
    const [first, second] = await Promise.all(photos);
    expect([second.status, second.body]).toEqual([200, first.body]);
    const { others } = await office.coordinator.call('getApplication', { params: again });
    expect(others).toMatchObject([{ id: application.id, rejectReason: application.rejectReason }]);
  });
});

describe('editing', () => {
  test('while it is submitted she changes some answers and keeps the rest', async () => {
    const office = await company();
    const { applicant, application } = await addApplication(office);
    const body = { fullName: 'Đặng Mai', degreeImageUrl: await uploadPhoto(applicant) };

    expect(await applicant.call('updateMyApplication', { body })).toEqual({
      ...application,
      ...body,
      version: 2,
    });
    expect(
      (await office.coordinator.call('listApplications', { query: { q: 'mai' } })).items,
    ).toHaveLength(1);
    expect((await fetchPhoto(office.coordinator, application.degreeImageUrl)).status).toBe(404);
  });

  test('an edit is held to the same rules, and refused over a later one', async () => {
    const { applicant } = await addApplication(await company());
    const edit = async (body) => (await applicant.attempt('updateMyApplication', { body })).body;
    expect((await edit({ experienceYears: 0 })).errors[0].code).toBe('experience');
    expect((await edit({ dob: '2015-01-01' })).errors[0].code).toBe('under_age');
    expect((await edit({ statement: 'Từ điện thoại', version: 1 })).version).toBe(2);
    expect((await edit({ statement: 'Từ máy tính', version: 1 })).code).toBe('stale');
  });

  test('once her interview is set, her save is refused and changes nothing', async () => {
    const office = await company();
    const { applicant, application } = await addApplication(office);
    await move(office, application, transitions.interview_scheduled);

    const body = { statement: 'Bổ sung', version: application.version };
    expect((await applicant.attempt('updateMyApplication', { body })).body.code).toBe(
      'wrong_status',
    );
    expect((await applicant.call('getMyApplication')).statement).toBe(answers.statement);
  });
});
