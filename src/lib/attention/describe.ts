import type { Language } from '#types/accounts/account';
import type { AttentionItem } from '#types/attention/attention';
import type { BriefSession, NurseContact } from '#types/calendar/calendar';
import type { DayRange } from '#types/leave/leave';
import { attentionMessages } from '#shared/messages/attention/today';
import { warningMessages } from '#shared/messages/booking/preview';
import { termMessages } from '#shared/messages/core/terms';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { calendarMessages } from '#shared/messages/time/calendar';
import { describeAlert } from '../care/describe';
import { describeEnquiry } from '../enquiries/describe';
import { describeDays } from '../leave/describe';
import { nurseNames } from '../nurses/namesakes';
import { districtName } from '../places/district-name';
import { formatClock, formatDay, formatDuration } from '../text/format/dates';
import { formatNumber } from '../text/format/numbers';
import { dayOf, daysBetween, MINUTE } from '../time/vietnam-time';
import { describeMoney } from './describe-money';
import { describeOfficeItem } from './describe-office';
import { describeTrouble } from './describe-trouble';
import { MOST_ROWS } from './rules';

export interface ItemWords {
  title: string;
  detail: string;
}

/** What an item's card says: "Ca 09:45 chưa bắt đầu", "Hải Yến · trễ 27 phút · Trần Thu Hà". */
export function describeItem(
  item: AttentionItem,
  now: number,
  language: Language,
  names = nurseNames(),
): ItemWords {
  const t = attentionMessages[language];
  const today = dayOf(now);
  const time = describeTime(item.at, today, language);
  const nameOf = (nurse: NurseContact | null): string =>
    nurse ? names.short(nurse.id, nurse.fullName) : '';
  const uncovered = (sessions: number): string[] => [
    t.uncovered(describeCount(sessions, language)),
    t.firstSession(time),
  ];
  const reportWaits = ({ nurse, customerName }: BriefSession): ItemWords =>
    words(t.reportWaits(time), [nameOf(nurse), customerName]);

  switch (item.kind) {
    case 'urgent_alert':
    case 'watch_alert':
      return words(describeAlert(item.alert, item.customer?.babyNames ?? [null], language), [
        item.customer?.motherName,
        item.alert.recordedByName === null
          ? t.notedBy(nameOf(item.nurse), time)
          : t.recordedFor(item.alert.recordedByName, nameOf(item.nurse), time),
      ]);
    case 'held_report':
      return words(t.heldReport, [
        nameOf(item.nurse),
        item.customerName,
        item.sessionStatus === 'cancelled' ? t.cancelledMeanwhile : t.sent(time),
      ]);
    case 'missed':
      return words(t.missed(item.visit.customerName, time), [
        t.delivered(item.visitsDone, item.visitsTotal),
        t.owed(item.makeUpsOwed),
        item.missedReason,
      ]);
    case 'late_start':
      if (item.heldReportId) return reportWaits(item.visit);
      return words(t.late(time), [
        nameOf(item.visit.nurse),
        t.lateBy(formatDuration(Math.floor((now - Date.parse(item.at)) / MINUTE), language)),
        item.visit.customerName,
      ]);
    case 'unfinished':
      if (item.heldReportId) return reportWaits(item.visit);
      return words(t.unfinished(time), [
        item.nurseOff ? t.off(nameOf(item.visit.nurse)) : nameOf(item.visit.nurse) || t.nobody,
        item.visit.customerName,
      ]);
    case 'unassigned':
      return words(t.unassigned(districtName(item.visit.district, language)), [
        item.visit.customerName,
        termMessages[language].shortServices[item.visit.service],
        t.starts(time),
        item.visits > 1 && t.sessionsSoon(item.visits),
        !item.offered && t.notOffered,
      ]);
    case 'nurse_on_leave': {
      const title = t.onLeave[item.leave.kind] ?? t.onLeave.personal;
      return words(title(nameOf(item.nurse), describeNearDays(item.leave, today, language)), [
        ...uncovered(item.visits),
        item.leave.note,
      ]);
    }
    case 'nurse_inactive':
      return words(t.inactive(nameOf(item.nurse)), uncovered(item.visits));
    case 'no_longer_fits':
      return words(t.noLongerFits(nameOf(item.visit.nurse), item.visit.customerName), [
        ...item.obstacles.map((code) =>
          code === 'ride' && item.tightRide
            ? warningMessages[language].tightRide(item.tightRide.gapMin, item.tightRide.rideMin)
            : t.misfits[code],
        ),
        t.sessions(item.visits),
        t.firstSession(time),
      ]);
    case 'doubtful':
      return words(
        t.doubtful(describeCount(item.visits, language)),
        item.doubts.map((doubt) => doubtMessages[language].names[doubt]),
      );
    case 'proposed_pin':
      return words(t.proposedPin(item.customerName), [
        t.notedBy(nameOf(item.nurse), time),
        item.distanceM !== null && t.fromPin(formatNumber(item.distanceM, language)),
      ]);
    case 'closure':
      return words(t.closure(item.closure.name), [
        t.undecided(describeCount(item.visits, language)),
        describeDays(item.closure, language),
      ]);
    case 'unfetched_change':
      return words(t.unfetched(nameOf(item.nurse)), [t.changed(item.visits), t.firstSession(time)]);
    case 'birth_due': {
      const { askBirth, due, dueIn } = outreachMessages[language];
      return words(askBirth(item.customer.motherName), [
        due(formatDay(item.dueDate, language, 'dayMonth')),
        dueIn(daysBetween(today, item.dueDate)),
      ]);
    }
    case 'call_back':
      return words(enquiryMessages[language].callBack(item.enquiry.motherName), [
        describeEnquiry(item.enquiry, language),
        item.enquiry.note,
      ]);
    case 'new_application':
      return words(t.application(item.fullName), [
        districtName(item.district, language),
        t.sent(time),
      ]);
    case 'deletion_request':
      return words(t.deletion(nameOf(item.nurse)), [t.handOverFirst, t.sent(time)]);
    case 'request':
    case 'reported_issue':
    case 'follow_up':
    case 'licence_expiring':
    case 'skills_added':
      return words(...describeOfficeItem(item, { language, today, time, nameOf }));
    case 'unpaid':
    case 'refund_due':
    case 'cash_held':
    case 'bank_account_changed':
      return words(...describeMoney(item, time, language, names));
    case 'server_trouble':
      return words(...describeTrouble(item, time, language));
    default:
      return words(t.unknown, []);
  }
}

function words(title: string, details: (string | false | null | undefined)[]): ItemWords {
  return { title, detail: details.filter(Boolean).join(' · ') };
}

/** Counting stops at the limit. */
function describeCount(count: number, language: Language): string {
  return formatNumber(count, language) + (count >= MOST_ROWS ? '+' : '');
}

/** For the middle of a sentence: "hôm nay", "ngày mai", "T5 07/01". */
function describeNearDay(day: string, today: string, language: Language): string {
  const t = calendarMessages[language];
  const near = [t.yesterday, t.today, t.tomorrow][daysBetween(today, day) + 1];
  return near?.toLowerCase() ?? formatDay(day, language);
}

function describeNearDays(days: DayRange, today: string, language: Language): string {
  const lastDay = describeNearDay(days.lastDay, today, language);
  if (days.firstDay === days.lastDay) return lastDay;
  return days.firstDay <= today
    ? attentionMessages[language].until(lastDay)
    : describeDays(days, language);
}

/** "09:45" today, and "08:30 ngày mai". */
function describeTime(at: string, today: string, language: Language): string {
  const day = dayOf(Date.parse(at));
  const clock = formatClock(at);
  return day === today ? clock : `${clock} ${describeNearDay(day, today, language)}`;
}
