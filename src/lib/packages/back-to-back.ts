import type { PackagePart } from '#types/packages/named-package';
import type { NewSession } from '#types/sessions/session';
import { MINUTE, toIso } from '../time/vietnam-time';

/** Each part's sessions, day by day. On a day, one starts as the one before it ends. */
export function backToBack(starts: readonly string[], parts: readonly PackagePart[]): NewSession[] {
  return starts.flatMap((startAt, dayIndex) => {
    let start = Date.parse(startAt);
    return parts
      .filter(({ count }) => dayIndex < count)
      .map(({ service, durationMin }) => {
        const session = { service, durationMin, startAt: toIso(start) };
        start += durationMin * MINUTE;
        return session;
      });
  });
}
