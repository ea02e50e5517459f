import { TZDateMini } from '@date-fns/tz/date/mini';

const MINUTES_BEHIND_UTC = -7 * 60;

/** A moment as a date that date-fns reads by Vietnam's clock, whatever the device's zone. */
export function inVietnam(time: number): Date {
  const local = new Date(time);
  // Most devices keep that clock already, and loading a named zone takes a slow phone some 70 ms.
  if (local.getTimezoneOffset() === MINUTES_BEHIND_UTC) return local;
  return new TZDateMini(time, 'Asia/Ho_Chi_Minh');
}
