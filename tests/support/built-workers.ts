import { basename, resolve } from 'node:path';
import { Worker } from 'node:worker_threads';

/** Takes the place of `core/workers` and starts the built worker, as the real server does: from source, each takes seconds. */
export function startWorker(source, workerData, resourceLimits) {
  const built = resolve('dist/server', basename(source).replace(/ts$/, 'js'));
  return new Worker(built, { workerData, resourceLimits });
}

export function workerArguments(source) {
  return [`dist/server/${basename(source, '.ts')}.js`];
}
