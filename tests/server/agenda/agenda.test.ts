import { describe, expect, test } from 'vitest';
import { knownCustomers, mergeAgenda } from '#lib/agenda/merge';
import { AGENDA_CHARACTERS, fitAgenda } from '#lib/agenda/window';
import { DAY, HOUR, toIso } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const idsOf = (items) => items.map((item) => item.id);

describe('what the phone is given', () => {
  test('a nurse gets her own visits and families, and nobody else’s', async () => {
    const { addNurse, addCustomer } = await company();
    const [lan, mai] = [await addNurse(), await addNurse()];
    const hers = await addCustomer({
      nurse: lan,
      sessions: [newSession('10:30'), newSession('09:00')],
    });
    await addCustomer({ nurse: mai, sessions: [newSession('09:00')] });

    const agenda = await lan.call('getAgenda');
    expect(idsOf(agenda.customers)).toEqual([hers.id]);
    expect(agenda.sessions.map((session) => session.startAt)).toEqual([at('09:00'), at('10:30')]);
    expect(agenda.profile.userId).toBe(lan.id);
    expect(agenda.window).toEqual({
      firstDay: '2026-12-22',
      lastDay: '2027-03-06',
      olderCustomers: false,
    });
  });

  test('a substitute gets the family’s earlier readings and alerts, until a week after her visit', async () => {
    const { coordinator, addNurse, addCustomer, doSession, clock } = await company();
    const [lan, mai] = [await addNurse(), await addNurse()];
    const { sessions } = await addCustomer({
      nurse: lan,
      sessions: [
        newSession('09:00'),
        newSession('2027-01-06 09:00'),
        newSession('2027-01-20 09:00'),
      ],
    });
    await doSession(lan, sessions[0], { babyWeightG: 3200, babyTempC: 38.4 });
    const params = { id: sessions[1].id };
    await coordinator.call('assignSession', { params, body: { nurseId: mai.id } });

    const before = await mai.call('getAgenda');
    expect(before.sessions[0]).toMatchObject({ nurseId: lan.id, babyWeightG: 3200 });
    expect(before.alerts).toMatchObject([{ level: 'urgent', sessionId: sessions[0].id }]);

    await doSession(mai, sessions[1], { babyWeightG: 3250 });
    clock.advance(7 * DAY + HOUR);
    expect(await mai.call('getAgenda')).toMatchObject({
      customers: [],
      alerts: [],
      sessions: [{ id: params.id, status: 'completed', customer: null, babyWeightG: null }],
    });
  });

  test('a visit that was taken from her is named, without its family', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const [lan, mai] = [await addNurse(), await addNurse()];
    const { sessions } = await addCustomer({ nurse: lan, sessions: [newSession('09:00')] });
    const params = { id: sessions[0].id };
    await coordinator.call('assignSession', { params, body: { nurseId: mai.id } });

    expect((await lan.call('getAgenda')).taken).toMatchObject([
      { id: params.id, startAt: at('09:00'), takenAt: at('07:00') },
    ]);
    expect((await mai.call('getAgenda')).taken).toEqual([]);
  });

  test('families finished over two weeks ago are left out, and the agenda says so', async () => {
    const { addNurse, addCustomer, doSession, clock } = await company();
    const lan = await addNurse();
    const finished = await addCustomer({ nurse: lan, sessions: [newSession('09:00')] });
    const forgotten = await addCustomer({ nurse: lan, sessions: [newSession('11:00')] });
    await doSession(lan, finished.sessions[0]);
    clock.advance(17 * DAY);

    const agenda = await lan.call('getAgenda');
    expect(idsOf(agenda.customers)).toEqual([forgotten.id]);
    expect(idsOf(agenda.sessions)).toEqual(idsOf(forgotten.sessions));
    expect(agenda.window.olderCustomers).toBe(true);
  });

  test('an agenda too large for a phone gives up its farthest days', async () => {
    const { db, addNurse, addCustomer } = await company();
    const lan = await addNurse();
    const sessions = Array.from({ length: 400 }, (_, index) => ({
      ...newSession('09:00'),
      startAt: toIso(Date.parse(at('09:00')) + index * 3 * HOUR),
    }));
    await addCustomer({ nurse: lan, sessions });
    await db
      .updateTable('sessions')
      .set({ missedReason: 'ă'.repeat(5000) })
      .execute();

    const agenda = fitAgenda(await lan.call('getAgenda'), Date.parse(at('07:00')));
    expect(knownCustomers(agenda)).toBe('');
    expect(JSON.stringify(agenda).length).toBeLessThanOrEqual(AGENDA_CHARACTERS);
    const promised = sessions.filter(
      ({ startAt }) => startAt < at(`${agenda.window.lastDay} 23:59`),
    );
    expect(promised.length).toBeGreaterThan(100);
    expect(agenda.sessions).toHaveLength(promised.length);
  });

  test('a deactivated nurse gets no visits and no families', async () => {
    const { db, addNurse, addCustomer } = await company();
    const lan = await addNurse();
    await addCustomer({ nurse: lan, sessions: [newSession('09:00')] });
    await db.updateTable('nurses').set({ active: 0 }).execute();
    expect(await lan.call('getAgenda')).toMatchObject({ sessions: [], customers: [], taken: [] });
  });
});

describe('refreshing', () => {
  test('costs an empty 304 until something that she can see changes, and misses no change', async () => {
    const { db, coordinator, addNurse, addCustomer, doSession, clock } = await company();
    const [lan, mai] = [await addNurse(), await addNurse()];
    const revision = await addCustomer({
      nurse: lan,
      sessions: [newSession('09:00'), newSession('11:00'), newSession('13:00')],
    });
    const [first, second, third] = revision.sessions.map(({ id }) => ({ params: { id } }));
    await addCustomer({ nurse: lan, sessions: [newSession('15:00')] });
    let [etag, held] = ['', undefined];
    async function refresh() {
      const request = {
        query: { known: knownCustomers(held) },
        headers: { 'if-none-match': etag },
      };
      const answer = await lan.attempt('getAgenda', request);
      etag = answer.headers.get('etag');
      if (answer.body) held = mergeAgenda(held, answer.body);
      return answer;
    }
    await refresh();
    const only = (table) => db.selectFrom(table).select('id').executeTakeFirstOrThrow();

    await addCustomer({ nurse: mai, sessions: [newSession('09:00')] });
    expect(await refresh()).toMatchObject({ status: 304, body: undefined });

    const changes = {
      move: () => coordinator.call('moveSession', { ...second, body: { startAt: at('11:30') } }),
      reassignment: () =>
        coordinator.call('assignSession', { ...second, body: { nurseId: mai.id } }),
      cancellation: () => coordinator.call('cancelSession', third),
      edit: () =>
        coordinator.call('updateCustomer', {
          params: { id: revision.id },
          body: { notes: 'Lầu 3' },
        }),
      report: () => doSession(lan, revision.sessions[0], { babyTempC: 39 }),
      acknowledgement: async () =>
        coordinator.call('acknowledgeAlert', {
          params: await only('alerts'),
          body: { note: 'Đã gọi' },
        }),
      holding: () => lan.call('holdReport', { ...first, body: { motherNotes: 'Lần hai' } }),
      decision: async () =>
        coordinator.call('declineHeldReport', {
          params: await only('heldReports'),
          body: { reason: 'Trùng' },
        }),
      leave: () =>
        lan.call('addLeave', {
          body: { firstDay: '2027-01-10', lastDay: '2027-01-10', kind: 'personal' },
        }),
      profile: () => lan.call('updateProfile', { body: { availableDays: [1, 2] } }),
      restore: () => db.updateTable('company').set({ epoch: 'restored' }).execute(),
      midnight: () => clock.advance(DAY),
    };
    for (const [name, change] of Object.entries(changes)) {
      await change();
      expect([name, (await refresh()).status, (await refresh()).status]).toEqual([name, 200, 304]);
      expect(held).toEqual(await lan.call('getAgenda'));
    }
  });

  test('after a visit brings only that family again', async () => {
    const { addNurse, addCustomer, doSession } = await company();
    const lan = await addNurse();
    const visited = await addCustomer({
      nurse: lan,
      sessions: [newSession('09:00'), newSession('11:00')],
    });
    await addCustomer({ nurse: lan, sessions: [newSession('15:00')] });
    const known = knownCustomers(await lan.call('getAgenda'));
    await doSession(lan, visited.sessions[0]);

    const answer = await lan.call('getAgenda', { query: { known } });
    expect(answer.families).toHaveLength(2);
    expect(idsOf(answer.customers)).toEqual([visited.id]);
    expect(idsOf(answer.sessions)).toEqual(idsOf(visited.sessions));
  });

  test('tells the office when her phone last fetched a change', async () => {
    const { db, addNurse, clock } = await company();
    const lan = await addNurse();
    clock.set(at('08:15'));
    await lan.call('getAgenda');
    const { fetchedAt } = await db.selectFrom('nurses').select('fetchedAt').executeTakeFirst();
    expect(toIso(fetchedAt)).toBe(at('08:15'));
  });
});

test('a colleague’s new name reaches a phone that already holds their shared customer', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const [lan, mai] = [await addNurse(), await addNurse({ fullName: 'Lê Thị Mai' })];
  const { sessions } = await addCustomer({
    nurse: lan,
    sessions: [newSession('09:00'), newSession('11:00')],
  });
  await coordinator.call('assignSession', { params: sessions[1], body: { nurseId: mai.id } });
  const known = knownCustomers(await lan.call('getAgenda'));

  await coordinator.call('updateNurse', { params: mai, body: { fullName: 'Lê Tuyết Mai' } });

  const answer = await lan.call('getAgenda', { query: { known } });
  expect(answer.sessions.map(({ nurseName }) => nurseName)).toEqual([lan.fullName, 'Lê Tuyết Mai']);
});
