import type { Language } from '#types/accounts/account';
import type { SessionCheck } from '#types/booking/change';
import { warningMessages } from '#shared/messages/booking/preview';
import { formatClock } from '../text/format/dates';

/** Why a visit cannot be booked, if it cannot. */
export function describeClash({ clash, blocked }: SessionCheck, language: Language): string | null {
  if (blocked) return warningMessages[language].blocked;
  if (!clash) return null;
  const span = `${formatClock(clash.startAt)}–${formatClock(clash.endAt)}`;
  return warningMessages[language].clash(clash.customerName, span);
}

/** All that speaks against a visit without forbidding it. */
export function describeWarnings(check: SessionCheck, language: Language): string[] {
  const words = warningMessages[language];
  return [
    check.past && words.past,
    check.farAhead && words.farAhead,
    check.beforeBirth && words.beforeBirth,
    check.inactive && words.inactive,
    check.closure && words.closure(check.closure),
    check.dayOff && (check.dayOff === 'leave' ? words.leave : words.notAvailable),
    check.outsideHours && words.outsideHours,
    check.unrested && words.unrested[check.unrested],
    check.tightRide && words.tightRide(check.tightRide.gapMin, check.tightRide.rideMin),
    check.familyBusy && !check.clash && words.familyBusy,
    check.outsideDistricts && words.outsideDistricts,
    check.outsideSkills && words.outsideSkills,
  ].filter((warning) => typeof warning === 'string');
}
