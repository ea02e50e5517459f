import type { ServiceType } from '#types/sessions/service';
import type { Planned } from '../booking/moves';
import { distinct } from '../core/collections';
import { needOf } from '../offers/matching';
import { type Place, pointOf } from '../places/point';
import { isBusy } from '../sessions/status';
import type { Demand } from './staff';

export type PlacedCustomer = Place & { id: string; service: ServiceType; nurseId: string | null };
export type SessionToStaff = Pick<Planned, 'id' | 'service' | 'startAt' | 'endAt'>;

/** A customer whose `visits` need a nurse. Her `otherSessions` tell who knows her. */
export function demandOf(
  customer: PlacedCustomer,
  sessions: readonly SessionToStaff[],
  otherSessions: readonly Planned[],
): Demand {
  const { id: customerId } = customer;
  const point = pointOf(customer);
  return {
    customerId,
    need: needOf(customer, sessions),
    slots: sessions.map(({ id, startAt, endAt }) => ({
      sessionId: id,
      customerId,
      point,
      start: startAt,
      end: endAt,
    })),
    mainNurseId: customer.nurseId,
    knownBy: distinct(otherSessions.filter(isBusy).map((session) => session.nurseId)),
  };
}
