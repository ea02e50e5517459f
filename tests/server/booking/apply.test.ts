import { describe, expect, test } from 'vitest';
import { cancelling, updating } from '#lib/booking/requests';
import { dayOf } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';
import { companyWithCustomer, update } from './customer';

const daysOf = (sessions) => sessions.map((session) => dayOf(Date.parse(session.startAt)).slice(5));
const adding = (sessions, fields) =>
  sessions.map((session) => ({ kind: 'add', ...session, ...fields }));

describe('moving visits', () => {
  test('a baby comes home twelve days early: once the clash is resolved all ten move, with one push', async () => {
    const world = await companyWithCustomer(dailyBaths('2027-01-20', 10));
    const { nurse, sessions, preview, apply, sessionsNow, notices, clock } = world;
    await world.addCustomer({
      motherName: 'Võ Kim Chi',
      sessions: [newSession('2027-01-11 09:30')],
      nurse,
    });
    const target = { day: '2027-01-08', clock: '09:00', durationMin: 60, keepWeekdays: true };
    const wanted = updating(sessions, sessions[0], target, await world.rhythms()).visits;
    const pushesBefore = (await notices()).length;
    clock.advance(1);

    const checks = await preview({ visits: wanted });
    expect(checks.filter((check) => check.clash)).toEqual([checks[3]]);
    expect(checks[3].clash).toEqual({
      customerName: 'Võ Kim Chi',
      startAt: at('2027-01-11 09:30'),
      endAt: at('2027-01-11 10:30'),
    });
    expect((await apply({ visits: wanted })).body.code).toBe('overlap');
    expect(await sessionsNow()).toEqual(sessions);

    wanted[3].startAt = at('2027-01-11 14:00');
    expect((await apply({ visits: wanted })).status).toBe(200);
    const moved = await sessionsNow();
    expect(moved.map((session) => session.startAt)).toEqual(
      wanted.map((session) => session.startAt),
    );
    expect(moved[0].change).toMatchObject({ kind: 'moved', previousStartAt: sessions[0].startAt });
    expect((await notices()).slice(pushesBefore)).toMatchObject([
      { kind: 'visits', news: 'moved', nurseId: nurse.id, count: 10 },
    ]);
  });

  test('daily visits shift by one day into each other’s places', async () => {
    const { sessions, apply, sessionsNow, rhythms } = await companyWithCustomer(
      dailyBaths('2027-01-06', 3),
    );
    const target = { day: '2027-01-07', clock: '09:00', durationMin: 60, keepWeekdays: true };
    await apply(updating(sessions, sessions[0], target, await rhythms()));

    expect(daysOf(await sessionsNow())).toEqual(['01-07', '01-08', '01-09']);
  });

  test('nothing changes if a colleague has moved or reassigned any of the visits', async () => {
    const world = await companyWithCustomer(dailyBaths('2027-01-06', 3));
    const { coordinator, sessions, apply, sessionsNow } = world;
    const nurseId = (await world.addNurse()).id;
    await coordinator.call('moveSession', { params: sessions[1], body: { startAt: at('15:00') } });
    await coordinator.call('assignSession', { params: sessions[2], body: { nurseId } });
    const before = await sessionsNow();

    const { body } = await apply({ visits: cancelling(sessions) });
    expect(body).toMatchObject({ code: 'stale', staleIds: [sessions[1].id, sessions[2].id] });
    expect(await sessionsNow()).toEqual(before);
  });

  test('a visit that has started, or another family’s, cannot be changed', async () => {
    const { nurse, sessions, apply, addCustomer } = await companyWithCustomer([
      newSession('07:00'),
    ]);
    const other = await addCustomer({ sessions: [newSession('15:00')] });
    await nurse.call('startSession', { params: sessions[0] });

    expect((await apply({ visits: cancelling(sessions) })).body.code).toBe('wrong_status');
    expect((await apply({ visits: cancelling(other.sessions) })).status).toBe(404);
  });
});

describe('changing the nurse', () => {
  test('she stays main nurse through a day’s cover, and a handover replaces her', async () => {
    const { nurse, sessions, apply, addNurse } = await companyWithCustomer(
      dailyBaths('2027-01-06', 3),
    );
    const [first, ...rest] = sessions;
    const { id: nurseId } = await addNurse();

    expect((await apply({ visits: [update(first, { nurseId })] })).body.nurseId).toBe(nurse.id);
    const wanted = rest.map((session) => update(session, { nurseId }));
    expect((await apply({ visits: wanted, mainNurseId: nurseId })).body.nurseId).toBe(nurseId);
  });

  test('visits offered again go to the nurse who accepts them, with the family', async () => {
    const world = await companyWithCustomer(dailyBaths('2027-01-06', 2));
    const { sessions, apply, customerNow, sessionsNow } = world;
    const next = await world.addNurse();
    const wanted = sessions.map((session) => update(session, { nurseId: null }));

    const { body: offered } = await apply({ visits: wanted, mainNurseId: null, publish: true });
    expect(offered).toMatchObject({ status: 'open', nurseId: null });
    await next.call('claimOffer', { params: { id: offered.openOfferId } });
    expect(await customerNow()).toMatchObject({ status: 'active', nurseId: next.id });
    expect((await sessionsNow()).map((session) => session.nurseId)).toEqual([next.id, next.id]);
  });

  test('if there is nothing left to offer, the nurse keeps her visit', async () => {
    const { sessions, apply, sessionsNow } = await companyWithCustomer([newSession('05:00')]);
    const wanted = [update(sessions[0], { nurseId: null })];

    expect((await apply({ visits: wanted, publish: true })).body.code).toBe('wrong_status');
    expect(await sessionsNow()).toEqual(sessions);
  });
});

describe('adding visits', () => {
  test('a package is booked and published in one step, once however often it is sent', async () => {
    const { nurse, apply, sessionsNow } = await companyWithCustomer([]);
    const body = { visits: adding(dailyBaths('2027-01-06', 10)), publish: true };
    await apply(body, { key: 'booking' });

    expect((await apply(body, { key: 'booking' })).status).toBe(200);
    expect(await sessionsNow()).toHaveLength(10);
    expect((await nurse.call('listOffers')).items).toHaveLength(1);
  });

  test('an extension joins its package and is counted with it', async () => {
    const { nurse, sessions, apply, sessionsNow } = await companyWithCustomer(
      dailyBaths('2027-01-06', 2),
    );
    const { packageId } = sessions[0];
    const more = dailyBaths('2027-01-08', 1);

    const foreign = await apply({ visits: adding(more, { packageId: nurse.id }) });
    expect(foreign.body.errors).toEqual([{ field: 'visits.0.packageId', code: 'invalid' }]);
    await apply({ visits: adding(more, { packageId, nurseId: nurse.id }) });
    expect(await sessionsNow()).toMatchObject(
      [1, 2, 3].map((number) => ({ number, total: 3, packageId })),
    );
  });

  test('ten daily baths from 1 February step over Tết, and a visit booked in it is kept', async () => {
    const { coordinator, apply, sessionsNow } = await companyWithCustomer([
      newSession('2027-02-07 15:00'),
    ]);
    const tet = { name: 'Tết', firstDay: '2027-02-05', lastDay: '2027-02-10' };
    await coordinator.call('addClosure', { body: tet });
    const { items: closures } = await coordinator.call('listClosures');
    await apply({ visits: adding(dailyBaths('2027-02-01', 10, closures)) });

    const sessions = await sessionsNow();
    expect(daysOf(sessions).map((day) => Number(day.slice(3)))).toEqual([
      1, 2, 3, 4, 7, 11, 12, 13, 14, 15, 16,
    ]);
    expect(sessions.every((session) => session.status === 'scheduled')).toBe(true);
  });
});
