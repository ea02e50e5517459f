import { ExportFacts } from '#types/exports/export';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import { inTransaction } from '../database/transaction';

/** Before the first byte is sent, so that a download that is cut short is on record too. */
export function recordExport(work: Work, { month, ...facts }: ExportFacts): Promise<void> {
  const event = {
    action: 'exported',
    subjectId: 'company',
    facts: { ...facts, ...(month && { month }) },
  } as const;
  return inTransaction(work.db, (db) => record({ ...work, db }, event));
}

export const listExports = useCase('listExports', async ({ db }, { query }) => {
  const exports = db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'history.actorId')
    .select(['history.id', 'at', 'details', 'users.name'])
    .where('subjectId', '=', 'company')
    .where('action', '=', 'exported');
  const page = await paginate(
    exports,
    { by: 'at', type: 'number', id: 'history.id', descending: true },
    query,
  );
  return mapPage(page, ({ id, at, name, details }) => {
    return { id, at: toIso(at), actorName: name, ...ExportFacts.parse(fromJson(details).facts) };
  });
});
