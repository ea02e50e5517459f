import type { HistoryDetails } from '#types/core/history';
import { distinct } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import { mapPage, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import { readCustomer } from './read';

function nursesIn({ nurseId, sessions = [] }: HistoryDetails): string[] {
  return distinct([
    nurseId,
    ...sessions.flatMap((session) => [session.nurseId, session.previousNurseId]),
  ]);
}

export const listCustomerHistory = useCase(
  'listCustomerHistory',
  async (context, { params, query }) => {
    const { db } = context;
    const customer = await readCustomer(context, params.id);
    let history = db
      .selectFrom('history')
      .leftJoin('users', 'users.id', 'history.actorId')
      .select(['history.id', 'at', 'action', 'actorId', 'details', 'users.name'])
      .where('subjectId', '=', customer.id);
    if (query.sessionId) history = history.where('details', 'like', `%${query.sessionId}%`);
    const newestFirst = { by: 'at', type: 'number', id: 'history.id', descending: true } as const;
    const page = mapPage(await paginate(history, newestFirst, query), (row) => ({
      ...row,
      details: fromJson(row.details),
    }));

    const nurses = await db
      .selectFrom('nurses')
      .select(['userId', 'fullName'])
      .where('userId', 'in', distinct(page.items.flatMap((row) => nursesIn(row.details))))
      .execute();
    const names = new Map(nurses.map((nurse) => [nurse.userId, nurse.fullName]));
    return mapPage(page, ({ id, at, action, actorId, name, details }) => ({
      id,
      at: toIso(at),
      action,
      actorName: actorId && (name ?? ''),
      details,
      nurseNames: Object.fromEntries(nursesIn(details).map((id) => [id, names.get(id) ?? ''])),
    }));
  },
);
