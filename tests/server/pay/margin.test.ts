import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { payingCompany } from './paying-company';

test('the owner’s month sets what completed sessions earned against their pay', async () => {
  const { owner, lan, addCustomer, doSession, adjust } = await payingCompany();
  const book = async (sessions, price) => {
    const body = { sessions, price, nurseId: lan.id };
    return (await owner.call('addSessions', { params: await addCustomer(), body })).items;
  };
  const baths = await book(
    ['08:00', '10:00', '12:00'].map((time) => newSession(time)),
    1_000_000,
  );
  const [care] = await book([newSession('14:00', { service: 'postpartum_care' })]);
  for (const session of [baths[0], baths[1], care]) await doSession(lan, session);
  await adjust('bonus', 50_000);

  expect(await owner.call('getMargin', { query: { month: '2027-01' } })).toMatchObject({
    totals: { sessions: 3, earned: 666_667, pay: 240_000, margin: 426_667 },
    services: [
      { service: 'newborn_bath', margin: 426_667, withoutPrice: 0, withoutRate: 0 },
      { service: 'postpartum_care', margin: 0, withoutPrice: 1, withoutRate: 1 },
    ],
  });
});
