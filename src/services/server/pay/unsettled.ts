import { type UnsettledItem, type UnsettledKind, unsettledKinds } from '#types/pay/month';
import type { ServiceType } from '#types/sessions/service';
import { distinct } from '#lib/core/collections';
import { unfinishedStatuses } from '#lib/sessions/status';
import { spanOfMonth } from '#lib/time/month';
import { type Span, toIso } from '#lib/time/vietnam-time';
import { useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { loadNurses } from '../nurses/directory';
import { loadBooks } from './books';
import { OpenMonth } from './ledger';

const LISTED = 20;

interface Found {
  id: string;
  nurseId: string | null;
  at: number | null;
  service?: ServiceType | null;
}

async function unpricedIn(db: Db, month: string, nurseIds: string[]): Promise<Found[]> {
  const unpriced: Found[] = [];
  const open = await OpenMonth.load(db, month, await loadBooks(db));
  for await (const slice of open.entriesOf(nurseIds))
    for (const [nurseId, entries] of slice)
      for (const { sessionId: id, amount, at, service } of entries)
        if (id && amount === null) unpriced.push({ id, nurseId, at: Date.parse(at), service });
  return unpriced;
}

/** A report whose session is unknown may be of any month. */
function heldIn(db: Db, { end }: Span): Promise<Found[]> {
  return db
    .selectFrom('heldReports')
    .leftJoin('sessions', 'sessions.id', 'heldReports.sessionId')
    .select(['heldReports.id', 'heldReports.nurseId', 'startAt as at', 'service'])
    .where('heldReports.status', '=', 'held')
    .where((report) => report('startAt', 'is', null).or('startAt', '<', end))
    .execute();
}

/** Phones that may still hold a report: last heard from before an unfinished session's end. */
async function unsynced(db: Db, unfinished: (Found & { endAt: number })[]): Promise<Found[]> {
  const lastEnds = new Map(unfinished.map(({ nurseId, endAt }) => [nurseId, endAt]));
  const nurses = await db
    .selectFrom('nurses')
    .select(['userId as id', 'userId as nurseId', 'fetchedAt as at'])
    .where('userId', 'in', distinct(lastEnds.keys()))
    .execute();
  return nurses.filter(({ id, at }) => (at ?? 0) < (lastEnds.get(id) ?? 0));
}

export const getUnsettled = useCase('getUnsettled', async ({ db }, { query: { month } }) => {
  const [span, roster] = [spanOfMonth(month), await loadNurses(db)];
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'nurseId', 'startAt as at', 'endAt', 'service'])
    .where('startAt', '>=', span.start)
    .where('startAt', '<', span.end)
    .where('nurseId', 'is not', null)
    .orderBy('startAt');
  const unfinished = await sessions.where('status', 'in', unfinishedStatuses).execute();
  const doubtful = sessions.where('doubts', 'is not', null).where('status', '=', 'completed');
  const all: Record<UnsettledKind, Found[]> = {
    unfinished,
    held: await heldIn(db, span),
    doubtful: await doubtful.execute(),
    unpriced: await unpricedIn(db, month, [...roster.keys()]),
    unsynced: await unsynced(db, unfinished),
  };

  const present = ({ id, nurseId, at, service = null }: Found): UnsettledItem => {
    const nurseName = roster.get(nurseId ?? '')?.fullName ?? null;
    return { id, nurseId, nurseName, at: toIso(at), service };
  };
  const groups = unsettledKinds.map((kind) => {
    const earliest = all[kind].sort((a, b) => (a.at ?? 0) - (b.at ?? 0)).slice(0, LISTED);
    return { kind, count: all[kind].length, first: earliest.map(present) };
  });
  return { groups: groups.filter(({ count }) => count > 0) };
});
