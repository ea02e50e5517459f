import type { Agenda } from '#types/agenda/agenda';
import { lifetimes } from '#shared/limits';
import { DAY, midnightBefore, MINUTE, toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { writeInPassing } from '../database/maintenance';

/** What the office has changed for this nurse. It counts as fetched from here on. */
export async function fetchChanges({
  db,
  actor,
  now,
}: Context): Promise<Pick<Agenda, 'taken' | 'former'>> {
  const since = midnightBefore(now) - lifetimes.fetchedChangeDays * DAY;
  const rows = await db
    .selectFrom('sessionChanges as changes')
    .innerJoin('sessions', 'sessions.id', 'changes.sessionId')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['changes.id', 'sessionId', 'at', 'formerStartAt', 'formerEndAt', 'addressChanged'])
    .select(['fetchedAt', 'sessions.nurseId', 'sessions.service', 'district'])
    .where('changes.nurseId', '=', actor.id)
    .where((change) => change('fetchedAt', 'is', null).or('fetchedAt', '>', since))
    .orderBy('at')
    .orderBy('formerStartAt')
    .orderBy('changes.id')
    .execute();
  const freshIds = rows.flatMap(({ id, fetchedAt }) => (fetchedAt === null ? id : []));
  if (freshIds.length > 0) {
    await writeInPassing(db, (db) =>
      db
        .updateTable('sessionChanges')
        .set({ fetchedAt: now })
        .where('id', 'in', freshIds)
        .execute(),
    );
  }

  const changes = rows.map((row) => ({
    ...row,
    changedAt: toIso(row.at),
    startAt: toIso(row.formerStartAt),
    durationMin: (row.formerEndAt - row.formerStartAt) / MINUTE,
  }));
  const lastOfLost = new Map(
    changes.filter((row) => row.nurseId !== actor.id).map((row) => [row.sessionId, row]),
  );
  return {
    taken: [...lastOfLost.values()]
      .sort((a, b) => a.formerStartAt - b.formerStartAt)
      .map(({ sessionId: id, service, district, startAt, durationMin, changedAt: takenAt }) => {
        return { id, service, district, startAt, durationMin, takenAt };
      }),
    former: changes
      .filter((row) => row.nurseId === actor.id)
      .map(({ sessionId, changedAt, startAt, durationMin, addressChanged }) => {
        return { sessionId, changedAt, startAt, durationMin, addressChanged: addressChanged === 1 };
      }),
  };
}
