import { inject } from '@angular/core';
import type { Customer } from '#types/customers/customer';
import type { Believed } from '#types/outreach/outreach';
import { scheduleTextMessages } from '#shared/messages/customers/page';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { scheduleText, sessionsToCome } from '#lib/customers/schedule-text';
import { changeText } from '#lib/outreach/change-text';
import { type Course, summaryText, weightsOf } from '#lib/outreach/summary';
import { CompanyStore } from '#services/device/company/company-store';
import { Clock } from '#services/device/core/clock';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { DeskNames } from '../nurses/desk-names';
import { MessageDialog } from './message-dialog';

export interface CustomerTexts {
  /** The sessions to come, under what differs from `believed`. */
  schedule(schedule: CustomerSchedule, believed?: readonly Believed[]): Promise<void>;
  summary(customer: Customer, course: Course): Promise<void>;
}

/** Shows a message for a family, to copy into Zalo. */
export function injectCustomerTexts(): CustomerTexts {
  const dialogs = inject(Dialogs);
  const names = inject(DeskNames);
  const now = inject(Clock).now;
  const company = inject(CompanyStore).company;
  const scheduleWords = injectMessages(scheduleTextMessages);
  const words = injectMessages(outreachMessages);
  return {
    schedule: ({ customer, sessions }, believed = []) =>
      dialogs.open(MessageDialog, {
        heading: scheduleWords().heading,
        compose: (language) => {
          const toCome = sessionsToCome(sessions, now());
          const changes = changeText(believed, sessions, language);
          return scheduleText(customer, toCome, company(), language, names, changes);
        },
      }),
    summary: (customer, course) =>
      dialogs.open(MessageDialog, {
        heading: words().summary,
        compose: (language) => summaryText(customer, course, company(), language),
        weigh: (language) => weightsOf(customer, course, language),
      }),
  };
}
