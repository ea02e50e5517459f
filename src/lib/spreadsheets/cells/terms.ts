import type { BabyAway, Sex } from '#types/customers/customer';
import { type Kit, kits, type ServiceType, serviceTypes } from '#types/sessions/service';
import {
  allWords,
  awayWords,
  kitWords,
  serviceWords,
  sexWords,
  yesWords,
} from '#shared/imports/words';
import { termMessages } from '#shared/messages/core/terms';
import { distinct } from '../../core/collections';
import { keyOf, keysOf, plain, type Reading, readList, Unreadable } from './cell';

const { vi, en } = termMessages;
const yesKeys = new Set(keysOf(yesWords));
const allKeys = new Set(keysOf(allWords));

/** "Bộ dụng cụ tắm bé" and "Tắm bé tại nhà" say no more than "tắm bé". */
function termKey(text: string): string {
  return keyOf(plain(text).replace(/^(?:bo |goi )?(?:dung cu )?| (?:tai nha|at home|kit)$/g, ''));
}

/** Finds a value by its code or by any of its names. */
function termReader<Value extends string>(
  code: Unreadable['code'],
  ...names: Record<Value, string>[]
): (cell: string) => Reading<Value> {
  const entries = names.flatMap((table) => Object.entries(table) as [Value, string][]);
  const byKey = new Map(
    entries.flatMap(([value, words]) =>
      [value, ...words.split(',')].map((word) => [termKey(word), value] as const),
    ),
  );
  return (cell) => byKey.get(termKey(cell)) ?? new Unreadable(code);
}

export const readService = termReader<ServiceType>(
  'service',
  vi.services,
  vi.shortServices,
  en.services,
  en.shortServices,
  serviceWords,
);

/** One service, or several: "Tắm bé + chăm mẹ". */
export function readServices(cell: string): Reading<ServiceType[]> {
  const service = readService(cell);
  if (!(service instanceof Unreadable)) return [service];
  const services = readList(cell.replace(/ \p{Pd} /gu, ','), readService);
  return services instanceof Unreadable ? services : distinct(services);
}

const readKit = termReader<Kit>('kit', vi.kits, en.kits, kitWords);

export const readSex = termReader<Sex>('invalid', sexWords);

export const readAwayReason = termReader<BabyAway>('invalid', awayWords);

export function readSkills(cell: string): Reading<ServiceType[]> {
  return allKeys.has(keyOf(cell)) ? [...serviceTypes] : readList(cell, readService);
}

export function readKits(cell: string): Reading<Kit[]> {
  return allKeys.has(keyOf(cell)) ? [...kits] : readList(cell, readKit);
}

/** A tick in a column of ticks. A cell that says "không" never gets here. */
export function readTick(cell: string): Reading<boolean> {
  if (/^(?:0|no|false|mới|new)$/i.test(cell)) return false;
  return yesKeys.has(keyOf(cell)) || /^[✓✔☑]/.test(cell) || new Unreadable('tick');
}
