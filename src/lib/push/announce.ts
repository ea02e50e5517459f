import type { Language } from '#types/accounts/account';
import type { Notice } from '#types/push/notice';
import type { Announcement } from '#types/push/push';
import type { RequestKind } from '#types/requests/request';
import type { ServiceType } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { announcementMessages } from '#shared/messages/push/announcements';
import { districtName } from '../places/district-name';
import { formatDay, formatDayTime } from '../text/format/dates';

/** A notice with all that its text needs. An offer's or a request's is looked up when it is sent. */
export type News =
  | Exclude<Notice, { kind: 'offer' | 'request' }>
  | { kind: 'request'; about: RequestKind; startAt: number }
  | {
      kind: 'offer';
      service: ServiceType;
      district: string;
      startAt: number;
      count: number;
      urgent?: boolean;
    };

export function announce(news: News, language: Language): Announcement {
  const words = announcementMessages[language];
  switch (news.kind) {
    case 'offer': {
      const first = formatDayTime(news.startAt, language);
      const when = news.count > 1 ? words.series(news.count, first) : first;
      return {
        title: (news.urgent ? words.urgentOffer : words.offer)(
          termMessages[language].services[news.service],
        ),
        body: `${districtName(news.district, language)} · ${when}`,
        link: '/nurse/offers',
        channel: 'offers',
      };
    }
    case 'visits': {
      const first = formatDayTime(news.startAt, language, 'long');
      return {
        title: words.sessions[news.news](news.count),
        body: news.count > 1 ? words.firstOfThem(first) : first,
        // A nurse cannot open a session after it is reassigned.
        link: news.news === 'removed' ? '/nurse/schedule' : `/nurse/sessions/${news.sessionId}`,
        channel: 'schedule',
      };
    }
    case 'request':
      return {
        title: words.request[news.about],
        body: words.aboutSession(formatDayTime(news.startAt, language, 'long')),
        link: '/coordinator/today',
        channel: 'schedule',
      };
    case 'request_closed':
      return {
        title: words.requestClosed[news.status],
        body: words.aboutSession(formatDayTime(news.startAt, language, 'long')),
        link: '/nurse/requests',
        channel: 'schedule',
      };
    case 'payslips':
      return {
        title: words.payslip(formatDay(`${news.month}-01`, language, 'month')),
        body: words.openPayslip,
        link: `/nurse/pay?month=${news.month}`,
        channel: 'schedule',
      };
    case 'pay_account':
      return {
        title: words.payAccount,
        body: words.openPayAccount,
        link: `/coordinator/pay/nurses/${news.nurseId}`,
        channel: 'schedule',
      };
    case 'application_step':
      return {
        title: words.application,
        body: words.steps[news.status],
        link: '/applicant/status',
        channel: 'applications',
      };
    case 'new_application':
      return {
        title: words.newApplication,
        body: words.openApplication,
        link: `/coordinator/applications/${news.applicationId}`,
        channel: 'applications',
      };
    case 'bank_account':
      return {
        title: words.bankAccount,
        body: words.openBankAccount,
        link: '/coordinator/settings/prices',
        channel: 'alerts',
      };
    case 'warm_alert':
      return {
        title: words.warmAlert,
        body: words.openWarmAlert,
        link: '/coordinator/today',
        channel: 'alerts',
      };
    case 'urgent_alert':
      return {
        title: words.urgentAlert,
        body: words.openAlert,
        link: '/coordinator/today',
        channel: 'alerts',
      };
  }
}
