import type { Selectable } from 'kysely';
import type { AlertLevel, Finding } from '#types/care/alert';
import type { Json, Moment } from '../columns';

export interface AlertTables {
  alerts: {
    id: string;
    level: AlertLevel;
    findings: Json<Finding[]>;
    /** Not a reference: a held report may name any id. */
    sessionId: string;
    customerId: string | null;
    nurseId: string;
    heldReportId: string | null;
    /** Null if its findings are in the session's outcome. */
    observationId: string | null;
    /** The coordinator who recorded it, if the nurse did not. */
    recordedBy: string | null;
    /** When it was measured. */
    raisedAt: Moment;
    receivedAt: Moment;
    pushedAt: Moment | null;
    correctedAt: Moment | null;
    acknowledgedAt: Moment | null;
    acknowledgedBy: string | null;
    acknowledgementNote: string | null;
  };
}

export type AlertRow = Selectable<AlertTables['alerts']>;
