import type { Generated, Selectable } from 'kysely';
import type { EnquirySource } from '#types/enquiries/enquiry';
import type { Moment } from '../columns';

export interface EnquiryTables {
  enquiries: {
    id: string;
    motherName: string;
    phone: string;
    dueDate: string | null;
    source: EnquirySource | null;
    callBackOn: string | null;
    note: Generated<string>;
    closedAt: Moment | null;
    closeReason: string | null;
    searchText: string;
    createdAt: Moment;
    version: Generated<number>;
  };
}

export type EnquiryRow = Selectable<EnquiryTables['enquiries']>;
