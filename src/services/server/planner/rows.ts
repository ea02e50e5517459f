import type { PlanRow } from '#types/planner/plan';
import type { Planned } from '#lib/booking/moves';
import { distinct, groupBy } from '#lib/core/collections';
import { pointOf } from '#lib/places/point';
import { demandOf } from '#lib/planner/demand';
import type { Demand } from '#lib/planner/staff';
import { MINUTE, toIso } from '#lib/time/vietnam-time';
import { digest } from '../core/secrets';
import type { CustomerRow } from '../database/tables/customers';
import type { Schedule } from '../sessions/schedule';

const STAMP_LENGTH = 12;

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

/** Everything about a row that its proposal rested on, the nurse's own calendar aside. */
export function stampOf(customer: CustomerRow, sessions: readonly Planned[]): string {
  const facts = sessions.map(({ id, nurseId, service, startAt, endAt }) =>
    [id, nurseId, service, startAt, endAt].join(),
  );
  const { lat, lng } = pointOf(customer);
  return digest([lat, lng, customer.district, ...facts.sort()].join()).slice(0, STAMP_LENGTH);
}

/** The whole case, or only its `part`. */
export function toPlanRow({ customer, demand, sessions }: Case, part = demand): PlanRow {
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
    stamp: stampOf(customer, chosen),
  };
}
