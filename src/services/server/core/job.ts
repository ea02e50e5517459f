import type { Services } from './context';

/** Work that the server does by itself. Of several processes, one takes each turn. */
export interface Job {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<unknown>;
}
