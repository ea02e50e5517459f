import type { Selectable } from 'kysely';
import type {
  HeldCause,
  HeldKind,
  HeldReportStatus,
  RefusedReport,
} from '#types/held-reports/held-report';
import type { Json, Moment } from '../columns';

export interface HeldReportTables {
  heldReports: {
    id: string;
    /** Not a reference: holding is never refused, whatever id it names. */
    sessionId: string;
    customerId: string | null;
    nurseId: string;
    /** The idempotency key that it came with, by which its phone knows it. */
    reportKey: string | null;
    kind: HeldKind;
    cause: HeldCause | null;
    report: Json<RefusedReport>;
    photoId: string | null;
    status: HeldReportStatus;
    heldAt: Moment;
    decidedAt: Moment | null;
    decidedBy: string | null;
    /** Once accepted: the session that it names, or the extra one made for it. */
    recordedSessionId: string | null;
    declineReason: string | null;
  };
}

export type HeldReportRow = Selectable<HeldReportTables['heldReports']>;
