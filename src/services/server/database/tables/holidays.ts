import type { Flag } from '../columns';

export interface HolidayTables {
  /** The days on which the company has overruled the proposed list. */
  holidays: { day: string; name: string | null; counts: Flag };
  /** At most one row: the day after an upgrade from 1.0.0. */
  holidayProposals: { fromDay: string };
}
