import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';
import { BATH, payingCompany, report } from './paying-company';

test('with no rate there is no pay', async () => {
  const { coordinator, addNurse } = await company();
  const [nurse, query] = [await addNurse(), { month: '2026-12' }];

  expect(await nurse.call('getMyPayslip', { query })).toMatchObject({ status: 'none', lines: [] });
  expect((await nurse.call('getMyPayTerms')).rates).toEqual([]);
  expect((await coordinator.attempt('closePayMonth', { body: query })).body.code).toBe(
    'wrong_status',
  );
});

test('a rate is per visit or per hour, and replaces the one from the same day', async () => {
  const { owner, setRate } = await payingCompany();
  const errorsOf = async (fields) =>
    (await owner.attempt('addPayRate', { body: { ...BATH, ...fields } })).body.errors;

  expect(await errorsOf({ perVisit: null })).toEqual([{ field: 'perVisit', code: 'required' }]);
  expect(await errorsOf({ perHour: 1 })).toEqual([{ field: 'perHour', code: 'invalid' }]);
  expect(await errorsOf({ nurseId: owner.id })).toEqual([
    { field: 'nurseId', code: 'unknown_nurse' },
  ]);
  await setRate({ perVisit: 130_000 });
  expect((await owner.call('listPayRates')).items).toMatchObject([{ perVisit: 130_000 }]);
});

test('a reassigned session pays the new nurse’s rate, which her colleague never sees', async () => {
  const { owner, lan, addNurse, setRate, book, doSession, payslip } = await payingCompany();
  const yen = await addNurse({ fullName: 'Lê Hải Yến' });
  await setRate({ nurseId: yen.id, perVisit: 150_000 });
  const session = await book('09:00');
  await owner.call('assignSession', { params: session, body: { nurseId: yen.id } });
  await doSession(yen, session);

  const { items } = await owner.call('listPayslips', { query: { month: '2027-01' } });
  expect(items).toMatchObject([{ nurseId: yen.id, total: 150_000 }]);
  expect(items[0]).toEqual(await payslip('2027-01', yen));
  expect((await payslip('2027-01')).lines).toEqual([]);
  expect((await lan.call('getMyPayTerms')).rates).toMatchObject([{ perVisit: 120_000 }]);
});

test('twins are counted on the offer, and for good at completion', async () => {
  const { owner, lan, book, doSession, payslip } = await payingCompany({ perExtraBaby: 60_000 });
  const twins = { babyName: 'Bông', otherBabies: [{ babyName: 'Gạo' }] };
  const session = await book('09:00', { ...twins, nurse: null, publish: true });
  const [offer] = (await lan.call('listOffers')).items;
  await lan.call('claimOffer', { params: offer });
  await doSession(lan, session);
  await owner.call('updateCustomer', {
    params: { id: session.customerId },
    body: { babyAway: 'in_hospital' },
  });

  expect(offer.extraBabies).toBe(1);
  expect((await payslip('2027-01')).total).toBe(180_000);
});

test('a line names the customer while she may see her, and is marked and paid if doubtful', async () => {
  const { owner, lan, addNurse, book, doSession, payslip, goTo } = await payingCompany();
  const session = await book('09:00');
  await doSession(lan, session);
  expect((await payslip('2027-01')).lines).toMatchObject([
    { amount: 120_000, customerName: 'Trần Thu Hà', district: '770', doubtful: true },
  ]);

  const body = { nurseId: (await addNurse()).id };
  await owner.call('setMainNurse', { params: { id: session.customerId }, body });
  await goTo('2027-01-20 09:00');
  const [line] = (await payslip('2027-01')).lines;
  expect([line.customerName, line.district]).toEqual([undefined, '770']);
});

test('a session with no rate is unpriced, not 0, and a backdated rate says what it would change', async () => {
  const { owner, lan, book, doSession, payslip } = await payingCompany({ from: '2027-01-06' });
  await doSession(lan, await book('09:00'));
  await doSession(lan, await book('2027-01-06 09:00'));

  expect((await payslip('2027-01')).lines.map(({ amount }) => amount)).toEqual([null, 120_000]);
  expect(await owner.call('previewPayRate', { body: { ...BATH, perVisit: 100_000 } })).toEqual({
    months: [{ month: '2027-01', closed: false, sessions: 1, nurses: 1, difference: 100_000 }],
  });
  expect((await payslip('2027-01')).total).toBe(120_000);
});

test('any coordinator grants a wasted trip, once, and it lapses if the session is done after all', async () => {
  const { lan, book, clock, addCoordinator, payslip } = await payingCompany({ wastedTrip: 40_000 });
  const [desk, params] = [await addCoordinator('Thư', { owner: false }), await book('09:00')];
  expect((await desk.attempt('grantWastedTrip', { params })).body.code).toBe('wrong_status');
  clock.set(params.startAt);
  await lan.call('missSession', { params, body: { missedReason: 'Không ai ở nhà' } });
  expect((await payslip('2027-01')).total).toBe(0);
  expect(await desk.call('getWastedTrip', { params })).toEqual({ state: 'grantable' });

  await Promise.all([1, 2].map(() => desk.call('grantWastedTrip', { params })));
  expect((await payslip('2027-01')).lines).toMatchObject([{ kind: 'wasted_trip', amount: 40_000 }]);

  await desk.call('reopenSession', { params, body: { reason: 'Bấm nhầm' } });
  await report(lan, params);
  expect((await payslip('2027-01')).total).toBe(120_000);
});

test('a voided adjustment leaves the payslip, and stays on record', async () => {
  const { owner, lan, adjust, payslip } = await payingCompany();
  const [bonus] = [
    await adjust('bonus', 500),
    await adjust('advance', 200),
    await adjust('correction', -30),
  ];
  await expect(adjust('bonus', -1)).rejects.toThrow('out_of_range');
  expect((await payslip('2027-01')).total).toBe(270);

  await owner.call('voidPayAdjustment', { params: bonus, body: { reason: 'Nhầm người' } });
  const query = { nurseId: lan.id, month: '2027-01' };
  expect((await payslip('2027-01')).total).toBe(-230);
  expect((await owner.call('listPayAdjustments', { query })).items).toContainEqual(
    expect.objectContaining({
      amount: 500,
      voidedByName: 'Phạm Thu Hương',
      voidReason: 'Nhầm người',
    }),
  );
});
