import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { alertsOnToday, reportedSession, twins } from './support';

const measured = {
  babyWeightG: 2000,
  babyTempC: 38.7,
  otherBabies: [{ babyWeightG: 3050, babyTempC: 36.6 }],
};

async function measuredTwins(report = measured) {
  const world = await reportedSession(report, twins);
  const { coordinator, customer } = world;
  return {
    ...world,
    com: customer.babyId,
    nep: customer.otherBabies[0].babyId,
    edit: (body) => coordinator.attempt('updateCustomer', { params: customer, body }),
    titles: async (language) => (await alertsOnToday(world, language)).map(({ title }) => title),
  };
}

test.each([
  ['cuts the family to one baby named Nếp', { babyName: 'Nếp', otherBabies: [] }],
  ['cuts it to one baby under another spelling', { babyName: 'Nep', otherBabies: [] }],
  ['swaps the twins', { babyName: 'bé nếp', otherBabies: [{ babyName: 'Cốm' }] }],
])('an edit that %s is refused, and the fever stays Cốm’s', async (_, body) => {
  const { edit, titles } = await measuredTwins();

  expect((await edit(body)).body.errors).toEqual([{ field: 'babyName', code: 'baby_moved' }]);
  expect(await titles()).toEqual(['Bé Cốm sốt 38,7 °C']);
});

test('named by her id, Nếp can be the only baby in care, and each twin keeps her readings', async () => {
  const { coordinator, session, edit, com, nep } = await measuredTwins();

  const { body } = await edit({ babyId: nep, otherBabies: [] });

  expect(body).toMatchObject({
    babyId: com,
    babyName: 'Cốm',
    babyAway: 'other',
    otherBabies: [{ babyId: nep, babyName: 'Nếp', babyAway: null }],
  });
  expect(await coordinator.call('getSession', { params: session })).toMatchObject({
    babyId: com,
    babyWeightG: 2000,
    otherBabies: [{ babyId: nep, babyWeightG: 3050 }],
  });
});

test('a baby who has left keeps her position, which no newcomer takes, and she can come back', async () => {
  const { edit, nep } = await measuredTwins();
  await edit({ otherBabies: [{ babyId: nep, babyAway: 'in_hospital' }] });

  expect((await edit({ otherBabies: [{ babyName: 'Mít' }] })).body.errors[0].code).toBe(
    'baby_moved',
  );
  const { body } = await edit({
    otherBabies: [{ babyId: nep, babyAway: null }, { babyName: 'Mít' }],
  });
  expect(body.otherBabies).toMatchObject([
    { babyId: nep, birthWeightG: 3100, babyAway: null },
    { babyName: 'Mít' },
  ]);
});

test('a twin entered by mistake can be removed until a nurse has had the family', async () => {
  const { coordinator, addCustomer } = await company();
  const params = await addCustomer(twins);
  const edited = await coordinator.call('updateCustomer', { params, body: { otherBabies: [] } });
  expect(edited.otherBabies).toEqual([]);
});

test('a report from a 1.0.0 phone lands on the right baby after her sister has left', async () => {
  const { nurse, customer, doSession, edit, nep } = await measuredTwins();
  await edit({ babyAway: 'in_hospital' });

  const session = await doSession(nurse, customer.sessions[1], {
    otherBabies: [{ babyTempC: 37 }],
  });

  expect(session).toMatchObject({ babyTempC: null, otherBabies: [{ babyId: nep, babyTempC: 37 }] });
});

test('readings follow their id in any order, and another family’s baby is refused', async () => {
  const { nurse, addCustomer, correct, com, nep } = await measuredTwins();
  const errorOf = async (body) => (await correct(nurse, body)).body.errors;

  expect((await correct(nurse, { babyId: nep, babyTempC: 36.9 })).body).toMatchObject({
    babyTempC: 38.7,
    otherBabies: [{ babyWeightG: 3050, babyTempC: 36.9 }],
  });
  expect(await errorOf({ babyId: (await addCustomer()).babyId, babyTempC: 37 })).toEqual([
    { field: 'babyId', code: 'unknown_baby' },
  ]);
  expect(await errorOf({ babyTempC: 37, otherBabies: [{ babyId: com }] })).toEqual([
    { field: 'otherBabies.0.babyId', code: 'baby_repeated' },
  ]);
});

test('a twin’s convulsions are hers, and a 1.0.0 correction of her weight leaves them', async () => {
  const { nurse, correct, alerts, titles, nep } = await measuredTwins({
    motherNotes: 'Mẹ ổn',
    otherBabies: [{ babySigns: ['baby_convulsions'] }],
  });
  const readings = (babyWeightG) => ({ otherBabies: [{ babyWeightG, babyTempC: null }] });

  expect((await correct(nurse, { ...readings(3050), seen: readings(null) })).status).toBe(200);

  expect(await titles()).toEqual(['Bé Nếp: co giật']);
  expect(await alerts()).toMatchObject([{ level: 'urgent', findings: [{ babyId: nep }] }]);
});

test('a sign that names neither twin says so', async () => {
  const { titles } = await measuredTwins({
    motherNotes: 'Mẹ ổn',
    dangerSigns: ['baby_convulsions'],
  });
  expect(await titles('en')).toEqual(['One of the babies: convulsions']);
});

test('a confirmed 33.5 °C saves the visit and names the baby, and babyTempC still refuses it', async () => {
  const { nurse, correct, titles } = await measuredTwins({
    otherBabies: [{ outOfRangeTempC: 33.5 }],
  });

  expect(await titles('en')).toEqual(['Baby Nếp is too cold at 33.5 °C']);
  expect((await correct(nurse, { babyTempC: 33.5 })).body.errors[0].code).toBe('out_of_range');
});

test('whatever is edited, added, retired, reported or corrected, no reading changes hands', async () => {
  const { coordinator, addNurse, addCustomer, doSession, clock } = await company();
  const kinds = ['report', 'report', 'correct', 'add', 'retire', 'rename', 'reorder', 'drop'];
  const step = fc.record({ kind: fc.constantFrom(...kinds), pick: fc.nat(3), byId: fc.boolean() });
  const opening = clock.now();

  const story = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 10 }),
    async (steps) => {
      clock.set(opening);
      const nurse = await addNurse();
      const sessions = steps.map((_, day) => newSession(`${addDays('2027-01-05', day)} 09:00`));
      // A baby is known here by her birth weight, and each of her readings shares its thousands.
      const customer = await addCustomer({ nurse, sessions, ...twins });
      const babiesNow = async () => {
        const now = await coordinator.call('getCustomer', { params: customer });
        return [now, ...now.otherBabies].map(({ babyId, babyName, birthWeightG, babyAway }) => ({
          babyId,
          babyName,
          birthWeightG,
          babyAway,
        }));
      };
      const done = [];

      for (const [index, { kind, pick, byId }] of steps.entries()) {
        const babies = await babiesNow();
        const chosen = babies[pick % babies.length];
        const turned = [
          ...babies.slice(pick % babies.length),
          ...babies.slice(0, pick % babies.length),
        ];
        const asBody = (list) => {
          const [first, ...otherBabies] = list.map(({ babyId, ...rest }) =>
            byId ? { babyId, ...rest } : rest,
          );
          return { ...first, otherBabies };
        };
        const readings = asBody(
          (byId ? turned : babies).map(({ babyId, birthWeightG }) => ({
            babyId,
            babyWeightG: birthWeightG + index,
          })),
        );
        const change = (fields) =>
          babies.map((baby) => (baby === chosen ? { ...baby, ...fields } : baby));
        const edits = {
          add: [
            ...babies,
            { babyName: `Bé số ${index}`, birthWeightG: 2100 + 1000 * babies.length },
          ],
          retire: change({ babyAway: chosen.babyAway ? null : 'in_hospital' }),
          rename: change({ babyName: `Tên mới ${index}` }),
          reorder: turned,
          drop: babies.filter((baby) => baby !== chosen),
        };

        if (kind === 'report')
          done.push(await doSession(nurse, customer.sessions[index], readings));
        else if (kind === 'correct' && done.length > 0)
          await coordinator.call('correctReport', {
            params: done[pick % done.length],
            body: { ...readings, reason: 'Cân lại' },
          });
        else if (edits[kind]) {
          const { status } = await coordinator.attempt('updateCustomer', {
            params: customer,
            body: asBody(edits[kind]),
          });
          expect([200, 422]).toContain(status);
        }
      }

      const babies = await babiesNow();
      const { items } = await coordinator.call('listSessions', {
        query: { customerId: customer.id },
      });
      for (const { babyId, babyWeightG } of items.flatMap((session) => [
        session,
        ...session.otherBabies,
      ])) {
        if (babyWeightG === null) continue;
        const { birthWeightG } = babies.find((baby) => baby.babyId === babyId);
        expect(Math.floor(babyWeightG / 1000)).toBe(Math.floor(birthWeightG / 1000));
      }
    },
  );
  await fc.assert(story, { numRuns: 25 });
});
