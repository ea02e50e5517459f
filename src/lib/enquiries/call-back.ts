import type { Language } from '#types/accounts/account';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { addDays } from '../time/vietnam-time';

const AFTER_DAYS = [1, 3, 7];

/** The call-back days that one tap chooses. */
export function usualCallBacks(
  today: string,
  language: Language,
): { value: string; label: string }[] {
  return AFTER_DAYS.map((days) => ({
    value: addDays(today, days),
    label: enquiryMessages[language].inDays(days),
  }));
}
