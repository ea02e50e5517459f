import { Customer } from '#types/customers/customer';
import { phonesOf } from '#lib/customers/identity';
import type { CustomerRecords } from '#lib/privacy/copy';
import { dayOf, toIso } from '#lib/time/vietnam-time';
import { readAccount } from '../billing/account';
import { selectBlocks, toBlock } from '../booking/blocks';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { Download, useCase } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { hasPhoneIn } from '../customers/same-phone';
import { fromJson } from '../database/columns';
import { inTransaction } from '../database/transaction';
import { selectLog, toLogEntry } from '../office-log/log';
import { toPackage } from '../packages/read';
import { photoUrlOf } from '../photos/attach';
import { toRequest } from '../requests/read';
import { toSession } from '../sessions/present';
import { selectSessions } from '../sessions/read';
import { copyPageOf } from './copy-page';

async function recordsOf(
  context: Context,
  id: string,
): Promise<{
  records: CustomerRecords & { otherRecordsWithPhone: number };
  photoIds: (string | null)[];
}> {
  const { db } = context;
  const customer = await readCustomer(context, id);
  const sessions = await selectSessions(context)
    .where('customerId', '=', id)
    .orderBy('startAt')
    .execute();
  const packages = await db
    .selectFrom('packages')
    .selectAll()
    .where('customerId', '=', id)
    .orderBy('createdAt')
    .execute();
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('customerId', '=', id)
    .orderBy('raisedAt')
    .execute();
  const held = await db
    .selectFrom('heldReports')
    .selectAll()
    .where('customerId', '=', id)
    .orderBy('heldAt')
    .execute();
  const offers = await db
    .selectFrom('offers')
    .select(['status', 'createdAt', 'claimedAt'])
    .where('customerId', '=', id)
    .orderBy('createdAt')
    .execute();
  const requests = await db
    .selectFrom('requests')
    .selectAll()
    .where('customerId', '=', id)
    .orderBy('askedAt')
    .execute();
  const log = await selectLog(db)
    .where('customerId', '=', id)
    .orderBy('logEntries.createdAt')
    .execute();
  const history = await db
    .selectFrom('history')
    .selectAll()
    .where('subjectId', '=', id)
    .orderBy('at')
    .execute();
  const others = await db
    .selectFrom('customers')
    .select('id')
    .where(hasPhoneIn(phonesOf(customer).filter(Boolean)))
    .where('id', '!=', id)
    .execute();
  const records = {
    // Only their number: they may be a sister's.
    otherRecordsWithPhone: others.length,
    customer: Customer.parse(customer),
    blocks: (await selectBlocks(db, id).execute()).map(toBlock),
    packages: packages.map(toPackage),
    account: await readAccount(context, id),
    sessions: sessions.map(toSession),
    alerts: alerts.map(({ sessionId, level, findings, raisedAt, acknowledgementNote }) => ({
      sessionId,
      level,
      findings: fromJson(findings),
      raisedAt: toIso(raisedAt),
      acknowledgementNote,
    })),
    heldReports: held.map(({ sessionId, status, report, heldAt, declineReason }) => ({
      sessionId,
      status,
      report: fromJson(report),
      heldAt: toIso(heldAt),
      declineReason,
    })),
    offers: offers.map(({ status, createdAt, claimedAt }) => ({
      status,
      createdAt: toIso(createdAt),
      claimedAt: toIso(claimedAt),
    })),
    requests: requests.map(toRequest),
    log: log.map(toLogEntry),
    history: history.map(({ at, action, details }) => ({
      at: toIso(at),
      action,
      ...fromJson(details),
    })),
  };
  return { records, photoIds: [...sessions, ...held].map(({ photoId }) => photoId) };
}

export const exportFamily = useCase('exportFamily', async (context, { params: { id }, query }) => {
  const { format = 'zip', language = 'vi' } = query;
  const { records, photoIds } = await recordsOf(context, id);
  const files: Record<string, Buffer> = {};
  const photos = new Map<string, string>();
  for (const photoId of photoIds) {
    const jpeg = photoId && (await context.services.photoStore.get(photoId));
    if (!jpeg) continue;
    const path = `photos/${photoId}.jpg`;
    files[path] = jpeg;
    const source = format === 'zip' ? path : `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    photos.set(photoUrlOf(photoId) ?? '', source);
  }
  const page = await copyPageOf(context, records, photos, language);
  await inTransaction(context.db, (db) =>
    record({ ...context, db }, { action: 'customer_exported', subjectId: id }),
  );

  const day = dayOf(context.now);
  if (format === 'page') return new Download('text/html; charset=utf-8', page, `ho-so-${day}.html`);
  const json = Buffer.from(JSON.stringify(records, null, 2));
  const { zipSync } = await import('fflate');
  // Stored as they are: nearly all the bytes are JPEG, which does not shrink.
  const zip = zipSync({ 'ho-so.html': page, 'family.json': json, ...files }, { level: 0 });
  return new Download('application/zip', Buffer.from(zip), `family-${day}.zip`);
});
