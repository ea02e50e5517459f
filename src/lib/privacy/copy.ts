import type { Language } from '#types/accounts/account';
import type { CustomerAccount } from '#types/billing/account';
import type { Finding } from '#types/care/alert';
import type { DangerSign, Outcome } from '#types/care/outcome';
import type { Customer } from '#types/customers/customer';
import type { LogEntry } from '#types/office-log/log-entry';
import type { Package } from '#types/packages/package';
import type { Session } from '#types/sessions/session';
import { accountMessages } from '#shared/messages/billing/account';
import { findingMessages } from '#shared/messages/care/findings';
import { termMessages } from '#shared/messages/core/terms';
import { copyMessages } from '#shared/messages/privacy/copy';
import { isUsed, ledgerOf } from '../billing/ledger';
import { describeBaby, describeFindings, describeReadings, describeVitals } from '../care/describe';
import { allReadings } from '../care/outcome';
import { type BabyNames, babyNamesOf } from '../care/subjects';
import { detailsOf } from '../customers/details';
import { describeFields } from '../customers/field-changes';
import {
  formatClock,
  formatDay,
  formatDayTime,
  formatDuration,
  formatSpan,
  formatWeekdays,
} from '../text/format/dates';

export interface CustomerRecords {
  customer: Customer;
  packages: readonly Package[];
  account: CustomerAccount;
  sessions: readonly Session[];
  log: readonly LogEntry[];
  alerts: readonly { raisedAt: string; findings: Finding[]; acknowledgementNote: string | null }[];
}

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null | undefined];

export interface CopyEntry {
  heading?: string;
  facts: Fact[];
  photoUrl?: string | null;
}

export interface CopySection {
  heading: string;
  entries: CopyEntry[];
}

function outcomeFacts(outcome: Outcome, names: BabyNames, language: Language): Fact[] {
  const words = copyMessages[language];
  const signsOf = (signs: readonly DangerSign[]): string =>
    signs.map((sign) => findingMessages[language].signs[sign]).join(', ');
  return [
    ...allReadings(outcome).map((baby, position): Fact => [
      describeBaby(names, position, language),
      [describeReadings(baby, language), signsOf(baby.babySigns)].filter(Boolean).join(' · '),
    ]),
    [words.vitals, describeVitals(outcome.vitals, language)],
    [words.signs, signsOf(outcome.dangerSigns)],
    [words.notes, outcome.motherNotes],
    [words.issues, outcome.issues],
  ];
}

function sessionEntry(session: Session, names: BabyNames, language: Language): CopyEntry {
  const [words, terms] = [copyMessages[language], termMessages[language]];
  const observed = session.observations.flatMap((seen) =>
    outcomeFacts(seen, names, language).map(([label, value]): Fact => [
      `${words.observedAt(formatClock(seen.occurredAt))} · ${label}`,
      value,
    ]),
  );
  return {
    heading: [
      `${formatDay(session.startAt, language, 'full')}, ${formatSpan(session)}`,
      terms.shortServices[session.service],
      terms.sessionStatuses[session.status],
    ].join(' · '),
    facts: [
      [words.nurse, session.nurseName],
      ...observed,
      ...outcomeFacts(session, names, language),
      [words.missedReason, session.missedReason],
    ],
    photoUrl: session.photoUrl,
  };
}

function packageFact(
  { service, count, weekdays, time, durationMin }: Package,
  language: Language,
): Fact {
  return [
    termMessages[language].services[service],
    [
      copyMessages[language].sessionCount(count),
      formatWeekdays(weekdays, language),
      time,
      formatDuration(durationMin, language),
    ].join(' · '),
  ];
}

/** A customer's records in words that she can read: no ids, and Vietnam's times. */
export function describeRecords(records: CustomerRecords, language: Language): CopySection[] {
  const { customer, packages, sessions, alerts, log } = records;
  const words = copyMessages[language];
  const names = babyNamesOf(customer, 'newborn_bath');
  const details: Fact[] = [
    ...describeFields(detailsOf(customer), language),
    [words.mainNurse, customer.nurseName],
    [words.consent, customer.consentAt && formatDay(customer.consentAt, language, 'date')],
  ];
  return [
    { heading: words.details, entries: [{ facts: details }] },
    {
      heading: words.packages,
      entries: packages.map((bought) => ({ facts: [packageFact(bought, language)] })),
    },
    {
      heading: accountMessages[language].heading,
      entries: (isUsed(records.account) ? ledgerOf(records.account, language) : []).map(
        ({ at, title, detail, amount, voided }): CopyEntry => ({
          facts: [
            [
              formatDay(at, language, 'date'),
              [title, amount, detail, voided].filter(Boolean).join(' · '),
            ],
          ],
        }),
      ),
    },
    {
      heading: words.sessions,
      entries: sessions.map((session) => sessionEntry(session, names, language)),
    },
    {
      heading: words.alerts,
      entries: alerts.map(({ raisedAt, findings, acknowledgementNote }): CopyEntry => ({
        facts: [
          [formatDayTime(raisedAt, language, 'date'), describeFindings(findings, names, language)],
          [words.handled, acknowledgementNote],
        ],
      })),
    },
    {
      heading: words.log,
      entries: log.map(({ createdAt, text }): CopyEntry => ({
        facts: [[formatDayTime(createdAt, language, 'date'), text]],
      })),
    },
  ].filter(({ entries }) => entries.length > 0);
}
