import type { ColumnType, Generated, Selectable } from 'kysely';
import type { BabyAway, BabyRecord, CustomerStatus, Sex } from '#types/customers/customer';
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
