import { describe, expect, test } from 'vitest';
import { CU_CHI, DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';
import { companyWithCustomer } from '../booking/customer';

async function desk(sessions = dailyBaths('2027-01-06', 3)) {
  const world = await companyWithCustomer(sessions);
  const listed = async (kind = 'no_longer_fits') =>
    (await world.coordinator.call('listAttention')).items.filter((item) => item.kind === kind);
  return { ...world, listed };
}

describe('what stops fitting later', () => {
  test('a family that moves to Củ Chi leaves its nurse no time to ride', async () => {
    const { coordinator, nurse, customer, clock, addCustomer, listed } = await desk([
      newSession('09:00'),
    ]);
    await coordinator.call('updateNurse', {
      params: nurse,
      body: { districts: [DISTRICT_3, CU_CHI] },
    });
    await addCustomer({ nurse, sessions: [newSession('07:45')] });
    clock.set(at('08:38'));
    await coordinator.call('updateCustomer', { params: customer, body: { district: CU_CHI } });

    const [item, ...others] = await listed();
    expect(item).toMatchObject({
      sessionId: customer.sessions[0].id,
      obstacles: ['ride'],
      tightRide: { gapMin: 15 },
    });
    expect(item.tightRide.rideMin).toBeGreaterThan(100);
    expect(others).toEqual([]);
    await coordinator.call('moveSession', {
      params: customer.sessions[0],
      body: { startAt: at('09:30') },
    });
    expect(await listed()).toEqual([]);
  });

  test.each([
    ['district', { districts: [DISTRICT_1] }, 3],
    ['skill', { skills: ['elderly_care'] }, 3],
    ['not_available', { availableDays: [3, 5] }, 1],
    ['hours', { availableHours: { from: '13:00', until: '18:00' } }, 3],
  ])('a nurse’s own edit is listed until she undoes it: %s', async (obstacle, body, visits) => {
    const { nurse, listed } = await desk();
    await nurse.call('updateProfile', { body });
    expect(await listed()).toMatchObject([{ obstacles: [obstacle], visits }]);

    const [field] = Object.keys(body);
    await nurse.call('updateProfile', { body: { [field]: nurse[field] } });
    expect(await listed()).toEqual([]);
  });

  test('what a person overruled, at booking or since, is not listed; a block stays until the handover', async () => {
    const { coordinator, nurse, customer, sessions, addCustomer, addNurse, listed } = await desk();
    await addCustomer({ nurse, district: DISTRICT_1, sessions: [newSession('2027-01-06 15:00')] });
    await nurse.call('updateProfile', { body: { availableDays: [3] } });
    await coordinator.call('keepSessions', { params: sessions[1] });
    expect(await listed()).toEqual([]);

    await coordinator.call('addBlock', {
      params: customer,
      body: { nurseId: nurse.id, reason: 'Đến trễ' },
    });
    await coordinator.call('keepSessions', { params: sessions[0] });
    expect(await listed()).toMatchObject([{ obstacles: ['blocked'], visits: 3 }]);
    await coordinator.call('assignCustomer', {
      params: customer,
      body: { nurseId: (await addNurse()).id },
    });
    expect(await listed()).toEqual([]);
  });
});

describe('absences', () => {
  test('sick and personal leave on one day list a visit once, and a night’s second day counts', async () => {
    const { coordinator, nurse, listed } = await desk([
      newSession('2027-01-06 19:00', { durationMin: 720 }),
    ]);
    const days = { nurseId: nurse.id, firstDay: '2027-01-07', lastDay: '2027-01-07' };
    for (const kind of ['sick', 'personal'])
      await coordinator.call('addLeave', { body: { ...days, kind } });

    expect(await listed('nurse_on_leave')).toMatchObject([{ visits: 1 }]);
    const { unplaced } = await coordinator.call('proposeCover', { body: days });
    expect(unplaced).toHaveLength(1);
  });

  test('deactivation leaves the past alone, and everyone counts the same sessions to hand over', async () => {
    const { coordinator, nurse, sessions, clock, listed } = await desk(dailyBaths('2027-01-06', 5));
    clock.set(sessions[1].startAt);
    await nurse.call('startSession', { params: sessions[1] });
    await coordinator.call('deactivateNurse', { params: nurse });

    const { unplaced } = await coordinator.call('proposeCover', { body: { nurseId: nurse.id } });
    expect([
      (await coordinator.call('listHandover', { params: nurse })).total,
      (await listed('nurse_inactive'))[0].visits,
      unplaced.flatMap((row) => row.visits).length,
    ]).toEqual([3, 3, 3]);
    clock.set(at('2027-01-08 20:00'));
    expect((await listed('unfinished')).map(({ nurseOff }) => nurseOff)).toEqual([
      false,
      false,
      true,
    ]);
  });
});
