import type { OutboxEntry } from '#types/outbox/entry';
import { groupBy } from '#lib/core/collections';
import { hasUnsentWork, isExpired } from '#lib/outbox/entries';
import { isReadable, isStep } from '#lib/outbox/kinds';
import { EntryLog, OUTBOX_PREFIX } from './entry-log';
import type { Phone } from './phone';

type Stores = Pick<Phone, 'storage' | 'files' | 'now'>;

/**
 * Removes what no entry log will: the expired entries of nurses who have not come back to this
 * phone, and any photo whose report was never saved. Unsent work stays, whoever's it is.
 */
export async function sweep(phone: Stores, nurseId?: string): Promise<void> {
  const { storage, files } = phone;
  for (const key of await storage.keys(OUTBOX_PREFIX)) {
    if (key.startsWith(`${OUTBOX_PREFIX}${nurseId}.`)) continue;
    const entry = await storage.get<OutboxEntry>(key);
    if (isReadable(entry) && isExpired(entry, phone.now())) await storage.remove(key);
  }
  // A photo is stored under its entry's name.
  for (const name of await files.oldNames()) {
    if ((await storage.get(name)) === null) await files.remove(name);
  }
}

/** Removes a nurse's visits that the server has whole, with their photos. */
export async function dropSentSessions(phone: Stores, nurseId: string): Promise<void> {
  const log = new EntryLog(phone, nurseId, () => undefined);
  await log.load();
  const sessions = [...groupBy(log.all, ({ visit: session }) => session.id).values()];
  for (const entry of sessions.filter(isSettled).flat()) await log.remove(entry);
}

/** None of a visit's entries is left for the nurse to send or decide on, and no refused Start is open. */
function isSettled(entries: readonly OutboxEntry[]): boolean {
  const needsHer = (entry: OutboxEntry): boolean =>
    hasUnsentWork(entry) || entry.photo?.stage === 'refused';
  const last = entries.findLast(isStep);
  return !entries.some(needsHer) && (last?.stage !== 'refused' || last.dismissed);
}
