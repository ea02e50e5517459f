import { expect, test } from 'vitest';
import { clientFor } from '#tests/support/client';
import {
  installation,
  runningCompany,
  serve,
  sessionInDays,
} from '#tests/support/processes/running-company';

async function twoServers() {
  const company = await runningCompany(await installation());
  const second = await serve(company.env);
  return { ...company, onSecond: (person) => clientFor(second.fetch, person.token) };
}

const statusesOf = async (claims) =>
  (await Promise.all(claims)).map(({ status, body }) => body.code ?? status).sort();

test('two nurses on two servers claim one offer, and one wins', async () => {
  const { addNurse, addCustomer, onSecond } = await twoServers();
  const nurses = [await addNurse(), onSecond(await addNurse())];
  for (let round = 1; round <= 30; round++) {
    const { offer } = await addCustomer({ sessions: [sessionInDays(round)], publish: true });
    expect(
      await statusesOf(nurses.map((nurse) => nurse.attempt('claimOffer', { params: offer }))),
    ).toEqual([200, 'taken']);
  }
});

test('one nurse on two servers claims two overlapping offers, and gets one', async () => {
  const { addNurse, addCustomer, onSecond } = await twoServers();
  const nurse = await addNurse();
  for (let round = 1; round <= 30; round++) {
    const sessions = [sessionInDays(round)];
    const [first, second] = [
      await addCustomer({ sessions, publish: true }),
      await addCustomer({ sessions, publish: true }),
    ];
    const claims = [
      nurse.attempt('claimOffer', { params: first.offer }),
      onSecond(nurse).attempt('claimOffer', { params: second.offer }),
    ];
    expect(await statusesOf(claims)).toEqual([200, 'overlap']);
  }
});
