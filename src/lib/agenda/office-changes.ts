import type { FormerSession, TakenSession } from '#types/agenda/agenda';
import type { ServiceType } from '#types/sessions/service';
import type { Session, SessionChange } from '#types/sessions/session';
import { groupBy } from '../core/collections';
import { DAY, spanOf } from '../time/vietnam-time';

/** On a phone that has never shown the nurse any, older changes are no longer news. */
const NEWS_FOR = 3 * DAY;

/** One act of the office, which may have touched a whole package. */
export interface OfficeChange {
  kind: SessionChange['kind'] | 'taken' | 'relocated';
  at: number;
  count: number;
  /** The first visit concerned. A visit that was taken from the nurse no longer opens or has a name. */
  sessionId: string | null;
  name: string | null;
  service: ServiceType;
  startAt: string;
  previousStartAt: string | null;
}

type Timed = Pick<Session, 'startAt' | 'durationMin'>;

/**
 * What the office did after `seenAt` to visits that are still ahead, or were. Each is told once,
 * as the difference from what her phone held. Latest first.
 */
export function officeChanges(
  sessions: readonly Session[],
  taken: readonly TakenSession[],
  { seenAt, now }: { seenAt: number | null; now: number },
  former: readonly FormerSession[] = [],
): OfficeChange[] {
  const isAhead = (session: Timed): boolean => spanOf(session).end > now;
  const isUnseen = (at: string): boolean => Date.parse(at) > (seenAt ?? -Infinity);
  const unseen = groupBy(
    former.filter(({ changedAt }) => isUnseen(changedAt)),
    ({ sessionId }) => sessionId,
  );
  const single = [
    ...sessions.flatMap((session) => {
      const earlier = unseen.get(session.id) ?? [];
      if (![session, ...earlier].some(isAhead)) return [];
      return changesTo(session, earlier, seenAt ?? now - NEWS_FOR);
    }),
    ...taken.filter((session) => isAhead(session) && isUnseen(session.takenAt)).map(takingOf),
  ];
  return [...groupBy(single, ({ kind, at, name }) => [kind, at, name].join()).values()]
    .flatMap(([first, ...others]) => (first ? { ...first, count: others.length + 1 } : []))
    .sort((a, b) => b.at - a.at);
}

/** `earlier` is what her phone held before each change that she has not seen. */
function changesTo(
  session: Session,
  earlier: readonly FormerSession[],
  since: number,
): OfficeChange[] {
  const { id: sessionId, change, customer, service, startAt, durationMin, status } = session;
  const latest = earlier.at(-1);
  const lastChange = change && (latest || Date.parse(change.at) > since) ? change : null;
  const at = Math.max(
    ...[latest?.changedAt, lastChange?.at].map((time) => (time ? Date.parse(time) : 0)),
  );
  const name = customer?.motherName ?? null;
  const news = { at, count: 1, sessionId, name, service, startAt, previousStartAt: null };

  if (status === 'cancelled' && lastChange?.kind === 'cancelled')
    return [{ ...news, kind: 'cancelled', startAt: latest?.startAt ?? startAt }];
  if (status !== 'scheduled') return [];
  if (lastChange?.kind === 'assigned' && Date.parse(lastChange.at) >= at)
    return [{ ...news, kind: 'assigned' }];

  const held = earlier.find((was) => was.startAt !== startAt || was.durationMin !== durationMin);
  const previousStartAt = latest ? held?.startAt : lastChange?.previousStartAt;
  const changes: OfficeChange[] = [];
  if (previousStartAt) changes.push({ ...news, kind: 'moved', previousStartAt });
  if (earlier.some((was) => was.addressChanged)) changes.push({ ...news, kind: 'relocated' });
  return changes;
}

function takingOf({ takenAt, service, startAt }: TakenSession): OfficeChange {
  const unknown = { sessionId: null, name: null, previousStartAt: null };
  return { ...unknown, kind: 'taken', at: Date.parse(takenAt), count: 1, service, startAt };
}
