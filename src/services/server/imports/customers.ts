import { batchesOf } from '#lib/imports/batches';
import {
  type CustomerPlan,
  goodAdditions,
  planCustomer,
  type Records,
} from '#lib/imports/customer-plan';
import { type CustomerEntry, customerReader } from '#lib/imports/customer-row';
import type { Row } from '#lib/imports/row';
import { groupByCustomer, type Rows } from '#lib/imports/same-customer';
import { customerSamples } from '#lib/imports/samples';
import { Roster } from '#lib/spreadsheets/cells/roster';
import { dayOf } from '#lib/time/vietnam-time';
import { loadServiceArea } from '../company/service-area';
import type { Context, Work } from '../core/context';
import { inSlices } from '../core/pacing';
import type { Refusal } from '../core/refusal';
import { loadClosures } from '../leave/closures';
import { loadNurses } from '../nurses/directory';
import { assessPlans } from './assess';
import { loadErased } from './erased-customers';
import { type Importer, type Item, rowsIn, type Written } from './importer';
import { loadWithPhone } from './known-customers';
import { writePlans } from './write-customers';

const ROWS_AT_ONCE = 200;

interface ReadyCustomer extends CustomerPlan, Item {}

type Lookups = Pick<Records, 'wasErased' | 'nurseName'>;

function readyOf(plan: CustomerPlan): ReadyCustomer[] {
  const additions = goodAdditions(plan);
  const rows = additions.map(({ row }) => row);
  return rows.length > 0 ? [{ known: plan.known, additions, rows }] : [];
}

async function judge(
  work: Work,
  entries: readonly CustomerEntry[],
  lookups: Lookups,
): Promise<ReadyCustomer[]> {
  const records = { ...lookups, now: work.now, closures: await loadClosures(work.db, '') };
  const plans: CustomerPlan[] = [];
  for await (const groups of inSlices(groupByCustomer(entries), ROWS_AT_ONCE)) {
    for (const [rows, withPhone] of await loadWithPhone(work, groups))
      plans.push(planCustomer(rows, withPhone, records));
  }
  await assessPlans(work, plans, records.closures);
  return plans.flatMap(readyOf);
}

/** Judges again each customer who has a record by now, or had one then. */
async function write(
  context: Context,
  items: readonly ReadyCustomer[],
  lookups: Lookups,
): Promise<Written> {
  const records = { ...lookups, now: context.now, closures: await loadClosures(context.db, '') };
  const found = await loadWithPhone(
    context,
    items.map(({ additions }) => additions as Rows),
  );
  const ready = items.flatMap((item) => {
    const rows = item.additions as Rows;
    const withPhone = found.get(rows) ?? [];
    if (withPhone.length === 0 && !item.known) return item;
    const plan = planCustomer(rows, withPhone, records);
    if (item.known && !plan.known) for (const row of item.rows) row.refuse('motherName', 'erased');
    return readyOf(plan);
  });
  if (ready.length > 0) await writePlans(context, ready, records.closures);
  return { created: rowsIn(ready) };
}

function refuse({ rows }: ReadyCustomer, { code, details }: Refusal): void {
  const [error] = details.errors ?? [];
  for (const row of rows) {
    if (code === 'overlap' || code === 'blocked') row.refuse('nurse', code);
    else row.refuse(error?.field === 'nurseId' ? 'nurse' : 'district', error?.code ?? 'invalid');
  }
}

export async function customerImporter(work: Work): Promise<Importer<ReadyCustomer>> {
  const nurses = await loadNurses(work.db);
  const served = await loadServiceArea(work.db);
  const read = customerReader(served, new Roster([...nurses.values()]), dayOf(work.now));
  const lookups: Lookups = {
    wasErased: await loadErased(work),
    nurseName: (id) => nurses.get(id ?? '')?.fullName,
  };
  async function readAll(rows: readonly Row[]): Promise<CustomerEntry[]> {
    const entries: CustomerEntry[] = [];
    for await (const slice of inSlices(rows, ROWS_AT_ONCE))
      entries.push(...slice.flatMap((row) => read(row) ?? []));
    return entries;
  }
  return {
    judge: async (work, rows) => judge(work, await readAll(rows), lookups),
    samplesOf: customerSamples,
    batches: batchesOf,
    write: (context, items) => write(context, items, lookups),
    refuse,
  };
}
