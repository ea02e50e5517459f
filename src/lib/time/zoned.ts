import { TZDateMini } from '@date-fns/tz/date/mini';

/** A moment as a date that date-fns reads by Vietnam's clock, whatever the device's zone. */
export function inVietnam(time: number): Date {
  return new TZDateMini(time, 'Asia/Ho_Chi_Minh');
}
