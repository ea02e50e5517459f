import { expect, test } from 'vitest';
import { decideAction } from '#lib/sessions/status';
import { dayOf, spanOfDays, toIso } from '#lib/time/vietnam-time';
import { playColleagues } from '#services/server/demo/colleagues';
import { createDemo } from '#services/server/demo/demo';
import { emptyServer } from '#tests/support/fixture';
import { at } from '#tests/support/server';

test.each(['00:01', '2027-01-10 13:40', '2027-02-28 23:58'])(
  'run at %s, the demo has a visit to start and families at every stage',
  async (time) => {
    const { services, anonymous, withToken, clock, db } = await emptyServer({ now: at(time) });
    const { phone, password } = (await createDemo(services)).find(({ role }) => role === 'nurse');
    const nurse = withToken((await anonymous.call('signIn', { body: { phone, password } })).token);

    const today = spanOfDays(dayOf(clock.now()));
    const { items } = await nurse.call('listSessions', {
      query: { from: toIso(today.start), to: toIso(today.end), status: 'scheduled' },
    });
    const [next] = items;
    expect(
      decideAction({ ...next, startAt: Date.parse(next.startAt) }, 'start', clock.now()),
    ).toEqual({ status: 'in_progress' });
    expect((await nurse.call('listOffers')).items.length).toBeGreaterThan(0);

    const workedSick = await db
      .selectFrom('sessions')
      .innerJoin('leave', 'leave.nurseId', 'sessions.nurseId')
      .select('sessions.id')
      .where('startAt', '>=', today.start)
      .where('status', '!=', 'scheduled')
      .execute();
    expect(workedSick).toEqual([]);

    const pastTheirEnd = await db
      .selectFrom('sessions')
      .innerJoin('customers', 'customers.id', 'sessions.customerId')
      .select('sessions.id')
      .where((row) => row('endAt', '>', row.fn.coalesce('visitsUntil', row.lit(0))))
      .execute();
    expect(pastTheirEnd).toEqual([]);

    const observed = await db
      .selectFrom('sessions')
      .select('status')
      .where('observations', 'is not', null)
      .orderBy('startAt')
      .execute();
    expect(observed).toEqual([{ status: 'completed' }, { status: 'in_progress' }]);

    const statusesOf = async (table) =>
      (await db.selectFrom(table).select('status').distinct().execute())
        .map(({ status }) => status)
        .sort();
    expect(await statusesOf('customers')).toEqual(['active', 'cancelled', 'finished', 'open']);
    expect(await statusesOf('applications')).toHaveLength(5);
  },
);

test('hours after it opened, the demo has no more late visits than the stories tell of', async () => {
  const server = await emptyServer({ now: at('10:12') });
  const { services, clock, db } = server;
  services.demoAccounts = await createDemo(services);
  const job = playColleagues(clock.now());
  const idsOf = async (query) => (await query.select('id').execute()).map(({ id }) => id);
  const users = db.selectFrom('users');
  const [coordinatorId] = await idsOf(users.where('role', '=', 'coordinator'));
  const [ownId] = await idsOf(users.where('phone', '=', services.demoAccounts[1].phone));
  const { nurseId: sickId } = await db.selectFrom('leave').select('nurseId').executeTakeFirst();

  clock.set(at('18:00'));
  await job.run(services);

  const coordinator = await server.as(coordinatorId);
  const { items: today } = await coordinator.call('listSessions', {
    query: { from: at('00:00'), to: at('17:00'), limit: 1_000 },
  });
  const statusesOf = (isHers) => today.filter(isHers).map(({ status }) => status);
  const others = statusesOf(({ nurseId }) => ![ownId, sickId, null].includes(nurseId));
  expect(others.length).toBeGreaterThan(50);
  expect(others.filter((status) => status === 'scheduled')).toHaveLength(1);
  expect(statusesOf(({ nurseId }) => nurseId === ownId)).toContain('scheduled');
  expect(new Set(statusesOf(({ nurseId }) => nurseId === sickId))).toEqual(new Set(['scheduled']));
});
