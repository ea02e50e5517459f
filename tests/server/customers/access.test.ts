import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

/** The list and the single record must always agree. */
async function sees(nurse, { id }) {
  const listed = (await nurse.call('listCustomers')).items.some((customer) => customer.id === id);
  const { status } = await nurse.attempt('getCustomer', { params: { id } });
  expect(status).toBe(listed ? 200 : 404);
  return listed;
}

async function customerWithSubstitute() {
  const world = await company();
  const [main, substitute] = [await world.addNurse(), await world.addNurse()];
  const sessions = [newSession('09:00'), newSession('2027-01-06 09:00')];
  const customer = await world.addCustomer({ sessions, nurse: main });
  const params = { id: customer.sessions[0].id };
  await world.coordinator.call('assignSession', { params, body: { nurseId: substitute.id } });
  return { ...world, main, substitute, customer, params };
}

describe('who sees a family', () => {
  test('her main nurse and her substitute do, and no other nurse', async () => {
    const { main, substitute, customer, addNurse } = await customerWithSubstitute();

    expect(await sees(main, customer)).toBe(true);
    expect(await sees(substitute, customer)).toBe(true);
    expect(await sees(await addNurse(), customer)).toBe(false);
  });

  test('a substitute does for seven days after her visit, the main nurse for good', async () => {
    const { main, substitute, customer, doSession, clock } = await customerWithSubstitute();
    await doSession(substitute, customer.sessions[0]);

    clock.advance(7 * DAY - MINUTE);
    expect(await sees(substitute, customer)).toBe(true);
    clock.advance(MINUTE);
    expect(await sees(substitute, customer)).toBe(false);
    expect(await sees(main, customer)).toBe(true);
  });

  test('a substitute whose visit is cancelled no longer does', async () => {
    const { coordinator, substitute, customer, params } = await customerWithSubstitute();
    await coordinator.call('cancelSession', { params });

    expect(await sees(substitute, customer)).toBe(false);
  });

  test('a nurse who is replaced before her first visit no longer does', async () => {
    const { coordinator, main, substitute, customer } = await customerWithSubstitute();
    const reassigned = await coordinator.call('assignCustomer', {
      params: { id: customer.id },
      body: { nurseId: substitute.id },
    });

    expect(reassigned.nurseId).toBe(substitute.id);
    expect(await sees(main, customer)).toBe(false);
  });
});
