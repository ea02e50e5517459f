import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { limits } from '#shared/limits';
import { CU_CHI, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const TODAY = '2027-01-05';

/** What the app sends for a proposal that it accepts unedited. */
const asSeen = ({ assignments }) =>
  assignments.map(({ customerId, nurseId, stamp, visits: sessions }) => ({
    customerId,
    nurseId,
    stamp,
    sessionIds: sessions.map((item) => item.sessionId),
    obstacles: [],
  }));

async function nursesOf(coordinator, customer) {
  const { items } = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  return items.map((session) => session.nurseId);
}

test('Fill proposes a nurse or gives a reason for each customer, and only accepting books', async () => {
  const { addNurse, addCustomer, coordinator } = await company();
  const lan = await addNurse();
  const long = await addCustomer({
    sessions: [newSession('09:00'), newSession('2027-01-06 09:00')],
    publish: true,
  });
  const rival = await addCustomer({ sessions: [newSession('09:30')] });
  const remote = await addCustomer({ district: CU_CHI, sessions: [newSession('14:00')] });
  await addCustomer({ sessions: [newSession('2027-01-04 09:00')] });
  await addCustomer({ nurse: lan, sessions: [newSession('16:00')] });

  const plan = await coordinator.call('proposeFill');
  expect(plan).toMatchObject({
    assignments: [{ customerId: long.id, nurseId: lan.id }],
    unplaced: [
      { customerId: rival.id, reason: 'nurses_given_to_others' },
      { customerId: remote.id, reason: 'no_nurse_in_district' },
    ],
  });
  expect(await nursesOf(coordinator, long)).toEqual([null, null]);

  const request = { body: { assignments: plan.assignments }, key: randomUUID() };
  await coordinator.call('acceptPlan', request);
  expect((await coordinator.attempt('acceptPlan', request)).status).toBe(204);
  expect(await nursesOf(coordinator, long)).toEqual([lan.id, lan.id]);
  expect(await coordinator.call('getCustomer', { params: { id: long.id } })).toMatchObject({
    nurseId: lan.id,
    status: 'active',
    openOfferId: null,
  });
});

test('a nurse is sick at 06:00 with six visits: only that day moves, and she stays main nurse', async () => {
  const { addNurse, addCustomer, coordinator, notices } = await company({ now: at('06:00') });
  const sick = await addNurse();
  const bather = await addNurse({ skills: ['newborn_bath'] });
  const carer = await addNurse({ skills: ['postpartum_care'] });
  const demands = [];
  for (const [index, clock] of ['07:00', '08:30', '10:00', '13:00', '14:30', '16:00'].entries()) {
    const service = index % 2 ? 'postpartum_care' : 'newborn_bath';
    const sessions = [
      newSession(clock, { service }),
      newSession(`2027-01-06 ${clock}`, { service }),
    ];
    demands.push({
      ...(await addCustomer({ nurse: sick, service, sessions })),
      substitute: index % 2 ? carer : bather,
    });
  }
  const earlier = (await notices()).length;

  const body = { nurseId: sick.id, firstDay: TODAY, lastDay: TODAY };
  const plan = await coordinator.call('proposeCover', { body });
  await coordinator.call('acceptPlan', { body: { assignments: asSeen(plan) } });

  for (const demand of demands) {
    expect(await nursesOf(coordinator, demand)).toEqual([demand.substitute.id, sick.id]);
    const params = { id: demand.id };
    expect((await coordinator.call('getCustomer', { params })).nurseId).toBe(sick.id);
    for (const nurse of [bather, carer]) {
      const { status } = await nurse.attempt('getCustomer', { params });
      expect(status).toBe(nurse === demand.substitute ? 200 : 404);
    }
  }
  expect(await notices()).toHaveLength(earlier + 3);
});

test('when a nurse leaves, the substitute with most of a family’s visits becomes its main nurse', async () => {
  const { addNurse, addCustomer, coordinator } = await company();
  const leaving = await addNurse();
  const tuesday = await addNurse({ availableDays: [2] });
  const later = await addNurse({ availableDays: [3, 4] });
  const sessions = ['05', '06', '07'].map((day) => newSession(`2027-01-${day} 09:00`));
  const demand = await addCustomer({ nurse: leaving, sessions });

  const plan = await coordinator.call('proposeCover', { body: { nurseId: leaving.id } });
  await coordinator.call('acceptPlan', {
    body: { assignments: asSeen(plan), handOverFrom: leaving.id },
  });
  expect(await nursesOf(coordinator, demand)).toEqual([tuesday.id, later.id, later.id]);
  expect((await coordinator.call('getCustomer', { params: { id: demand.id } })).nurseId).toBe(
    later.id,
  );
});

test('rows that went stale meanwhile are all named, and nothing is booked', async () => {
  const { addNurse, addCustomer, coordinator } = await company();
  const lan = await addNurse();
  const at = (time) => addCustomer({ sessions: [newSession(time)] });
  const [sound, moved, cancelled, clashing, taken, dayOff] = [
    await at('08:00'),
    await at('10:00'),
    await at('12:00'),
    await at('14:00'),
    await at('16:00'),
    await at('2027-01-06 09:00'),
  ];
  const plan = await coordinator.call('proposeFill');
  const first = ({ sessions }) => ({ id: sessions[0].id });
  await coordinator.call('moveSession', { params: first(moved), body: { durationMin: 45 } });
  await coordinator.call('cancelSession', { params: first(cancelled) });
  await addCustomer({ nurse: lan, sessions: [newSession('14:30')] });
  await coordinator.call('assignSession', {
    params: first(taken),
    body: { nurseId: (await addNurse()).id },
  });
  await lan.call('updateProfile', { body: { availableDays: [2] } });

  const { status, body } = await coordinator.attempt('acceptPlan', {
    body: { assignments: asSeen(plan) },
  });
  expect([status, body.code]).toEqual([409, 'stale']);
  expect(body.staleIds).toEqual([moved, cancelled, clashing, taken, dayOff].map(({ id }) => id));
  expect(await nursesOf(coordinator, sound)).toEqual([null]);
});

test('an edited row may go against a warning that was seen, but rows may never overlap', async () => {
  const { addNurse, addCustomer, coordinator } = await company();
  const outsider = await addNurse({ districts: [CU_CHI] });
  const [one, two] = [
    await addCustomer({ sessions: [newSession('09:00')] }),
    await addCustomer({ sessions: [newSession('09:30')] }),
  ];
  const accept = (...customers) => {
    const assignments = customers.map(({ id }) => ({
      customerId: id,
      nurseId: outsider.id,
      obstacles: ['district'],
    }));
    return coordinator.attempt('acceptPlan', { body: { assignments } });
  };
  expect((await accept(one, two)).body.code).toBe('overlap');
  expect((await accept(one, one)).status).toBe(422);
  expect(await nursesOf(coordinator, one)).toEqual([null]);
  expect((await accept(one)).status).toBe(204);
  expect(await nursesOf(coordinator, one)).toEqual([outsider.id]);
});

test('of two coordinators who accept rival plans at once, one succeeds', async () => {
  const { addNurse, addCustomer, addCoordinator, coordinator } = await company();
  const nurses = [await addNurse(), await addNurse()];
  const demand = await addCustomer({ sessions: [newSession('09:00')] });
  const answers = await Promise.all(
    [coordinator, await addCoordinator()].map((client, index) =>
      client.attempt('acceptPlan', {
        body: { assignments: [{ customerId: demand.id, nurseId: nurses[index].id }] },
      }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await nursesOf(coordinator, demand)).toEqual([
    nurses[answers.findIndex(({ status }) => status === 204)].id,
  ]);
});

test('with nothing to place the plan is empty, and a senseless Cover is refused', async () => {
  const { addNurse, coordinator } = await company();
  const lan = await addNurse();
  const statusOf = async (body) => (await coordinator.attempt('proposeCover', { body })).status;
  expect(await coordinator.call('proposeFill')).toEqual({ assignments: [], unplaced: [] });
  expect(await statusOf({ nurseId: randomUUID() })).toBe(404);
  expect(await statusOf({ nurseId: lan.id, firstDay: TODAY, lastDay: '2027-01-04' })).toBe(422);
  expect((await lan.attempt('proposeFill')).status).toBe(403);
});

test('past its limits Fill plans the soonest customers and lists the rest, or asks to wait', async () => {
  const usual = { ...limits };
  onTestFinished(() => void Object.assign(limits, usual));
  const { addNurse, addCustomer, coordinator } = await company();
  await addNurse();
  const later = await addCustomer({ sessions: [newSession('15:00')] });
  const sooner = await addCustomer({ sessions: [newSession('09:00')] });

  limits.planCustomers = 1;
  expect(await coordinator.call('proposeFill')).toMatchObject({
    assignments: [{ customerId: sooner.id }],
    unplaced: [{ customerId: later.id, reason: 'over_limit' }],
  });
  limits.plansAtOnce = 0;
  expect((await coordinator.attempt('proposeFill')).status).toBe(429);
});
