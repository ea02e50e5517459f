import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

export const BATH = { service: 'newborn_bath', from: '2027-01-01', perVisit: 120_000 };

/** A company that pays for baths from January 2027, and its nurse Lan. */
export async function payingCompany(rate = {}) {
  const world = await company();
  const lan = await world.addNurse();
  /** Tokens lapse when a month goes by unused. */
  const again = async (person) => Object.assign(person, await world.as(person.id));
  const owner = world.coordinator;
  const setRate = (fields) => owner.call('addPayRate', { body: { ...BATH, ...fields } });
  await setRate(rate);

  return {
    ...world,
    owner,
    lan,
    setRate,
    async book(time, { nurse = lan, ...fields } = {}) {
      const customer = await world.addCustomer({ nurse, sessions: [newSession(time)], ...fields });
      return customer.sessions[0];
    },
    async goTo(time, ...others) {
      world.clock.set(at(time));
      for (const person of [owner, lan, ...others]) await again(person);
    },
    close: (month) => owner.call('closePayMonth', { body: { month } }),
    adjust: (kind, amount) =>
      owner.call('addPayAdjustment', { body: { nurseId: lan.id, kind, amount, reason: 'Lý do' } }),
    payslip: (month, nurse = lan) => nurse.call('getMyPayslip', { query: { month } }),
  };
}

/** For a report that was tapped at the session's time, whenever it is sent. */
export async function report(nurse, session) {
  const [params, occurredAt] = [{ id: session.id }, session.startAt];
  await nurse.call('startSession', { params, body: { occurredAt } });
  return nurse.call('completeSession', { params, body: { occurredAt, motherNotes: 'Mẹ ổn' } });
}
