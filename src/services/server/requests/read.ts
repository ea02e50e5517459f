import type { NurseRequest } from '#types/requests/request';
import { lifetimes } from '#shared/limits';
import type { Asked } from '#lib/requests/rules';
import { DAY, midnightBefore, toIso } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { mapPage, paginate } from '../core/paging';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import type { RequestRow } from '../database/tables/requests';
import { readSession } from '../sessions/read';

export function toRequest({ customerId, nurseId, ...row }: RequestRow): NurseRequest {
  return {
    ...row,
    startAt: toIso(row.startAt),
    rest: row.rest === 1,
    wantedAt: toIso(row.wantedAt),
    askedAt: toIso(row.askedAt),
    closedAt: toIso(row.closedAt),
  };
}

export function toAsked(row: RequestRow): Asked {
  return { ...row, rest: row.rest === 1 };
}

export async function loadRequest({ db }: Work, id: string): Promise<RequestRow> {
  return found(await db.selectFrom('requests').selectAll().where('id', '=', id).executeTakeFirst());
}

export async function readRequest(work: Work, id: string): Promise<NurseRequest> {
  return toRequest(await loadRequest(work, id));
}

/** For her agenda: the open ones and those closed lately, oldest first. */
export async function loadOwnRequests({ db, actor, now }: Context): Promise<NurseRequest[]> {
  const since = midnightBefore(now) - lifetimes.closedRequestDays * DAY;
  const rows = await db
    .selectFrom('requests')
    .selectAll()
    .where('nurseId', '=', actor.id)
    .where((request) => request('closedAt', 'is', null).or('closedAt', '>', since))
    .orderBy('askedAt')
    .orderBy('id')
    .execute();
  return rows.map(toRequest);
}

export const listRequests = useCase('listRequests', async (context, { params: { id }, query }) => {
  await readSession(context, id);
  const requests = context.db
    .selectFrom('requests')
    .innerJoin('nurses', 'nurses.userId', 'requests.nurseId')
    .selectAll('requests')
    .select('fullName')
    .where('sessionId', '=', id);
  return mapPage(
    await paginate(requests, { by: 'askedAt', type: 'number', id: 'id' }, query),
    ({ fullName, ...row }) => ({ ...toRequest(row), nurseName: fullName }),
  );
});
