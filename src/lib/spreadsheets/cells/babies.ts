import type { Baby } from '#types/customers/customer';
import { type Reading, Unreadable } from './cell';
import { readDay } from './dates';
import { readGrams } from './numbers';
import { readSex } from './terms';

// A twin is one line of a cell: "Na | 2027-01-03 | gái | 2900".

export function writeOtherBabies(babies: readonly Baby[], sexes: Record<string, string>): string {
  return babies
    .map(({ babyName, babyBirthDate, babySex, birthWeightG }) =>
      [babyName, babyBirthDate, babySex && sexes[babySex], birthWeightG].join(' | '),
    )
    .join('\n');
}

/** "Bông & Na" are twins. */
export function readBabyNames(cell: string): string[] {
  const names = cell.normalize().split(/ ?[&+,/] ?| và /);
  return names.every((name) => /^\p{L}[\p{L} ]*$/u.test(name)) ? names : [cell];
}

function readBaby(line: string): Reading<Baby> {
  const parts = line.split('|');
  const [day, sex, grams] = parts.splice(Math.max(1, parts.length - 3)).map((part) => part.trim());
  const baby = {
    babyName: parts.join('|'),
    babyBirthDate: day ? readDay(day) : null,
    babySex: sex ? readSex(sex) : null,
    birthWeightG: grams ? readGrams(grams) : null,
  };
  return Object.values(baby).find((value) => value instanceof Unreadable) ?? (baby as Baby);
}

export function readOtherBabies(cell: string): Reading<Baby[]> {
  const babies = cell.split('\n').map(readBaby);
  return babies.find((baby) => baby instanceof Unreadable) ?? (babies as Baby[]);
}
