import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { dayOf, timeAt, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';

export async function followUps({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('logEntries')
    .leftJoin('customers', 'customers.id', 'logEntries.customerId')
    .leftJoin('nurses', 'nurses.userId', 'logEntries.nurseId')
    .select(['logEntries.id as entryId', 'text', 'followUpOn', 'customerId'])
    .select(({ fn }) => [
      fn.coalesce('customerId', 'userId').$notNull().as('id'),
      fn.coalesce('motherName', 'fullName').$notNull().as('name'),
      fn.coalesce('customers.phone', 'nurses.phone').$notNull().as('phone'),
    ])
    .where('followedUpAt', 'is', null)
    .where('followUpOn', '<=', dayOf(now))
    .$narrowType<{ followUpOn: string }>()
    .orderBy('followUpOn')
    .limit(MOST_ROWS)
    .execute();
  return rows.map(({ entryId, text, followUpOn, customerId, ...subject }) => ({
    kind: 'follow_up',
    id: `follow_up:${entryId}`,
    at: toIso(timeAt(followUpOn)),
    sessionId: null,
    entryId,
    text,
    subject: { kind: customerId ? 'customer' : 'nurse', ...subject },
  }));
}
