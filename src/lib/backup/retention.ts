import { daysBetween } from '../time/vietnam-time';

/** A longer step between two backups may be a wrong clock's, so no day goes until the next. */
const LONGEST_STEP_DAYS = 7;

export interface DailyBackup {
  day: string;
  /** Counts up. It is 0 for the first release's, which have only their dates. */
  sequence: number;
}

export function newestFirst<Backup extends DailyBackup>(backups: readonly Backup[]): Backup[] {
  return [...backups].sort((a, b) => b.sequence - a.sequence || daysBetween(a.day, b.day));
}

/** All but those of the `keptDays` days that were backed up last, whatever the date is now. */
export function expiredBackups<Backup extends DailyBackup>(
  backups: readonly Backup[],
  keptDays: number,
): Backup[] {
  const days = newestFirst(backups).map(({ day }) => day);
  const [last, before] = days;
  if (last && before && Math.abs(daysBetween(before, last)) > LONGEST_STEP_DAYS) return [];
  const kept = [...new Set(days)].slice(0, keptDays);
  return backups.filter(({ day }) => !kept.includes(day));
}
