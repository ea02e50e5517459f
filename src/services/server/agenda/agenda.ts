import { inOrder } from '#lib/agenda/merge';
import type { Days } from '#lib/agenda/window';
import { distinct } from '#lib/collections';
import { overlaps, spanOfDays } from '#lib/time/vietnam-time';
import type { Agenda } from '#types/agenda/agenda';
import type { Session } from '#types/sessions/session';
import { selectAlerts, toAlert } from '../alerts/read';
import type { Context } from '../core/context';
import { digest } from '../core/secrets';
import { useCase } from '../core/use-case';
import { VERSION } from '../core/version';
import { toCustomer } from '../customers/present';
import { selectCustomers } from '../customers/read';
import { withoutWaitingForDisk } from '../database/maintenance';
import type { CustomerRow } from '../database/tables/customers';
import type { SessionRow } from '../database/tables/sessions';
import { nurseNameOfSession, presentSession } from '../sessions/present';
import { type Family, loadOutline, type Outline } from './outline';

const TAG_LENGTH = 12;

export const getAgenda = useCase('getAgenda', async (context, { query }) => {
  const { actor, now } = context;
  // The tags are read first: if the rest is newer than they are, the next request fetches again.
  const outline = await loadOutline(context);
  context.revalidate(digest(JSON.stringify([VERSION, outline])));

  const agenda = await fillIn(context, outline, new Set(query.known?.split(',')));
  // If a power cut loses this, the office only sees a warning until her next fetch.
  await withoutWaitingForDisk(context.db, (db) =>
    db.updateTable('nurses').set({ fetchedAt: now }).where('userId', '=', actor.id).execute(),
  );
  return inOrder(agenda);
});

/** With the days in it, each family is sent anew once a day, and a colleague's new name with it. */
function tagOf(family: Family, { epoch, days, profile }: Outline): string {
  return digest(JSON.stringify([VERSION, epoch, days, profile.fullName, family])).slice(
    0,
    TAG_LENGTH,
  );
}

function visibleIdsOf(families: Family[]): string[] {
  return families.filter((family) => family.visible).map((family) => family.id);
}

async function fillIn(context: Context, outline: Outline, known: Set<string>): Promise<Agenda> {
  const { db } = context;
  const { epoch, days, profile, leave, taken, reviews, reviewAlerts, families } = outline;
  const changed = families.filter((family) => !known.has(tagOf(family, outline)));
  const ids = visibleIdsOf(changed);
  const customers = await selectCustomers(db).where('id', 'in', ids).execute();
  const alerts = await selectAlerts(db).where('customerId', 'in', ids).execute();
  const alertIds = new Set(alerts.map((alert) => alert.id));
  return {
    epoch,
    window: { ...days, olderCustomers: await hasOtherCustomers(context, visibleIdsOf(families)) },
    profile,
    families: families.map((family) => ({ id: family.id, tag: tagOf(family, outline) })),
    sessions: await loadSessions(context, days, changed, customers),
    customers: customers.map(toCustomer),
    alerts: [...alerts.map(toAlert), ...reviewAlerts.filter(({ id }) => !alertIds.has(id))],
    reviews,
    leave,
    taken,
    erasedSessionIds: await loadErasedSessionIds(context, outline),
  };
}

/** All those of the families that she may see, and her own with the families that she may not. */
async function loadSessions(
  { db, actor }: Context,
  days: Days,
  families: Family[],
  customers: CustomerRow[],
): Promise<Session[]> {
  const visible = new Map(customers.map((customer) => [customer.id, customer]));
  const window = spanOfDays(days.firstDay, days.lastDay);
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .select(nurseNameOfSession)
    .where(
      'customerId',
      'in',
      families.map((family) => family.id),
    )
    .execute();
  const isHersInWindow = ({ nurseId, startAt, endAt }: SessionRow): boolean =>
    nurseId === actor.id && overlaps({ start: startAt, end: endAt }, window);
  return rows
    .filter((row) => visible.has(row.customerId) || isHersInWindow(row))
    .map((row) => presentSession(row, visible.get(row.customerId) ?? null));
}

async function hasOtherCustomers({ db, actor }: Context, ids: string[]): Promise<boolean> {
  if (!actor.active) return false;
  const hers = await db
    .selectFrom('customers')
    .select('id')
    .where('nurseId', '=', actor.id)
    .limit(ids.length + 1)
    .execute();
  return hers.some(({ id }) => !ids.includes(id));
}

async function loadErasedSessionIds(
  { db, actor }: Context,
  { families, erasedReviewIds }: Outline,
): Promise<string[]> {
  const erasedIds = families.filter(({ erasedAt }) => erasedAt !== null).map(({ id }) => id);
  if (erasedIds.length === 0) return erasedReviewIds;
  const hers = await db
    .selectFrom('sessions')
    .select(['id', 'nurseId'])
    .where('customerId', 'in', erasedIds)
    .execute();
  return distinct([
    ...hers.filter(({ nurseId }) => nurseId === actor.id).map(({ id }) => id),
    ...erasedReviewIds,
  ]);
}
