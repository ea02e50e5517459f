import { describe, expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { hashPassword } from '#services/server/accounts/passwords';
import { eraseRejectedApplications } from '#services/server/privacy/retention';
import { DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { uploadPhoto } from '#tests/support/photos';
import { companyOnDisk } from './company-on-disk';

const PHONE = '0987654321';
const PASSWORD = 'a long password';

async function applicantOf({ anonymous, withToken }) {
  const { token, id } = await anonymous.call('register', {
    body: { phone: PHONE, password: PASSWORD, consent: true },
  });
  const applicant = { id, ...withToken(token) };
  const application = await applicant.call('submitApplication', {
    body: {
      fullName: 'Tôn Nữ Quỳnh Giao',
      dob: '1995-03-08',
      phone: PHONE,
      district: DISTRICT_3,
      qualification: 'midwifery',
      degreeImageUrl: await uploadPhoto(applicant),
      experienceYears: 3,
      skills: ['newborn_bath'],
      statement: 'Từng làm ở Từ Dũ',
      honestyConfirmed: true,
    },
  });
  return { ...applicant, application };
}
const applicantWords = ['Quỳnh Giao', 'quynh giao', PHONE, 'Từ Dũ', '1995-03-08'];
const deleteAccount = ({ anonymous }, password = PASSWORD) =>
  anonymous.attempt('deleteAccount', { body: { phone: PHONE, password } });
const move = ({ coordinator }, { application }, body) =>
  coordinator.call('moveApplication', { params: application, body });

describe('an account', () => {
  test('an applicant’s goes at once, with her password, and frees her number', async () => {
    const world = await companyOnDisk();
    const applicant = await applicantOf(world);
    expect((await deleteAccount(world, 'not her password')).status).toBe(401);
    expect(await world.tracesOf(applicantWords)).toEqual(applicantWords);

    expect((await deleteAccount(world)).body).toEqual({ status: 'deleted' });
    expect([await world.tracesOf(applicantWords), world.photoCount()]).toEqual([[], 0]);
    expect((await applicant.attempt('getMe')).status).toBe(401);
    expect((await applicantOf(world)).id).not.toBe(applicant.id);
  });

  test('a nurse’s goes after her handover, and the families keep her visits', async () => {
    const world = await companyOnDisk();
    const { coordinator, addCustomer, doSession } = world;
    const nurse = await applicantOf(world);
    await move(world, nurse, {
      status: 'interview_scheduled',
      interviewMode: 'office',
      interviewAt: newSession('08:00').startAt,
      interviewLocation: 'Văn phòng',
    });
    for (const status of ['interviewed', 'trained']) await move(world, nurse, { status });
    await move(world, nurse, {
      status: 'contracted',
      contractDate: '2027-01-05',
      kits: ['bathing'],
    });
    await nurse.call('updateProfile', {
      body: { photoUrl: await uploadPhoto(nurse), phone: '0911111111' },
    });
    const { sessions } = await addCustomer({
      nurse,
      sessions: [newSession('09:00'), newSession('11:00')],
    });
    await doSession(nurse, sessions[0], {
      motherNotes: 'Mẹ ổn',
      photoUrl: await uploadPhoto(nurse),
    });
    const erase = () => coordinator.attempt('eraseNurse', { params: nurse });

    expect((await deleteAccount(world)).body).toEqual({ status: 'requested' });
    expect((await coordinator.call('listAttention')).items.map(({ kind }) => kind)).toContain(
      'deletion_request',
    );
    await coordinator.call('deactivateNurse', { params: nurse });
    expect((await erase()).body.code).toBe('wrong_status');
    await coordinator.call('cancelSession', { params: sessions[1] });

    expect((await erase()).status).toBe(204);
    expect([await world.tracesOf([...applicantWords, '0911111111']), world.photoCount()]).toEqual([
      [],
      1,
    ]);
    expect(await coordinator.call('getSession', { params: sessions[0] })).toMatchObject({
      status: 'completed',
      nurseId: nurse.id,
      motherNotes: 'Mẹ ổn',
    });
    expect(
      (await coordinator.attempt('reactivateNurse', { params: nurse })).status,
    ).toBeGreaterThanOrEqual(400);
  });

  test('the last coordinator’s cannot go', async () => {
    const world = await company();
    await world.db
      .updateTable('users')
      .set({ phone: PHONE, passwordHash: await hashPassword(PASSWORD) })
      .execute();

    expect((await deleteAccount(world)).body.code).toBe('last_coordinator');
    const { id } = await world.addCoordinator();
    await world.db.updateTable('users').set({ passwordHash: 'set' }).where('id', '=', id).execute();
    expect((await deleteAccount(world)).body).toEqual({ status: 'deleted' });
  });
});

test('a rejected application is erased after 90 days, and not before', async () => {
  const world = await companyOnDisk();
  await move(world, await applicantOf(world), {
    status: 'rejected',
    rejectReason: 'Chưa đủ kinh nghiệm',
  });

  world.clock.advance(90 * DAY - 1);
  await eraseRejectedApplications.run(world.services);
  expect(await world.tracesOf(applicantWords)).toEqual(applicantWords);
  world.clock.advance(1);
  await eraseRejectedApplications.run(world.services);
  // Her account stays, so that she can apply again.
  expect([await world.tracesOf(applicantWords), world.photoCount()]).toEqual([[PHONE], 0]);
});
