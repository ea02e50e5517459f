import { expect, test } from 'vitest';
import { officeChanges } from '#lib/agenda/office-changes';
import { MINUTE } from '#lib/time/vietnam-time';
import { dropOldNews } from '#services/server/booking/jobs';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { pushingCompany } from '../push/pushing-company';

const WEDNESDAY = '2027-01-06 12:00';

/** Lan's phone has fetched her one session, a day ahead, and then lost its signal. */
async function offline(earlier = []) {
  const world = await pushingCompany();
  const { coordinator, clock } = world;
  const lan = await world.addNurseWithPhone('lan');
  const customer = await world.addCustomer({
    nurse: lan,
    sessions: [...earlier, newSession(WEDNESDAY)],
  });
  const session = customer.sessions.at(-1);
  for (const done of customer.sessions.slice(0, -1)) await world.doSession(lan, done);
  clock.set(at('14:00'));

  async function fetchAs(nurse) {
    clock.advance(MINUTE);
    const agenda = await nurse.call('getAgenda');
    const hers = agenda.sessions.filter(({ nurseId }) => nurseId === nurse.id);
    const moment = { seenAt: null, now: clock.now() };
    return { ...agenda, news: officeChanges(hers, agenda.taken, moment, agenda.former) };
  }
  async function office(name, body, params = session) {
    clock.advance(MINUTE);
    await coordinator.call(name, { params, body });
  }
  async function unaware() {
    const { items } = await coordinator.call('listAttention');
    return items.flatMap((item) => (item.kind === 'unfetched_change' ? item.nurse.id : []));
  }
  await fetchAs(lan);
  await world.flush();
  return { ...world, lan, customer, session, fetchAs, office, unaware };
}

test('given to one colleague and then another: Today warns until she fetches, and she is told', async () => {
  const { lan, session, addNurse, fetchAs, office, unaware } = await offline();
  const [mai, yen] = [await addNurse(), await addNurse()];
  await fetchAs(mai);
  await office('assignSession', { nurseId: mai.id });
  await office('moveSession', { startAt: at('2027-01-06 13:00') });
  await office('assignSession', { nurseId: yen.id });

  expect(await unaware()).toEqual([lan.id, yen.id]);
  expect((await fetchAs(lan)).news).toMatchObject([{ kind: 'taken', startAt: session.startAt }]);
  expect(await unaware()).toEqual([yen.id]);
  expect((await fetchAs(mai)).news).toEqual([]);
});

test('two moves are told as one, from the time that she knew', async () => {
  const { lan, fetchAs, office, unaware } = await offline();
  await office('moveSession', { startAt: at('2027-01-09 12:00') });
  await office('moveSession', { startAt: at('2027-01-09 13:00') });

  expect(await unaware()).toEqual([lan.id]);
  const { news, sessions } = await fetchAs(lan);
  const move = { kind: 'moved', previousStartAt: at(WEDNESDAY) };
  expect(news).toMatchObject([{ ...move, startAt: at('2027-01-09 13:00') }]);
  expect(sessions[0].change).toMatchObject(move);

  // Her phone has fetched, but she has not looked, or the answer was lost.
  await office('moveSession', { startAt: at('2027-01-09 14:00') });
  expect((await fetchAs(lan)).news).toMatchObject([{ ...move, startAt: at('2027-01-09 14:00') }]);
});

test('a change that is undone before she fetches is no news, but is once she has', async () => {
  const { lan, addNurse, fetchAs, office, unaware } = await offline();
  await office('assignSession', { nurseId: (await addNurse()).id });
  await office('assignSession', { nurseId: lan.id });
  expect(await unaware()).not.toContain(lan.id);
  expect((await fetchAs(lan)).news).toEqual([]);

  await office('moveSession', { startAt: at('2027-01-09 12:00') });
  await fetchAs(lan);
  await office('moveSession', { startAt: at(WEDNESDAY) });
  expect((await fetchAs(lan)).news).toMatchObject([{ previousStartAt: at('2027-01-09 12:00') }]);
});

test('a new address is pushed and told, and a past visit keeps the old one', async () => {
  const { lan, customer, fetchAs, office, unaware, flush } = await offline([newSession('09:00')]);
  await office('updateCustomer', { address: '8 Lê Lợi' }, customer);

  expect(await unaware()).toEqual([lan.id]);
  expect(await flush()).toMatchObject([
    { token: 'lan', notification: { title: '1 ca của bạn đã đổi địa chỉ' } },
  ]);
  const { news, sessions } = await fetchAs(lan);
  expect(news).toMatchObject([{ kind: 'relocated', count: 1 }]);
  expect(sessions.map((session) => session.customer.address)).toEqual([
    customer.address,
    '8 Lê Lợi',
  ]);
});

test('a change is kept for as long as she has not fetched it, and dropped some days after', async () => {
  const { lan, clock, services, fetchAs, office } = await offline();
  await office('moveSession', { startAt: at('2027-01-30 12:00') });
  const formerOn = async (day) => {
    clock.set(at(`${day} 08:00`));
    await dropOldNews.run(services);
    return (await fetchAs(lan)).former;
  };

  expect(await formerOn('2027-01-20')).toMatchObject([{ startAt: at(WEDNESDAY) }]);
  expect(await formerOn('2027-01-22')).toHaveLength(1);
  expect(await formerOn('2027-01-26')).toEqual([]);
  expect(await services.db.selectFrom('sessionChanges').selectAll().execute()).toEqual([]);
});
