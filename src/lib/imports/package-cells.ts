import { everyWeekday } from '#types/core/fields';
import { type ImportField, ImportedPackage } from '#types/imports/import';
import type { ServiceType } from '#types/sessions/service';
import { isAdultCare } from '../customers/babies';
import type { PackagePattern } from '../packages/expand';
import { type Reading, readList, Unreadable } from '../spreadsheets/cells/cell';
import { readCount } from '../spreadsheets/cells/numbers';
import { clockAfter, countsHours, type Hours, readDuration } from '../spreadsheets/cells/times';
import type { Row } from './row';

const USUAL_MINUTES = 60;

/** For a shift with a patient, a bare number up to this is as likely hours as minutes. */
export const MOST_HOURS = 24;

export interface RowPackage extends PackagePattern {
  /** Sessions that were bought and done before the import. `count` is what is left. */
  usedBefore: number;
}

export interface PackageReaders {
  /** A start date without a year lies in the twelve months from here. */
  earliestStart: string;
  hours: (cell: string) => Reading<Hours>;
  weekdays: (cell: string) => Reading<number[]>;
}

/** One number for all the row's services, or one for each: "10 + 5". */
function readCounts(row: Row, field: ImportField, services: number): number[] | undefined {
  return row.read(field, (cell) => {
    const counts = services > 1 ? readList(cell.replace('/', '?'), readCount) : readCount(cell);
    if (counts instanceof Unreadable) return counts;
    const list = [counts].flat();
    return [1, services].includes(list.length) ? list : new Unreadable('not_a_number');
  });
}

export type Size = Pick<RowPackage, 'count' | 'usedBefore'>;

export function hasSessionsLeft({ count, usedBefore }: Size): boolean {
  return count !== 0 || usedBefore === 0;
}

/** For each service, the sessions left and those used. What is left comes before what was bought. */
export function readSizes(row: Row, services: number): Size[] {
  const columns = (['count', 'leftCount', 'doneCount'] as const).map((field) =>
    readCounts(row, field, services),
  );
  return Array.from({ length: services }).flatMap((_, index) => {
    const [bought, left, done] = columns.map((counts) => counts?.[index] ?? counts?.[0]);
    const count = left ?? (bought === undefined ? undefined : bought - (done ?? 0));
    if (count === undefined) return [];
    const usedBefore = bought === undefined ? (done ?? 0) : bought - count;
    if (count < 0 || usedBefore < 0 || usedBefore !== (done ?? usedBefore))
      row.refuse(left === undefined ? 'doneCount' : 'leftCount', 'counts_differ');
    return { count, usedBefore };
  });
}

/** Of the whole call, if the row gives it. "8h-10h" may also be a window for a shorter one. */
function readLength(row: Row, hours: Hours | undefined, isShift: boolean): number | undefined {
  const minutes = row.read('durationMin', (cell) => {
    if (countsHours(row.sheet.titleOf('durationMin'))) return readDuration(cell, 60);
    return isShift && Number(cell) <= MOST_HOURS ? new Unreadable('duration') : readDuration(cell);
  });
  if (minutes && minutes > (hours?.minutes ?? Infinity))
    row.refuse('durationMin', 'too_long_for_hours');
  return minutes ?? hours?.minutes;
}

/** A package for each service, one after the other. A row may have none, but not a part of one. */
export function readPackages(
  row: Row,
  services: readonly ServiceType[],
  sizes: readonly Size[],
  readers: PackageReaders,
): RowPackage[] {
  const firstDay = row.day('firstDay', readers.earliestStart);
  const hours = row.read('clock', readers.hours);
  const shares = services.length || 1;
  const minutes = readLength(row, hours, services.some(isAdultCare));
  const weekdays = row.read('weekdays', readers.weekdays) ?? everyWeekday;

  const left = sizes.filter(hasSessionsLeft);
  if (left.length < sizes.length) row.warn('count', 'none_left');
  if (left.length === 0 && (sizes.length > 0 || (!firstDay && !hours))) return [];
  const needed = { firstDay, clock: hours, count: sizes[0] };
  for (const field of ['firstDay', 'clock', 'count'] as const) {
    if (needed[field] === undefined) row.refuse(field, 'incomplete_package');
  }
  if (!hours) return [];

  if (left.length > 1) row.warn('service', 'one_after_another');
  const durationMin = minutes === undefined ? USUAL_MINUTES : Math.floor(minutes / shares);
  return left.flatMap((size, turn) => {
    const service = services[sizes.indexOf(size)];
    const clock = clockAfter(hours.clock, turn * durationMin);
    if (clock < hours.clock) row.refuse('service', 'past_midnight');
    const { count, usedBefore } = size;
    const pattern = row.check(ImportedPackage, { firstDay, clock, count, durationMin, weekdays });
    return pattern && service ? Object.assign(pattern, { service, usedBefore }) : [];
  });
}
