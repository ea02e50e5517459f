import type { Language } from '#types/accounts/account';
import type { Company } from '#types/company/company';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { termMessages } from '#shared/messages/core/terms';
import { scheduleTextMessages } from '#shared/messages/customers/page';
import { distinct, groupBy } from '../core/collections';
import { type NurseNames, nurseNames } from '../nurses/namesakes';
import { isUnfinished } from '../sessions/status';
import { formatDay, formatSpan } from '../text/format/dates';
import { formatPhone } from '../text/format/numbers';
import { spanOf } from '../time/vietnam-time';

export function sessionsToCome(sessions: readonly Session[], now: number): Session[] {
  return sessions.filter((session) => isUnfinished(session) && spanOf(session).end > now);
}

/** The visits to come as a plain message for the family. It holds none of the office's notes. */
export function scheduleText(
  customer: Pick<Customer, 'motherName'>,
  sessions: readonly Session[],
  company: Pick<Company, 'name' | 'officePhone'> | null,
  language: Language,
  names = nurseNames(),
  changes = '',
): string {
  const words = scheduleTextMessages[language];
  const services = [...groupBy(sessions, (session) => session.service)].map(([service, hers]) =>
    [termMessages[language].services[service], ...describeSessions(hers, language, names)].join(
      '\n',
    ),
  );
  return [
    [company?.name, words.title(customer.motherName)].filter(Boolean).join('\n'),
    changes,
    ...services,
    company?.officePhone && words.toChange(formatPhone(company.officePhone)),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** One nurse for all is named once; otherwise each visit names its own. */
function describeSessions(
  sessions: readonly Session[],
  language: Language,
  names: NurseNames,
): string[] {
  const words = scheduleTextMessages[language];
  const [onlyNurse] = distinct(sessions.map((session) => session.nurseName));
  const shared = sessions.every((session) => session.nurseId === sessions[0]?.nurseId);
  const lines = sessions.map((session) => {
    const label = (session.makeUpFor ? words.makeUp : words.session)(session.number);
    const nurse =
      !shared && session.nurseName ? ` (${names.short(session.nurseId, session.nurseName)})` : '';
    return `• ${label}: ${formatDay(session.startAt, language)}, ${formatSpan(session)}${nurse}`;
  });
  return shared && onlyNurse ? [words.nurse(onlyNurse), ...lines] : lines;
}
