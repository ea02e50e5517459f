import { termMessages } from '#shared/messages/common/terms';
import { scheduleTextMessages } from '#shared/messages/coordinator/customer-page';
import type { Language } from '#types/people/account';
import type { Company } from '#types/company';
import type { Customer } from '#types/customer';
import type { Session } from '#types/sessions/session';
import { distinct, groupBy } from '../collections';
import { formatDay, formatSpan } from '../text/format/dates';
import { formatPhone } from '../text/format/numbers';
import { isUnfinished } from '../sessions/status';
import { shortName } from '../text/names';
import { spanOf } from '../time/vietnam-time';

export function visitsToCome(sessions: readonly Session[], now: number): Session[] {
  return sessions.filter((session) => isUnfinished(session) && spanOf(session).end > now);
}

/** The visits to come as a plain message for the family. It holds none of the office's notes. */
export function scheduleText(
  customer: Pick<Customer, 'motherName'>,
  visits: readonly Session[],
  company: Pick<Company, 'name' | 'officePhone'> | null,
  language: Language,
): string {
  const words = scheduleTextMessages[language];
  const services = [...groupBy(visits, (visit) => visit.service)].map(([service, hers]) =>
    [termMessages[language].services[service], ...describeVisits(hers, language)].join('\n'),
  );
  return [
    [company?.name, words.title(customer.motherName)].filter(Boolean).join('\n'),
    ...services,
    company?.officePhone && words.toChange(formatPhone(company.officePhone)),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** One nurse for all is named once; otherwise each visit names its own. */
function describeVisits(visits: readonly Session[], language: Language): string[] {
  const words = scheduleTextMessages[language];
  const [onlyNurse] = distinct(visits.map((visit) => visit.nurseName));
  const shared = visits.every((visit) => visit.nurseId === visits[0]?.nurseId);
  const lines = visits.map((visit) => {
    const label = (visit.makeUpFor ? words.makeUp : words.visit)(visit.number);
    const nurse = !shared && visit.nurseName ? ` (${shortName(visit.nurseName)})` : '';
    return `• ${label}: ${formatDay(visit.startAt, language)}, ${formatSpan(visit)}${nurse}`;
  });
  return shared && onlyNurse ? [words.nurse(onlyNurse), ...lines] : lines;
}
