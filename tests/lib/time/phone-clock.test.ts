import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchUp, readClock } from '#lib/time/phone-clock';
import { HOUR, MINUTE } from '#lib/time/vietnam-time';

const noon = Date.parse('2027-01-05T05:00:00Z');
const believed = { offset: 0, seenAt: noon, fallen: 0 };

test('however far a clock falls, time goes on from where it was', () => {
  const fall = fc.integer({ min: 3 * HOUR, max: noon });
  fc.assert(
    fc.property(fall, fc.integer({ min: 0, max: 2 * HOUR }), (fall, passed) => {
      const clock = readClock(readClock(believed, noon - fall), noon - fall + passed);
      expect(clock).toMatchObject({ seenAt: noon + passed, fallen: fall });
    }),
  );
});

test('a small correction is no fall, and a clock that is put right is believed again', () => {
  expect(readClock(believed, noon - MINUTE).fallen).toBe(0);
  expect(readClock(readClock(believed, 0), noon + HOUR)).toEqual({
    ...believed,
    seenAt: noon + HOUR,
  });
});

test('only a fallen clock catches up with the nurse’s word, and never leaps by its whole fall', () => {
  expect(catchUp(believed, noon + HOUR)).toBe(believed);
  const ahead = catchUp(readClock(believed, 0), noon + 2 * HOUR);
  expect(readClock(ahead, MINUTE).seenAt).toBe(noon + 2 * HOUR + MINUTE);
  expect(readClock(ahead, noon + HOUR).seenAt).toBe(noon + 2 * HOUR);
});
