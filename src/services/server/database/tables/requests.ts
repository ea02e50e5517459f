import type { Selectable } from 'kysely';
import type { RequestKind, RequestStatus } from '#types/requests/request';
import type { ServiceType } from '#types/sessions/service';
import type { Flag, Moment } from '../columns';

export interface RequestTables {
  requests: {
    id: string;
    requestKey: string | null;
    sessionId: string;
    customerId: string;
    nurseId: string;
    /** The session's start when the nurse asked. */
    startAt: Moment;
    service: ServiceType;
    kind: RequestKind;
    note: string | null;
    minutes: number | null;
    rest: Flag;
    wantedAt: Moment | null;
    askedAt: Moment;
    status: RequestStatus;
    answer: string | null;
    /** Null for as long as it is open. */
    closedAt: Moment | null;
  };
  /** An outcome or observation whose Issues nobody has read. The text stays with its session. */
  reportedIssues: {
    id: string;
    sessionId: string;
    observationId: string | null;
    receivedAt: Moment;
  };
}

export type RequestRow = Selectable<RequestTables['requests']>;
