import { expect, test } from 'vitest';
import { addMonths, monthOf } from '#lib/time/month';
import { dayOf } from '#lib/time/vietnam-time';
import { clientFor } from '#tests/support/client';
import { newSession } from '#tests/support/company';
import { installation, runningCompany, serve } from '#tests/support/processes/running-company';
import { BATH } from './paying-company';

const MONTHS = 6;
const NURSES = 4;

test('closing on both servers while reports arrive neither loses nor doubles one', async () => {
  const { coordinator, addNurse, addCustomer, env } = await runningCompany(await installation());
  const second = await serve(env);
  const onSecond = (person) => clientFor(second.fetch, person.token);
  const months = Array.from({ length: MONTHS + 1 }, (_, index) =>
    addMonths(monthOf(dayOf(Date.now())), index - MONTHS),
  );
  await coordinator.call('addPayRate', { body: { ...BATH, from: `${months[0]}-01` } });
  const nurses = [];
  for (let count = 0; count < NURSES; count++) nurses.push(await addNurse());

  for (const month of months.slice(0, MONTHS)) {
    const reports = [];
    for (const nurse of nurses) {
      const { sessions } = await addCustomer({
        nurse,
        sessions: [newSession(`${month}-15 09:00`)],
      });
      const [params] = sessions;
      await nurse.call('startSession', { params });
      reports.push(() =>
        onSecond(nurse).call('completeSession', { params, body: { motherNotes: 'Ổn' } }),
      );
    }
    const closings = [coordinator, onSecond(coordinator)].map((owner) =>
      owner.attempt('closePayMonth', { body: { month } }),
    );
    for (const send of reports) await send();
    expect((await Promise.all(closings)).map(({ status }) => status).sort()).toEqual([200, 409]);
  }

  const lines = [];
  for (const month of months)
    for (const payslip of (await coordinator.call('listPayslips', { query: { month } })).items)
      lines.push(...payslip.lines);
  expect(lines.map(({ amount }) => amount)).toEqual(Array(MONTHS * NURSES).fill(120_000));
  expect(new Set(lines.map(({ sessionId }) => sessionId)).size).toBe(lines.length);
});
