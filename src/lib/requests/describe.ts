import type { Language } from '#types/accounts/account';
import type { NurseRequest } from '#types/requests/request';
import { requestMessages } from '#shared/messages/requests/requests';
import { formatClock, formatDayTime, formatDuration } from '../text/format/dates';
import { expectedAt } from './rules';

export type Described = Pick<NurseRequest, 'kind' | 'startAt' | 'minutes' | 'rest' | 'wantedAt'>;

/** What a request asks, without its note: "Đến trễ 20 phút, tới lúc 09:20". */
export function describeRequest(request: Described, language: Language): string {
  const { kind, minutes, rest, wantedAt } = request;
  const t = requestMessages[language];
  if (minutes) {
    const arrival = expectedAt({ startAt: Date.parse(request.startAt), minutes });
    return t.lateBy(formatDuration(minutes, language), formatClock(arrival));
  }
  if (wantedAt) return t.otherTime(formatDayTime(wantedAt, language));
  return rest ? t.handBackRest : (t.kinds[kind] ?? t.kinds.other);
}
