import type { Agenda } from '#types/agenda/agenda';
import type { Session } from '#types/sessions/session';
import { inOrder } from '#lib/agenda/merge';
import type { Days } from '#lib/agenda/window';
import { distinct } from '#lib/core/collections';
import { overlaps, spanOfDays } from '#lib/time/vietnam-time';
import { selectAlerts, toAlert } from '../care/alerts';
import type { Context } from '../core/context';
import { digest } from '../core/secrets';
import { useCase } from '../core/use-case';
import { VERSION } from '../core/version';
import { toCustomer } from '../customers/present';
import { selectCustomers } from '../customers/read';
import { writeInPassing } from '../database/maintenance';
import type { CustomerRow } from '../database/tables/customers';
import type { SessionRow } from '../database/tables/sessions';
import { nurseNameOfSession, presentSession } from '../sessions/present';
import { type CustomerRevision, loadOutline, type Outline } from './outline';

const TAG_LENGTH = 12;

export const getAgenda = useCase('getAgenda', async (context, { query }) => {
  const { actor, now } = context;
  // The tags are read first: if the rest is newer than they are, the next request fetches again.
  const outline = await loadOutline(context);
  context.revalidate(digest(JSON.stringify([VERSION, outline])));

  const agenda = await fillIn(context, outline, new Set(query.known?.split(',')));
  // If a power cut loses this, the office only sees a warning until the nurse's next fetch.
  await writeInPassing(context.db, (db) =>
    db.updateTable('nurses').set({ fetchedAt: now }).where('userId', '=', actor.id).execute(),
  );
  return inOrder(agenda);
});

function tagOf(revision: CustomerRevision, { epoch, days }: Outline): string {
  return digest(JSON.stringify([VERSION, epoch, days, revision])).slice(0, TAG_LENGTH);
}

function visibleIdsOf(revisions: CustomerRevision[]): string[] {
  return revisions.filter((revision) => revision.visible).map((revision) => revision.id);
}

async function fillIn(context: Context, outline: Outline, known: Set<string>): Promise<Agenda> {
  const { db } = context;
  const {
    epoch,
    days,
    profile,
    leave,
    taken,
    reviews,
    heldReportAlerts,
    customers: revisions,
  } = outline;
  const changed = revisions.filter((revision) => !known.has(tagOf(revision, outline)));
  const ids = visibleIdsOf(changed);
  const customers = await selectCustomers(db).where('id', 'in', ids).execute();
  const alerts = await selectAlerts(db).where('customerId', 'in', ids).execute();
  const alertIds = new Set(alerts.map((alert) => alert.id));
  return {
    epoch,
    window: { ...days, olderCustomers: await hasOtherCustomers(context, visibleIdsOf(revisions)) },
    profile,
    families: revisions.map((revision) => ({ id: revision.id, tag: tagOf(revision, outline) })),
    sessions: await loadSessions(context, days, changed, customers),
    customers: customers.map(toCustomer),
    alerts: [...alerts.map(toAlert), ...heldReportAlerts.filter(({ id }) => !alertIds.has(id))],
    reviews,
    leave,
    taken,
    former: outline.former,
    cash: outline.cash,
    requests: outline.requests,
    withdrawnKeys: outline.withdrawnKeys,
    checkLocation: outline.checkLocation,
    erasedSessionIds: await loadErasedSessionIds(context, outline),
  };
}

/** Every session of the customers that the nurse may see, and only her own of the other customers. */
async function loadSessions(
  { db, actor }: Context,
  days: Days,
  revisions: CustomerRevision[],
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
      revisions.map((revision) => revision.id),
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
  { customers: revisions, erasedHeldSessionIds }: Outline,
): Promise<string[]> {
  const erasedIds = revisions.filter(({ erasedAt }) => erasedAt !== null).map(({ id }) => id);
  if (erasedIds.length === 0) return erasedHeldSessionIds;
  const hers = await db
    .selectFrom('sessions')
    .select(['id', 'nurseId'])
    .where('customerId', 'in', erasedIds)
    .execute();
  return distinct([
    ...hers.filter(({ nurseId }) => nurseId === actor.id).map(({ id }) => id),
    ...erasedHeldSessionIds,
  ]);
}
