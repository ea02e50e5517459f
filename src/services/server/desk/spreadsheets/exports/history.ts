import { toIso } from '#lib/time/vietnam-time';
import { ExportFacts } from '#types/desk/export';
import type { Work } from '#services/server/core/context';
import { record } from '#services/server/core/history';
import { mapPage, paginate } from '#services/server/core/paging';
import { useCase } from '#services/server/core/use-case';
import { fromJson } from '#services/server/database/columns';

/** Before the first byte is sent, so that a download that is cut short is on record too. */
export function recordExport(work: Work, { month, ...facts }: ExportFacts): Promise<void> {
  return record(work, {
    action: 'exported',
    subjectId: 'company',
    facts: { ...facts, ...(month && { month }) },
  });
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
