import type { Language } from '#types/accounts/account';
import type { OfficeItem, RequestItem } from '#types/attention/attention';
import type { NurseContact } from '#types/calendar/calendar';
import type { Kit } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { credentialMessages } from '#shared/messages/nurses/credentials';
import { logMessages } from '#shared/messages/office-log/log';
import { deskRequestMessages } from '#shared/messages/requests/desk';
import { kitsLacking } from '../nurses/skills';
import { describeRequest } from '../requests/describe';
import { formatDay, formatDayTime } from '../text/format/dates';
import { dayOf, daysBetween } from '../time/vietnam-time';

interface Wording {
  language: Language;
  today: string;
  /** The item's `at`, in words. */
  time: string;
  nameOf: (nurse: NurseContact | null) => string;
}

type Said = [title: string, details: (string | false | null)[]];

function describeAsking(item: RequestItem, { language, time, nameOf }: Wording): Said {
  const t = deskRequestMessages[language];
  const { request, visits: count } = item;
  const nurse = nameOf(item.nurse);
  const ask = t.asks[request.kind] ?? t.asks.other;
  return [
    count > 1 ? t.handsBack(nurse, count, time) : ask(nurse, time),
    [
      item.visit.customerName,
      request.minutes !== null && describeRequest(request, language),
      request.wantedAt && t.wanted(formatDayTime(request.wantedAt, language)),
      request.note && `“${request.note}”`,
      request.kind === 'other_time' && nurse,
    ],
  ];
}

/** A title and its details. */
export function describeOfficeItem(item: OfficeItem, wording: Wording): Said {
  const { language, today, nameOf } = wording;
  const [terms, roster] = [termMessages[language], credentialMessages[language]];
  const listKits = (kits: Kit[]): string =>
    kits.map((kit) => terms.kits[kit].toLowerCase()).join(', ');

  switch (item.kind) {
    case 'request':
      return describeAsking(item, wording);
    case 'reported_issue': {
      const { nurse, customerName } = item.visit;
      return [
        deskRequestMessages[language].issue(nameOf(nurse), customerName),
        [`“${item.issues}”`, wording.time],
      ];
    }
    case 'follow_up': {
      const t = logMessages[language];
      const { kind, id, name, phone } = item.subject;
      const isOverdue = dayOf(Date.parse(item.at)) < today;
      return [
        t.followUp(kind === 'nurse' ? nameOf({ id, fullName: name, phone }) : name),
        [isOverdue && t.since(formatDay(item.at, language, 'short', today)), item.text],
      ];
    }
    case 'licence_expiring': {
      const daysLeft = daysBetween(today, item.expiresOn);
      return [
        (daysLeft < 0 ? roster.licenceExpired : roster.licenceExpiring)(nameOf(item.nurse)),
        [
          roster.lastDay(formatDay(item.expiresOn, language, 'date')),
          daysLeft > 0 && roster.daysLeft(daysLeft),
        ],
      ];
    }
    case 'skills_added': {
      const lacking = kitsLacking(item.skills, item.kits);
      const skills = item.skills.map((skill) => terms.shortServices[skill]).join(', ');
      return [
        roster.skillsAdded(nameOf(item.nurse), skills),
        [
          item.visits > 0 && roster.booked(item.visits),
          lacking.length > 0 ? roster.lacks(listKits(lacking)) : roster.holds(listKits(item.kits)),
        ],
      ];
    }
  }
}
