import * as z from 'zod/mini';
import { OwnCash } from '../billing/cash';
import { Alert } from '../care/alert';
import { Day, Id, Time } from '../core/fields';
import { Customer } from '../customers/customer';
import { OwnHeldReport } from '../held-reports/held-report';
import { Leave } from '../leave/leave';
import { NurseProfile } from '../nurses/nurse';
import { NurseRequest } from '../requests/request';
import { Session } from '../sessions/session';

/** The days for which an agenda holds all of a nurse's sessions, both included. */
const AgendaWindow = z.object({
  firstDay: Day,
  lastDay: Day,
  /** She has customers that the agenda leaves out. */
  olderCustomers: z.boolean(),
});

/** A session that was hers until lately, at the time that she knew. It says nothing of the family. */
export const TakenSession = z.object({
  ...z.pick(Session, { id: true, startAt: true, durationMin: true, service: true }).shape,
  district: z.string(),
  takenAt: Time,
});
export type TakenSession = z.infer<typeof TakenSession>;

/** A session as her phone held it before the office changed it. */
export const FormerSession = z.object({
  sessionId: Id,
  changedAt: Time,
  startAt: Time,
  durationMin: z.int(),
  addressChanged: z.boolean(),
});
export type FormerSession = z.infer<typeof FormerSession>;

/** All that a nurse's phone needs to work with no signal. */
export const Agenda = z.object({
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
  window: AgendaWindow,
  profile: NurseProfile,
  /** Each family concerned, with a tag that changes when its customer, sessions or alerts do. */
  families: z.array(z.object({ id: Id, tag: z.string() })),
  /** Hers, and the other sessions of her customers, earliest first. */
  sessions: z.array(Session),
  customers: z.array(Customer),
  alerts: z.array(Alert),
  reviews: z.array(OwnHeldReport),
  /** What she has asked the office: all that is open, and what was closed lately. Oldest first. */
  requests: z.array(NurseRequest),
  leave: z.array(Leave),
  taken: z.array(TakenSession),
  /** For the changes of the last days, and any that she has not fetched; earliest first. */
  former: z.array(FormerSession),
  /** The idempotency keys of her taps that a reopening has undone. A stored agenda may lack them. */
  withdrawnKeys: z.optional(z.array(z.string())),
  /** Whether Start and Complete each take a location fix. */
  checkLocation: z.optional(z.boolean()),
  /** The nurse's sessions with customers that have been erased: the phone drops its copies of the reports. */
  erasedSessionIds: z.array(Id),
  /** An agenda that an earlier release stored on the phone has none. */
  cash: z.optional(OwnCash),
});
export type Agenda = z.infer<typeof Agenda>;
