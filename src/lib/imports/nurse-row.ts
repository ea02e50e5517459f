import { everyWeekday } from '#types/core/fields';
import { NewNurse } from '#types/nurses/nurse';
import { remembering } from '../core/remembering';
import { readPhone } from '../spreadsheets/cells/phones';
import { readDistricts } from '../spreadsheets/cells/places';
import { readKits, readSkills } from '../spreadsheets/cells/terms';
import { readApiWeekdays, readWeekdays } from '../spreadsheets/cells/weekdays';
import type { Row } from './row';

export interface NurseEntry {
  row: Row;
  nurse: NewNurse;
}

/** A blank means every day, as after a contract, and "không" means none. */
function readWorkingDays(row: Row): readonly number[] {
  if (row.text('availableDays') === '') return everyWeekday;
  const hasApiName = row.sheet.titleOf('availableDays') === 'availableDays';
  return row.read('availableDays', hasApiName ? readApiWeekdays : readWeekdays) ?? [];
}

/** Reads rows into what the roster's form would send. */
export function nurseReader(served: readonly string[]): (row: Row) => NurseEntry | undefined {
  const readAreas = remembering((cell) => readDistricts(cell, served));
  return (row) => {
    const nurse = row.check(NewNurse, {
      fullName: row.name('fullName'),
      phone: row.read('phone', readPhone),
      districts: row.read('districts', readAreas),
      skills: row.read('skills', readSkills),
      availableDays: readWorkingDays(row),
      contractDate: row.day('contractDate'),
      kits: row.read('kits', readKits),
    });
    return nurse && row.isGood ? { row, nurse } : undefined;
  };
}
