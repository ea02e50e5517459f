import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_REMINDERS, outdatedIds, planReminders } from '#lib/agenda/reminders';
import { HOUR, MINUTE, timeAt, toIso } from '#lib/time/vietnam-time';

const NOW = timeAt('2027-01-05', '07:00');
const sessionIn = (minutes, fields = {}) => ({
  id: 'visit',
  status: 'scheduled',
  service: 'newborn_bath',
  customer: null,
  startAt: toIso(NOW + minutes * MINUTE),
  ...fields,
});
const idsOf = (plan) => plan.reminders.map(({ id }) => id);

test('the nearest scheduled visits get one reminder each, an hour ahead and never in the past', () => {
  const status = fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'cancelled', 'in_progress');
  const agenda = fc.array(fc.tuple(fc.integer({ min: -120, max: 5_000 }), status), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(agenda, (entries) => {
      const sessions = entries.map(([minutes, status], index) =>
        sessionIn(minutes, { id: `visit-${index}`, status }),
      );
      const plan = planReminders(sessions, NOW, 'vi');
      const expected = entries
        .filter(([minutes, status]) => status === 'scheduled' && minutes > 60)
        .map(([minutes]) => NOW + minutes * MINUTE - HOUR)
        .sort((a, b) => a - b);
      expect(plan.reminders.map(({ at }) => at)).toEqual(expected.slice(0, MAX_REMINDERS));
      expect(new Set(idsOf(plan)).size).toBe(plan.reminders.length);
      expect(idsOf(plan).every((id) => id >= 0 && id < 2 ** 31)).toBe(true);
    }),
  );
});

test('a reminder whose time has just come is left to fire, but not that of a visit moved to sooner', () => {
  const held = idsOf(planReminders([sessionIn(120)], NOW, 'vi'));
  expect(outdatedIds(held, planReminders([sessionIn(120)], NOW + 61 * MINUTE, 'vi'))).toEqual([]);
  expect(outdatedIds(held, planReminders([sessionIn(30)], NOW, 'vi'))).toEqual(held);
});
