import { expect, test } from 'vitest';
import { sessionWarning } from '#lib/care/session-warning';
import { dayWithNoSignal } from '#tests/support/phone/day';
import { networks } from '#tests/support/phone/networks';
import { at } from '#tests/support/server';

async function sessionUnderWay() {
  const day = await dayWithNoSignal();
  const [session] = day.sessions;
  day.goTo('09:00');
  await day.app.start(session);
  return { ...day, session };
}

test('an observation shows at once with no signal, and arrives once though the reply is lost', async () => {
  const { app, phone, session, goTo, reconnect, record, rows } = await sessionUnderWay();
  const warning = () =>
    sessionWarning(app.session(session), undefined, app.replica.state.agenda.alerts);
  await reconnect();
  goTo('09:10');
  await app.observe(session, { babyTempC: 39.2 });
  await app.observe(session, { babyTempC: 39.2 });
  expect(app.session(session)).toMatchObject({
    status: 'in_progress',
    sync: 'pending',
    observations: [{ babyTempC: 39.2, reportedAt: null }],
  });
  expect(warning()).toMatchObject({ untold: true, open: [{ kind: 'fever' }] });

  goTo('09:30');
  phone.network = networks.lostReply;
  await app.sync();
  await reconnect();

  const arrived = [{ babyTempC: 39.2, occurredAt: at('09:10'), reportedAt: at('09:30') }];
  expect((await record(session)).observations).toMatchObject(arrived);
  expect(app.session(session)).toMatchObject({ sync: null, observations: arrived });
  expect(warning()).toMatchObject({ untold: false, open: [{ kind: 'fever' }] });
  expect(await rows('alerts')).toHaveLength(1);
});

test('a refused observation is held and alerts, and accepting it ends nothing', async () => {
  const { app, coordinator, session, goTo, reconnect, record, rows } = await sessionUnderWay();
  await coordinator.call('cancelSession', { params: session });
  goTo('09:10');
  await app.observe(session, { babySigns: ['baby_bleeding'], vitals: { pulse: 80 } });
  goTo('09:20');
  await reconnect();

  expect(await rows('alerts')).toMatchObject([
    { level: 'urgent', raisedAt: Date.parse(at('09:10')) },
  ]);
  expect(app.session(session)).toMatchObject({ status: 'in_progress', sync: null });
  expect(app.lines().map(({ state }) => state)).toEqual(['held', 'start_refused']);

  const [params] = await rows('heldReports');
  await coordinator.call('acceptHeldReport', { params, body: {} });
  await app.sync();

  const accepted = [
    { occurredAt: at('09:10'), babySigns: ['baby_bleeding'], vitals: { pulse: 80 } },
  ];
  expect(await record(session)).toMatchObject({ status: 'cancelled', observations: accepted });
  expect(app.session(session).observations).toMatchObject(accepted);
});

test.each([
  ['before', [0, 1]],
  ['after', [1, 0]],
])(
  'an observation accepted %s its visit, which becomes an extra session, goes with it',
  async (_, order) => {
    const { app, coordinator, session, goTo, reconnect, record, rows } = await sessionUnderWay();
    await coordinator.call('moveSession', { params: session, body: { startAt: at('15:00') } });
    goTo('09:10');
    await app.observe(session, { babyTempC: 39.2 });
    goTo('09:40');
    await app.complete(session);
    await reconnect();

    const held = (await rows('heldReports')).sort((a, b) => a.kind.localeCompare(b.kind));
    for (const index of order) {
      const placement = ['observation', 'extra'][index];
      await coordinator.call('acceptHeldReport', { params: held[index], body: { placement } });
    }

    const [{ sessionId }] = await rows('alerts');
    expect(await record({ id: sessionId })).toMatchObject({
      status: 'completed',
      observations: [{ babyTempC: 39.2 }],
    });
    expect(await record(session)).toMatchObject({ status: 'scheduled', observations: [] });
  },
);
