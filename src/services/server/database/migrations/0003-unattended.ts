import { sql } from 'kysely';
import type { Db } from '../database';
import { createTable } from './ddl';

export async function up(db: Db): Promise<void> {
  await db.schema.alterTable('jobs').addColumn('startedAt', 'bigint').execute();
  await createTable(db, 'faults', {
    name: 'text primary key',
    code: 'text not null',
    count: 'integer not null',
    firstAt: 'bigint not null',
    lastAt: 'bigint not null',
  });
  await createTable(db, 'clockWatch', {
    id: 'integer primary key',
    seenAt: 'bigint not null',
    trustedAt: 'bigint not null',
    leaptAt: 'bigint',
  });

  await db.schema.alterTable('users').addColumn('codeIssuedBy', 'text').execute();
  await sql`
    update users set "codeIssuedBy" = (
      select "actorId" from history where "subjectId" = users.id and action = 'code_issued'
      order by at desc, id desc limit 1)
    where "codeHash" is not null`.execute(db);
}
