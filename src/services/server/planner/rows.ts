import type { PlanRow } from '#types/planner/plan';
import type { Availability } from '#lib/booking/assessment';
import type { Planned } from '#lib/booking/moves';
import { distinct, groupBy } from '#lib/core/collections';
import { pointOf } from '#lib/places/point';
import { demandOf } from '#lib/planner/demand';
import type { Demand } from '#lib/planner/staff';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import type { CustomerRow } from '../database/tables/customers';
import type { Schedule } from '../sessions/schedule';
import { stampOf } from './stamp';

/** A family that needs a nurse, with the records behind it. */
export interface Case {
  demand: Demand;
  customer: CustomerRow;
  /** The family's slots as sessions, earliest first. */
  sessions: Planned[];
}

export function caseOf(
  customer: CustomerRow,
  allSessions: readonly Planned[],
  needsNurse: (session: Planned) => boolean,
): Case {
  const sessions = allSessions.filter(needsNurse);
  const others = allSessions.filter((session) => !needsNurse(session));
  return { demand: demandOf(customer, sessions, others), customer, sessions };
}

export function casesIn(schedule: Schedule, needsNurse: (session: Planned) => boolean): Case[] {
  const sessionsOf = groupBy(schedule.sessions, (session) => session.customerId);
  return [...schedule.customers.values()]
    .map((customer) => caseOf(customer, sessionsOf.get(customer.id) ?? [], needsNurse))
    .filter(({ sessions }) => sessions.length > 0);
}

/** The whole case, or only its `part`. */
export function toPlanRow(
  { customer, demand, sessions }: Case,
  absent: readonly Availability[],
  part = demand,
): PlanRow {
  const ids = new Set(part.slots.map((slot) => slot.sessionId));
  const chosen = sessions.filter((session) => ids.has(session.id));
  const { lat, lng } = pointOf(customer);
  return {
    customerId: customer.id,
    customerName: customer.motherName,
    district: customer.district,
    services: distinct(chosen.map((session) => session.service)),
    point: { lat, lng },
    visits: chosen.map(({ id, startAt, endAt }) => ({
      sessionId: id,
      startAt: toIso(startAt),
      durationMin: (endAt - startAt) / MINUTE,
    })),
    stamp: stampOf(customer, chosen, absent),
  };
}
