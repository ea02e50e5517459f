import type { Services } from './context';

/** Work that the server does by itself. Of several processes, one takes each turn. */
export interface Job {
  name: string;
  everyMs: number;
  /** It erases or withdraws by the date, so it waits while the clock has just leapt. */
  needsSteadyClock?: boolean;
  runsAtStart?: boolean;
  /** Asked before each turn, so that a frequent job writes nothing while idle. */
  hasWork?: (services: Services) => Promise<boolean>;
  /** A long job gives up when `stopping` is aborted, and is tried again after the restart. */
  run: (services: Services, stopping?: AbortSignal) => Promise<unknown>;
}
