import type { Notice } from '#types/push/notice';
import { needOf } from '#lib/offers/matching';
import type { News } from '#lib/push/announce';
import type { Work } from '../core/context';
import { audiencesOf } from '../offers/audience';
import { selectOffers, withSessions } from '../offers/read';

export interface Audience {
  news: News;
  userIds: string[];
}

/** Who should hear of a notice as things stand now. Null once it is no longer news. */
export async function audienceOf(work: Work, notice: Notice): Promise<Audience | null> {
  switch (notice.kind) {
    case 'offer':
      return offerAudience(work, notice.offerId);
    case 'request':
      return requestAudience(work, notice.requestId);
    case 'visits':
    case 'request_closed':
      return { news: notice, userIds: await activeNurses(work, [notice.nurseId]) };
    case 'payslips':
      return { news: notice, userIds: await activeNurses(work, notice.nurseIds) };
    case 'pay_account':
      return { news: notice, userIds: await owners(work) };
    case 'application_step':
      return { news: notice, userIds: [notice.userId] };
    case 'new_application':
    case 'bank_account':
    case 'urgent_alert':
    case 'warm_alert':
      return { news: notice, userIds: await coordinators(work) };
  }
}

async function offerAudience(work: Work, offerId: string): Promise<Audience | null> {
  const open = await selectOffers(work.db)
    .where('offers.id', '=', offerId)
    .where('offers.status', '=', 'open')
    .execute();
  const [offer] = await withSessions(work, open);
  const startAt = offer?.sessions[0]?.startAt;
  if (!offer || startAt === undefined) return null;

  const { service, district, sessions, urgent } = offer;
  const [userIds = []] = await audiencesOf(work.db, [{ ...offer, need: needOf(offer, sessions) }]);
  return {
    news: { kind: 'offer', service, district, startAt, count: sessions.length, urgent },
    userIds,
  };
}

async function requestAudience(work: Work, requestId: string): Promise<Audience | null> {
  const open = await work.db
    .selectFrom('requests')
    .select(['kind as about', 'startAt'])
    .where('id', '=', requestId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return open ? { news: { kind: 'request', ...open }, userIds: await coordinators(work) } : null;
}

async function activeNurses({ db }: Work, nurseIds: string[]): Promise<string[]> {
  const nurses = await db
    .selectFrom('nurses')
    .select('userId')
    .where('userId', 'in', nurseIds)
    .where('active', '=', 1)
    .execute();
  return nurses.map((nurse) => nurse.userId);
}

async function coordinators({ db }: Work): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'coordinator')
    .where('removedAt', 'is', null)
    .execute();
  return users.map((user) => user.id);
}

async function owners(work: Work): Promise<string[]> {
  const users = await work.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', await coordinators(work))
    .where('owner', '=', 1)
    .execute();
  return users.map((user) => user.id);
}
