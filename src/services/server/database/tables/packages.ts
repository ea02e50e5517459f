import type { Generated, Selectable } from 'kysely';
import type { PackagePart } from '#types/packages/named-package';
import type { ServiceType } from '#types/sessions/service';
import type { Json, Moment } from '../columns';

export interface PackageTables {
  packages: {
    id: string;
    customerId: string;
    service: ServiceType;
    weekdays: Json<number[]>;
    time: string;
    durationMin: number;
    count: number;
    /** Sessions that were bought and done before it was imported. `count` leaves them out. */
    usedBefore: Generated<number>;
    /** For `pricedCount` sessions: an extension changes neither. Null if it is not charged. */
    price: number | null;
    pricedCount: number | null;
    priceNote: string | null;
    createdAt: Moment;
  };
  namedPackages: {
    id: string;
    name: string;
    parts: Json<PackagePart[]>;
    createdAt: Moment;
    version: Generated<number>;
  };
}

export type PackageRow = Selectable<PackageTables['packages']>;
export type NamedPackageRow = Selectable<PackageTables['namedPackages']>;
