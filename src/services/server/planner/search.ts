import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { limits } from '#shared/limits';
import { chunked } from '#lib/core/collections';
import { mismatches } from '#lib/offers/matching';
import type { Proposal } from '#lib/planner/proposal';
import type { Demand, RosterEntry } from '#lib/planner/staff';
import { Refusal } from '../core/refusal';
import { startWorker } from '../core/workers';
import type { Db } from '../database/database';
import { spansToLoad, withCalendars } from './nurses';
import type { PlanMessage } from './plan.worker';

// Loading and copying hold the main thread, so they go in batches with other requests between.
export const DEMANDS_A_BATCH = 50;
const NURSES_A_BATCH = 20;

type Order = Extract<PlanMessage, { method: string }>;

let running = 0;

/** Runs the planner on a thread of its own, which ends by the order's deadline. */
export async function search(
  db: Db,
  demands: readonly Demand[],
  roster: readonly RosterEntry[],
  order: Order,
): Promise<Proposal> {
  if (demands.length === 0) return { placed: [], unplaced: [] };
  if (running >= limits.plansAtOnce)
    throw new Refusal('too_many_requests', { retryAfterSeconds: 20 });
  const worker = startWorker('planner/plan.worker.ts');
  running++;
  try {
    const send = async (): Promise<void> => {
      for await (const message of messagesFor(db, demands, roster)) {
        worker.postMessage(message);
        await setImmediate();
      }
      worker.postMessage(order);
    };
    const [[proposal]] = await Promise.all([
      once(worker, 'message') as Promise<[Proposal]>,
      send(),
    ]);
    return proposal;
  } finally {
    running--;
    await worker.terminate();
  }
}

async function* messagesFor(
  db: Db,
  demands: readonly Demand[],
  roster: readonly RosterEntry[],
): AsyncGenerator<PlanMessage> {
  for (const batch of chunked(demands, DEMANDS_A_BATCH)) yield { demands: batch };
  const spans = spansToLoad(demands.flatMap((demand) => demand.slots));
  const matches = (nurse: RosterEntry): boolean =>
    demands.some(({ need }) => mismatches(nurse, need).length === 0);
  for (const batch of chunked(roster, NURSES_A_BATCH)) {
    const likely = batch.filter(matches);
    // The rest only help to say why a family is left over.
    const others = batch.filter((nurse) => !likely.includes(nurse));
    yield {
      nurses: [
        ...(await withCalendars(db, likely, spans)),
        ...(await withCalendars(db, others, [])),
      ],
    };
  }
}
