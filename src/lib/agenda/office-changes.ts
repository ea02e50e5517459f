import type { TakenSession } from '#types/agenda/agenda';
import type { ServiceType } from '#types/sessions/service';
import type { Session, SessionChange } from '#types/sessions/session';
import { groupBy } from '../core/collections';
import { DAY, spanOf } from '../time/vietnam-time';

/** On a phone that has never shown the nurse any, older changes are no longer news. */
const NEWS_FOR = 3 * DAY;

/** One act of the office, which may have touched a whole package. */
export interface OfficeChange {
  kind: SessionChange['kind'] | 'taken';
  at: number;
  count: number;
  /** The first visit concerned. A visit that was taken from the nurse no longer opens or has a name. */
  sessionId: string | null;
  name: string | null;
  service: ServiceType;
  startAt: string;
  previousStartAt: string | null;
}

/** What the office did after `seenAt` to visits that are still ahead, or were. Latest first. */
export function officeChanges(
  sessions: readonly Session[],
  taken: readonly TakenSession[],
  { seenAt, now }: { seenAt: number | null; now: number },
): OfficeChange[] {
  const isAhead = (session: Session | TakenSession): boolean => spanOf(session).end > now;
  const single = [
    ...sessions.filter(isAhead).flatMap(changeTo),
    ...taken.filter(isAhead).map(takingOf),
  ].filter(({ at }) => at > (seenAt ?? now - NEWS_FOR));
  return [...groupBy(single, ({ kind, at, name }) => [kind, at, name].join()).values()]
    .flatMap(([first, ...others]) => (first ? { ...first, count: others.length + 1 } : []))
    .sort((a, b) => b.at - a.at);
}

function changeTo({ id, change, customer, service, startAt, status }: Session): OfficeChange[] {
  if (!change || (status !== 'scheduled' && status !== 'cancelled')) return [];
  const { kind, at, previousStartAt } = change;
  const name = customer?.motherName ?? null;
  return [
    { kind, at: Date.parse(at), count: 1, sessionId: id, name, service, startAt, previousStartAt },
  ];
}

function takingOf({ takenAt, service, startAt }: TakenSession): OfficeChange {
  const unknown = { sessionId: null, name: null, previousStartAt: null };
  return { ...unknown, kind: 'taken', at: Date.parse(takenAt), count: 1, service, startAt };
}
