import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { dayOf, timeAt, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { toEnquiry } from '../enquiries/read';
import { onList } from '../outreach/read';

/** An enquiry with no call-back day is due at once, so that none is forgotten. */
export async function enquiriesToCall({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('enquiries')
    .selectAll()
    .where('closedAt', 'is', null)
    .where((enquiry) => enquiry('callBackOn', 'is', null).or('callBackOn', '<=', dayOf(now)))
    .orderBy('createdAt')
    .limit(MOST_ROWS)
    .execute();
  return rows.map((row) => ({
    kind: 'call_back',
    id: `call_back:${row.id}`,
    at: toIso(row.callBackOn ? timeAt(row.callBackOn) : row.createdAt),
    sessionId: null,
    enquiry: toEnquiry(row),
  }));
}

export async function overdueBirths({ db, now }: Work): Promise<AttentionItem[]> {
  const customers = db.selectFrom('customers').select(['id', 'motherName', 'phone', 'dueDate']);
  const rows = await onList(customers, 'expecting', now)
    .where('dueDate', '<', dayOf(now))
    .$narrowType<{ dueDate: string }>()
    .orderBy('dueDate')
    .limit(MOST_ROWS)
    .execute();
  return rows.map(({ dueDate, ...customer }) => ({
    kind: 'birth_due',
    id: `birth_due:${customer.id}`,
    at: toIso(timeAt(dueDate)),
    sessionId: null,
    customer,
    dueDate,
  }));
}
