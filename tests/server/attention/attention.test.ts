import { describe, expect, test } from 'vitest';
import { MOST_ROWS } from '#lib/attention/rules';
import { addApplication, answers, move, transitions } from '#tests/support/applications';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

async function desk() {
  const scene = await company();
  const list = async () => (await scene.coordinator.call('listAttention')).items;
  /** The items of some kinds, at a time if one is given. */
  async function listed(kinds, time) {
    if (time) scene.clock.set(at(time));
    return (await list()).filter((item) => kinds.split(' ').includes(item.kind));
  }
  return { ...scene, list, listed, nurse: await scene.addNurse() };
}
const by = ({ id }, body) => ({ params: { id }, body });

describe('visits whose time has come', () => {
  test('a start is late from 15 minutes, until she starts', async () => {
    const { addCustomer, nurse, listed } = await desk();
    const [session] = (await addCustomer({ sessions: [newSession('09:45')], nurse })).sessions;

    expect(await listed('late_start', '09:59')).toEqual([]);
    expect(await listed('late_start', '10:00')).toMatchObject([
      { sessionId: session.id, visit: { state: 'late', nurse: { phone: nurse.phone } } },
    ]);
    await nurse.call('startSession', by(session));
    expect(await listed('late_start unfinished')).toEqual([]);
  });

  test('a late start is still listed when a thousand other visits have just come due', async () => {
    const { db, addCustomer, nurse, listed } = await desk();
    const { sessions } = await addCustomer({
      sessions: [newSession('09:00'), newSession('10:00')],
      nurse,
    });
    const due = await db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', sessions[1].id)
      .executeTakeFirst();
    const others = Array.from({ length: MOST_ROWS }, (_, index) => ({
      ...due,
      id: `due-${index}`,
    }));
    await db.insertInto('sessions').values(others).execute();

    expect(await listed('late_start unfinished', '10:05')).toMatchObject([
      { sessionId: sessions[0].id },
    ]);
  });

  test('a visit left open is listed until it is completed', async () => {
    const { addCustomer, nurse, listed, clock } = await desk();
    const [session] = (await addCustomer({ sessions: [newSession('09:00')], nurse })).sessions;
    clock.set(at('09:00'));
    await nurse.call('startSession', by(session));

    expect(await listed('unfinished', '10:29')).toEqual([]);
    expect(await listed('unfinished', '2027-01-25 10:30')).toMatchObject([
      { sessionId: session.id },
    ]);
    await nurse.call('completeSession', by(session, { motherNotes: 'Mẹ ổn' }));
    expect(await listed('unfinished')).toEqual([]);
  });

  test('the tenth of ten is missed: 9 of 10 are delivered until a make-up is booked', async () => {
    const { coordinator, addCustomer, doSession, nurse, listed, clock } = await desk();
    const wanted = Array.from({ length: 10 }, (_, day) => newSession(`2027-01-${10 + day} 09:00`));
    const { sessions } = await addCustomer({ sessions: wanted, nurse });
    const tenth = sessions.at(-1);
    for (const session of sessions.slice(0, 9)) await doSession(nurse, session);
    clock.set(tenth.startAt);
    await nurse.call('missSession', by(tenth, { missedReason: 'Nhà đi vắng' }));

    expect(await listed('missed')).toMatchObject([
      {
        sessionId: tenth.id,
        visitsDone: 9,
        visitsTotal: 10,
        makeUpsOwed: 1,
        missedReason: 'Nhà đi vắng',
      },
    ]);
    const makeUp = { kind: 'add', ...newSession('2027-01-21 09:00'), makeUpFor: tenth.id };
    await coordinator.call('applyChange', by({ id: tenth.customerId }, { visits: [makeUp] }));
    expect(await listed('missed')).toEqual([]);
  });
});

describe('visits with nobody to do them', () => {
  test('a family with no nurse is listed once, from 48 hours before, until she has one', async () => {
    const { addCustomer, nurse, listed } = await desk();
    const sessions = [newSession('2027-01-07 08:00'), newSession('2027-01-08 08:00')];
    const customer = await addCustomer({ sessions, publish: true });

    expect(await listed('unassigned', '08:00')).toEqual([]);
    expect(await listed('unassigned', '08:01')).toMatchObject([{ visits: 1, offered: true }]);
    expect(await listed('unassigned', '2027-01-07 08:30')).toMatchObject([
      { sessionId: customer.sessions[0].id, visits: 2 },
    ]);
    expect(await listed('unassigned unfinished', '2027-01-07 09:00')).toMatchObject([
      { kind: 'unassigned', visits: 1 },
      { kind: 'unfinished', sessionId: customer.sessions[0].id },
    ]);
    await nurse.call('claimOffer', by(customer.offer));
    expect(await listed('unassigned')).toEqual([]);
  });

  test('a sick nurse is listed, and not also as late, until her visits have substitutes', async () => {
    const { coordinator, addCustomer, addNurse, nurse, listed } = await desk();
    const wanted = [newSession('09:00'), newSession('14:00'), newSession('2027-01-06 09:00')];
    const { sessions } = await addCustomer({ sessions: wanted, nurse });
    const body = { kind: 'sick', firstDay: '2027-01-05', lastDay: '2027-01-05' };
    await nurse.call('addLeave', { body });

    expect(await listed('nurse_on_leave late_start', '09:30')).toMatchObject([
      { kind: 'nurse_on_leave', visits: 2, sessionId: sessions[0].id, leave: body },
    ]);
    const substitute = await addNurse();
    for (const session of sessions.slice(0, 2))
      await coordinator.call('assignSession', by(session, { nurseId: substitute.id }));
    expect(await listed('nurse_on_leave')).toEqual([]);
  });

  test('a visit that nobody covered is not blamed on the sick nurse', async () => {
    const { addCustomer, nurse, listed } = await desk();
    const customer = await addCustomer({ sessions: [newSession('09:00')], nurse });
    const body = { kind: 'sick', firstDay: '2027-01-05', lastDay: '2027-01-05' };
    await nurse.call('addLeave', { body });

    expect(await listed('nurse_on_leave late_start unfinished', '10:00')).toMatchObject([
      { kind: 'unfinished', nurseOff: true, customerPhone: customer.phone },
    ]);
  });

  test('a nurse who has left is listed while she has visits to come', async () => {
    const { coordinator, addCustomer, nurse, listed } = await desk();
    const { sessions } = await addCustomer({ sessions: [newSession('2027-02-20 09:00')], nurse });
    await coordinator.call('deactivateNurse', by(nurse));

    expect(await listed('nurse_inactive')).toMatchObject([{ visits: 1, nurse: { id: nurse.id } }]);
    await coordinator.call('cancelSession', by(sessions[0]));
    expect(await listed('nurse_inactive')).toEqual([]);
  });
});

describe('changes that a phone has not fetched', () => {
  async function fetchedDay() {
    const scene = await desk();
    const { sessions } = await scene.addCustomer({
      sessions: [newSession('14:00')],
      nurse: scene.nurse,
    });
    const tags = new Map();
    async function fetchAs(nurse) {
      scene.clock.advance(60_000);
      // As her phone asks: it must not be told that nothing changed.
      const headers = tags.has(nurse) ? { 'if-none-match': tags.get(nurse) } : {};
      tags.set(nurse, (await nurse.attempt('getAgenda', { headers })).headers.get('etag'));
      scene.clock.advance(60_000);
    }
    const unaware = async () =>
      (await scene.listed('unfetched_change')).map((item) => item.nurse.id);
    expect(await unaware()).toEqual([scene.nurse.id]);
    await fetchAs(scene.nurse);
    expect(await unaware()).toEqual([]);
    return { ...scene, session: sessions[0], fetchAs, unaware };
  }

  test('she would still ride to a visit that moved to next week', async () => {
    const { coordinator, nurse, session, fetchAs, unaware } = await fetchedDay();
    await coordinator.call('moveSession', by(session, { startAt: at('2027-01-12 14:00') }));
    expect(await unaware()).toEqual([nurse.id]);
    await fetchAs(nurse);
    expect(await unaware()).toEqual([]);
  });

  test('both nurses must hear of a reassignment', async () => {
    const { coordinator, addNurse, nurse, session, fetchAs, unaware } = await fetchedDay();
    const substitute = await addNurse();
    await coordinator.call('assignSession', by(session, { nurseId: substitute.id }));
    expect((await unaware()).sort()).toEqual([nurse.id, substitute.id].sort());

    await fetchAs(nurse);
    expect(await unaware()).toEqual([substitute.id]);
  });
});

describe('reports and people', () => {
  test('a fever tops the list until it is acknowledged; a warm baby is listed below', async () => {
    const { coordinator, addCustomer, doSession, nurse, list } = await desk();
    const wanted = [newSession('08:00'), newSession('09:00')];
    const { sessions } = await addCustomer({ babyName: 'Bông', sessions: wanted, nurse });
    await addCustomer({ sessions: [newSession('15:00')] });
    await doSession(nurse, sessions[0], { babyTempC: 37.7 });
    await doSession(nurse, sessions[1], { babyTempC: 38.5 });

    const items = await list();
    expect(items.map((item) => item.kind)).toEqual([
      'urgent_alert',
      'unassigned',
      'watch_alert',
      'doubtful',
    ]);
    expect(items[0]).toMatchObject({
      sessionId: sessions[1].id,
      customer: { babyNames: ['Bông'] },
    });
    await coordinator.call('acknowledgeAlert', by(items[0].alert, { note: 'Đã gọi gia đình' }));
    expect((await list()).map((item) => item.kind)).toEqual([
      'unassigned',
      'watch_alert',
      'doubtful',
    ]);
  });

  test('a held report is listed with its session’s present state until it is decided', async () => {
    const { coordinator, addCustomer, nurse, listed } = await desk();
    const [session] = (await addCustomer({ sessions: [newSession('06:00')], nurse })).sessions;
    await coordinator.call('cancelSession', by(session));
    await nurse.call('holdReport', by(session, { motherNotes: 'Mẹ ổn' }));

    const [item] = await listed('held_report');
    expect(item).toMatchObject({ sessionId: session.id, sessionStatus: 'cancelled' });
    await coordinator.call('declineHeldReport', by({ id: item.heldReportId }, { reason: 'Trùng' }));
    expect(await listed('held_report')).toEqual([]);
  });

  test('a new application is listed until its interview is set', async () => {
    const scene = await desk();
    await addApplication(scene);
    const [item] = await scene.listed('new_application');
    expect(item).toMatchObject({ fullName: answers.fullName, sessionId: null });
    await move(scene, { id: item.applicationId }, transitions.interview_scheduled);
    expect(await scene.listed('new_application')).toEqual([]);
  });

  test('a nurse’s request to delete her account is listed until it is carried out', async () => {
    const { coordinator, anonymous, nurse, listed } = await desk();
    const credentials = { phone: nurse.phone, password: 'một mật khẩu dài' };
    await anonymous.call('redeemCode', { body: { ...credentials, code: nurse.signInCode } });
    await anonymous.call('deleteAccount', { body: credentials });
    expect(await listed('deletion_request')).toMatchObject([{ nurse: { id: nurse.id } }]);
    await coordinator.call('deactivateNurse', by(nurse));
    await coordinator.call('eraseNurse', by(nurse));
    expect(await listed('deletion_request')).toEqual([]);
  });
});

test('the list comes in pages, and an unchanged one costs a 304', async () => {
  const { coordinator, addCustomer, list, clock } = await desk();
  for (const time of ['09:00', '10:00', '11:00'])
    await addCustomer({ sessions: [newSession(time)] });
  const first = await coordinator.attempt('listAttention', { query: { limit: 2 } });
  const second = await coordinator.call('listAttention', {
    query: { cursor: first.body.nextCursor },
  });

  expect([...first.body.items, ...second.items]).toEqual(await list());
  expect(second).toMatchObject({ total: 3, nextCursor: null });
  clock.advance(5_000);
  const headers = { 'if-none-match': first.headers.get('etag') };
  expect(
    (await coordinator.attempt('listAttention', { query: { limit: 2 }, headers })).status,
  ).toBe(304);
});
