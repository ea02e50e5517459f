import { describe, expect, test } from 'vitest';
import { startOf } from '#lib/packages/typed-package';
import { CU_CHI, DISTRICT_1, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';
import { csvOf, customerRows } from '#tests/support/sheets';
import { update } from './customer';

// Every way of giving Lan one session, against everything that can speak against it.

const BATH = newSession('2027-01-14 09:00');
const night = (day) => newSession(`2027-01-${day} 19:00`, { durationMin: 720 });
const editing = (body) => (world) =>
  world.coordinator.call('updateNurse', { params: world.lan, body });
const giving = (sessions, fields) => (world) =>
  world.addCustomer({ sessions, nurse: world.lan, ...fields });
const onLeave = (day) => (world) =>
  world.coordinator.call('addLeave', {
    body: { nurseId: world.lan.id, firstDay: day, lastDay: day, kind: 'sick' },
  });
const blocking = ({ coordinator, customer, lan }) =>
  coordinator.call('addBlock', { params: customer, body: { nurseId: lan.id, reason: 'Đến trễ' } });

const cases = [
  ['nothing', null, BATH, () => undefined],
  ['a block', 'blocked', BATH, blocking],
  ['another session', 'overlap', BATH, giving([newSession('2027-01-14 09:30')])],
  ['leave', 'leave', BATH, onLeave('2027-01-14')],
  ['leave on a night’s second day', 'leave', night(14), onLeave('2027-01-15')],
  ['a weekday off', 'not_available', BATH, editing({ availableDays: [1, 2, 3] })],
  ['a night’s second weekday', 'not_available', night(14), editing({ availableDays: [4] })],
  ['her hours', 'hours', BATH, editing({ availableHours: { from: '13:00', until: '18:00' } })],
  ['the night before', 'rest', BATH, giving([night(13)])],
  ['six nights before', 'rest', night(14), giving(['08', '09', 10, 11, 12, 13].map(night))],
  ['a ride', 'ride', BATH, giving([newSession('2027-01-14 07:45')], { district: CU_CHI })],
  ['her skills', 'skill', BATH, editing({ skills: ['elderly_care'] })],
  ['her districts', 'district', BATH, editing({ districts: [DISTRICT_1] })],
];

const inCheck = (check) =>
  [
    check.blocked && 'blocked',
    check.clash && 'overlap',
    check.dayOff,
    check.outsideHours && 'hours',
    check.unrested && 'rest',
    check.tightRide && 'ride',
    check.outsideSkills && 'skill',
    check.outsideDistricts && 'district',
  ].filter(Boolean);

const inFit = (fit) =>
  [
    fit.clashes[0] && 'overlap',
    fit.daysOff[0]?.reason,
    fit.outsideHours[0] && 'hours',
    fit.unrested[0] && 'rest',
    fit.tightRides[0] && 'ride',
  ].filter(Boolean);

describe.each(cases)('against %s', (_, code, wanted, arrange) => {
  const found = code ? [code] : [];
  const refusal = code === 'blocked' || code === 'overlap' ? code : undefined;

  /** `holder` has the session so far: nobody, Mai, or Lan a month later. */
  async function setUp(holder) {
    const base = await company();
    const [lan, mai] = [await base.addNurse(), await base.addNurse({ districts: [CU_CHI] })];
    const booked = holder === 'lan' ? { ...wanted, startAt: at('2027-02-17 09:00') } : wanted;
    const sessions = holder === 'unbooked' ? [] : [booked];
    const customer = await base.addCustomer({ sessions, nurse: { lan, mai }[holder] });
    const world = { ...base, lan, mai, customer, session: customer.sessions[0] };
    await arrange(world);
    return world;
  }

  test.each([
    ['the form', 'unbooked', ({ lan }) => ({ kind: 'add', ...wanted, nurseId: lan.id })],
    ['a drag to her lane', 'mai', ({ lan, session }) => update(session, { nurseId: lan.id })],
    [
      'a move, as past a closure',
      'lan',
      ({ session }) => update(session, { startAt: wanted.startAt }),
    ],
  ])('%s', async (_, holder, editOf) => {
    const world = await setUp(holder);
    const request = { params: world.customer, body: { visits: [editOf(world)] } };

    const { checks } = await world.coordinator.call('previewChange', request);
    expect(inCheck(checks[0])).toEqual(found);
    expect((await world.coordinator.attempt('applyChange', request)).body.code).toBe(refusal);
  });

  test('Suggest, Fill, an edited proposal and a claim', async () => {
    const { coordinator, lan, customer } = await setUp();
    const row = { customerId: customer.id, nurseId: lan.id };

    const { items } = await coordinator.call('suggestNurses', { body: row });
    expect(items[0].obstacles.map((obstacle) => obstacle.code)).toEqual(found);
    const plan = await coordinator.call('proposeFill', { body: {} });
    expect(plan.assignments).toHaveLength(code ? 0 : 1);
    if (code) {
      const body = { assignments: [{ ...row, obstacles: [] }] };
      const unwarned = await coordinator.attempt('acceptPlan', { body });
      expect(unwarned.body.code).toBe(code === 'blocked' ? code : 'stale');
    }

    const offer = await coordinator.call('publishOffer', { params: customer });
    const isHidden = ['blocked', 'skill', 'district'].includes(code);
    const seen = (await lan.call('listOffers')).items.map(({ fit }) => inFit(fit));
    expect(seen).toEqual(isHidden ? [] : [found]);
    expect(offer.audience).toBe(isHidden ? 0 : 1);
    const claim = await lan.attempt('claimOffer', { params: offer });
    expect(claim.body.code).toBe(isHidden ? 'not_found' : refusal);
  });

  test('Cover, and accepting her after the warning', async () => {
    const { coordinator, lan, mai, customer, session } = await setUp('mai');

    const plan = await coordinator.call('proposeCover', { body: { nurseId: mai.id } });
    expect(plan.assignments).toHaveLength(code ? 0 : 1);
    const row = { customerId: customer.id, nurseId: lan.id, sessionIds: [session.id] };
    const body = { assignments: [{ ...row, obstacles: found }] };
    expect((await coordinator.attempt('acceptPlan', { body })).status).toBe(refusal ? 409 : 204);
  });

  test('the import', async () => {
    const { coordinator, lan, customer } = await setUp('unbooked');
    const row = {
      'Số điện thoại': customer.phone,
      'Điều dưỡng': lan.phone,
      'Ngày bắt đầu': '14/01/2027',
      Giờ: startOf(wanted).clock,
      'Thời lượng': String(wanted.durationMin),
      'Số buổi': '1',
    };
    const file = csvOf(customerRows([row]));

    const { problems, warnings } = await coordinator.call('importCustomers', { file });
    expect(problems.map((problem) => problem.code)).toEqual(refusal ? [refusal] : []);
    if (!refusal)
      expect(warnings.flatMap(({ check }) => (check ? inCheck(check) : []))).toEqual(found);
  });

  test('Record result', async () => {
    const { coordinator, clock, lan, session } = await setUp('mai');
    clock.set(at('2027-01-15 08:00'));
    const body = {
      status: 'completed',
      nurseId: lan.id,
      reason: 'Báo qua điện thoại',
      motherNotes: 'Ổn',
    };

    const answer = await coordinator.attempt('recordSession', { params: session, body });
    expect(answer.body.code).toBe(refusal);
  });
});
