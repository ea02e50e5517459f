import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cover } from '#lib/planner/cover';
import { brokenRules } from '#tests/support/plan-checker';
import {
  anyCompany,
  daysOff,
  demand,
  nurse,
  nurseOfSession,
  session,
  summary,
  unhurried,
} from './samples';

const week = demand('Hoa', [0, 1, 2, 3, 4], '09:00');

test('no cover breaks a hard rule, loses a visit or leaves one that somebody could take', () => {
  fc.assert(
    fc.property(anyCompany, (company) => {
      const { placed, unplaced } = cover(company.demands, company.nurses, unhurried);
      const nurseOf = nurseOfSession({ placed });
      expect(brokenRules(company, nurseOf)).toEqual([]);

      const idsIn = (demands) =>
        demands.flatMap(({ slots }) => slots.map((slot) => slot.sessionId));
      const listed = idsIn([...placed, ...unplaced].map((row) => row.job));
      expect(listed.sort()).toEqual(idsIn(company.demands).sort());
      for (const sessionId of idsIn(unplaced.map((row) => row.job))) {
        for (const { nurseId } of company.nurses) {
          expect(brokenRules(company, new Map([...nurseOf, [sessionId, nurseId]]))).not.toEqual([]);
        }
      }
    }),
    { numRuns: 60 },
  );
});

test('a family keeps one substitute, even a far one, when she can take every visit', () => {
  const nurses = [
    nurse('Near', { leave: daysOff(2) }),
    nurse('Far', { districts: ['770', '783'] }),
  ];
  expect(summary(cover([week], nurses, unhurried))).toEqual(['Hoa ×5: Far']);
});

test('a family that nobody can take whole is split among as few as will do', () => {
  const nurses = [
    nurse('Monday', { availableDays: [1] }),
    nurse('Early', { availableDays: [1, 2, 3] }),
    nurse('Late', { availableDays: [4, 5] }),
  ];
  expect(summary(cover([week], nurses, unhurried))).toEqual(['Hoa ×3: Early', 'Hoa ×2: Late']);
});

test('visits that nobody can take are listed by reason', () => {
  const nurses = [nurse('Lan', { leave: daysOff(3, 4), slots: [session('Thu', 0, '09:00')] })];
  expect(summary(cover([week], nurses, unhurried))).toEqual([
    'Hoa ×2: Lan',
    'Hoa ×1: nurses_busy',
    'Hoa ×2: nurses_off',
  ]);
});
