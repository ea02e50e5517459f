import { expect, test } from 'vitest';
import { readTables } from '#services/server/spreadsheets/read-tables';
import { payingCompany } from './paying-company';

const month = '2027-01';
const VIETCOMBANK = { bankBin: '970436', bankAccount: '0011223344556677' };

test('a nurse’s account counts once an owner confirms the very one that she saw', async () => {
  const { owner, lan, notices } = await payingCompany();
  const give = (bankAccount) =>
    lan.call('setMyBankAccount', { body: { ...VIETCOMBANK, bankAccount } });
  const decide = ({ pendingAccount }, confirmed = true) =>
    owner.call('decideBankAccount', {
      params: lan,
      body: { accountId: pendingAccount.id, confirmed },
    });

  const [first, second] = [await give('1111'), await give('2222')];
  expect(second.account).toBeNull();
  expect(await notices()).toContainEqual({ kind: 'pay_account', nurseId: lan.id });
  await expect(decide(first)).rejects.toThrow('stale');
  const confirmed = await decide(second);
  expect(confirmed).toMatchObject({
    account: { bankAccount: '2222', holderName: 'NGUYEN THI NGOC LAN' },
    pendingAccount: null,
  });
  expect(await decide(await give('3333'), false)).toEqual(confirmed);
});

test('the transfer sheet adds up to the payslips, with confirmed accounts only, as text', async () => {
  const { owner, lan, addNurse, book, doSession, goTo, close } = await payingCompany();
  const [yen, an] = [
    await addNurse({ fullName: 'Đỗ Hải Yến' }),
    await addNurse({ fullName: 'Lê An' }),
  ];
  for (const nurse of [lan, yen, an]) await doSession(nurse, await book('09:00', { nurse }));
  await owner.call('setNurseBankAccount', { params: lan, body: VIETCOMBANK });
  for (const nurse of [lan, yen])
    await nurse.call('setMyBankAccount', { body: { ...VIETCOMBANK, bankAccount: '9999' } });
  const advance = { nurseId: an.id, kind: 'advance', amount: 500_000, reason: 'Ứng' };
  await owner.call('addPayAdjustment', { body: advance });
  await owner.call('deactivateNurse', { params: yen });
  await goTo('2027-02-01 09:00');
  const sheet = async (query) => {
    const bytes = await owner.call('getTransferSheet', { query: { month, ...query } });
    return (await readTables(bytes, 'customers'))[0].rows.slice(1).map(({ cells }) => cells);
  };
  await expect(sheet()).rejects.toThrow('wrong_status');

  expect((await close(month)).total).toBe(240_000);
  expect(await sheet()).toEqual([
    [
      '1',
      '0011223344556677',
      'NGUYEN THI NGOC LAN',
      'Vietcombank',
      '120000',
      'LUONG THANG 01 2027',
    ],
    ['2', '', 'DO HAI YEN', '', '120000', 'LUONG THANG 01 2027'],
  ]);

  await owner.call('markPayslipsPaid', { body: { month, nurseIds: [lan.id] } });
  expect((await sheet({ only: 'unpaid' })).map((row) => row[2])).toEqual(['DO HAI YEN']);
  expect((await lan.call('getMyPayslip', { query: { month } })).paidAt).not.toBeNull();
  const saved = await lan.call('getMyPayslip', { query: { month, format: 'xlsx' } });
  expect(JSON.stringify(await readTables(saved, 'customers'))).toContain('Tổng tháng 1/2027');
});
