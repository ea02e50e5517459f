import type { ServiceType } from '#types/sessions/service';
import type { Planned } from '../booking/moves';
import { type SessionToStaff, slotOf } from '../booking/bookings';
import { distinct } from '../core/collections';
import type { Place } from '../places/point';
import { isBusy } from '../sessions/status';
import type { Demand } from './staff';

export type PlacedCustomer = Place & { id: string; service: ServiceType; nurseId: string | null };

/** A customer whose `visits` need a nurse. Her `otherSessions` tell who knows her. */
export function demandOf(
  customer: PlacedCustomer,
  sessions: readonly SessionToStaff[],
  otherSessions: readonly Planned[],
): Demand {
  const services = distinct(sessions.map((session) => session.service));
  return {
    customerId: customer.id,
    need: {
      district: customer.district,
      skills: services.length > 0 ? services : [customer.service],
    },
    slots: sessions.map((session) => slotOf(session, customer)),
    mainNurseId: customer.nurseId,
    knownBy: distinct(otherSessions.filter(isBusy).map((session) => session.nurseId)),
  };
}
