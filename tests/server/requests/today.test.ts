import { describe, expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { threeSessions } from './support';

describe('requests', () => {
  test('stand by how soon they matter', async () => {
    const { ask, today, sessions, lan, mai, addCustomer, doSession, clock } = await threeSessions();
    await doSession(lan, sessions[0]);
    const soon = await addCustomer({ nurse: lan, sessions: [newSession('13:00')] });
    await addCustomer({ nurse: mai, sessions: [newSession('10:00')] });
    await addCustomer({ sessions: [newSession('16:00')] });
    clock.set(at('10:30'));
    await ask(sessions[0], { kind: 'correction' });
    await ask(sessions[1], { kind: 'hand_back' });
    await ask(soon.sessions[0], { kind: 'other_time' });

    const items = await today('request late_start unassigned');
    expect(items.map((item) => item.request?.kind ?? item.kind)).toEqual([
      'other_time',
      'late_start',
      'hand_back',
      'unassigned',
      'correction',
    ]);
  });

  test('“the rest” and a wrong address point to the next session that they bear on', async () => {
    const { ask, today, sessions, lan, doSession, customer } = await threeSessions();
    await ask(sessions[0], { kind: 'hand_back', rest: true });
    await doSession(lan, sessions[0]);
    await ask(sessions[0], { kind: 'wrong_address' });

    const next = {
      at: sessions[1].startAt,
      visit: { id: sessions[1].id },
      customerPhone: customer.phone,
    };
    expect(await today('request')).toMatchObject([{ ...next, visits: 2, shared: false }, next]);
  });

  test('“running late” replaces the late card until her time, also once it is answered', async () => {
    const { ask, office, today, sessions, clock } = await threeSessions();
    const kindsAt = async (time) => {
      clock.set(at(time));
      return (await today('request late_start')).map(({ kind }) => kind);
    };
    await ask(sessions[0], { kind: 'late', minutes: 20 });
    expect(await kindsAt('09:19')).toEqual(['request']);
    expect(await kindsAt('09:20')).toEqual(['late_start']);

    const again = await ask(sessions[0], { kind: 'late', minutes: 40 });
    await office('answerRequest', again, { answer: 'Đã báo gia đình' });
    expect(await kindsAt('09:39')).toEqual([]);
    expect(await kindsAt('09:40')).toEqual(['late_start']);
  });

  test('a withdrawn “running late” excuses nothing', async () => {
    const { ask, today, sessions, clock, lan } = await threeSessions();
    await lan.call('withdrawRequest', {
      params: await ask(sessions[0], { kind: 'late', minutes: 60 }),
    });
    clock.set(at('09:20'));

    expect(await today('request late_start')).toMatchObject([{ kind: 'late_start' }]);
  });
});

describe('what a nurse writes under Issues', () => {
  test('is listed, from an observation too, until someone has read it', async () => {
    const { office, today, sessions, lan, clock } = await threeSessions();
    const params = sessions[0];
    clock.set(params.startAt);
    await lan.call('startSession', { params });
    await lan.call('addObservation', { params, body: { motherNotes: 'Ổn', issues: 'Hết gạc' } });
    await lan.call('completeSession', {
      params,
      body: { motherNotes: 'Ổn', issues: 'Muốn thêm 10 ca' },
    });

    const items = await today('reported_issue');
    expect(items.map(({ issues }) => issues)).toEqual(['Hết gạc', 'Muốn thêm 10 ca']);
    await office('markIssueRead', { id: items[0].issueId });
    expect(await today('reported_issue')).toMatchObject([
      { sessionId: params.id, issues: 'Muốn thêm 10 ca' },
    ]);
  });

  test('comes back when she changes the text, and not when she changes a reading', async () => {
    const { office, today, sessions, lan, doSession } = await threeSessions();
    await doSession(lan, sessions[0], { motherNotes: 'Ổn', issues: 'Sai địa chỉ' });
    await office('markIssueRead', { id: (await today('reported_issue'))[0].issueId });
    const correct = (body) =>
      lan.call('correctReport', { params: sessions[0], body: { ...body, reason: 'Gõ nhầm' } });

    await correct({ babyWeightG: 3300 });
    expect(await today('reported_issue')).toEqual([]);
    await correct({ issues: 'Sai số nhà' });
    expect(await today('reported_issue')).toMatchObject([{ issues: 'Sai số nhà' }]);
  });
});
