import type { Language } from '#types/accounts/account';
import type { Enquiry } from '#types/enquiries/enquiry';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { formatDay } from '../text/format/dates';
import { formatPhone } from '../text/format/numbers';

/** "0901 234 567 · dự sinh 20/02 · gọi lại T5 07/01" */
export function describeEnquiry(enquiry: Enquiry, language: Language): string {
  const t = enquiryMessages[language];
  const { phone, dueDate, callBackOn, closeReason } = enquiry;
  return [
    formatPhone(phone),
    dueDate && t.due(formatDay(dueDate, language, 'dayMonth')),
    closeReason ?? (callBackOn ? t.callOn(formatDay(callBackOn, language)) : t.noCallBack),
  ]
    .filter(Boolean)
    .join(' · ');
}
