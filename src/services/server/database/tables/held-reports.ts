import type { Json, Moment } from '../columns';

export interface HeldReportTables {
  heldReports: {
    id: string;
    /** Not a reference: holding is never refused, whatever id it names. */
    sessionId: string;
    customerId: string | null;
    nurseId: string;
    report: Json<Record<string, unknown>>;
    photoId: string | null;
    status: 'held' | 'accepted' | 'declined';
    heldAt: Moment;
    decidedAt: Moment | null;
    decidedBy: string | null;
    declineReason: string | null;
  };
}
