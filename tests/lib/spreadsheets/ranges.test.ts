import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDay } from '#lib/spreadsheets/cells/dates';
import { readPhones } from '#lib/spreadsheets/cells/phones';
import { clockAfter, clockFromMinutes, readHours } from '#lib/spreadsheets/cells/times';
import { formatPhone } from '#lib/text/format/numbers';
import { addDays } from '#lib/time/vietnam-time';

test('any start and end up to 16 hours apart give that start and that length', () => {
  const [starts, lengths] = [fc.nat(1_439), fc.integer({ min: 5, max: 960 })];
  fc.assert(
    fc.property(starts, lengths, fc.constantFrom('-', ' – ', ' đến '), (start, minutes, dash) => {
      const clock = clockFromMinutes(start);
      expect(readHours(clock + dash + clockAfter(clock, minutes))).toEqual({ clock, minutes });
    }),
  );
});

test('any two numbers in a cell are told apart, however they are spaced', () => {
  const phones = fc.stringMatching(/^0(?:[35789]\d{8}|2\d{9})$/);
  const between = fc.constantFrom(' ', '-', ' - ', '/', ', ', '\n', ' hoặc ');
  fc.assert(
    fc.property(phones, phones, between, fc.boolean(), (phone, contactPhone, mark, isGrouped) => {
      const cell = [phone, contactPhone].map(isGrouped ? formatPhone : String).join(mark);
      expect(readPhones(cell)).toMatchObject({ phone, contactPhone });
    }),
  );
});

test('a day without its year is the one within twelve months from the earliest', () => {
  fc.assert(
    fc.property(fc.nat(1_500), fc.nat(364), (since, later) => {
      const earliest = addDays('2026-01-01', since);
      const day = addDays(earliest, later);
      const typed = `${Number(day.slice(8))}/${Number(day.slice(5, 7))}`;
      expect(readDay(typed, false, earliest)).toBe(day);
    }),
  );
});
