import { describe, expect, test } from 'vitest';
import { districtCentres } from '#shared/places/district-centres';
import { contentsOf } from '#tests/support/processes/contents';
import { DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const door = { lat: 10.7812, lng: 106.6823 };
const north = (metres, accuracyM = 10) => ({
  ...door,
  lat: door.lat + metres / 111_195,
  accuracyM,
});

async function morning(fields = door) {
  const world = await company();
  const { coordinator, clock } = world;
  const nurse = await world.addNurse();
  const book = async (time, more) => {
    const sessions = [newSession(time, { durationMin: 45 })];
    return (await world.addCustomer({ nurse, sessions, ...more })).sessions[0];
  };
  const tap = (name, params, time, body) => {
    clock.set(at(time));
    return nurse.call(name, { params, body });
  };
  const session = await book('09:00', fields);
  return {
    ...world,
    nurse,
    book,
    session,
    start: (params, time, body) => tap('startSession', params, time, body),
    complete: (params, time) => tap('completeSession', params, time, { motherNotes: 'Ổn' }),
    doubtsOf: async (params) => (await coordinator.call('getSession', { params })).doubts,
    items: async (kind) =>
      (await coordinator.call('listAttention')).items.filter((item) => item.kind === kind),
    check: () => coordinator.call('updateCompany', { body: { checkLocation: true } }),
    locate: (tap, fix) => nurse.call('locateTap', { params: session, body: { tap, ...fix } }),
    saveDoor: (body) => nurse.attempt('saveDoor', { params: session, body }),
    customerNow: () => coordinator.call('getCustomer', { params: { id: session.customerId } }),
  };
}

describe('doubts', () => {
  test.each([
    ['08:39', '08:40', ['too_short', 'before_start']],
    ['08:30', '08:59', ['before_start']],
    ['09:00', '09:14', ['too_short']],
    ['09:00', '09:15', []],
  ])('a 45-minute bath at 09:00, from %s to %s: %j', async (from, to, doubts) => {
    const { session, start, complete } = await morning();
    await start(session, from);
    expect(await complete(session, to)).toMatchObject({ status: 'completed', doubts });
  });

  test('two families at once make one card, and reopening one clears the other', async () => {
    const { coordinator, session, book, start, complete, doubtsOf, items } = await morning();
    const second = await book('09:45');
    await start(session, '09:00');
    await start(second, '09:20');
    await complete(second, '10:00');
    await complete(session, '10:05');

    expect(await items('doubtful')).toMatchObject([{ visits: 2, doubts: ['two_at_once'] }]);
    expect((await coordinator.call('listDoubtful')).items).toHaveLength(2);
    await coordinator.call('reopenSession', { params: second, body: { reason: 'Nhầm nhà' } });
    expect(await doubtsOf(session)).toEqual([]);
  });

  test('one after the other, or beside one left open long ago, is in no doubt', async () => {
    const { session, book, start, complete } = await morning();
    const [second, third] = [await book('11:00'), await book('11:45')];
    await start(session, '09:00');
    await start(second, '11:00');
    expect((await complete(second, '11:45')).doubts).toEqual([]);
    await start(third, '11:45');
    expect((await complete(third, '12:30')).doubts).toEqual([]);
  });

  test.each([{ clockWrong: true }, { occurredAt: at('11:00') }])(
    'a Start with %j shows as a doubt once it is completed, until that is confirmed',
    async (tap) => {
      const { coordinator, session, start, complete, items } = await morning();
      expect((await start(session, '09:00', tap)).doubts).toEqual([]);
      expect(await items('doubtful')).toEqual([]);
      expect((await complete(session, '09:45')).doubts).toEqual(['clock']);

      expect((await coordinator.call('confirmSession', { params: session })).doubts).toEqual([]);
      expect(await items('doubtful')).toEqual([]);
    },
  );
});

describe('a location fix', () => {
  test('is far when over 200 m beyond its accuracy, and its position is kept nowhere', async () => {
    const { db, session, check, start, complete, locate } = await morning();
    await check();
    await start(session, '09:00');
    await locate('start', north(700, 500));
    expect((await complete(session, '09:45')).doubts).toEqual([]);

    expect(await locate('complete', north(211))).toMatchObject({
      doubts: ['far'],
      distances: { start: { distanceM: 700, accuracyM: 500 }, complete: { distanceM: 211 } },
    });
    expect((await locate('complete', north(0))).doubts).toEqual(['far']);
    expect(JSON.stringify(await contentsOf(db))).not.toContain(
      north(211).lat.toFixed(9).slice(0, 8),
    );
  });

  test.each([
    ['the company does not check', door, false],
    ['the door has no pin', {}, true],
    ['the pin is the district’s centre', districtCentres.get(DISTRICT_3), true],
  ])('counts for nothing if %s', async (_, { lat, lng }, isOn) => {
    const { session, check, start, complete, locate } = await morning({ lat, lng });
    if (isOn) await check();
    await start(session, '09:00');
    await locate('start', north(5_000));
    expect(await complete(session, '09:45')).toMatchObject({ doubts: [], distances: null });
  });
});

describe('the door', () => {
  test('its first pin and its landmark are saved at once, and go when the family moves', async () => {
    const { coordinator, saveDoor, customerNow } = await morning({});
    expect((await saveDoor({ pin: north(0, 900) })).status).toBe(422);
    await saveDoor({ pin: north(0), landmark: 'Cổng xanh' });
    const customer = await customerNow();
    expect(customer).toMatchObject({ ...door, landmark: 'Cổng xanh' });

    await coordinator.call('updateCustomer', { params: customer, body: { address: '9 Lê Lợi' } });
    expect((await saveDoor({ pin: north(0), address: customer.address })).body.code).toBe('stale');
    expect(await customerNow()).toMatchObject({ lat: null, landmark: null });
  });

  test.each([true, false])('moving its pin waits for the office: accept %s', async (accept) => {
    const { coordinator, saveDoor, customerNow, items } = await morning();
    await saveDoor({ pin: north(300) });
    const customer = await customerNow();
    expect(customer).toMatchObject(door);
    expect(await items('proposed_pin')).toMatchObject([{ distanceM: 300 }]);

    const decided = await coordinator.call('decidePin', { params: customer, body: { accept } });
    expect(decided.lat).toBe(north(accept ? 300 : 0).lat);
    expect(await items('proposed_pin')).toEqual([]);
  });
});
