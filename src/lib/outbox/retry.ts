const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 120_000;

/**
 * How long to wait after some failures in a row. `random`, from 0 to 1, spreads out the phones that
 * an outage has lined up.
 */
export function retryDelay(failures: number, random: number, retryAfterSeconds = 0): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return Math.max((delay * (1 + random)) / 2, retryAfterSeconds * 1_000);
}
