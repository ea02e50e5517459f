import { sql } from 'kysely';
import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function addWhatIsTold(db: Db): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('formerPlace', 'text').execute();
  await createTable(db, 'sessionChanges', {
    id: 'text primary key',
    sessionId: 'text not null references sessions (id)',
    nurseId: 'text not null references nurses ("userId")',
    at: 'bigint not null',
    formerStartAt: 'bigint not null',
    formerEndAt: 'bigint not null',
    addressChanged: 'integer not null',
    fetchedAt: 'bigint',
  });
  await createIndex(db, 'sessionChanges', ['nurseId']);
  await createIndex(db, 'sessionChanges', ['sessionId'], { where: '"fetchedAt" is null' });

  // Each session's last change, for the nurse who lost it and the one who had it moved or cancelled.
  const formerStart = sql`case when "changeKind" = 'cancelled' and "userId" = "nurseId"
    then "startAt" else coalesce("previousStartAt", "startAt") end`;
  await sql`
    insert into "sessionChanges"
    select sessions.id || ' ' || "userId", sessions.id, "userId", "changedAt",
      ${formerStart}, ${formerStart} + "endAt" - "startAt", 0,
      case when "fetchedAt" >= "changedAt" then "changedAt" end
    from sessions join nurses on "userId" in ("nurseId", "previousNurseId")
    where "changedAt" is not null and status in ('scheduled', 'cancelled')
      and ("userId" <> coalesce("nurseId", '') or "changeKind" in ('moved', 'cancelled'))
  `.execute(db);
  for (const index of ['sessions_previousStartAt', 'sessions_previousNurseId_changedAt'])
    await db.schema.dropIndex(index).execute();
}
