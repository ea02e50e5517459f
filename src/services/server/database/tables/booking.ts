import type { Obstacle } from '#types/booking/obstacle';
import type { Flag, Moment } from '../columns';

export interface BookingTables {
  blocks: { customerId: string; nurseId: string; reason: string; createdAt: Moment };
  /** What came to stand against a session after it was booked, so that nobody was warned of it. */
  misfits: { sessionId: string; obstacle: Obstacle };
  /** A session as a nurse's phone held it before a change. Later changes join the row until she fetches. */
  sessionChanges: {
    id: string;
    sessionId: string;
    nurseId: string;
    at: Moment;
    formerStartAt: Moment;
    formerEndAt: Moment;
    addressChanged: Flag;
    fetchedAt: Moment | null;
  };
}
