import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayBeChosen } from '#lib/planner/choice';
import { toJob } from '#lib/planner/staff';
import { suggest } from '#lib/planner/suggest';
import { brokenRules } from '#tests/support/plan-checker';
import { anyCompany, daysOff, demand, north, nurse, nurseOfSession, session } from './samples';

test('a nurse is said to fit exactly when she would break no rule', () => {
  fc.assert(
    fc.property(anyCompany, (company) => {
      const job = toJob(company.demands[0]);
      for (const { nurseId, obstacles } of suggest(job, company.nurses)) {
        const broken = brokenRules(company, nurseOfSession({ placed: [{ job, nurseId }] }));
        expect(obstacles.length === 0).toBe(broken.length === 0);
      }
    }),
  );
});

test('the main nurse comes first, then one who has visited, then the shortest ride', () => {
  const job = toJob(
    demand('Hoa', [0], '09:00', { point: north(3), mainNurseId: 'Main', knownBy: ['Known'] }),
  );
  const neighbour = nurse('Neighbour', {
    slots: [session('Thu', 0, '07:00', { point: north(3) })],
  });
  const list = suggest(job, [nurse('Idle'), neighbour, nurse('Known'), nurse('Main')]);
  expect(list.map((item) => item.nurseId)).toEqual(['Main', 'Known', 'Neighbour', 'Idle']);
  expect(list[2]).toMatchObject({ familiarity: 'none', addedKm: 0, visitsADay: 1 });
});

test('each nurse who does not fit comes with why, and with the first visit in question', () => {
  const list = suggest(toJob(demand('Hoa', [0, 1], '09:00')), [
    nurse('Gone', { active: false }),
    nurse('Unskilled', { skills: ['elderly_care'] }),
    nurse('Elsewhere', { districts: ['760'] }),
    nurse('Booked', { slots: [session('Thu', 0, '22:00', { minutes: 720 })] }),
    nurse('Away', { leave: daysOff(1) }),
    nurse('Rushed', { slots: [session('Thu', 0, '10:10', { point: north(2) })] }),
  ]);
  const [monday, tuesday] = ['2027-03-01T02:00:00.000Z', '2027-03-02T02:00:00.000Z'];
  expect(list.map(({ nurseId, obstacles }) => [nurseId, ...obstacles])).toEqual([
    ['Rushed', { code: 'ride', at: monday }],
    ['Away', { code: 'leave', at: tuesday }],
    ['Booked', { code: 'overlap', at: tuesday }],
    ['Elsewhere', { code: 'district', at: null }],
    ['Unskilled', { code: 'skill', at: null }],
    ['Gone', { code: 'inactive', at: null }],
  ]);
});

test('a clash can be let through for moving later, but an inactive nurse never', () => {
  const mayChoose = (code, allowClash) => mayBeChosen({ obstacles: [{ code }] }, allowClash);
  const codes = ['district', 'overlap', 'inactive'];
  expect(codes.map((code) => mayChoose(code, false))).toEqual([true, false, false]);
  expect(codes.map((code) => mayChoose(code, true))).toEqual([true, true, false]);
});
