import { expect, test } from 'vitest';
import { dayWithNoSignal } from '#tests/support/phone/day';

const statesOn = (app) => app.requests().map(({ state }) => state);

test('a request made with no signal says so, leaves the session alone, and arrives once', async () => {
  const { app, sessions, reconnect, rows } = await dayWithNoSignal();
  await app.ask(sessions[0], { kind: 'late', minutes: 20 });
  await app.ask(sessions[0], { kind: 'late', minutes: 20 });
  expect(statesOn(app)).toEqual(['unsent']);
  expect(app.session(sessions[0])).toMatchObject({ status: 'scheduled', sync: null });

  await reconnect();
  expect(statesOn(app)).toEqual(['open']);
  expect(await rows('requests')).toMatchObject([{ kind: 'late', minutes: 20 }]);
});

test('she can withdraw a request that the office has not yet had, and ask it again', async () => {
  const { app, sessions, reconnect, rows } = await dayWithNoSignal();
  await app.ask(sessions[0], { kind: 'hand_back' });
  await app.withdraw(sessions[0], app.requests()[0]);
  await app.ask(sessions[0], { kind: 'hand_back' });
  expect(statesOn(app)).toEqual(['withdrawn', 'unsent']);

  await reconnect();
  expect((await rows('requests')).map(({ status }) => status).sort()).toEqual([
    'open',
    'withdrawn',
  ]);
});

test('a request that the server turns away is shown as not received', async () => {
  const { app, sessions, reconnect, coordinator, lan } = await dayWithNoSignal();
  await app.ask(sessions[0], { kind: 'other', note: 'Khách hỏi giá' });
  await coordinator.call('deactivateNurse', { params: lan });

  await reconnect();
  expect(statesOn(app)).toEqual(['refused']);
  expect(app.lines()).toMatchObject([{ state: 'request_refused', group: 'attention' }]);
});
