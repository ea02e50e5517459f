import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { fetchPhoto, jpeg, uploadPhoto } from '#tests/support/photos';
import { companyOnDisk } from './company-on-disk';

const PHONE = '0987654321';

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

  async function customerWithAPast(world) {
    const { coordinator, addNurse, addCustomer, doSession } = world;
    const nurse = await addNurse();
    const customer = await addCustomer({
      nurse,
      motherName: 'Tên Cũ',
      babyName: 'Cà Phê',
      phone: PHONE,
      address: '7 Kỳ Đồng',
      notes: 'mã cửa 4821',
      sessions: [newSession('09:00'), newSession('11:00')],
    });
    await coordinator.call('updateCustomer', {
      params: customer,
      body: { motherName: 'Tôn Nữ Huệ' },
    });
    await doSession(nurse, customer.sessions[0], {
      babyTempC: 38.6,
      motherNotes: 'vết mổ sưng',
      photoUrl: await uploadPhoto(nurse),
    });
    const [alert] = (await coordinator.call('listAlerts', { params: customer })).items;
    await coordinator.call('acknowledgeAlert', { params: alert, body: { note: 'đã gọi mẹ' } });
    await nurse.call('holdReport', {
      params: customer.sessions[0],
      body: { motherNotes: 'ghi muộn', photoUrl: await uploadPhoto(nurse) },
    });
    const held = await world.db.selectFrom('heldReports').select('id').executeTakeFirst();
    async function close() {
      await nurse.call('missSession', {
        params: customer.sessions[1],
        body: { missedReason: 'đi viện' },
      });
      await coordinator.call('declineHeldReport', { params: held, body: { reason: 'ghi muộn' } });
    }
    return { nurse, customer, close };
  }

  test('gets a copy of its records and photos', async () => {
    const world = await companyOnDisk();
    const { customer, close } = await customerWithAPast(world);
    await close();

    const files = unzipSync(await world.coordinator.call('exportFamily', { params: customer }));
    const records = Buffer.from(files['family.json']).toString();
    expect(words.filter((word) => !records.includes(word))).toEqual(['ton nu hue']);
    expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toHaveLength(2);
  });

  test('is erased from every table, photo, log and phone once its visits are closed, and its counts stay', async () => {
    const world = await companyOnDisk();
    const { nurse, customer, close } = await customerWithAPast(world);
    const erase = () => world.coordinator.attempt('eraseFamily', { params: customer });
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
    const { nurse, customer, close } = await customerWithAPast(world);
    const [params] = customer.sessions;
    const uploadForSession = async () =>
      nurse.call('uploadPhoto', { file: await jpeg(), query: { sessionId: params.id } });
    const sendLate = async (name) =>
      nurse.attempt(name, { params, body: { photoUrl: await uploadPhoto(nurse) } });
    await close();
    await uploadForSession();
    expect((await sendLate('attachHeldPhoto')).body.code).toBe('duplicate');
    expect((await sendLate('attachSessionPhoto')).body.code).toBe('duplicate');
    const unrelated = await uploadPhoto(nurse);

    await world.coordinator.call('eraseFamily', { params: customer });
    expect(world.photoCount()).toBe(1);
    await uploadForSession();
    for (const name of ['attachSessionPhoto', 'attachHeldPhoto', 'holdReport'])
      await sendLate(name);
    expect(world.photoCount()).toBe(1);
    expect((await fetchPhoto(nurse, unrelated)).status).toBe(200);
  });

  test('takes with it a report on a visit that a restore lost, also from her phone', async () => {
    const world = await companyOnDisk();
    const { coordinator, db } = world;
    const [nurse, customer] = [await world.addNurse(), await world.addCustomer()];
    const lost = { id: randomUUID() };
    await nurse.call('holdReport', {
      params: lost,
      body: {
        customerId: customer.id,
        motherNotes: 'ghi muộn',
        photoUrl: await uploadPhoto(nurse),
      },
    });
    const held = await db.selectFrom('heldReports').select('id').executeTakeFirst();
    await coordinator.call('declineHeldReport', { params: held, body: { reason: 'đã gọi mẹ' } });

    await coordinator.call('eraseFamily', { params: customer });
    expect([await world.tracesOf(words), world.photoCount()]).toEqual([[], 0]);
    expect((await nurse.call('getAgenda')).erasedSessionIds).toEqual([lost.id]);
  });
});
