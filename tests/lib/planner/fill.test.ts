import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cover } from '#lib/planner/cover';
import { fill } from '#lib/planner/fill';
import { addedKm, brokenRules } from '#tests/support/plan-checker';
import {
  anyCompany,
  daysOff,
  demand,
  north,
  nurse,
  nurseOfSession,
  session,
  summary,
  unhurried,
} from './samples';

const proposed = (demands, nurses) => summary(fill(demands, nurses, unhurried));

test('no plan breaks a hard rule, and its kilometres are those that would be ridden', () => {
  fc.assert(
    fc.property(anyCompany, (company) => {
      const proposal = fill(company.demands, company.nurses, unhurried);
      const nurseOf = nurseOfSession(proposal);
      expect(brokenRules(company, nurseOf)).toEqual([]);
      expect(proposal.placed.length + proposal.unplaced.length).toBe(company.demands.length);
      const km = proposal.placed.reduce((sum, row) => sum + row.addedKm, 0);
      expect(km).toBeCloseTo(addedKm(company, nurseOf), 2);
    }),
  );
});

test('a family is left over only if no nurse could be given it without breaking a rule', () => {
  fc.assert(
    fc.property(anyCompany, (company) => {
      const proposal = fill(company.demands, company.nurses, unhurried);
      for (const { job } of proposal.unplaced) {
        for (const { nurseId } of company.nurses) {
          const more = nurseOfSession({ placed: [...proposal.placed, { job, nurseId }] });
          expect(brokenRules(company, more)).not.toEqual([]);
        }
      }
    }),
  );
});

test('covering more visits comes before keeping a family with its main nurse', () => {
  const demands = [
    demand('Hoa', [0], '09:00', { mainNurseId: 'Lan' }),
    demand('Thu', [0], '09:00', { need: { district: '760', skills: ['newborn_bath'] } }),
  ];
  const nurses = [nurse('Lan', { districts: ['770', '760'] }), nurse('Mai')];
  expect(proposed(demands, nurses)).toEqual(['Hoa ×1: Mai', 'Thu ×1: Lan']);
});

test('a nurse who knows the family comes before a nearer one', () => {
  const nurses = [nurse('Near'), nurse('Far', { districts: ['770', '783'] })];
  expect(proposed([demand('Hoa', [0], '09:00')], nurses)).toEqual(['Hoa ×1: Near']);
  expect(proposed([demand('Hoa', [0], '09:00', { knownBy: ['Far'] })], nurses)).toEqual([
    'Hoa ×1: Far',
  ]);
});

test('neighbours share a nurse, since that saves riding', () => {
  const demands = ['08:00', '10:00'].map((clock) => demand(clock, [0], clock, { point: north(3) }));
  const { placed } = fill(demands, [nurse('Lan'), nurse('Mai')], unhurried);
  expect(placed[0].nurseId).toBe(placed[1].nurseId);
});

test('between equal rides the less busy nurse gets the visit', () => {
  const nurses = [
    nurse('Busy', { slots: [session('A', 0, '07:00'), session('B', 0, '14:00')] }),
    nurse('Calm', { slots: [session('C', 0, '07:00')] }),
  ];
  expect(proposed([demand('Hoa', [0], '09:00')], nurses)).toEqual(['Hoa ×1: Calm']);
});

test.each([
  ['no_nurse_in_district', { districts: ['760'] }],
  ['no_nurse_in_district', { active: false }],
  ['no_nurse_with_skills', { skills: ['elderly_care'] }],
  ['nurses_blocked', { blockedAt: ['Hoa'] }],
  ['nurses_off', { availableHours: { from: '12:00', until: '18:00' } }],
  ['nurses_busy', { slots: [session('A', 0, '19:00', { minutes: 720 })] }],
  ['nurses_off', { leave: daysOff(1) }],
  ['nurses_off', { availableDays: [1] }],
  ['nurses_busy', { slots: [session('A', 1, '08:00', { point: north(1) })] }],
])('a family that is left over is told why: %s', (reason, changes) => {
  expect(proposed([demand('Hoa', [0, 1], '09:00')], [nurse('Lan', changes)])).toEqual([
    `Hoa ×2: ${reason}`,
  ]);
});

test('the smaller of two rival packages is told that its nurses went to others', () => {
  const demands = [demand('Hoa', [0], '09:00'), demand('Thu', [0, 1], '09:00')];
  expect(proposed(demands, [nurse('Lan')])).toEqual([
    'Thu ×2: Lan',
    'Hoa ×1: nurses_given_to_others',
  ]);
});

test('one home needs no ride between its visits, but they may not overlap', () => {
  const at = (clock) =>
    demand('Hoa', [], '', { slots: [session('Hoa', 0, '09:00'), session('Hoa', 0, clock)] });
  expect(proposed([at('10:00')], [nurse('Lan')])).toEqual(['Hoa ×2: Lan']);
  expect(proposed([at('09:30')], [nurse('Lan')])).toEqual(['Hoa ×2: visits_overlap']);
});

const nights = (name, first, count) =>
  demand(name, [], '', {
    slots: Array.from({ length: count }, (_, day) =>
      session(name, first + day, '19:00', { minutes: 720 }),
    ),
  });

test('seven nights in a row go to no one nurse, and Cover shares them out', () => {
  const [demands, nurses] = [[nights('Hoa', 0, 14)], [nurse('Lan'), nurse('Mai')]];
  const covered = cover(demands, nurses, unhurried);

  expect(proposed(demands, nurses)).toEqual(['Hoa ×14: shifts_need_two']);
  expect(nurseOfSession(covered).size).toBe(14);
  expect(brokenRules({ demands, nurses }, nurseOfSession(covered))).toEqual([]);
});

test('short runs of nights never add up to seven, and cover as many as trying every plan does', () => {
  const run = fc.tuple(fc.nat(9), fc.integer({ min: 1, max: 4 }));
  fc.assert(
    fc.property(fc.array(run, { minLength: 4, maxLength: 6 }), (runs) => {
      const demands = runs.map(([first, count], index) => nights(`family ${index}`, first, count));
      const nurses = [nurse('Lan'), nurse('Mai', { slots: nights('booked', -2, 2).slots })];
      const most = ([job, ...rest], placed) => {
        if (brokenRules({ demands, nurses }, nurseOfSession({ placed })).length > 0) return 0;
        if (!job) return nurseOfSession({ placed }).size;
        const ways = nurses.map(({ nurseId }) => most(rest, [...placed, { job, nurseId }]));
        return Math.max(most(rest, placed), ...ways);
      };
      const nurseOf = nurseOfSession(fill(demands, nurses, unhurried));

      expect(brokenRules({ demands, nurses }, nurseOf)).toEqual([]);
      expect(nurseOf.size).toBe(most(demands, []));
    }),
    { numRuns: 6 },
  );
});
