import type { ColumnType, Generated, Selectable } from 'kysely';
import type { BabyAway, BabyRecord, CustomerStatus, Sex } from '#types/customers/customer';
import type { Believed } from '#types/outreach/outreach';
import type { ProposedPin } from '#types/door/door';
import type { ServiceType } from '#types/sessions/service';
import type { Json, Moment } from '../columns';

export interface CustomerTables {
  customers: {
    id: string;
    motherName: string;
    babyName: string | null;
    babyBirthDate: string | null;
    babySex: Sex | null;
    birthWeightG: number | null;
    babyAway: BabyAway | null;
    otherBabies: Generated<Json<BabyRecord[]>>;
    phone: string;
    contactName: string | null;
    contactPhone: string | null;
    address: string;
    district: string;
    ward: string | null;
    lat: number | null;
    lng: number | null;
    landmark: string | null;
    /** Where a nurse says that the door really is, until the office has decided. */
    proposedPin: Json<ProposedPin> | null;
    service: ServiceType;
    notes: Generated<string>;
    offerNote: Generated<string>;
    nurseId: string | null;
    status: Generated<CustomerStatus>;
    openOfferId: string | null;
    visitsDone: Generated<number>;
    visitsTotal: Generated<number>;
    /** When her last session ends, so that a search by district can pass over past families. */
    visitsUntil: Generated<Moment>;
    /** Her baby's birth date for as long as that is only expected, also once it has passed. */
    dueDate: string | null;
    /** What the family believes of sessions that have changed since, and when the last one did. */
    untold: Json<Believed[]> | null;
    untoldAt: Moment | null;
    /** When the last of her packages that await a word on renewal ends. */
    renewalAt: Moment | null;
    /** For each package that she will not renew, the last session that it had when she said so. */
    notRenewing: Json<string[]> | null;
    /** A copy that `rebalance` keeps, for lists. Null until she has a price or a payment. */
    balance: number | null;
    /** Since when the balance has been on this side of zero. */
    balanceSince: Moment | null;
    /** The session at which its nurse is asked to collect `collectAmount`. */
    collectAt: string | null;
    collectAmount: number | null;
    searchText: string;
    consentAt: Moment | null;
    erasedAt: Moment | null;
    createdBy: string;
    createdAt: Moment;
    /** Rises when her form is saved, to catch two coordinators editing at once. */
    version: Generated<number>;
    /** Rises each time that `lockingCustomers` locks the row, so that phones know when to fetch. */
    revision: ColumnType<number, never, never>;
  };
}

export type CustomerRow = Selectable<CustomerTables['customers']>;
