import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { dailyBackup } from '#services/server/backup/daily';
import { runIfDue } from '#services/server/core/job-runner';
import { jobs } from '#services/server/jobs';
import { newSession } from '#tests/support/company';
import { uploadPhoto } from '#tests/support/photos';
import { pushingCompany, tokensOf } from '../push/pushing-company';

const YEAR = 365 * DAY;

async function companyWithJobs() {
  const office = await pushingCompany();
  async function runJobs() {
    for (const job of jobs) if (job !== dailyBackup) await runIfDue(office.services, job);
  }
  await runJobs();
  return {
    ...office,
    runJobs,
    rows: (table) => office.db.selectFrom(table).selectAll().execute(),
    async whileAYearAhead(work) {
      office.clock.advance(YEAR);
      await runJobs();
      await work();
      office.clock.advance(40_000);
      await runJobs();
      office.clock.advance(-YEAR);
    },
  };
}

test('a clock that is a year ahead for 40 s erases nothing, withdraws nothing and signs nobody out', async () => {
  const { addNurse, addCustomer, rows, runJobs, whileAYearAhead } = await companyWithJobs();
  const nurse = await addNurse();
  await uploadPhoto(nurse);
  await nurse.call('updateProfile', { body: { availableDays: [2] }, key: 'once' });
  await addCustomer({ sessions: [newSession('09:00')], publish: true });
  const contents = () => Promise.all(['photos', 'offers', 'idempotencyKeys'].map(rows));
  const before = await contents();

  await whileAYearAhead(() => nurse.call('getMe'));
  await runJobs();
  expect(await contents()).toEqual(before);
  expect((await nurse.call('listOffers')).items).toHaveLength(1);
});

test('afterwards pushes and alert repeats go on, a lock-out has ended, and a code is dead', async () => {
  const office = await companyWithJobs();
  const { coordinator, anonymous, clock, fcm, runJobs } = office;
  await office.withPhone(coordinator, 'desk');
  const nurse = await office.addNurse();
  const { sessions } = await office.addCustomer({ nurse, sessions: [newSession('07:00')] });
  await office.doSession(nurse, sessions[0], { babyTempC: 39 });
  const guess = () =>
    anonymous.attempt('signIn', { body: { phone: nurse.phone, password: 'a wrong guess' } });
  let code;

  await office.whileAYearAhead(async () => {
    for (let count = 0; count < limits.failedSignIns.perAddress; count++) await guess();
    ({ signInCode: code } = await coordinator.call('issueSignInCode', { params: nurse }));
  });
  fcm.messages.length = 0;
  await runJobs();
  clock.advance(MINUTE);
  await runJobs();

  expect(tokensOf(fcm.messages)).toEqual(['desk']);
  expect((await guess()).status).toBe(401);
  const body = { phone: nurse.phone, code, password: 'a new password' };
  expect((await anonymous.attempt('redeemCode', { body })).status).toBe(401);
});

test('a clock that stays where it leapt is believed after an hour', async () => {
  const { addNurse, clock, rows, runJobs } = await companyWithJobs();
  await uploadPhoto(await addNurse());
  clock.advance(YEAR);
  for (let elapsed = 0; elapsed <= HOUR; elapsed += 10 * MINUTE) {
    expect(await rows('photos')).toHaveLength(1);
    await runJobs();
    clock.advance(10 * MINUTE);
  }
  expect([await rows('photos'), await rows('tokens')]).toEqual([[], []]);
});
