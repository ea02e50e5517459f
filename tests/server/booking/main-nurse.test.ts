import { expect, test } from 'vitest';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';
import { companyWithCustomer, update } from './customer';

const fiveMore = (fields) =>
  dailyBaths('2027-01-11', 5).map((session) => ({ kind: 'add', ...session, ...fields }));

async function withColleague(count = 1) {
  const world = await companyWithCustomer(dailyBaths('2027-01-06', count));
  return { ...world, mai: await world.addNurse() };
}

test.each([
  ['assigned', ({ apply, mai }) => apply({ visits: fiveMore({ nurseId: mai.id }) })],
  [
    'claimed',
    async ({ apply, mai }) => {
      const { body } = await apply({ visits: fiveMore(), publish: true });
      await mai.call('claimOffer', { params: { id: body.openOfferId } });
    },
  ],
])(
  'five more, %s, make their nurse the main one, and leave the first seven days',
  async (_, give) => {
    const world = await withColleague();
    const { nurse, mai, customer, clock } = world;
    await world.doSession(nurse, world.sessions[0]);
    await give(world);

    expect((await world.customerNow()).nurseId).toBe(mai.id);
    expect((await nurse.attempt('getCustomer', { params: customer })).status).toBe(200);
    clock.set(at('2027-01-13 10:00'));
    expect((await nurse.attempt('getCustomer', { params: customer })).status).toBe(404);
  },
);

test('booked before she has finished, they pass the family on with her last session', async () => {
  const { nurse, mai, sessions, apply, doSession, customerNow } = await withColleague();
  await apply({ visits: fiveMore({ nurseId: mai.id }) });
  expect((await customerNow()).nurseId).toBe(nurse.id);

  await doSession(nurse, sessions[0]);
  expect((await customerNow()).nurseId).toBe(mai.id);
});

test('cover for her last session leaves her the main nurse', async () => {
  const { nurse, mai, sessions, apply, doSession, customerNow } = await withColleague(2);
  await apply({ visits: [update(sessions[1], { nurseId: mai.id })] });
  await doSession(nurse, sessions[0]);

  expect((await customerNow()).nurseId).toBe(nurse.id);
});

test('whoever takes over from a deactivated nurse follows her', async () => {
  const { coordinator, nurse, mai, sessions, customerNow } = await withColleague(2);
  await coordinator.call('deactivateNurse', { params: nurse });
  await coordinator.call('assignSession', { params: sessions[0], body: { nurseId: mai.id } });

  expect((await customerNow()).nurseId).toBe(mai.id);
});

test('a coordinator can name the main nurse without touching a session', async () => {
  const { coordinator, mai, customer, sessions, sessionsNow } = await withColleague();

  for (const nurseId of [mai.id, null]) {
    const changed = await coordinator.call('setMainNurse', { params: customer, body: { nurseId } });
    expect(changed.nurseId).toBe(nurseId);
  }
  expect(await sessionsNow()).toEqual(sessions);
});

test('Record result credits a former nurse only for before she left, and an erased one never', async () => {
  const { coordinator, mai, sessions, clock } = await withColleague(3);
  const body = { status: 'completed', nurseId: mai.id, reason: 'Báo miệng', motherNotes: 'Ổn' };
  const record = async (params) =>
    (await coordinator.attempt('recordSession', { params, body })).body.errors?.[0].code;
  clock.set(at('2027-01-07 12:00'));
  await coordinator.call('deactivateNurse', { params: mai });
  clock.set(at('2027-01-09 12:00'));

  expect([await record(sessions[0]), await record(sessions[2])]).toEqual([
    undefined,
    'inactive_nurse',
  ]);
  await coordinator.call('eraseNurse', { params: mai });
  expect(await record(sessions[1])).toBe('unknown_nurse');
});
