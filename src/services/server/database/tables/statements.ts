export interface StatementTables {
  /** The transfers of bank statements that have been dealt with, so that none counts twice. */
  bankTransfers: {
    id: string;
    paidOn: string;
    /** These two are digests: a payer's own words are kept only as her payment's note. */
    fingerprint: string;
    reference: string | null;
    /** Of the day. */
    minute: number | null;
    /** Null if it was set aside as no customer's. */
    paymentId: string | null;
  };
}
