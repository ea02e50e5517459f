import { describe, expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { at } from '#tests/support/server';
import { pushingCompany } from '../push/pushing-company';
import { threeSessions } from './support';

describe('doing what a nurse asks answers her', () => {
  test('a session stays hers until it is handed on', async () => {
    const { ask, office, statuses, sessions, lan, mai } = await threeSessions();
    await ask(sessions[1], { kind: 'hand_back', note: 'Con ốm' });
    expect(await office('getSession', sessions[1])).toMatchObject({
      nurseId: lan.id,
      status: 'scheduled',
    });

    await office('moveSession', sessions[1], { startAt: at('2027-01-06 10:00') });
    expect(await statuses()).toEqual(['open']);
    await office('assignSession', sessions[1], { nurseId: mai.id });
    expect(await statuses()).toEqual(['done']);
  });

  test('“the rest” stands until none of them is hers, even if she does the first herself', async () => {
    const { ask, office, statuses, sessions, lan, mai, doSession } = await threeSessions();
    await ask(sessions[0], { kind: 'hand_back', rest: true });

    await doSession(lan, sessions[0]);
    await office('assignSession', sessions[1], { nurseId: mai.id });
    expect(await statuses()).toEqual(['open']);
    await office('cancelSession', sessions[2]);
    expect(await statuses()).toEqual(['done']);
  });

  test('another time is settled by a move, and not by another nurse', async () => {
    const { ask, office, statuses, sessions, mai } = await threeSessions();
    await ask(sessions[1], { kind: 'other_time', wantedAt: at('2027-01-06 15:00') });

    await office('assignSession', sessions[1], { nurseId: mai.id });
    expect(await statuses()).toEqual(['open']);
    await office('moveSession', sessions[1], { startAt: at('2027-01-06 15:00') });
    expect(await statuses()).toEqual(['done']);
  });

  test('a wrong address is settled by a new address, and by no other edit', async () => {
    const { ask, office, statuses, sessions, customer } = await threeSessions();
    await ask(sessions[0], { kind: 'wrong_address', note: 'Số 21' });

    await office('updateCustomer', customer, { notes: 'Gọi trước' });
    expect(await statuses()).toEqual(['open']);
    await office('updateCustomer', customer, { address: '21 Đường Số 1' });
    expect(await statuses()).toEqual(['done']);
  });

  test('a reading on the last session is put right by the office', async () => {
    const { ask, office, statuses, sessions, lan, doSession } = await threeSessions();
    for (const session of sessions) await doSession(lan, session, { babyWeightG: 3200 });
    await ask(sessions[2], { kind: 'correction', note: '3.300 g' });

    await office('correctReport', sessions[1], { babyWeightG: 3250, reason: 'Gõ nhầm' });
    expect(await statuses()).toEqual(['open']);
    await office('correctReport', sessions[2], { babyWeightG: 3300, reason: 'Gõ nhầm' });
    expect(await statuses()).toEqual(['done']);
  });
});

describe('a request’s other ends', () => {
  test('a note or a refusal reaches her agenda, and only the first counts', async () => {
    const { ask, office, sessions, lan, coordinator } = await threeSessions();
    const first = await ask(sessions[0], { kind: 'other', note: 'Khách muốn thêm 10 ca' });
    const second = await ask(sessions[1], { kind: 'hand_back' });
    await office('answerRequest', first, { answer: 'Đã gọi khách' });
    await office('answerRequest', second, { answer: 'Không có người thay', declined: true });

    expect((await lan.call('getAgenda')).requests).toMatchObject([
      { status: 'answered', answer: 'Đã gọi khách' },
      { status: 'declined', answer: 'Không có người thay' },
    ]);
    const again = await coordinator.attempt('answerRequest', {
      params: first,
      body: { answer: 'x' },
    });
    expect(again.body.code).toBe('wrong_status');
  });

  test('she withdraws her own, and withdrawing never undoes an answer', async () => {
    const { ask, office, statuses, sessions, lan, mai } = await threeSessions();
    const requests = [
      await ask(sessions[0], { kind: 'late' }),
      await ask(sessions[1], { kind: 'hand_back' }),
    ];
    await office('answerRequest', requests[0], { answer: 'Đã báo khách' });

    expect((await mai.attempt('withdrawRequest', { params: requests[1] })).status).toBe(404);
    for (const params of requests) await lan.call('withdrawRequest', { params });
    expect(await statuses()).toEqual(['answered', 'withdrawn']);
  });

  test('a second “late” replaces the first, and her Start ends it', async () => {
    const { ask, statuses, sessions, lan, clock } = await threeSessions();
    await ask(sessions[0], { kind: 'late', minutes: 10 });
    await ask(sessions[0], { kind: 'late', minutes: 30 });
    expect(await statuses()).toEqual(['withdrawn', 'open']);

    clock.set(at('09:25'));
    await lan.call('startSession', { params: sessions[0] });
    expect(await statuses()).toEqual(['withdrawn', 'lapsed']);
  });

  test('after the office has changed the session, only what still matters stays open', async () => {
    const { ask, office, statuses, sessions, lan, mai } = await threeSessions();
    await lan.call('getAgenda');
    await office('moveSession', sessions[0], { startAt: at('15:00') });
    await office('assignSession', sessions[1], { nurseId: mai.id });

    await ask(sessions[0], { kind: 'late', minutes: 20, startAt: sessions[0].startAt });
    await ask(sessions[1], { kind: 'hand_back' });
    await ask(sessions[1], { kind: 'wrong_address', note: 'Số 21' });
    expect(await statuses()).toEqual(['lapsed', 'lapsed', 'open']);
  });
});

test('she can ask about her own old session after her access has ended, and a stranger never', async () => {
  const { office, sessions, mai, lan, doSession, clock, as } = await threeSessions();
  const request = { params: sessions[0], body: { kind: 'other', note: 'Thiếu phụ cấp' } };
  expect((await mai.attempt('askOffice', request)).status).toBe(404);
  await office('assignSession', sessions[0], { nurseId: mai.id });
  await doSession(mai, sessions[0]);
  clock.set(at('2027-01-30 09:00'));

  const asked = await (await as(mai.id)).call('askOffice', request);
  await office('answerRequest', asked, { answer: 'Đã cộng thêm' });
  const agenda = await mai.call('getAgenda');
  expect(agenda).toMatchObject({ customers: [], requests: [{ answer: 'Đã cộng thêm' }] });
  expect((await lan.call('getAgenda')).requests).toEqual([]);
});

test('one nurse cannot bury the desk', async () => {
  const { ask, sessions, lan } = await threeSessions();
  for (let count = 0; count < limits.openRequests; count++)
    await ask(sessions[0], { kind: 'other' });

  const { body } = await lan.attempt('askOffice', { params: sessions[0], body: { kind: 'other' } });
  expect(body.errors).toEqual([{ field: 'requests', code: 'too_many' }]);
});

test('the desk is pushed a request that is still open, and the nurse its answer, with no one’s words', async () => {
  const scene = await threeSessions(await pushingCompany());
  const { ask, office, sessions, lan, coordinator, withPhone, flush } = scene;
  await flush();
  await withPhone(lan, 'lan');
  await withPhone(coordinator, 'desk');
  const pushed = async () =>
    (await flush()).map(({ token, notification }) => [
      token,
      notification.title,
      notification.body,
    ]);

  await lan.call('withdrawRequest', { params: await ask(sessions[0], { kind: 'late' }) });
  const request = await ask(sessions[1], { kind: 'hand_back', note: 'Con ốm' });
  const about = expect.stringMatching(/^Về ca .*09:00$/);
  expect(await pushed()).toEqual([['desk', 'Điều dưỡng xin trả ca', about]]);

  await office('answerRequest', request, { answer: 'Chị Hà cần em', declined: true });
  expect(await pushed()).toEqual([['lan', 'Văn phòng từ chối yêu cầu của bạn', about]]);
});
