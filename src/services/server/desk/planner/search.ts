import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { chunked } from '#lib/collections';
import { mismatches } from '#lib/offers/matching';
import type { Proposal } from '#lib/desk/planner/proposal';
import type { Family, RosterEntry } from '#lib/desk/planner/staff';
import { limits } from '#shared/limits';
import { Refusal } from '../../core/refusal';
import { startWorker } from '../../core/workers';
import type { Db } from '../../database/database';
import { spansToLoad, withCalendars } from './nurses';
import type { PlanMessage } from './plan.worker';

// Loading and copying hold the main thread, so they go in batches with other requests between.
export const FAMILIES_A_BATCH = 50;
const NURSES_A_BATCH = 20;

type Order = Extract<PlanMessage, { method: string }>;

let running = 0;

/** Runs the planner on a thread of its own, which ends by the order's deadline. */
export async function search(
  db: Db,
  families: readonly Family[],
  roster: readonly RosterEntry[],
  order: Order,
): Promise<Proposal> {
  if (families.length === 0) return { placed: [], unplaced: [] };
  if (running >= limits.plansAtOnce)
    throw new Refusal('too_many_requests', { retryAfterSeconds: 20 });
  const worker = startWorker('desk/planner/plan.worker.ts');
  running++;
  try {
    const send = async (): Promise<void> => {
      for await (const message of messagesFor(db, families, roster)) {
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
  families: readonly Family[],
  roster: readonly RosterEntry[],
): AsyncGenerator<PlanMessage> {
  for (const batch of chunked(families, FAMILIES_A_BATCH)) yield { families: batch };
  const spans = spansToLoad(families.flatMap((family) => family.slots));
  const matches = (nurse: RosterEntry): boolean =>
    families.some(({ need }) => mismatches(nurse, need).length === 0);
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
