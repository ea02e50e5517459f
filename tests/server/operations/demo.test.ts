import { expect, test } from 'vitest';
import { decideAction } from '#lib/sessions/status';
import { dayOf, spanOfDays, toIso } from '#lib/time/vietnam-time';
import { createDemo } from '#services/server/operations/demo/demo';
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

    const statusesOf = async (table) =>
      (await db.selectFrom(table).select('status').distinct().execute())
        .map(({ status }) => status)
        .sort();
    expect(await statusesOf('customers')).toEqual(['active', 'cancelled', 'finished', 'open']);
    expect(await statusesOf('applications')).toHaveLength(5);
  },
);
