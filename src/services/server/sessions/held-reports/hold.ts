import { salvage, withoutWords } from '#lib/sessions/held-reports/salvage';
import { raiseAlert } from '../../alerts/raise';
import { lockSchedule } from '../booking/schedule';
import { touchCustomer } from '../booking/settle';
import type { Context } from '../../core/context';
import { record } from '../../core/history';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { command } from '../../core/use-case';
import { toJson } from '../../database/columns';
import type { CustomerRow } from '../../database/tables/customers';
import type { HeldReportRow } from '../../database/tables/held-reports';
import { attachPhoto, photoIdOf } from '../../photos/attach';
import { discardPhotos } from '../../photos/discard';
import { passPhotoToSession } from './photo';

/** The family of any session, whoever its nurse is. */
async function lockFamily(context: Context, sessionId: string): Promise<CustomerRow | undefined> {
  const scope = { sessionIds: [sessionId], nurseIds: [context.actor.id] };
  const [customer] = (await lockSchedule(context, scope)).customers.values();
  return customer;
}

function herReports({ db, actor }: Context, sessionId: string): Promise<HeldReportRow[]> {
  return db
    .selectFrom('heldReports')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('nurseId', '=', actor.id)
    .orderBy('heldAt', 'desc')
    .execute();
}

/** A photo that cannot be attached is no reason to lose its report. */
async function attachIfHers(context: Context, url: unknown, id: string): Promise<string | null> {
  if (typeof url !== 'string' || !/^[\w/-]+$/.test(url)) return null;
  return attachPhoto(context, url, { kind: 'held_report', id }).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

export const holdReport = command('holdReport', {
  async run(context, { params: { id: sessionId }, body }) {
    const { db, actor, now, idempotencyKey: reportKey = null } = context;
    const customer = await lockFamily(context, sessionId);
    const erased = customer?.erasedAt != null;
    const report = toJson(erased ? withoutWords(body) : body);
    const twin = (await herReports(context, sessionId)).find(
      (held) => held.report === report && held.reportKey === reportKey,
    );
    if (twin) return twin.id;

    const id = newId();
    const nurseId = actor.id;
    const photoId = erased ? null : await attachIfHers(context, body.photoUrl, id);
    await db
      .insertInto('heldReports')
      .values({
        id,
        sessionId,
        customerId: customer?.id,
        nurseId,
        reportKey,
        report,
        photoId,
        status: 'held',
        heldAt: now,
      })
      .execute();
    const outcome = salvage(body);
    await raiseAlert(context, { sessionId, nurseId, customer, heldReportId: id, outcome });
    if (customer) await touchCustomer(context, customer.id);
    await record(context, { action: 'report_held', subjectId: customer?.id ?? nurseId, nurseId });
    return id;
  },
});

export const attachHeldPhoto = command('attachHeldPhoto', {
  async run(context, { params, body: { photoUrl, reportKey } }) {
    const customer = await lockFamily(context, params.id);
    const held = found(
      (await herReports(context, params.id)).find(
        (held) => reportKey === undefined || held.reportKey === reportKey,
      ),
    );
    if (customer?.erasedAt != null) {
      await discardPhotos(context.db)
        .where('id', '=', photoIdOf(photoUrl))
        .where('uploaderId', '=', context.actor.id)
        .where('ownerId', 'is', null)
        .execute();
      return held.id;
    }
    // A late photo completes a report; it never replaces the one that the report has.
    if (held.photoId) throw new Refusal('duplicate');

    const photoId = await attachPhoto(context, photoUrl, { kind: 'held_report', id: held.id });
    await context.db
      .updateTable('heldReports')
      .set({ photoId })
      .where('id', '=', held.id)
      .execute();
    if (held.recordedSessionId && customer) {
      await passPhotoToSession(context, photoId, held.recordedSessionId);
      await touchCustomer(context, customer.id);
    }
    return held.id;
  },
});
