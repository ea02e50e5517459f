import * as z from 'zod/mini';
import { TightRide } from '../booking/fit';
import { Obstacle } from '../booking/obstacle';
import { BriefSession, NurseContact } from '../calendar/calendar';
import { Alert } from '../care/alert';
import { Day, Id, Time } from '../core/fields';
import { Fix } from '../door/door';
import { Doubt } from '../doubts/doubt';
import { Enquiry } from '../enquiries/enquiry';
import { Closure, Leave } from '../leave/leave';
import { LogSubject } from '../office-log/log-entry';
import { NurseRequest } from '../requests/request';
import { Kit, ServiceType } from '../sessions/service';
import { SessionStatus } from '../sessions/session';
import { ServerTrouble } from './server-trouble';

const item = {
  /** The same for as long as the item is listed. */
  id: z.string(),
  /** When it happened or, for what lies ahead, when its first visit starts. */
  at: Time,
  /** The session that it is about, or the first of several. */
  sessionId: z.nullable(Id),
};

const CustomerContact = z.object({ id: Id, motherName: z.string(), phone: z.string() });

export const AlertItem = z.object({
  ...item,
  kind: z.enum(['urgent_alert', 'watch_alert']),
  alert: Alert,
  nurse: NurseContact,
  /** Null when a held report names no known session. */
  customer: z.nullable(z.extend(CustomerContact, { babyNames: z.array(z.nullable(z.string())) })),
});
export type AlertItem = z.infer<typeof AlertItem>;

export const ServerTroubleItem = z.object({
  ...item,
  kind: z.literal('server_trouble'),
  trouble: ServerTrouble,
  /** For whoever runs the server: the job or the setting, and the error's code. */
  reference: z.string(),
  /** Set for a disk. */
  freeMegabytes: z.nullable(z.int()),
});
export type ServerTroubleItem = z.infer<typeof ServerTroubleItem>;

export const RequestItem = z.object({
  ...item,
  kind: z.literal('request'),
  requestId: Id,
  request: NurseRequest,
  nurse: NurseContact,
  /** The next session that it bears on, or else the one that it was sent from. */
  visit: BriefSession,
  /** How many sessions she asks to hand back, and whether a colleague has some among them. */
  visits: z.int(),
  shared: z.boolean(),
  customerPhone: z.string(),
});
export type RequestItem = z.infer<typeof RequestItem>;

/** What people have written to the office or to themselves, and the roster's own reminders. */
const officeItems = [
  RequestItem,
  z.object({
    ...item,
    kind: z.literal('reported_issue'),
    issueId: Id,
    issues: z.string(),
    visit: BriefSession,
  }),
  z.object({
    ...item,
    kind: z.literal('follow_up'),
    entryId: Id,
    text: z.string(),
    subject: z.extend(LogSubject, { name: z.string(), phone: z.string() }),
  }),
  z.object({ ...item, kind: z.literal('licence_expiring'), nurse: NurseContact, expiresOn: Day }),
  z.object({
    ...item,
    kind: z.literal('skills_added'),
    nurse: NurseContact,
    skills: z.array(ServiceType),
    kits: z.array(Kit),
    /** Her sessions to come that need those skills. */
    visits: z.int(),
  }),
] as const;
export type OfficeItem = z.infer<(typeof officeItems)[number]>;

export const AttentionItem = z.discriminatedUnion('kind', [
  AlertItem,
  ServerTroubleItem,
  ...officeItems,
  z.object({
    ...item,
    kind: z.literal('held_report'),
    heldReportId: Id,
    nurse: NurseContact,
    customerName: z.nullable(z.string()),
    sessionStatus: z.nullable(SessionStatus),
  }),
  z.object({
    ...item,
    kind: z.literal('missed'),
    visit: BriefSession,
    missedReason: z.nullable(z.string()),
    visitsDone: z.int(),
    visitsTotal: z.int(),
    makeUpsOwed: z.int(),
  }),
  z.object({
    ...item,
    kind: z.enum(['late_start', 'unfinished']),
    visit: BriefSession,
    customerPhone: z.string(),
    /** It was never started, and its nurse was on leave or has left. */
    nurseOff: z.boolean(),
    /** Its nurse has reported on it, and that report waits for the office. */
    heldReportId: z.nullable(Id),
  }),
  z.object({
    ...item,
    kind: z.literal('unassigned'),
    visit: BriefSession,
    /** The family's visits with no nurse in the next 48 hours. */
    visits: z.int(),
    offered: z.boolean(),
  }),
  z.object({
    ...item,
    kind: z.literal('nurse_on_leave'),
    nurse: NurseContact,
    leave: Leave,
    visits: z.int(),
  }),
  z.object({ ...item, kind: z.literal('nurse_inactive'), nurse: NurseContact, visits: z.int() }),
  z.object({
    ...item,
    kind: z.literal('no_longer_fits'),
    /** The first of one nurse's visits to one family that something has come to stand against. */
    visit: BriefSession,
    visits: z.int(),
    obstacles: z.array(Obstacle),
    tightRide: z.nullable(z.pick(TightRide, { gapMin: true, rideMin: true })),
  }),
  z.object({ ...item, kind: z.literal('doubtful'), visits: z.int(), doubts: z.array(Doubt) }),
  z.object({
    ...item,
    kind: z.literal('proposed_pin'),
    customerId: Id,
    customerName: z.string(),
    nurse: NurseContact,
    pin: Fix,
    /** From the present pin, if the customer still has one. */
    distanceM: z.nullable(z.int()),
  }),
  z.object({ ...item, kind: z.literal('closure'), closure: Closure, visits: z.int() }),
  z.object({
    ...item,
    kind: z.literal('unfetched_change'),
    nurse: NurseContact,
    visits: z.int(),
    fetchedAt: z.nullable(Time),
  }),
  z.object({ ...item, kind: z.literal('birth_due'), customer: CustomerContact, dueDate: Day }),
  z.object({ ...item, kind: z.literal('call_back'), enquiry: Enquiry }),
  z.object({
    ...item,
    kind: z.literal('new_application'),
    applicationId: Id,
    fullName: z.string(),
    phone: z.string(),
    district: z.string(),
  }),
  z.object({
    ...item,
    kind: z.enum(['unpaid', 'refund_due']),
    customer: CustomerContact,
    amount: z.int(),
  }),
  z.object({ ...item, kind: z.literal('cash_held'), nurse: NurseContact, amount: z.int() }),
  z.object({
    ...item,
    kind: z.literal('bank_account_changed'),
    bankBin: z.string(),
    bankAccount: z.string(),
    byName: z.nullable(z.string()),
  }),
  z.object({ ...item, kind: z.literal('deletion_request'), nurse: NurseContact }),
]);
export type AttentionItem = z.infer<typeof AttentionItem>;
export type AttentionKind = AttentionItem['kind'];

export const AttentionPage = z.object({
  items: z.array(AttentionItem),
  nextCursor: z.nullable(z.string()),
  total: z.int(),
});
export type AttentionPage = z.infer<typeof AttentionPage>;
