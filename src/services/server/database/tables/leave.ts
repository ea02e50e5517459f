import type { Moment } from '../columns';

/** Ranges of days include both ends. */
export interface LeaveTables {
  leave: {
    id: string;
    nurseId: string;
    firstDay: string;
    lastDay: string;
    kind: 'sick' | 'personal';
    note: string | null;
    createdAt: Moment;
  };
  closures: { id: string; name: string; firstDay: string; lastDay: string };
}
