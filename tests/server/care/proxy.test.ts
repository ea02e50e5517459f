import { describe, expect, test } from 'vitest';
import { seenOf } from '#lib/booking/requests';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { companyWithCustomer } from '../booking/customer';

const done = { status: 'completed', reason: 'Điện thoại hết pin', motherNotes: 'Mẹ ổn' };

async function unreportedSession() {
  const world = await companyWithCustomer([newSession('09:00')]);
  const [session] = world.sessions;
  const record = async (body, params = session) =>
    (await world.coordinator.attempt('recordSession', { params, body })).body;
  world.clock.set(at('15:00'));
  return { ...world, session, record };
}

describe('recording a visit for its nurse', () => {
  test('she is credited with no invented times, and the history says who recorded it and why', async () => {
    const { coordinator, nurse, customer, record, customerNow } = await unreportedSession();

    expect(await record(done)).toMatchObject({
      status: 'completed',
      nurseId: nurse.id,
      startedAt: null,
      completedAt: null,
      recordedByOffice: true,
      motherNotes: 'Mẹ ổn',
    });
    expect((await customerNow()).status).toBe('finished');
    const { items } = await coordinator.call('listCustomerHistory', { params: customer });
    expect(items[0]).toMatchObject({
      action: 'session_completed',
      actorName: 'Phạm Thu Hương',
      details: { reason: done.reason },
    });
  });

  test('it keeps the times that the office was told, and refuses impossible ones', async () => {
    const { record } = await unreportedSession();
    const told = { startedAt: at('09:20'), completedAt: at('09:25') };

    expect((await record({ ...done, completedAt: at('16:00') })).errors[0].code).toBe('in_future');
    expect((await record({ ...done, ...told, completedAt: at('09:00') })).errors).toEqual([
      { field: 'completedAt', code: 'before_start' },
    ]);
    expect(await record({ ...done, ...told })).toMatchObject({ ...told, doubts: [] });
  });

  test('the month counts it neither as on time nor as synced late', async () => {
    const { coordinator, clock, record } = await unreportedSession();
    clock.set(at('2027-01-07 09:00'));
    await record(done);

    const query = { month: '2027-01', format: 'json' };
    expect((await coordinator.call('getWorkReport', { query })).totals).toMatchObject({
      completed: 1,
      timed: 0,
      lateSynced: 0,
    });
  });

  test('a fever raises the same alert as in her own report', async () => {
    const { record, notices } = await unreportedSession();
    await record({ ...done, babyTempC: 38.5 });

    expect((await notices()).at(-1).kind).toBe('urgent_alert');
  });

  test('a stuck visit keeps its start, and a missed one is owed', async () => {
    const { nurse, session, record } = await unreportedSession();
    await nurse.call('startSession', { params: session, body: { occurredAt: at('09:07') } });

    expect(await record({ status: 'missed', reason: 'Bé nhập viện' })).toMatchObject({
      status: 'missed',
      startedAt: at('09:07'),
      missedReason: 'Bé nhập viện',
      makeUp: 'owed',
    });
  });

  test('it needs a reason and an outcome, and never replaces a report', async () => {
    const { record } = await unreportedSession();

    expect((await record({ ...done, reason: ' ' })).errors[0].field).toBe('reason');
    expect((await record({ ...done, motherNotes: '' })).errors[0].code).toBe('outcome_required');
    await record(done);
    expect((await record({ status: 'missed', reason: 'Nhầm' })).code).toBe('wrong_status');
  });

  test('a visit that has moved, or lies ahead, is not recorded as done', async () => {
    const { coordinator, session, record } = await unreportedSession();
    await coordinator.call('moveSession', { params: session, body: { startAt: at('16:00') } });

    expect((await record({ ...done, seen: seenOf(session) })).code).toBe('stale');
    expect((await record(done)).code).toBe('too_early');
  });

  test('a visit with no nurse needs the one who did it', async () => {
    const { coordinator, nurse, record, addCustomer } = await unreportedSession();
    const [session] = (await addCustomer({ sessions: [newSession('11:00')] })).sessions;

    expect((await record(done, session)).errors).toEqual([{ field: 'nurseId', code: 'required' }]);
    const stranger = await record({ ...done, nurseId: coordinator.id }, session);
    expect(stranger.errors[0].code).toBe('unknown_nurse');
    expect((await record({ ...done, nurseId: nurse.id }, session)).nurseId).toBe(nurse.id);
  });
});
