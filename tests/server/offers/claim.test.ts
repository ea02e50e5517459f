import { describe, expect, test } from 'vitest';
import { CU_CHI, DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const claim = (nurse, { offer }, request) =>
  nurse.attempt('claimOffer', { params: { id: offer.id }, ...request });
const offerIds = async (nurse) => (await nurse.call('listOffers')).items.map((offer) => offer.id);

describe('seeing an offer', () => {
  test('a nurse needs its district and every skill among its visits', async () => {
    const { addNurse, addCustomer } = await company();
    const sessions = [newSession('09:00'), newSession('10:00', { service: 'postpartum_care' })];
    const customer = await addCustomer({ sessions, publish: true });
    const matching = await addNurse();
    const elsewhere = await addNurse({ districts: [DISTRICT_1] });
    const bathsOnly = await addNurse({ skills: ['newborn_bath'] });

    expect(await offerIds(matching)).toEqual([customer.offer.id]);
    for (const nurse of [elsewhere, bathsOnly]) {
      expect(await offerIds(nurse)).toEqual([]);
      expect((await claim(nurse, customer)).status).toBe(404);
    }
  });

  test('neither an offer nor its push holds the family’s name, phone, address or private notes', async () => {
    const { addNurse, addCustomer, notices } = await company();
    const secrets = {
      motherName: 'Đặng Thị Huệ',
      babyName: 'Bông',
      phone: '0912345678',
      address: '7 Kỳ Đồng',
      notes: 'Mã cửa 482113',
      lat: 10.78123,
      lng: 106.68123,
    };
    const customer = await addCustomer({
      ...secrets,
      offerNote: 'Bé 5 ngày tuổi',
      sessions: [newSession('09:00')],
      publish: true,
    });
    const nurse = await addNurse();

    const shown = JSON.stringify([await nurse.call('listOffers'), customer.offer, await notices()]);
    expect(shown).toContain('Bé 5 ngày tuổi');
    for (const secret of Object.values(secrets)) expect(shown).not.toContain(String(secret));
    expect((await nurse.attempt('getCustomer', { params: { id: customer.id } })).status).toBe(404);
  });

  test('it covers only visits that have not ended, and goes when none is left', async () => {
    const { addNurse, addCustomer, clock } = await company();
    const customer = await addCustomer({
      sessions: [newSession('08:00'), newSession('10:00')],
      publish: true,
    });
    const nurse = await addNurse();

    clock.set(at('09:00'));
    expect((await nurse.call('listOffers')).items[0].sessions).toEqual([newSession('10:00')]);
    clock.set(at('11:00'));
    expect(await offerIds(nurse)).toEqual([]);
    expect((await claim(nurse, customer)).status).toBe(404);
  });
});

describe('claiming an offer', () => {
  test('of twenty nurses at once one wins, and her retry changes nothing', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const customer = await addCustomer({
      sessions: [newSession('09:00'), newSession('2027-01-06 09:00')],
      publish: true,
    });
    const nurses = [];
    for (let count = 0; count < 20; count++) nurses.push(await addNurse());

    const answers = await Promise.all(nurses.map((nurse) => claim(nurse, customer)));
    const winner = nurses[answers.findIndex(({ status }) => status === 200)];
    expect(answers.filter(({ body }) => body.code === 'taken')).toHaveLength(19);
    expect((await claim(winner, customer)).body).toMatchObject({
      status: 'claimed',
      claimedBy: winner.id,
    });

    const { items } = await coordinator.call('listSessions', {
      query: { customerId: customer.id },
    });
    expect(items.map((session) => session.nurseId)).toEqual([winner.id, winner.id]);
    expect(await winner.call('getCustomer', { params: { id: customer.id } })).toMatchObject({
      status: 'active',
      nurseId: winner.id,
      openOfferId: null,
    });
  });

  test('an overlap is refused by name, a tight ride only warns, and a cancelled visit is no obstacle', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const nurse = await addNurse({ districts: [DISTRICT_3, CU_CHI] });
    const own = await addCustomer({
      nurse,
      sessions: [newSession('2027-01-12 09:00'), newSession('2027-01-12 15:00')],
    });
    await coordinator.call('cancelSession', { params: { id: own.sessions[1].id } });
    const week = ['06', '07', '08', '09', '10', '11', '12'].map((day) =>
      newSession(`2027-01-${day} 09:30`),
    );
    const overlapping = await addCustomer({ sessions: week, publish: true });
    const acrossTown = await addCustomer({
      district: CU_CHI,
      sessions: [newSession('2027-01-12 10:00')],
      publish: true,
    });
    const afternoons = [];
    for (const motherName of ['C', 'D'])
      afternoons.push(
        await addCustomer({
          motherName,
          sessions: [newSession('2027-01-12 15:00')],
          publish: true,
        }),
      );

    expect((await claim(nurse, overlapping)).body).toMatchObject({
      code: 'overlap',
      clashes: [{ startAt: at('2027-01-12 09:30'), otherSessionId: own.sessions[0].id }],
    });
    expect(await offerIds(nurse)).toContain(overlapping.offer.id);
    expect((await claim(nurse, acrossTown)).body).toMatchObject({
      status: 'claimed',
      fit: { clashes: [], tightRides: [{ gapMin: 0 }] },
    });
    const answers = await Promise.all(afternoons.map((customer) => claim(nurse, customer)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a claim of times that have changed since she looked is stale', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const customer = await addCustomer({ sessions: [newSession('09:00')], publish: true });
    const nurse = await addNurse();
    await coordinator.call('moveSession', {
      params: { id: customer.sessions[0].id },
      body: { startAt: at('16:00') },
    });

    expect(
      (await claim(nurse, customer, { body: { version: customer.offer.version } })).body.code,
    ).toBe('stale');
    const [{ version }] = (await nurse.call('listOffers')).items;
    expect((await claim(nurse, customer, { body: { version } })).status).toBe(200);
  });

  test('a withdrawn offer, or one whose visits were assigned, is gone', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const [nurse, colleague] = [await addNurse(), await addNurse()];
    const withdrawn = await addCustomer({ sessions: [newSession('09:00')], publish: true });
    const assigned = await addCustomer({ sessions: [newSession('11:00')], publish: true });
    await coordinator.call('withdrawOffer', { params: { id: withdrawn.offer.id } });
    await coordinator.call('assignCustomer', {
      params: { id: assigned.id },
      body: { nurseId: colleague.id },
    });

    expect(await offerIds(nurse)).toEqual([]);
    expect((await claim(nurse, withdrawn)).status).toBe(404);
    expect((await claim(nurse, assigned)).status).toBe(404);
  });
});

describe('visits that overlap each other', () => {
  test('cannot be offered, since no one nurse could take them', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const customer = await addCustomer({
      sessions: [newSession('09:00'), newSession('09:30'), newSession('10:30')],
    });
    const publish = () => coordinator.attempt('publishOffer', { params: customer });
    expect(await publish()).toMatchObject({ status: 409, body: { code: 'overlap' } });

    const body = { nurseId: (await addNurse()).id };
    await coordinator.call('assignSession', { params: customer.sessions[0], body });
    expect((await claim(await addNurse(), { offer: (await publish()).body })).status).toBe(200);
  });

  test('take an open offer down', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const customer = await addCustomer({
      sessions: [newSession('09:00'), newSession('10:00')],
      publish: true,
    });
    const nurse = await addNurse();
    const body = { startAt: at('09:30') };
    await coordinator.call('moveSession', { params: customer.sessions[1], body });

    expect(await offerIds(nurse)).toEqual([]);
    expect((await coordinator.call('getCustomer', { params: customer })).openOfferId).toBeNull();
  });
});
