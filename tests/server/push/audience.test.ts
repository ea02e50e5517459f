import { describe, expect, test } from 'vitest';
import { addApplication, move, transitions } from '#tests/support/applications';
import { DISTRICT_1, newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { pushingCompany, tokensOf } from './pushing-company';

const tenDays = Array.from({ length: 10 }, (_, day) => newSession(`2027-01-${10 + day} 09:00`));
const shown = ({ token, notification, data }) => [
  token,
  notification.title,
  notification.body,
  data.link,
];

describe('who hears of what', () => {
  test('an offer reaches each device of each matching nurse in her language, and names no family', async () => {
    const { addNurseWithPhone, addCustomer, withPhone, as, flush } = await pushingCompany();
    const lan = await addNurseWithPhone('lan-phone');
    await withPhone(await as(lan.id), 'lan-tablet');
    await (await addNurseWithPhone('mai')).call('setLanguage', { body: { language: 'en' } });
    await addNurseWithPhone('elsewhere', { districts: [DISTRICT_1] });
    const secrets = {
      motherName: 'Đặng Thị Huệ',
      phone: '0912345678',
      address: '7 Kỳ Đồng',
      notes: 'Mã cửa 482113',
    };
    await addCustomer({ ...secrets, sessions: tenDays, publish: true });

    const messages = await flush();
    const vietnamese = [
      'Khách mới: Tắm bé tại nhà',
      'Quận 3 · 10 ca, từ CN 10/01 · 09:00',
      '/nurse/offers',
    ];
    expect(messages.map(shown)).toEqual([
      ['lan-phone', ...vietnamese],
      ['lan-tablet', ...vietnamese],
      [
        'mai',
        'New customer: Newborn bathing at home',
        expect.stringMatching(/^District 3 · 10 sessions/),
        '/nurse/offers',
      ],
    ]);
    expect(messages[0].android).toMatchObject({
      priority: 'high',
      ttl: '21600s',
      notification: { channel_id: 'offers' },
    });
    for (const secret of Object.values(secrets))
      expect(JSON.stringify(messages)).not.toContain(secret);
    expect(await flush()).toEqual([]);
  });

  test('a laptop in English leaves the pushes to the same nurse’s phone in Vietnamese', async () => {
    const { addNurseWithPhone, addCustomer, withPhone, as, flush } = await pushingCompany();
    const laptop = await as((await addNurseWithPhone('phone')).id);
    await withPhone(laptop, 'laptop');
    await laptop.call('setLanguage', { body: { language: 'en' } });
    await addCustomer({ sessions: tenDays, publish: true });
    expect((await flush()).map((message) => shown(message).slice(0, 2))).toEqual([
      ['laptop', 'New customer: Newborn bathing at home'],
      ['phone', 'Khách mới: Tắm bé tại nhà'],
    ]);
  });

  test('an offer that has been taken by then is not announced', async () => {
    const { addNurse, addNurseWithPhone, addCustomer, flush } = await pushingCompany();
    await addNurseWithPhone('slow');
    const { offer } = await addCustomer({ sessions: tenDays, publish: true });
    await (await addNurse()).call('claimOffer', { params: offer });
    expect(await flush()).toEqual([]);
  });

  test('a nurse hears once of a package, and of each visit moved, cancelled or given away', async () => {
    const { coordinator, addNurseWithPhone, addCustomer, flush } = await pushingCompany();
    const [nurse, colleague] = [await addNurseWithPhone('lan'), await addNurseWithPhone('mai')];
    const { sessions } = await addCustomer({ nurse, sessions: tenDays });
    const [first, second, third] = sessions.map(({ id }) => ({ id }));
    const news = async () => (await flush()).map(shown);

    expect(await news()).toEqual([
      [
        'lan',
        'Bạn được giao 10 ca',
        'Ca sớm nhất: Chủ Nhật 10/01 · 09:00',
        `/nurse/sessions/${first.id}`,
      ],
    ]);
    await coordinator.call('moveSession', {
      params: first,
      body: { startAt: at('2027-01-09 14:00') },
    });
    expect(await news()).toEqual([
      ['lan', '1 ca của bạn đã dời lịch', 'Thứ Bảy 09/01 · 14:00', `/nurse/sessions/${first.id}`],
    ]);
    await coordinator.call('cancelSession', { params: second });
    expect((await news())[0][1]).toBe('1 ca của bạn đã bị hủy');
    await coordinator.call('assignSession', { params: third, body: { nurseId: colleague.id } });
    expect((await news()).map(([token, , , link]) => [token, link])).toEqual([
      ['lan', '/nurse/schedule'],
      ['mai', `/nurse/sessions/${third.id}`],
    ]);
  });

  test('coordinators hear of a new application, and the applicant of each step', async () => {
    const office = await pushingCompany();
    await office.withPhone(office.coordinator, 'office');
    const { applicant, application } = await addApplication(office);
    await office.withPhone(applicant, 'hue');
    expect(await office.flush()).toMatchObject([
      { token: 'office', data: { link: `/coordinator/applications/${application.id}` } },
    ]);

    const bodies = new Set();
    for (const step of Object.values(transitions)) {
      await move(office, application, step);
      const messages = await office.flush();
      expect(tokensOf(messages)).toEqual(['hue']);
      bodies.add(messages[0].notification.body);
    }
    expect(bodies.size).toBe(5);
  });

  test('a fever reaches the coordinators ahead of offers that were queued before it', async () => {
    const {
      coordinator,
      withPhone,
      addNurse,
      addNurseWithPhone,
      addCustomer,
      doSession,
      flush,
      fcm,
    } = await pushingCompany();
    await withPhone(coordinator, 'office');
    for (let index = 0; index < 30; index++) await addNurseWithPhone(`nurse-${index}`);
    for (let index = 0; index < 2; index++) await addCustomer({ sessions: tenDays, publish: true });
    const nurse = await addNurse();
    await doSession(
      nurse,
      (await addCustomer({ nurse, sessions: [newSession('09:00')] })).sessions[0],
      {
        babyTempC: 38.5,
      },
    );

    const arrivals = [];
    fcm.onMessage = ({ token }) => void arrivals.push(token);
    const messages = await flush();
    expect(messages.at(-1).notification.title).toBe('Cảnh báo khẩn');
    expect(
      messages.filter(({ apns }) => apns.payload.aps['interruption-level'] === 'time-sensitive'),
    ).toEqual([messages.at(-1)]);
    expect(arrivals).toHaveLength(61);
    expect(arrivals.slice(0, 50)).toContain('office');
  });
});

describe('whose a device is', () => {
  test('it belongs to whoever signed in last, and what waited for the one before is dropped', async () => {
    const { addNurseWithPhone, addCustomer, flush, fcm, clock } = await pushingCompany();
    const before = await addNurseWithPhone('shared-phone');
    await addCustomer({ nurse: before, sessions: [newSession('2027-01-10 09:00')] });
    fcm.onMessage = () => 'INTERNAL';
    await flush();

    fcm.onMessage = () => undefined;
    const after = await addNurseWithPhone('shared-phone');
    await addCustomer({ nurse: before, sessions: [newSession('2027-01-11 09:00')] });
    const { sessions } = await addCustomer({
      nurse: after,
      sessions: [newSession('2027-01-12 09:00')],
    });
    clock.set(at('08:00'));
    expect(await flush()).toMatchObject([{ data: { link: `/nurse/sessions/${sessions[0].id}` } }]);
  });

  test('signing out, giving a new token or giving none ends the old token’s pushes', async () => {
    const { addNurseWithPhone, addCustomer, withPhone, flush } = await pushingCompany();
    await (await addNurseWithPhone('signed-out')).call('signOut');
    await withPhone(await addNurseWithPhone('old'), 'renewed');
    await withPhone(await addNurseWithPhone('withdrawn'), null);
    await addCustomer({ sessions: tenDays, publish: true });
    expect(tokensOf(await flush())).toEqual(['renewed']);
  });
});
