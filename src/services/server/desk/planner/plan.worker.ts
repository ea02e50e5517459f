import { parentPort } from 'node:worker_threads';
import { cover } from '#lib/desk/planner/cover';
import { fill } from '#lib/desk/planner/fill';
import type { Family, Nurse } from '#lib/desk/planner/staff';

/** Nurses and families arrive in small batches, and then the order to start. */
export type PlanMessage =
  { nurses: Nurse[] } | { families: Family[] } | { method: keyof typeof methods; deadline: number };

const methods = { fill, cover };
const SEED = 1;
const nurses: Nurse[] = [];
const families: Family[] = [];

parentPort?.on('message', (message: PlanMessage) => {
  if ('nurses' in message) nurses.push(...message.nurses);
  else if ('families' in message) families.push(...message.families);
  else {
    const start = Date.now();
    const allowed = Math.max(1, message.deadline - start);
    const spent = (): number => (Date.now() - start) / allowed;
    parentPort?.postMessage(methods[message.method](families, nurses, { seed: SEED, spent }));
  }
});
