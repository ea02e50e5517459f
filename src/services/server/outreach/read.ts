import type { SelectQueryBuilder } from 'kysely';
import type { Outreach, OutreachList } from '#types/outreach/outreach';
import { groupBy } from '#lib/core/collections';
import { ASK_AFTER_END, endingsOf } from '#lib/outreach/endings';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { type Order, paginate } from '../core/paging';
import { found } from '../core/refusal';
import { useCase } from '../core/use-case';
import { toCustomer } from '../customers/present';
import { selectCustomers } from '../customers/read';
import { fromJson } from '../database/columns';
import type { Tables } from '../database/tables';
import type { CustomerRow } from '../database/tables/customers';
import { scheduleColumns } from '../sessions/schedule';

type Customers<Row> = SelectQueryBuilder<Tables, 'customers', Row>;

const orders: Record<OutreachList, Order> = {
  untold: { by: 'untoldAt', type: 'number', id: 'id' },
  ending: { by: 'renewalAt', type: 'number', id: 'id' },
  expecting: { by: 'dueDate', type: 'text', id: 'id' },
};

/** Each list has an index that holds only its customers. */
export function onList<Row>(
  customers: Customers<Row>,
  list: OutreachList,
  now: number,
): Customers<Row> {
  // As `<>`, so that SQLite keeps to the list's index.
  const live = customers.where('status', '<>', 'cancelled');
  if (list === 'untold') return live.where('untoldAt', '>', 0);
  if (list === 'ending') return live.where('renewalAt', '>', now - ASK_AFTER_END);
  return live.where('dueDate', '>', '').where('status', '<>', 'finished');
}

async function present(
  { db, now }: Work,
  rows: (CustomerRow & { nurseName: string | null })[],
): Promise<Outreach[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(scheduleColumns)
    .where(
      'customerId',
      'in',
      rows.flatMap((row) => (row.renewalAt === null ? [] : row.id)),
    )
    .orderBy('startAt')
    .execute();
  const sessionsOf = groupBy(sessions, (session) => session.customerId);
  return rows.map((row) => {
    const customer = toCustomer(row);
    if (row.status === 'cancelled') return { customer, untold: null, endings: [] };
    const { untold, untoldAt, notRenewing } = row;
    const endings = endingsOf(sessionsOf.get(row.id) ?? [], fromJson(notRenewing ?? '[]'));
    return {
      customer,
      untold:
        untold && untoldAt ? { changedAt: toIso(untoldAt), believed: fromJson(untold) } : null,
      endings: endings.filter(({ endsAt }) => Date.parse(endsAt) > now - ASK_AFTER_END),
    };
  });
}

export async function readOutreach(work: Work, id: string): Promise<Outreach> {
  const rows = await selectCustomers(work.db).where('id', '=', id).execute();
  return found((await present(work, rows))[0]);
}

export const getOutreach = useCase('getOutreach', (context, { params }) =>
  readOutreach(context, params.id),
);

export const listOutreach = useCase('listOutreach', async (context, { query }) => {
  const customers = onList(selectCustomers(context.db), query.list, context.now);
  const page = await paginate(customers, orders[query.list], query);
  return { ...page, items: await present(context, page.items) };
});

export const countOutreach = useCase('countOutreach', async ({ db, now }) => {
  const count = db.fn.countAll<number>().as('count');
  const customers = db.selectFrom('customers').select(count);
  const counts = await db
    .selectNoFrom([
      onList(customers, 'untold', now).as('untold'),
      onList(customers, 'ending', now).as('ending'),
      onList(customers, 'expecting', now).as('expecting'),
      db.selectFrom('enquiries').select(count).where('closedAt', 'is', null).as('enquiries'),
    ])
    .executeTakeFirstOrThrow();
  const { untold, ending, expecting, enquiries } = counts;
  return {
    untold: untold ?? 0,
    ending: ending ?? 0,
    expecting: expecting ?? 0,
    enquiries: enquiries ?? 0,
  };
});
