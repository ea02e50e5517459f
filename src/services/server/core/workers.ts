import { fileURLToPath } from 'node:url';
import { type ResourceLimits, Worker } from 'node:worker_threads';

const isBundled = import.meta.url.endsWith('.js');

function fileOf(source: string): URL {
  const bundled = source.slice(source.lastIndexOf('/') + 1).replace(/ts$/, 'js');
  return new URL(isBundled ? bundled : `../${source}`, import.meta.url);
}

/** Node's arguments for running a `*.worker.ts` module as a process of its own. */
export function workerArguments(source: `${string}.worker.ts`): string[] {
  return [...(isBundled ? [] : ['--import', 'tsx']), fileURLToPath(fileOf(source))];
}

/**
 * Starts a `*.worker.ts` module on a thread of its own, for work that would hold up requests.
 * `source` is its path below `services/server`.
 */
export function startWorker(
  source: `${string}.worker.ts`,
  workerData?: unknown,
  resourceLimits?: ResourceLimits,
): Worker {
  if (isBundled) return new Worker(fileOf(source), { workerData, resourceLimits });
  // Tests and `npm run dev` run the sources, and a new thread needs its own TypeScript loader.
  const file = JSON.stringify(fileOf(source));
  const load = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${file}); })`;
  return new Worker(load, { eval: true, workerData, resourceLimits });
}
