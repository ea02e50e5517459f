import { expect, test } from 'vitest';
import { addApplication, move } from '#tests/support/applications';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

test('deactivation ends her access at once, keeps her history and lists what to hand over', async () => {
  const { coordinator, addNurse, addCustomer, doSession, clock } = await company();
  const nurse = await addNurse();
  const params = { id: nurse.id };
  const sessions = ['08:00', '09:30', '14:00', '2027-01-06 08:00', '2027-09-01 08:00'].map((time) =>
    newSession(time),
  );
  const customer = await addCustomer({ nurse, sessions });
  const [done, , cancelled, tomorrow, distant] = customer.sessions;
  await doSession(nurse, done);
  await coordinator.call('cancelSession', { params: { id: cancelled.id } });
  clock.set(at('12:00'));

  expect(await coordinator.call('deactivateNurse', { params })).toMatchObject({ active: false });

  expect((await nurse.attempt('getCustomer', { params: { id: customer.id } })).body.code).toBe(
    'inactive',
  );
  expect(await nurse.call('getMe')).toMatchObject({ active: false });
  expect(await coordinator.call('getSession', { params: { id: done.id } })).toMatchObject({
    status: 'completed',
    nurseId: nurse.id,
  });
  const first = await coordinator.call('listHandover', { params, query: { limit: 1 } });
  const rest = await coordinator.call('listHandover', {
    params,
    query: { cursor: first.nextCursor },
  });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([tomorrow.id, distant.id]);
  expect([first.total, rest.total]).toEqual([2, 2]);
});

test('a reactivated nurse works again without a new sign-in, and repeats change nothing', async () => {
  const { coordinator, addNurse } = await company();
  const nurse = await addNurse();
  const params = { id: nurse.id };
  const off = await coordinator.call('deactivateNurse', { params });
  expect(await coordinator.call('deactivateNurse', { params })).toEqual(off);

  await coordinator.call('reactivateNurse', { params });
  expect((await nurse.attempt('listOffers')).status).toBe(200);
});

test('a claim made during her deactivation is either refused or on the handover list', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const nurse = await addNurse();
  const params = { id: nurse.id };
  const { offer } = await addCustomer({ sessions: [newSession('09:00')], publish: true });

  const [claim, handover] = await Promise.all([
    nurse.attempt('claimOffer', { params: { id: offer.id } }),
    coordinator
      .call('deactivateNurse', { params })
      .then(() => coordinator.call('listHandover', { params })),
  ]);
  expect(handover.total).toBe(claim.status === 200 ? 1 : 0);
});

test('an erased nurse leaves the roster and cannot be brought back or edited', async () => {
  const { coordinator, addNurse } = await company();
  const params = { id: (await addNurse()).id };
  await coordinator.call('deactivateNurse', { params });
  await coordinator.call('eraseNurse', { params });

  expect((await coordinator.call('listNurses')).items).toEqual([]);
  expect((await coordinator.attempt('reactivateNurse', { params })).status).toBe(404);
  expect(
    (await coordinator.attempt('updateNurse', { params, body: { fullName: 'Lan' } })).status,
  ).toBe(404);
});

test('the office sees why a nurse was rejected, and finds her by either of her numbers', async () => {
  const office = await company();
  const { coordinator } = office;
  const { applicant, application } = await addApplication(office, { status: 'contracted' });
  const rejection = async () =>
    (await coordinator.call('getNurse', { params: applicant })).rejection;
  expect(await rejection()).toBeNull();
  await move(office, application, { status: 'rejected', rejectReason: 'Bằng giả' });
  expect(await rejection()).toEqual({
    applicationId: application.id,
    reason: 'Bằng giả',
    at: at('07:00'),
  });

  for (const phone of [applicant.phone, application.phone]) {
    const accounts = await coordinator.call('findAccount', { query: { phone } });
    const roster = await coordinator.call('listNurses', { query: { q: phone } });
    expect([accounts.items, roster.items]).toMatchObject([
      [{ id: applicant.id }],
      [{ userId: applicant.id }],
    ]);
  }
});
