import { describe, expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { uploadPhoto } from '#tests/support/photos';
import { at } from '#tests/support/server';

async function nurseWithSessions(...times) {
  const world = await company();
  const nurse = await world.addNurse();
  const customer = await world.addCustomer({
    nurse,
    sessions: times.map((time) => newSession(time)),
  });
  const act = (name, body, session = customer.sessions[0]) =>
    nurse.attempt(name, { params: session, body });
  return { ...world, nurse, family: customer, act };
}

describe('starting', () => {
  test('opens 30 minutes before the visit', async () => {
    const { act, clock } = await nurseWithSessions('14:00');
    clock.set(Date.parse(at('13:30')) - 1);
    expect((await act('startSession')).body.code).toBe('too_early');
    clock.set(at('13:30'));
    expect((await act('startSession')).body).toMatchObject({
      status: 'in_progress',
      startedAt: at('13:30'),
    });
    expect((await act('startSession')).body.code).toBe('wrong_status');
  });

  test('is judged at the time of the tap, which cannot be in the future', async () => {
    const { act, clock } = await nurseWithSessions('14:00');
    expect((await act('startSession', { occurredAt: at('14:00') })).body.code).toBe('too_early');
    clock.set(at('18:00'));
    expect((await act('startSession', { occurredAt: at('12:00') })).body.code).toBe('too_early');
    expect((await act('startSession', { occurredAt: at('14:02') })).body.startedAt).toBe(
      at('14:02'),
    );

    const early = await act('completeSession', { occurredAt: at('13:50'), motherNotes: 'Ổn' });
    expect(early.body.errors).toEqual([{ field: 'occurredAt', code: 'before_start' }]);
    const done = await act('completeSession', { occurredAt: at('14:50'), motherNotes: 'Ổn' });
    expect(done.body).toMatchObject({ completedAt: at('14:50'), reportedAt: at('18:00') });
  });

  test('is not blocked by an unfinished earlier visit', async () => {
    const { act, clock, family: customer } = await nurseWithSessions('07:00', '09:00');
    await act('startSession');
    clock.set(at('09:00'));
    expect((await act('startSession', {}, customer.sessions[1])).status).toBe(200);
  });
});

describe('completing', () => {
  test.each([
    [{}, 'motherNotes', 'outcome_required'],
    [{ motherNotes: '  ', issues: 'Rốn ướt' }, 'motherNotes', 'outcome_required'],
    [{ babyTempC: 33.9 }, 'babyTempC', 'out_of_range'],
    [{ babyTempC: 42.1 }, 'babyTempC', 'out_of_range'],
    [{ babyWeightG: 999 }, 'babyWeightG', 'out_of_range'],
    [{ babyWeightG: 8001 }, 'babyWeightG', 'out_of_range'],
    [{ motherNotes: 'x'.repeat(5001) }, 'motherNotes', 'too_long'],
  ])('refuses report %#', async (report, field, code) => {
    const { act } = await nurseWithSessions('07:00');
    await act('startSession');
    expect((await act('completeSession', report)).body.errors).toEqual([{ field, code }]);
  });

  test('needs a started visit, and the last one finishes the customer', async () => {
    const {
      act,
      nurse,
      family: booked,
      doSession,
    } = await nurseWithSessions('09:00', '2027-01-06 09:00');
    const customer = () => nurse.call('getCustomer', { params: booked });
    expect((await act('completeSession', { babyWeightG: 3200 })).body.code).toBe('wrong_status');

    await doSession(nurse, booked.sessions[0], { babyWeightG: 1000, babyTempC: 42 });
    expect(await customer()).toMatchObject({ status: 'active', visitsDone: 1, visitsTotal: 2 });
    await doSession(nurse, booked.sessions[1]);
    expect(await customer()).toMatchObject({ status: 'finished', visitsDone: 2 });
  });

  test('a photo follows a missed report, but joins no session that has no report yet', async () => {
    const { act, nurse } = await nurseWithSessions('07:00');
    const photoUrl = await uploadPhoto(nurse);
    expect((await act('attachSessionPhoto', { photoUrl })).body.code).toBe('wrong_status');

    await act('missSession', { missedReason: 'Đã nhập viện' });
    expect((await act('attachSessionPhoto', { photoUrl })).body).toMatchObject({
      status: 'missed',
      photoUrl,
    });
  });

  test('a late photo is attached even after the customer has finished, but never replaces one', async () => {
    const { act, nurse, family: customer, doSession } = await nurseWithSessions('09:00');
    await doSession(nurse, customer.sessions[0]);
    const photoUrl = await uploadPhoto(nurse);

    expect((await act('attachSessionPhoto', { photoUrl })).body.photoUrl).toBe(photoUrl);
    expect(
      (await act('attachSessionPhoto', { photoUrl: await uploadPhoto(nurse) })).body.code,
    ).toBe('duplicate');
  });
});

describe('reporting a problem', () => {
  test('needs a reason, and works from a started visit too', async () => {
    const { act } = await nurseWithSessions('07:00');
    await act('startSession');
    expect((await act('missSession', { missedReason: ' ' })).body.errors).toEqual([
      { field: 'missedReason', code: 'required' },
    ]);
    expect((await act('missSession', { missedReason: 'Bé nhập viện' })).body).toMatchObject({
      status: 'missed',
      makeUp: 'owed',
    });
  });

  test('is refused from a phone whose clock has reset', async () => {
    const { act } = await nurseWithSessions('09:00');
    const { body } = await act('missSession', {
      missedReason: 'Vắng nhà',
      occurredAt: '2001-01-01T00:00:00Z',
    });
    expect(body.errors).toEqual([{ field: 'occurredAt', code: 'out_of_range' }]);
  });

  test('today’s “nobody home” does not mark a visit that has moved to tomorrow', async () => {
    const { act, coordinator, family: customer } = await nurseWithSessions('09:00');
    await coordinator.call('moveSession', {
      params: customer.sessions[0],
      body: { startAt: at('2027-01-06 09:00') },
    });
    expect(
      (await act('missSession', { missedReason: 'Vắng nhà', startAt: at('09:00') })).body.code,
    ).toBe('stale');
  });
});

test('a substitute acts only on her own visit, and a week later sees only its time, service and status', async () => {
  const {
    coordinator,
    addNurse,
    family: customer,
    doSession,
    clock,
  } = await nurseWithSessions('09:00', '2027-01-06 09:00');
  const substitute = await addNurse();
  const [hers, theMainNurses] = customer.sessions;
  await coordinator.call('assignSession', { params: hers, body: { nurseId: substitute.id } });
  await doSession(substitute, hers, { motherNotes: 'Vết mổ khô' });

  expect((await substitute.attempt('getSession', { params: theMainNurses })).status).toBe(200);
  expect(
    (
      await substitute.attempt('missSession', {
        params: theMainNurses,
        body: { missedReason: 'x' },
      })
    ).status,
  ).toBe(404);
  clock.advance(7 * DAY);
  expect(await substitute.call('getSession', { params: hers })).toMatchObject({
    status: 'completed',
    customer: null,
    motherNotes: null,
  });
  expect((await substitute.attempt('getSession', { params: theMainNurses })).status).toBe(404);
});
