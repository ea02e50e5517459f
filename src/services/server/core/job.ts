import type { Services } from './context';

/** Work that the server does by itself. Of several processes, one takes each turn. */
export interface Job {
  name: string;
  everyMs: number;
  /** Asked before each turn, so that a frequent job writes nothing while idle. */
  hasWork?: (services: Services) => Promise<boolean>;
  run: (services: Services) => Promise<unknown>;
}
