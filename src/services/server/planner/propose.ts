import { setImmediate } from 'node:timers/promises';
import { FILL_SECONDS, type Plan } from '#types/planner/plan';
import { limits } from '#shared/limits';
import type { Planned } from '#lib/booking/moves';
import { chunked } from '#lib/core/collections';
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
import { type Case, casesIn, toPlanRow } from './rows';
import { DEMANDS_A_BATCH, search } from './search';

const COVER_MS = 700;

export const proposeFill = useCase('proposeFill', async (context) => {
  const deadline = Date.now() + FILL_SECONDS * 1_000;
  const cases = await loadCases(context, null, (session) => isOnOffer(session, context.now));
  const [planned, later] = [
    cases.slice(0, limits.planCustomers),
    cases.slice(limits.planCustomers),
  ];
  const demands = planned.map(({ demand }) => demand);
  const roster = await listNurses(
    context.db,
    demands.flatMap((demand) => demand.slots),
  );
  const proposal = await search(context.db, demands, roster, { method: 'fill', deadline });

  const { assignments, unplaced } = toPlan(proposal, planned, roster);
  const overLimit = later.map((item) => ({ ...toPlanRow(item), reason: 'over_limit' as const }));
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
    session.endAt > context.now &&
    session.startAt >= from &&
    session.startAt < until;
  const cases = await loadCases(context, nurseId, isAffected);
  const demands = cases.map(({ demand }) => demand);
  const roster = await listNurses(
    context.db,
    demands.flatMap((demand) => demand.slots),
  );
  const absent = found(roster.find((nurse) => nurse.nurseId === nurseId));
  const substitutes = roster.filter((nurse) => nurse !== absent);
  const proposal = await search(context.db, demands, substitutes, { method: 'cover', deadline });
  return {
    ...toPlan(proposal, cases, roster),
    nurseName: absent.fullName,
    nurseActive: absent.active,
  };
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

function toPlan(proposal: Proposal, cases: readonly Case[], roster: readonly RosterEntry[]): Plan {
  const caseOf = new Map(cases.map((item) => [item.customer.id, item]));
  const names = new Map(roster.map((nurse) => [nurse.nurseId, nurse.fullName]));
  return {
    assignments: proposal.placed.map(({ job, nurseId, addedKm }) => ({
      ...toPlanRow(found(caseOf.get(job.customerId)), job),
      nurseId,
      nurseName: found(names.get(nurseId)),
      familiarity: familiarityOf(job, nurseId),
      addedKm: toTenths(addedKm),
    })),
    unplaced: proposal.unplaced.map(({ job, reason }) => ({
      ...toPlanRow(found(caseOf.get(job.customerId)), job),
      reason,
    })),
  };
}
