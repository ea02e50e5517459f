import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { visit } from '#tests/support/company';
import { company } from '#tests/support/fixture';

/** The list and the single record must always agree. */
async function sees(nurse, { id }) {
  const listed = (await nurse.call('listCustomers')).items.some((customer) => customer.id === id);
  const { status } = await nurse.attempt('getCustomer', { params: { id } });
  expect(status).toBe(listed ? 200 : 404);
  return listed;
}

async function familyWithSubstitute() {
  const world = await company();
  const [main, substitute] = [await world.addNurse(), await world.addNurse()];
  const visits = [visit('09:00'), visit('2027-01-06 09:00')];
  const family = await world.addCustomer({ visits, nurse: main });
  const params = { id: family.sessions[0].id };
  await world.coordinator.call('assignSession', { params, body: { nurseId: substitute.id } });
  return { ...world, main, substitute, family, params };
}

describe('who sees a family', () => {
  test('her main nurse and her substitute do, and no other nurse', async () => {
    const { main, substitute, family, addNurse } = await familyWithSubstitute();

    expect(await sees(main, family)).toBe(true);
    expect(await sees(substitute, family)).toBe(true);
    expect(await sees(await addNurse(), family)).toBe(false);
  });

  test('a substitute does for seven days after her visit, the main nurse for good', async () => {
    const { main, substitute, family, doVisit, clock } = await familyWithSubstitute();
    await doVisit(substitute, family.sessions[0]);

    clock.advance(7 * DAY - MINUTE);
    expect(await sees(substitute, family)).toBe(true);
    clock.advance(MINUTE);
    expect(await sees(substitute, family)).toBe(false);
    expect(await sees(main, family)).toBe(true);
  });

  test('a substitute whose visit is cancelled no longer does', async () => {
    const { coordinator, substitute, family, params } = await familyWithSubstitute();
    await coordinator.call('cancelSession', { params });

    expect(await sees(substitute, family)).toBe(false);
  });

  test('a nurse who is replaced before her first visit no longer does', async () => {
    const { coordinator, main, substitute, family } = await familyWithSubstitute();
    const customer = await coordinator.call('assignCustomer', {
      params: { id: family.id },
      body: { nurseId: substitute.id },
    });

    expect(customer.nurseId).toBe(substitute.id);
    expect(await sees(main, family)).toBe(false);
  });
});
