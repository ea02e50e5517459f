import type { SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#types/core/paging';
import type { LogEntry, LogSubject, NewLogEntry } from '#types/office-log/log-entry';
import { toIso } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { mapPage, paginate } from '../core/paging';
import { found, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import { lockNurse, readProfile, refuseIfErased } from '../nurses/profiles';

type EntryRow = Omit<LogEntry, 'createdAt' | 'followedUpAt'> & {
  createdAt: number;
  followedUpAt: number | null;
};

const columnOf = { customer: 'customerId', nurse: 'nurseId' } as const;

export function selectLog(db: Db): SelectQueryBuilder<Tables, 'logEntries' | 'users', EntryRow> {
  return db
    .selectFrom('logEntries')
    .innerJoin('users', 'users.id', 'logEntries.authorId')
    .select(['logEntries.id', 'text', 'users.name as authorName', 'logEntries.createdAt'])
    .select(['followUpOn', 'followedUpAt']);
}

export function toLogEntry(row: EntryRow): LogEntry {
  return { ...row, createdAt: toIso(row.createdAt), followedUpAt: toIso(row.followedUpAt) };
}

async function readEntry({ db }: Work, id: string): Promise<LogEntry> {
  return toLogEntry(found(await selectLog(db).where('logEntries.id', '=', id).executeTakeFirst()));
}

async function readLog(
  { db }: Work,
  subject: LogSubject,
  query: PageQuery,
): Promise<Page<LogEntry>> {
  const entries = selectLog(db).where(columnOf[subject.kind], '=', subject.id);
  const newestFirst = {
    by: 'logEntries.createdAt',
    type: 'number',
    id: 'logEntries.id',
    descending: true,
  } as const;
  return mapPage(await paginate(entries, newestFirst, query), toLogEntry);
}

export async function addEntry(
  { db, actor, now }: Context,
  subject: LogSubject,
  entry: NewLogEntry,
): Promise<string> {
  const id = newId();
  await db
    .insertInto('logEntries')
    .values({
      ...entry,
      id,
      [columnOf[subject.kind]]: subject.id,
      authorId: actor.id,
      createdAt: now,
    })
    .execute();
  return id;
}

export const listCustomerLog = useCase('listCustomerLog', async (context, { params, query }) => {
  await readCustomer(context, params.id);
  return readLog(context, { kind: 'customer', id: params.id }, query);
});

export const listNurseLog = useCase('listNurseLog', async (context, { params, query }) => {
  await readProfile(context, params.id);
  return readLog(context, { kind: 'nurse', id: params.id }, query);
});

export const addCustomerLogEntry = command('addCustomerLogEntry', {
  async run(context, { params: { id }, body }) {
    // Locked against an erasure, but with no new revision: a phone must not notice the log.
    const customer = await context.db
      .selectFrom('customers')
      .select('erasedAt')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (found(customer).erasedAt !== null) throw new Refusal('wrong_status');
    return addEntry(context, { kind: 'customer', id }, body);
  },
  answer: readEntry,
});

export const addNurseLogEntry = command('addNurseLogEntry', {
  async run(context, { params: { id }, body }) {
    await lockNurse(context, id);
    await refuseIfErased(context, id);
    return addEntry(context, { kind: 'nurse', id }, body);
  },
  answer: readEntry,
});

export const changeFollowUp = command('changeFollowUp', {
  async run({ db, now }, { params: { id }, body: { followUpOn, done } }) {
    const isUnchanged = followUpOn === undefined && done === undefined;
    if (isUnchanged) return (await readEntry({ db, now }, id)).id;
    const entry = db
      .updateTable('logEntries')
      .set({ followUpOn, followedUpAt: done ? now : null })
      .where('id', '=', id)
      .returning('id');
    return found(await entry.executeTakeFirst()).id;
  },
  answer: readEntry,
});

export const removeLogEntry = command('removeLogEntry', {
  async run(context, { params: { id } }) {
    const entry = context.db
      .deleteFrom('logEntries')
      .where('id', '=', id)
      .returning(['customerId', 'nurseId']);
    const { customerId, nurseId } = found(await entry.executeTakeFirst());
    await record(context, { action: 'log_entry_removed', subjectId: found(customerId ?? nurseId) });
    return id;
  },
});
