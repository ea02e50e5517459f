import { unfinishedStatuses } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import { refuseIfLastOwner } from '../accounts/coordinators';
import { checkCredentials } from '../accounts/passwords';
import { endTokens } from '../accounts/tokens';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { toJson } from '../database/columns';
import { inTransaction } from '../database/transaction';
import { lockCustomersNaming } from '../nurses/profiles';
import { discardPhotos } from '../photos/discard';
import { blankHistoryOf, ERASED_NAME, finishErasure } from './erasure';

/** The row stays, empty, so that the history and past visits keep their people apart. */
async function eraseAccount(work: Work, userId: string): Promise<void> {
  const { db, now } = work;
  await db
    .updateTable('users')
    .set({
      phone: null,
      name: null,
      passwordHash: null,
      codeHash: null,
      codeExpiresAt: null,
      deletionRequestedAt: null,
      removedAt: now,
    })
    .where('id', '=', userId)
    .execute();
  await endTokens(work, userId);
  await db.deleteFrom('applications').where('userId', '=', userId).execute();
  await db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
  // Photos of visits belong to the families' records, and stay.
  await discardPhotos(db)
    .where((photo) =>
      photo.or([
        photo('ownerId', '=', userId),
        photo('uploaderId', '=', userId).and(
          photo('ownerKind', 'is', null).or('ownerKind', '=', 'application'),
        ),
      ]),
    )
    .execute();
  await db
    .updateTable('handIns')
    .set({ note: null, voidReason: null })
    .where('nurseId', '=', userId)
    .execute();
  await blankHistoryOf(work, userId);
  await record(work, { action: 'account_deleted', subjectId: userId });
}

export const deleteAccount = useCase('deleteAccount', async (context, { body }) => {
  const { id } = await checkCredentials(context, body);
  const status = await inTransaction(context.db, async (db) => {
    const work = { db, now: context.now, actor: { id } };
    await refuseIfLastOwner(work, id);
    const user = await db
      .selectFrom('users')
      .select(['role', 'deletionRequestedAt'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (user.role !== 'nurse') {
      await eraseAccount(work, id);
      return 'deleted';
    }
    if (user.deletionRequestedAt === null) {
      await db
        .updateTable('users')
        .set({ deletionRequestedAt: work.now })
        .where('id', '=', id)
        .execute();
      await record(work, { action: 'deletion_requested', subjectId: id });
    }
    return 'requested';
  });
  if (status === 'deleted') await finishErasure(context.services);
  return { status };
});

/** What must be dealt with before a nurse can be erased. */
async function looseEndsOf(
  { db }: Work,
  nurseId: string,
): Promise<{ unfinishedSessions: number; heldReports: number }> {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('nurseId', '=', nurseId)
    .where('status', 'in', unfinishedStatuses)
    .execute();
  const held = await db
    .selectFrom('heldReports')
    .select('id')
    .where('nurseId', '=', nurseId)
    .where('status', '=', 'held')
    .execute();
  return { unfinishedSessions: sessions.length, heldReports: held.length };
}

export const getDeletionRequest = useCase(
  'getDeletionRequest',
  async (context, { params: { id } }) => {
    const user = found(
      await context.db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .where('role', '=', 'nurse')
        .executeTakeFirst(),
    );
    return {
      requestedAt: toIso(user.deletionRequestedAt),
      erasedAt: toIso(user.removedAt),
      ...(await looseEndsOf(context, id)),
    };
  },
);

export const dismissDeletionRequest = command('dismissDeletionRequest', {
  async run(context, { params: { id } }) {
    found(
      await context.db
        .updateTable('users')
        .set({ deletionRequestedAt: null })
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirst(),
    );
    await record(context, { action: 'deletion_dismissed', subjectId: id });
    return id;
  },
});

export const eraseNurse = command('eraseNurse', {
  async run(context, { params: { id } }) {
    const { db } = context;
    const nurse = found(
      await db
        .selectFrom('nurses')
        .selectAll()
        .where('userId', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    );
    const { unfinishedSessions, heldReports } = await looseEndsOf(context, id);
    if (nurse.active || unfinishedSessions + heldReports > 0) throw new Refusal('wrong_status');

    await db
      .updateTable('nurses')
      .set({
        fullName: ERASED_NAME,
        sortName: ERASED_NAME,
        searchText: '',
        phone: '',
        photoId: null,
        districts: toJson([]),
        licenceNumber: null,
        licenceExpiresOn: null,
        version: nurse.version + 1,
      })
      .where('userId', '=', id)
      .execute();
    for (const table of ['leave', 'sessionChanges', 'blocks', 'requests', 'logEntries'] as const)
      await db.deleteFrom(table).where('nurseId', '=', id).execute();
    await db.deleteFrom('nurseBankAccounts').where('nurseId', '=', id).execute();
    await db
      .updateTable('payAdjustments')
      .set({ reason: null, voidReason: null })
      .where('nurseId', '=', id)
      .execute();
    await lockCustomersNaming(context, id);
    await eraseAccount(context, id);
    return id;
  },
  answer: ({ services }) => finishErasure(services),
});
