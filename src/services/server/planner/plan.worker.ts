import { parentPort } from 'node:worker_threads';
import { cover } from '#lib/planner/cover';
import { fill } from '#lib/planner/fill';
import type { Demand, Nurse } from '#lib/planner/staff';

/** Nurses and families arrive in small batches, and then the order to start. */
export type PlanMessage =
  { nurses: Nurse[] } | { demands: Demand[] } | { method: keyof typeof methods; deadline: number };

const methods = { fill, cover };
const SEED = 1;
const nurses: Nurse[] = [];
const demands: Demand[] = [];

parentPort?.on('message', (message: PlanMessage) => {
  if ('nurses' in message) nurses.push(...message.nurses);
  else if ('demands' in message) demands.push(...message.demands);
  else {
    const start = Date.now();
    const allowed = Math.max(1, message.deadline - start);
    const spent = (): number => (Date.now() - start) / allowed;
    parentPort?.postMessage(methods[message.method](demands, nurses, { seed: SEED, spent }));
  }
});
