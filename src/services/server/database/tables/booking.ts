import type { Obstacle } from '#types/booking/obstacle';
import type { Moment } from '../columns';

export interface BookingTables {
  blocks: { customerId: string; nurseId: string; reason: string; createdAt: Moment };
  /** What came to stand against a session after it was booked, so that nobody was warned of it. */
  misfits: { sessionId: string; obstacle: Obstacle };
}
