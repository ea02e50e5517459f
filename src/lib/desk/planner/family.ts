import type { ServiceType } from '#types/service';
import { distinct } from '../../collections';
import { needOf } from '../../offers/matching';
import { type Place, pointOf } from '../../places/point';
import type { Planned } from '../../sessions/changes';
import { isBusy } from '../../sessions/status';
import type { Family } from './staff';

export type Household = Place & { id: string; service: ServiceType; nurseId: string | null };
export type Visit = Pick<Planned, 'id' | 'service' | 'startAt' | 'endAt'>;

/** A customer whose `visits` need a nurse. Her `otherSessions` tell who knows her. */
export function familyOf(
  customer: Household,
  visits: readonly Visit[],
  otherSessions: readonly Planned[],
): Family {
  const { id: customerId } = customer;
  const point = pointOf(customer);
  return {
    customerId,
    need: needOf(customer, visits),
    slots: visits.map(({ id, startAt, endAt }) => ({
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
