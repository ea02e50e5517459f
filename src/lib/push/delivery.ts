import type { Notice } from '#types/push/notice';
import { DAY, HOUR, MINUTE } from '../time/vietnam-time';

/** After this long a push is no longer worth sending, or keeping for a phone that is off. */
export const pushLifetimes: Record<Notice['kind'], number> = {
  urgent_alert: HOUR,
  warm_alert: 6 * HOUR,
  offer: 6 * HOUR,
  visits: DAY,
  request: 6 * HOUR,
  request_closed: DAY,
  new_application: DAY,
  bank_account: 7 * DAY,
  application_step: 7 * DAY,
  payslips: 7 * DAY,
  pay_account: 7 * DAY,
};

const FIRST_RETRY = MINUTE;
const LONGEST_RETRY = 30 * MINUTE;

/** Doubles from the minute that Firebase asks for. `jitter`, from 0 to 1, adds up to a quarter. */
export function pushRetryDelay(failures: number, jitter: number): number {
  const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY);
  return Math.round(delay * (1 + jitter / 4));
}
