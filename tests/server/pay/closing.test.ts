import { expect, test } from 'vitest';
import { payingCompany, report } from './paying-company';

const JANUARY = '2027-01';
const FEBRUARY = '2027-02';

async function closedJanuary(rate) {
  const world = await payingCompany(rate);
  const [done, late] = [await world.book('09:00'), await world.book('2027-01-31 09:00')];
  await world.doSession(world.lan, done);
  await world.goTo('2027-02-01 09:00');
  const unsettled = await world.owner.call('getUnsettled', { query: { month: JANUARY } });
  await world.close(JANUARY);
  return { ...world, done, late, unsettled };
}

test('months close in order, once they have ended, and once', async () => {
  const { owner, close, goTo, adjust, notices, lan, db } = await payingCompany();
  await adjust('bonus', 1);
  await expect(close(JANUARY)).rejects.toThrow('too_early');
  await goTo('2027-03-01 00:00');
  await expect(close(FEBRUARY)).rejects.toThrow('wrong_status');

  const attempt = (key) => owner.attempt('closePayMonth', { body: { month: JANUARY }, key });
  const answers = await Promise.all([attempt('a'), attempt('a')]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect((await attempt('b')).body.code).toBe('wrong_status');
  expect(await db.selectFrom('payslips').select('total').execute()).toEqual([{ total: 1 }]);
  expect((await notices()).filter(({ kind }) => kind === 'payslips')).toEqual([
    { kind: 'payslips', month: JANUARY, nurseIds: [lan.id] },
  ]);
});

test('what is unsettled is listed, and stops nothing', async () => {
  const { unsettled, done, late, lan } = await closedJanuary({ from: '2027-01-06' });

  expect(unsettled.groups).toMatchObject([
    { kind: 'unfinished', count: 1, first: [{ id: late.id }] },
    { kind: 'doubtful', count: 1, first: [{ id: done.id }] },
    { kind: 'unpriced', count: 1, first: [{ id: done.id }] },
    { kind: 'unsynced', count: 1, first: [{ id: lan.id }] },
  ]);
});

test('a closed payslip stays the same, and the next month names the difference', async () => {
  const { owner, setRate, payslip } = await closedJanuary();
  const before = await payslip(JANUARY);
  await setRate({ perVisit: 130_000, holidayPercent: 100 });
  await owner.call('setHoliday', { params: { day: '2027-01-05' }, body: { counts: true } });
  await owner.call('updateCompany', { body: { name: 'Tên Khác' } });

  expect(await payslip(JANUARY)).toEqual(before);
  expect(before).toMatchObject({ status: 'closed', total: 120_000 });
  expect((await payslip(FEBRUARY)).lines).toMatchObject([
    { change: 'repriced', amount: 140_000, paidBefore: 120_000 },
  ]);
});

test('a report that arrives after closing is paid once, in the next month', async () => {
  const { lan, late, payslip, goTo, close, setRate } = await closedJanuary();
  await report(lan, late);
  await goTo('2027-03-01 09:00');
  expect((await payslip('2027-03')).lines).toEqual([]);
  await close(FEBRUARY);
  await setRate();

  expect((await payslip(JANUARY)).total).toBe(120_000);
  expect((await payslip(FEBRUARY)).lines).toMatchObject([
    { sessionId: late.id, change: 'late', amount: 120_000 },
  ]);
  expect((await payslip('2027-03')).lines).toEqual([]);
});

test('a reopened session is taken back, and a total below zero is carried forward', async () => {
  const { owner, done, payslip, goTo, close } = await closedJanuary();
  await owner.call('reopenSession', { params: done, body: { reason: 'Nhầm ca' } });
  await goTo('2027-03-01 09:00');
  await close(FEBRUARY);

  expect(await payslip(FEBRUARY)).toMatchObject({
    total: 0,
    lines: [
      { change: 'withdrawn', amount: -120_000 },
      { kind: 'carried_out', amount: 120_000 },
    ],
  });
  expect((await payslip('2027-03')).lines).toMatchObject([
    { kind: 'carried_in', amount: -120_000 },
  ]);
});

test('erasure removes names, reasons and the bank account, and keeps the amounts', async () => {
  const { owner, lan, book, doSession, adjust, goTo, close, db } = await payingCompany();
  const session = await book('09:00');
  await doSession(lan, session);
  await adjust('bonus', 5_000);
  await lan.call('setMyBankAccount', { body: { bankBin: '970436', bankAccount: '0011223344' } });
  await goTo('2027-02-01 09:00');
  await close(JANUARY);
  await owner.call('eraseFamily', { params: { id: session.customerId } });
  await owner.call('deactivateNurse', { params: lan });
  await owner.call('eraseNurse', { params: lan });

  const payslip = await owner.call('getPayslip', { params: lan, query: { month: JANUARY } });
  expect(payslip.total).toBe(125_000);
  expect(JSON.stringify(payslip)).not.toMatch(/Hà|Lan|Lý do/);
  expect(await db.selectFrom('nurseBankAccounts').selectAll().execute()).toEqual([]);
});
