import type { Generated, Selectable } from 'kysely';
import type { Observation } from '#types/care/observation';
import type { Outcome } from '#types/care/outcome';
import type { Customer } from '#types/customers/customer';
import type { Distances, Doubt } from '#types/doubts/doubt';
import type { OfferStatus } from '#types/offers/offer';
import type { ServiceType } from '#types/sessions/service';
import type { MakeUp, SessionChange, SessionStatus } from '#types/sessions/session';
import type { Flag, Json, Moment } from '../columns';

export type StoredObservation = Omit<Observation, keyof Outcome | 'babyId'> & Outcome;

export interface SessionTables {
  sessions: {
    id: string;
    customerId: string;
    nurseId: string | null;
    service: ServiceType;
    startAt: Moment;
    endAt: Moment;
    status: SessionStatus;
    number: number;
    total: number;
    packageId: string;
    makeUpFor: string | null;
    makeUp: MakeUp | null;
    /** Set when its make-up is waived, if the family is not to pay for it. */
    forgiven: 1 | null;
    changeKind: SessionChange['kind'] | null;
    /** When the office last changed it under a nurse, present or previous. */
    changedAt: Moment | null;
    previousStartAt: Moment | null;
    previousNurseId: string | null;
    startedAt: Moment | null;
    /** When the nurse tapped Complete or Report problem. */
    endedAt: Moment | null;
    /** When that report reached the server. */
    reportedAt: Moment | null;
    outcome: Json<Outcome> | null;
    /** Earliest first. They are read with their session and never alone, so they have no table. */
    observations: Json<StoredObservation[]> | null;
    /** Where it took place, once the customer's address has changed since. */
    formerPlace: Json<Pick<Customer, 'address' | 'district' | 'ward' | 'lat' | 'lng'>> | null;
    missedReason: string | null;
    photoId: string | null;
    /** The babies in care beyond the first when it was completed, for its pay. */
    extraBabies: number | null;
    /** A coordinator recorded its result, and its nurse has sent none. */
    byOffice: Generated<Flag>;
    /** Nobody said when it ended. `endedAt` then only orders it among the customer's records. */
    endUnknown: Generated<Flag>;
    /** Null once confirmed. Those that a Start raises wait here until it is completed. */
    doubts: Json<Doubt[]> | null;
    distances: Json<Distances> | null;
    reopenedAt: Moment | null;
  };
  offers: {
    id: string;
    customerId: string;
    status: OfferStatus;
    claimedBy: string | null;
    claimedAt: Moment | null;
    urgent: Generated<Flag>;
    createdAt: Moment;
    version: Generated<number>;
  };
}

export type SessionRow = Selectable<SessionTables['sessions']>;
export type OfferRow = Selectable<SessionTables['offers']>;
