import { daysBetween } from '../time/vietnam-time';

export const LICENCE_WARNING_DAYS = 60;

/** A licence is good through its last day. */
export function licenceStanding(
  expiresOn: string,
  today: string,
): 'valid' | 'expiring' | 'expired' {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= LICENCE_WARNING_DAYS ? 'expiring' : 'valid';
}
