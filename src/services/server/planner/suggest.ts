import type { InputOf } from '#types/contract/operation';
import type { NewSession } from '#types/sessions/session';
import { districts } from '#shared/places/districts';
import type { SessionToStaff } from '#lib/booking/bookings';
import { mismatches } from '#lib/offers/matching';
import { demandOf, type PlacedCustomer } from '#lib/planner/demand';
import {
  type Demand,
  type Job,
  type Nurse,
  type RosterEntry,
  toJob,
  toNurse,
} from '#lib/planner/staff';
import { suggest } from '#lib/planner/suggest';
import { spanOf } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { type Contract, useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { readSchedule } from '../sessions/schedule';
import { listNurses, spansToLoad, withCalendars } from './nurses';
import { findBusy } from './stops';

type Question = InputOf<Contract['suggestNurses']>['body'];

export const suggestNurses = useCase('suggestNurses', async (context, { body }) => {
  const { db } = context;
  const { demand, vacated = [] } = await demandIn(context, body);
  const job = toJob(demand);
  const roster = await listNurses(db, [job], body.nurseId ? [body.nurseId] : undefined);
  const nurses = body.nurseId
    ? await withCalendars(db, roster, spansToLoad(job.slots), vacated)
    : await withCalendarsThatMatter(db, roster, job, vacated);
  return { items: suggest(job, nurses), nextCursor: null };
});

/** Most of a large company is ruled out by district, by skill or by the first visit alone. */
async function withCalendarsThatMatter(
  db: Db,
  roster: readonly RosterEntry[],
  job: Job,
  vacated: readonly string[],
): Promise<Nurse[]> {
  const [first] = job.slots;
  const matching = roster.filter((nurse) => mismatches(nurse, job.need).length === 0);
  const nurseIds = matching.map((nurse) => nurse.nurseId);
  const busy = first && (await findBusy(db, { nurseIds, span: first, vacated }));
  const likely = new Set(matching.filter((nurse) => !busy?.has(nurse.nurseId)));
  const ruledOut = roster
    .filter((nurse) => !likely.has(nurse))
    .map((nurse) => toNurse(nurse, busy?.has(nurse.nurseId) ? job.slots.slice(0, 1) : []));
  return [...(await withCalendars(db, [...likely], spansToLoad(job.slots), vacated)), ...ruledOut];
}

async function demandIn(
  work: Work,
  { customerId, customer, sessionIds, sessions }: Question,
): Promise<{ demand: Demand; vacated?: string[] }> {
  if (!customerId && !sessionIds) {
    const placed = toPlacedCustomer(customer);
    return { demand: demandOf(placed, toStaff(placed, sessions ?? []), []) };
  }

  const schedule = await readSchedule(work, {
    customerIds: customerId ? [customerId] : [],
    sessionIds,
  });
  if (schedule.customers.size > 1) throw invalid('sessionIds', 'invalid');
  const placed = found([...schedule.customers.values()][0]);
  const unsaved = sessions && toStaff(placed, sessions);
  const scheduled = unsaved
    ? []
    : schedule.sessions.filter((session) => session.status === 'scheduled');
  const vacated = new Set(sessionIds ?? scheduled.map((session) => session.id));
  const saved = schedule.sessions.filter((session) => vacated.has(session.id));
  if (saved.length < vacated.size) throw new Refusal('not_found');
  const others = schedule.sessions.filter((session) => !vacated.has(session.id));
  return { demand: demandOf(placed, unsaved ?? saved, others), vacated: [...vacated] };
}

function toStaff({ id: customerId }: PlacedCustomer, sessions: NewSession[]): SessionToStaff[] {
  return sessions.map((session, index) => {
    const { start, end } = spanOf(session);
    return { id: `new ${index}`, customerId, service: session.service, startAt: start, endAt: end };
  });
}

export function toPlacedCustomer(customer: Question['customer']): PlacedCustomer {
  if (!customer) throw invalid('customerId', 'required');
  if (!districts.has(customer.district)) throw invalid('customer.district', 'district');
  const { ward = null, lat = null, lng = null } = customer;
  return { ...customer, id: 'new', nurseId: null, ward, lat, lng };
}
