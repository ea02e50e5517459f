import { mismatches } from '#lib/offers/matching';
import { familyOf, type Household, type Visit } from '#lib/planner/family';
import { type Family, toJob } from '#lib/planner/staff';
import { suggest } from '#lib/planner/suggest';
import { spanOf } from '#lib/time/vietnam-time';
import { districts } from '#shared/places/districts';
import type { InputOf } from '#types/contract/operation';
import type { NewSession } from '#types/session';
import { readSchedule } from '../booking/schedule';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { type Contract, useCase } from '../core/use-case';
import { listNurses, spansToLoad, withCalendars } from './nurses';

type Question = InputOf<Contract['suggestNurses']>['body'];

export const suggestNurses = useCase('suggestNurses', async (context, { body }) => {
  const { db } = context;
  const { family, vacated } = await familyIn(context, body);
  const roster = await listNurses(db, body.nurseId ? [body.nurseId] : undefined);
  // Most of a large company works elsewhere, and needs no calendar to be ruled out.
  const likely = new Set(
    roster.filter((nurse) => body.nurseId ?? mismatches(nurse, family.need).length === 0),
  );
  const others = roster.filter((nurse) => !likely.has(nurse));
  const nurses = [
    ...(await withCalendars(db, [...likely], spansToLoad(family.slots), vacated)),
    ...(await withCalendars(db, others, [])),
  ];
  return { items: suggest(toJob(family), nurses), nextCursor: null };
});

async function familyIn(
  work: Work,
  { customerId, customer, sessionIds, sessions }: Question,
): Promise<{ family: Family; vacated?: Set<string> }> {
  const unsaved = sessions?.map(toVisit);
  if (!customerId && !sessionIds)
    return { family: familyOf(toHousehold(customer), unsaved ?? [], []) };

  const schedule = await readSchedule(work, {
    customerIds: customerId ? [customerId] : [],
    sessionIds,
  });
  if (schedule.customers.size > 1) throw invalid('sessionIds', 'invalid');
  const household = found([...schedule.customers.values()][0]);
  const scheduled = unsaved
    ? []
    : schedule.sessions.filter((session) => session.status === 'scheduled');
  const vacated = new Set(sessionIds ?? scheduled.map((session) => session.id));
  const saved = schedule.sessions.filter((session) => vacated.has(session.id));
  if (saved.length < vacated.size) throw new Refusal('not_found');
  const others = schedule.sessions.filter((session) => !vacated.has(session.id));
  return { family: familyOf(household, unsaved ?? saved, others), vacated };
}

function toVisit(session: NewSession, index: number): Visit {
  const { start, end } = spanOf(session);
  return { id: `new ${index}`, service: session.service, startAt: start, endAt: end };
}

function toHousehold(customer: Question['customer']): Household {
  if (!customer) throw invalid('customerId', 'required');
  if (!districts.has(customer.district)) throw invalid('customer.district', 'district');
  const { ward = null, lat = null, lng = null } = customer;
  return { ...customer, id: 'new', nurseId: null, ward, lat, lng };
}
