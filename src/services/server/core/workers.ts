import { type ResourceLimits, Worker } from 'node:worker_threads';

/**
 * Starts a `*.worker.ts` module on a thread of its own, for work that would hold up requests.
 * `source` is its path below `services/server`.
 */
export function startWorker(
  source: `${string}.worker.ts`,
  workerData?: unknown,
  resourceLimits?: ResourceLimits,
): Worker {
  if (import.meta.url.endsWith('.js')) {
    const bundled = source.slice(source.lastIndexOf('/') + 1).replace(/ts$/, 'js');
    return new Worker(new URL(bundled, import.meta.url), { workerData, resourceLimits });
  }
  // Tests and `npm run dev` run the sources, and a new thread needs its own TypeScript loader.
  const file = JSON.stringify(new URL(`../${source}`, import.meta.url));
  const load = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${file}); })`;
  return new Worker(load, { eval: true, workerData, resourceLimits });
}
