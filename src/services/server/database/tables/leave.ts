import type { LeaveKind } from '#types/leave/leave';
import type { Moment } from '../columns';

/** Ranges of days include both ends. */
export interface LeaveTables {
  /** Changing the days gives a new id, so the ids alone tell a phone that leave has changed. */
  leave: {
    id: string;
    nurseId: string;
    firstDay: string;
    lastDay: string;
    kind: LeaveKind;
    note: string | null;
    createdAt: Moment;
  };
  closures: { id: string; name: string; firstDay: string; lastDay: string };
  /** Visits that go ahead in spite of a closure. */
  keptVisits: { closureId: string; sessionId: string };
}
