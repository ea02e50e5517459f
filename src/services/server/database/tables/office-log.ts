import type { Moment } from '../columns';

export interface OfficeLogTables {
  /** Each is on a customer or on a nurse. */
  logEntries: {
    id: string;
    customerId: string | null;
    nurseId: string | null;
    authorId: string;
    text: string;
    createdAt: Moment;
    followUpOn: string | null;
    followedUpAt: Moment | null;
  };
}
