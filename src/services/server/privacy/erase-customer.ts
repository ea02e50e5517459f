import { detailsOf } from '#lib/customers/details';
import { isUnfinished } from '#lib/sessions/status';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { customerColumns } from '../customers/write';
import { toJson } from '../database/columns';
import { discardPhotos } from '../photos/discard';
import { lockSchedule } from '../sessions/schedule';
import { blankHistoryOf, ERASED_NAME, finishErasure } from './erasure';

async function eraseOutcomes(
  { db }: Work,
  customerId: string,
  sessionIds: string[],
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({
      outcome: null,
      observations: null,
      missedReason: null,
      photoId: null,
      formerPlace: null,
      distances: null,
      doubts: null,
    })
    .where('customerId', '=', customerId)
    .execute();
  await db.deleteFrom('alerts').where('customerId', '=', customerId).execute();
  await db.deleteFrom('reportedIssues').where('sessionId', 'in', sessionIds).execute();
  // Their rows stay, empty: through them a nurse's phone learns to drop its copies.
  const held = await db
    .updateTable('heldReports')
    .set({ report: toJson({}), photoId: null, declineReason: null })
    .where('customerId', '=', customerId)
    .returning(['id', 'sessionId'])
    .execute();
  await discardPhotos(db)
    .where('ownerId', 'in', [...sessionIds, ...held.map(({ id }) => id)])
    .execute();
  await discardPhotos(db)
    .where('ownerId', 'is', null)
    .where('sessionId', 'in', [...sessionIds, ...held.map(({ sessionId }) => sessionId)])
    .execute();
}

/** Amounts and dates stay, so that takings still add up. */
async function eraseAccountNotes({ db }: Work, customerId: string): Promise<void> {
  await db
    .updateTable('payments')
    .set({ note: null, voidReason: null })
    .where('customerId', '=', customerId)
    .execute();
  await db
    .updateTable('packages')
    .set({ priceNote: null })
    .where('customerId', '=', customerId)
    .execute();
}

/** The nurse's district, service and visits' times and statuses stay, so that reports still add up. */
export const eraseFamily = command('eraseFamily', {
  async run(context, { params: { id } }) {
    const { db, now } = context;
    const { customers, sessions } = await lockSchedule(context, { customerIds: [id] });
    const { phone, district, service, status, version } = found(customers.get(id));
    const undecided = await db
      .selectFrom('heldReports')
      .select('id')
      .where('customerId', '=', id)
      .where('status', '=', 'held')
      .executeTakeFirst();
    if (undecided || sessions.some(isUnfinished)) throw new Refusal('wrong_status');

    await db
      .updateTable('customers')
      .set({
        ...customerColumns(
          detailsOf({ motherName: ERASED_NAME, phone: '', address: '', district, service }),
        ),
        status: status === 'open' ? 'cancelled' : status,
        nurseId: null,
        consentAt: null,
        proposedPin: null,
        dueDate: null,
        untold: null,
        untoldAt: null,
        renewalAt: null,
        erasedAt: now,
        version: version + 1,
      })
      .where('id', '=', id)
      .execute();
    await eraseOutcomes(
      context,
      id,
      sessions.map((session) => session.id),
    );
    for (const table of ['blocks', 'requests', 'logEntries'] as const)
      await db.deleteFrom(table).where('customerId', '=', id).execute();
    await eraseAccountNotes(context, id);
    // An open one is a new matter, and may be a sister's.
    await db
      .deleteFrom('enquiries')
      .where('phone', '=', phone)
      .where('closedAt', 'is not', null)
      .execute();
    await blankHistoryOf(context, id);
    await record(context, { action: 'customer_erased', subjectId: id });
    return id;
  },
  async answer(context, id) {
    await finishErasure(context.services);
    return readCustomer(context, id);
  },
});
