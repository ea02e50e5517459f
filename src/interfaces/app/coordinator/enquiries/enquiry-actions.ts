import { inject } from '@angular/core';
import { updateEnquiry } from '#types/contract/enquiries';
import type { Enquiry } from '#types/enquiries/enquiry';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { usualCallBacks } from '#lib/enquiries/call-back';
import { formatDay } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { injectPickDay } from '#interfaces/app/ui/fields/pick-day';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** Opens the form for a new enquiry, or for `saved`. True if it was saved. */
export function injectEnquiryForm(): (saved?: Enquiry) => Promise<boolean> {
  const dialogs = inject(Dialogs);
  return async (saved) => {
    const { EnquiryDialog } = await import('./enquiry-dialog');
    return (await dialogs.open(EnquiryDialog, { saved })) ?? false;
  };
}

/** Asks when to call an enquiry again. True if a day was saved. */
export function injectCallLater(): (enquiry: Enquiry) => Promise<boolean> {
  const api = inject(Api);
  const toasts = inject(Toasts);
  const today = inject(Clock).today;
  const choose = injectActionSheet();
  const pickDay = injectPickDay();
  const language = injectLanguage();
  const t = injectMessages(enquiryMessages);
  const saving = injectAction(async ([id, callBackOn]: [string, string], options) => {
    await api.call(updateEnquiry, { params: { id }, body: { callBackOn } }, options);
    toasts.show(t().postponed(formatDay(callBackOn, language())));
  });

  return async ({ id, motherName }) => {
    const heading = t().callBack(motherName);
    const usual = usualCallBacks(today(), language());
    const choices = [...usual, { value: 'other', label: t().anotherDay }];
    const chosen = await choose({ heading, choices });
    const day = chosen === 'other' ? await pickDay({ heading, min: today() }) : chosen;
    return day ? saving.run([id, day]) : false;
  };
}
