import * as z from 'zod/mini';
import { Id, Time } from './fields';

export const HistoryAction = z.enum([
  'customer_created',
  'customer_edited',
  'customer_cancelled',
  'customer_exported',
  'customer_erased',
  'customers_merged',
  'main_nurse_changed',
  'nurse_blocked',
  'nurse_unblocked',
  'offer_published',
  'offer_withdrawn',
  'offer_claimed',
  'sessions_added',
  'sessions_moved',
  'sessions_assigned',
  'sessions_unassigned',
  'sessions_cancelled',
  'session_started',
  'session_observed',
  'session_completed',
  'session_missed',
  'session_photo_attached',
  'make_up_waived',
  'report_corrected',
  'report_held',
  'held_report_accepted',
  'held_report_declined',
  'alert_acknowledged',
  'issue_read',
  'request_answered',
  'request_declined',
  'log_entry_removed',
  'application_submitted',
  'application_edited',
  'application_moved',
  'nurse_added',
  'nurse_edited',
  'skills_reviewed',
  'nurse_deactivated',
  'nurse_reactivated',
  'leave_added',
  'leave_removed',
  'coordinator_added',
  'coordinator_removed',
  'code_issued',
  'devices_signed_out',
  'sign_in_number_changed',
  'deletion_requested',
  'deletion_dismissed',
  'account_deleted',
  'company_edited',
  'named_package_added',
  'named_package_edited',
  'named_package_removed',
  'closure_added',
  'closure_edited',
  'closure_removed',
  'imported',
  'exported',
]);
export type HistoryAction = z.infer<typeof HistoryAction>;

export const HistoryDetails = z.partial(
  z.object({
    /** The sessions concerned, as they were left. */
    sessions: z.array(
      z.object({
        id: Id,
        startAt: Time,
        nurseId: z.nullable(Id),
        previousStartAt: z.optional(Time),
        previousNurseId: z.optional(z.nullable(Id)),
      }),
    ),
    /** Each changed field's value before and after. */
    changes: z.record(z.string(), z.tuple([z.unknown(), z.unknown()])),
    nurseId: z.nullable(Id),
    reason: z.string(),
    /** For a tap that was sent late: when it reached the server. The entry's time is the tap's. */
    receivedAt: Time,
    /** Anything else worth keeping, such as an export's kind and size. */
    facts: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
);
export type HistoryDetails = z.infer<typeof HistoryDetails>;
