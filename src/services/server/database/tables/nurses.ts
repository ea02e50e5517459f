import type { Generated, Selectable } from 'kysely';
import type { Hours } from '#types/nurses/nurse';
import type { Kit, ServiceType } from '#types/sessions/service';
import type { Flag, Json, Moment } from '../columns';

export interface NurseTables {
  nurses: {
    userId: string;
    fullName: string;
    phone: string;
    photoId: string | null;
    districts: Json<string[]>;
    skills: Json<ServiceType[]>;
    availableDays: Json<number[]>;
    availableHours: Json<Hours> | null;
    contractDate: string;
    kits: Json<Kit[]>;
    licenceNumber: string | null;
    licenceExpiresOn: string | null;
    /** Skills that she gave herself and the office has not looked at. Null with none, as is the time. */
    addedSkills: Json<ServiceType[]> | null;
    skillsAddedAt: Moment | null;
    active: Generated<Flag>;
    /** It counts only while she is inactive. */
    deactivatedAt: Moment | null;
    confirmed: Flag;
    searchText: string;
    sortName: string;
    /** When the nurse's phone last fetched a changed agenda. */
    /** Families' cash that she holds, and since when: copies that `recountCash` keeps. */
    cashInHand: number | null;
    cashSince: Moment | null;
    fetchedAt: Moment | null;
    version: Generated<number>;
  };
}

export type NurseRow = Selectable<NurseTables['nurses']>;
