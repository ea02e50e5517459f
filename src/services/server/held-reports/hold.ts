import { Id, PhotoUrl } from '#types/core/fields';
import type { RefusedReport } from '#types/held-reports/held-report';
import { levelOf } from '#lib/care/alerts';
import { distinct } from '#lib/core/collections';
import { measuredAt } from '#lib/held-reports/acceptance';
import { heldKindOf, salvage, withoutWords } from '#lib/held-reports/salvage';
import { historyAround, notYetTold } from '../care/arrival';
import { findingsIn, raiseAlert } from '../care/raise';
import { outcomeCustomerOf } from '../care/records';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import type { HeldReportRow } from '../database/tables/held-reports';
import { attachPhoto, photoIdOf } from '../photos/attach';
import { discardPhotos } from '../photos/discard';
import { earmarkPhoto } from '../photos/earmark';
import { lockSchedule, type Schedule, type ScheduledSession } from '../sessions/schedule';
import { amendSession, isOfficesResult } from './amend';
import { passPhotoToSession } from './photo';
import { causeOf, refuseIfBacklogged, wasHers } from './standing';

/** The family of any session, whoever its nurse is; for an unknown one, the family named with it. */
async function lockCustomer(
  context: Context,
  sessionId: string,
  customerId: string | null | undefined,
): Promise<{ customer: CustomerRow | undefined; named?: ScheduledSession; schedule: Schedule }> {
  const schedule = await lockSchedule(context, {
    sessionIds: [sessionId],
    customerIds: distinct([customerId]),
    nurseIds: [context.actor.id],
  });
  const named = schedule.sessions.find(({ id }) => id === sessionId);
  const customer = schedule.customers.get(named?.customerId ?? customerId ?? '');
  return { customer, named, schedule };
}

async function findHerReport(
  context: Context,
  sessionId: string,
  reportKey: string | undefined,
): Promise<HeldReportRow> {
  const reports = await herReports(context, sessionId);
  return found(reports.find((held) => reportKey === undefined || held.reportKey === reportKey));
}

function photoUrlIn({ photoUrl }: RefusedReport): string | undefined {
  return PhotoUrl.safeParse(photoUrl).data;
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
async function attachIfHers(
  context: Context,
  report: RefusedReport,
  id: string,
): Promise<string | null> {
  const url = photoUrlIn(report);
  if (!url) return null;
  return attachPhoto(context, url, { kind: 'held_report', id }).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

export const holdReport = command('holdReport', {
  async prepare(context, { params, body }) {
    const photoUrl = photoUrlIn(body);
    if (photoUrl) await earmarkPhoto(context, photoUrl, params.id);
  },
  async run(context, { params: { id: sessionId }, body }) {
    const { db, actor, now, idempotencyKey: reportKey = null } = context;
    const { customer, named, schedule } = await lockCustomer(
      context,
      sessionId,
      Id.safeParse(body.customerId).data,
    );
    const erased = customer?.erasedAt != null;
    const report = toJson(erased ? withoutWords(body) : body);
    const twin = (await herReports(context, sessionId)).find(
      (held) => held.report === report && held.reportKey === reportKey,
    );
    if (twin) return twin.id;

    const id = newId();
    const nurseId = actor.id;
    const salvaged = salvage(body, customer && outcomeCustomerOf(customer));
    const kind = heldKindOf(body);
    const source = {
      sessionId,
      nurseId,
      heldReportId: id,
      // Once accepted, an observation takes the id of its held report.
      observationId: kind === 'observation' ? id : null,
      service: named?.service,
      time: measuredAt(salvaged, now),
      outcome: salvaged,
    };
    const history = await historyAround(context, source, customer, schedule.sessions);
    const findings = findingsIn(source, history);
    const hers = await wasHers(context, named);
    // The office has nothing to decide about her own account of what it recorded for her.
    const joins =
      named && actor.active && !erased && (await isOfficesResult(context, named, salvaged));
    if (!joins && (!hers || levelOf(findings) !== 'urgent')) await refuseIfBacklogged(context);

    const photoId = erased ? null : await attachIfHers(context, body, id);
    await db
      .insertInto('heldReports')
      .values({
        id,
        sessionId,
        customerId: customer?.id,
        nurseId,
        reportKey,
        kind,
        cause: named && hers ? await causeOf(context, named, salvaged) : null,
        report,
        photoId,
        status: joins ? 'accepted' : 'held',
        heldAt: now,
        ...(joins && { decidedAt: now, recordedSessionId: sessionId }),
      })
      .execute();
    if (joins) {
      const held = { kind, heldAt: now, photoId, clockWrong: body.clockWrong === true };
      await amendSession(context, schedule, named, salvaged, held);
      return id;
    }
    // An active nurse may name a session that a restore has lost. One who has left rings no phone so.
    if (hers || actor.active) {
      const untold = await notYetTold(context, source, findings, kind === 'correction');
      await raiseAlert(context, source, customer?.id, untold);
    }

    await record(context, { action: 'report_held', subjectId: customer?.id ?? nurseId, nurseId });
    return id;
  },
});

export const attachHeldPhoto = command('attachHeldPhoto', {
  prepare: (context, { params, body }) => earmarkPhoto(context, body.photoUrl, params.id),
  async run(context, { params, body: { photoUrl, reportKey } }) {
    const { customerId } = await findHerReport(context, params.id, reportKey);
    const { customer } = await lockCustomer(context, params.id, customerId);
    // Read again: it may have been decided while we waited for the locks.
    const held = await findHerReport(context, params.id, reportKey);
    if (customer?.erasedAt != null || (held.status === 'declined' && !customer)) {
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
    if (held.recordedSessionId) await passPhotoToSession(context, photoId, held.recordedSessionId);
    return held.id;
  },
});
