import type { Language } from '#types/accounts/account';
import { locatedTaps } from '#types/doubts/doubt';
import type { Session } from '#types/sessions/session';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { formatClock, formatDuration } from '../text/format/dates';
import { formatNumber } from '../text/format/numbers';
import { MINUTE, spanOf } from '../time/vietnam-time';

/** What a coordinator needs to judge a doubt: the booked times, the tapped ones and any distances. */
export function describeEvidence(session: Session, language: Language): string[] {
  const t = doubtMessages[language];
  const between = (start: number, end: number): string =>
    `${formatClock(start)}–${formatClock(end)}`;
  const booked = spanOf(session);
  const [start, end] = [Date.parse(session.startedAt ?? ''), Date.parse(session.completedAt ?? '')];
  const times = [t.booked(between(booked.start, booked.end))];
  if (end >= start) {
    const length = formatDuration(Math.round((end - start) / MINUTE), language);
    times.push(t.tapped(between(start, end), length));
  }
  const metres = (value: number): string => formatNumber(value, language);
  const distances = locatedTaps.flatMap((tap) => {
    const found = session.distances?.[tap];
    return found ? t.distance(t.taps[tap], metres(found.distanceM), metres(found.accuracyM)) : [];
  });
  return [...times, ...distances];
}
