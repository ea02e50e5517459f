import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { hashPassword } from '#services/server/people/accounts/passwords';
import { connect, databaseLocationOf } from '#services/server/database/database';
import { eraseRejectedApplications } from '#services/server/operations/privacy/retention';
import { DISTRICT_3, visit } from '#tests/support/company';
import { contentsOf } from '#tests/support/processes/contents';
import { company, databaseEnv } from '#tests/support/fixture';
import { fetchPhoto, jpeg, uploadPhoto } from '#tests/support/photos';
import { scratchFolder } from '#tests/support/processes/running-company';

const PHONE = '0987654321';
const PASSWORD = 'a long password';

/** A company on real files, so that the bytes on disk can be searched too. */
async function companyOnDisk() {
  const env = { DATA_DIR: scratchFolder(), ...(await databaseEnv()) };
  const world = await company({ env, services: { db: connect(databaseLocationOf(env)) } });
  const files = () =>
    readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
  return {
    ...world,
    photoCount: () => files().filter(({ name }) => name.endsWith('.jpg')).length,
    /** Those of the words that any table, file or log line still holds. */
    async tracesOf(words) {
      const stored = [
        JSON.stringify(await contentsOf(world.db)),
        ...world.logLines,
        ...files().map((file) => readFileSync(join(file.parentPath, file.name), 'utf8')),
      ].join();
      return words.filter((word) => stored.includes(word));
    },
  };
}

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

describe('a family', () => {
  const words = [
    'Tôn Nữ Huệ',
    'ton nu hue',
    'Tên Cũ',
    PHONE,
    'Kỳ Đồng',
    'Cà Phê',
    'mã cửa',
    'vết mổ sưng',
    'đã gọi mẹ',
    'ghi muộn',
    'đi viện',
  ];

  async function familyWithAPast(world) {
    const { coordinator, addNurse, addCustomer, doVisit } = world;
    const nurse = await addNurse();
    const family = await addCustomer({
      nurse,
      motherName: 'Tên Cũ',
      babyName: 'Cà Phê',
      phone: PHONE,
      address: '7 Kỳ Đồng',
      notes: 'mã cửa 4821',
      visits: [visit('09:00'), visit('11:00')],
    });
    await coordinator.call('updateCustomer', {
      params: family,
      body: { motherName: 'Tôn Nữ Huệ' },
    });
    await doVisit(nurse, family.sessions[0], {
      babyTempC: 38.6,
      motherNotes: 'vết mổ sưng',
      photoUrl: await uploadPhoto(nurse),
    });
    const [alert] = (await coordinator.call('listAlerts', { params: family })).items;
    await coordinator.call('acknowledgeAlert', { params: alert, body: { note: 'đã gọi mẹ' } });
    await nurse.call('holdReport', {
      params: family.sessions[0],
      body: { motherNotes: 'ghi muộn', photoUrl: await uploadPhoto(nurse) },
    });
    const held = await world.db.selectFrom('heldReports').select('id').executeTakeFirst();
    async function close() {
      await nurse.call('missSession', {
        params: family.sessions[1],
        body: { missedReason: 'đi viện' },
      });
      await coordinator.call('declineHeldReport', { params: held, body: { reason: 'ghi muộn' } });
    }
    return { nurse, family, close };
  }

  test('gets a copy of its records and photos', async () => {
    const world = await companyOnDisk();
    const { family, close } = await familyWithAPast(world);
    await close();

    const files = unzipSync(await world.coordinator.call('exportFamily', { params: family }));
    const records = Buffer.from(files['family.json']).toString();
    expect(words.filter((word) => !records.includes(word))).toEqual(['ton nu hue']);
    expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toHaveLength(2);
  });

  test('is erased from every table, photo, log and phone once its visits are closed, and its counts stay', async () => {
    const world = await companyOnDisk();
    const { nurse, family, close } = await familyWithAPast(world);
    const erase = () => world.coordinator.attempt('eraseFamily', { params: family });
    expect((await erase()).body.code).toBe('wrong_status');
    await close();
    expect(await world.tracesOf(words)).toEqual(words);
    const before = await nurse.attempt('getAgenda');

    expect((await erase()).body).toMatchObject({
      status: 'finished',
      visitsDone: 1,
      visitsTotal: 2,
      erasedAt: expect.any(String),
    });
    expect([await world.tracesOf(words), world.photoCount()]).toEqual([[], 0]);
    const after = await nurse.attempt('getAgenda', {
      headers: { 'if-none-match': before.headers.get('etag') },
    });
    expect(after.status).toBe(200);
    expect(JSON.stringify(after.body)).not.toContain(PHONE);
  });

  test('takes with it the photos that were never attached, and those that come too late', async () => {
    const world = await companyOnDisk();
    const { nurse, family, close } = await familyWithAPast(world);
    const [params] = family.sessions;
    const uploadForVisit = async () =>
      nurse.call('uploadPhoto', { file: await jpeg(), query: { sessionId: params.id } });
    const sendLate = async (name) =>
      nurse.attempt(name, { params, body: { photoUrl: await uploadPhoto(nurse) } });
    await close();
    await uploadForVisit();
    expect((await sendLate('attachHeldPhoto')).body.code).toBe('duplicate');
    const unrelated = await uploadPhoto(nurse);

    await world.coordinator.call('eraseFamily', { params: family });
    expect(world.photoCount()).toBe(1);
    await uploadForVisit();
    for (const name of ['attachHeldPhoto', 'holdReport']) await sendLate(name);
    expect(world.photoCount()).toBe(1);
    expect((await fetchPhoto(nurse, unrelated)).status).toBe(200);
  });

  test('takes with it a report on a visit that a restore lost, also from her phone', async () => {
    const world = await companyOnDisk();
    const { coordinator, db } = world;
    const [nurse, family] = [await world.addNurse(), await world.addCustomer()];
    const lost = { id: randomUUID() };
    await nurse.call('holdReport', {
      params: lost,
      body: { customerId: family.id, motherNotes: 'ghi muộn', photoUrl: await uploadPhoto(nurse) },
    });
    const held = await db.selectFrom('heldReports').select('id').executeTakeFirst();
    await coordinator.call('declineHeldReport', { params: held, body: { reason: 'đã gọi mẹ' } });

    await coordinator.call('eraseFamily', { params: family });
    expect([await world.tracesOf(words), world.photoCount()]).toEqual([[], 0]);
    expect((await nurse.call('getAgenda')).erasedSessionIds).toEqual([lost.id]);
  });
});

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
    const { coordinator, addCustomer, doVisit } = world;
    const nurse = await applicantOf(world);
    await move(world, nurse, {
      status: 'interview_scheduled',
      interviewMode: 'office',
      interviewAt: visit('08:00').startAt,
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
    const { sessions } = await addCustomer({ nurse, visits: [visit('09:00'), visit('11:00')] });
    await doVisit(nurse, sessions[0], { motherNotes: 'Mẹ ổn', photoUrl: await uploadPhoto(nurse) });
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
    await world.addCoordinator();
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
