import { setImmediate } from 'node:timers/promises';
import { FILL_SECONDS, type Plan } from '#types/planner/plan';
import { limits } from '#shared/limits';
import type { Planned } from '#lib/booking/moves';
import { chunked, groupBy } from '#lib/core/collections';
import { isOnOffer } from '#lib/offers/matching';
import type { Proposal } from '#lib/planner/proposal';
import { familiarityOf, type RosterEntry } from '#lib/planner/staff';
import { toTenths } from '#lib/planner/suggest';
import { DAY, timeAt } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found, invalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { LONGEST_SESSION } from '../sessions/conditions';
import { readSchedule } from '../sessions/schedule';
import { listNurses } from './nurses';
import { type Case, caseOf, casesIn, toPlanRow } from './rows';
import { DEMANDS_A_BATCH, search } from './search';
import { uncovered, uncoveredIn } from './stamp';

const COVER_MS = 700;

export const proposeFill = useCase('proposeFill', async (context) => {
  const deadline = Date.now() + FILL_SECONDS * 1_000;
  const cases = await loadCases(context, null, (session) => isOnOffer(session, context.now));
  const [planned, later] = [
    cases.slice(0, limits.planCustomers),
    cases.slice(limits.planCustomers),
  ];
  const demands = planned.map(({ demand }) => demand);
  const roster = await listNurses(context.db, demands);
  const proposal = await search(context.db, demands, roster, { method: 'fill', deadline });

  const { assignments, unplaced } = toPlan(proposal, planned, roster, []);
  const overLimit = later.map((item) => ({
    ...toPlanRow(item, []),
    reason: 'over_limit' as const,
  }));
  return { assignments, unplaced: [...unplaced, ...overLimit] };
});

export const proposeCover = useCase('proposeCover', async (context, { body }) => {
  const deadline = Date.now() + COVER_MS;
  const { nurseId, firstDay, lastDay } = body;
  const from = firstDay ? timeAt(firstDay) : -Infinity;
  const until = lastDay ? timeAt(lastDay) + DAY : Infinity;
  if (until <= from) throw invalid('lastDay', 'range_order');

  const isAffected = (session: Planned): boolean =>
    session.nurseId === nurseId &&
    session.status === 'scheduled' &&
    session.endAt > Math.max(context.now, from) &&
    session.startAt < until;
  const cases = await loadCases(context, nurseId, isAffected);
  const demands = cases.map(({ demand }) => demand);
  const roster = await listNurses(context.db, demands);
  const absent = found(roster.find((nurse) => nurse.nurseId === nurseId));
  const substitutes = roster.filter((nurse) => nurse !== absent);
  const proposal = await search(context.db, demands, substitutes, { method: 'cover', deadline });
  return {
    ...toPlan(proposal, cases, roster, [absent]),
    nurseName: absent.fullName,
    nurseActive: absent.active,
  };
});

export const refreshPlanRows = useCase('refreshPlanRows', async (context, { body }) => {
  const { nurseId = null } = body;
  const schedule = await readSchedule(context, {
    customerIds: body.rows.map((row) => row.customerId),
  });
  const sessionsOf = groupBy(schedule.sessions, (session) => session.customerId);
  const isOpen = (session: Planned): boolean =>
    session.nurseId === nurseId && session.status === 'scheduled' && session.endAt > context.now;
  const demands = casesIn(schedule, isOpen).map(({ demand }) => demand);
  const absent = nurseId ? await listNurses(context.db, demands, [nurseId]) : [];

  const rows = body.rows.map(({ customerId, sessionIds, stamp }) => {
    const customer = found(schedule.customers.get(customerId));
    const all: Planned[] = sessionsOf.get(customerId) ?? [];
    let open = all.filter((row) => isOpen(row) && (!nurseId || sessionIds.includes(row.id)));
    if (uncoveredIn(stamp) > 0) open = uncovered(customer, open, absent);
    const present = caseOf(customer, all, (session) => open.includes(session));
    return open.length > 0 ? toPlanRow(present, absent) : null;
  });
  return { rows };
});

/** Among the families with visits to come from this nurse, or from nobody: the soonest first. */
async function loadCases(
  work: Work,
  nurseId: string | null,
  needsNurse: (session: Planned) => boolean,
): Promise<Case[]> {
  const customers = await work.db
    .selectFrom('sessions')
    .select('customerId')
    .distinct()
    .where('nurseId', nurseId ? '=' : 'is', nurseId)
    .where('startAt', '>', work.now - LONGEST_SESSION)
    .execute();
  const cases: Case[] = [];
  for (const batch of chunked(customers, DEMANDS_A_BATCH)) {
    const customerIds = batch.map((row) => row.customerId);
    cases.push(...casesIn(await readSchedule(work, { customerIds }), needsNurse));
    await setImmediate();
  }
  const firstStart = ({ sessions }: Case): number => sessions[0]?.startAt ?? 0;
  return cases.sort(
    (a, b) => firstStart(a) - firstStart(b) || a.customer.id.localeCompare(b.customer.id),
  );
}

function toPlan(
  proposal: Proposal,
  cases: readonly Case[],
  roster: readonly RosterEntry[],
  absent: readonly RosterEntry[],
): Plan {
  const byCustomer = new Map(cases.map((item) => [item.customer.id, item]));
  const names = new Map(roster.map((nurse) => [nurse.nurseId, nurse.fullName]));
  return {
    assignments: proposal.placed.map(({ job, nurseId, addedKm }) => ({
      ...toPlanRow(found(byCustomer.get(job.customerId)), absent, job),
      nurseId,
      nurseName: found(names.get(nurseId)),
      familiarity: familiarityOf(job, nurseId),
      addedKm: toTenths(addedKm),
    })),
    unplaced: proposal.unplaced.map(({ job, reason }) => ({
      ...toPlanRow(found(byCustomer.get(job.customerId)), absent, job),
      reason,
    })),
  };
}
