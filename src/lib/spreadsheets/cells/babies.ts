import type { Language } from '#types/accounts/account';
import type { Baby, BabyAway, BabyRecord } from '#types/customers/customer';
import { awayWords } from '#shared/imports/words';
import { type Reading, readList, Unreadable } from './cell';
import { readDay } from './dates';
import { readGrams } from './numbers';
import { readAwayReason, readSex } from './terms';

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

// A baby who is out of care is named by her place among the babies: "2: nằm viện".

export function writeBabiesAway(babies: readonly BabyRecord[], language: Language): string {
  const wordFor = (reason: BabyAway): string | undefined =>
    awayWords[reason].split(', ')[language === 'vi' ? 0 : 1];
  return babies
    .flatMap(({ babyAway }, position) => (babyAway ? `${position + 1}: ${wordFor(babyAway)}` : []))
    .join('; ');
}

/** Each reason with its baby's position. One without a number is the first baby's. */
export function readBabiesAway(cell: string): Reading<[number, BabyAway][]> {
  return readList<[number, BabyAway]>(cell, (item) => {
    const [, place = 1, words = ''] = /^\s*(?:([1-9]) ?:)?(.*)$/s.exec(item) ?? [];
    const reason = readAwayReason(words);
    return reason instanceof Unreadable ? reason : [Number(place) - 1, reason];
  });
}
