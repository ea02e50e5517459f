import { ageErrors } from '#lib/applications/requirements';
import { mayEdit } from '#lib/applications/steps';
import { changesBetween } from '#lib/core/changes';
import { dayOf } from '#lib/time/vietnam-time';
import { refuseIfNotServed } from '../company/service-area';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { found, Refusal, refuseIfInvalid, refuseIfStale } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { detachPhoto } from '../photos/attach';
import { attachDegree, copyIfReused } from './degree';
import { answerColumns, readApplication, selectApplications, toApplication } from './records';

/** The applicant's live application comes first, then the rejected ones from the latest. */
function selectHers({ db, actor }: Context): ReturnType<typeof selectApplications> {
  return selectApplications(db)
    .where('userId', '=', actor.id)
    .orderBy((application) => application('status', '=', 'rejected'))
    .orderBy('createdAt', 'desc')
    .limit(1);
}

export const getMyApplication = useCase('getMyApplication', async (context) =>
  toApplication(found(await selectHers(context).executeTakeFirst())),
);

export const submitApplication = command('submitApplication', {
  prepare: (context, { body }) => copyIfReused(context, body.degreeImageUrl),
  async run(context, { body }, degreeImageUrl) {
    const { db, now, actor } = context;
    refuseIfInvalid(ageErrors(dayOf(now), body.dob));
    await refuseIfNotServed(db, 'district', [body.district]);

    const id = newId();
    const inserted = await db
      .insertInto('applications')
      .values({
        ...answerColumns(body),
        id,
        userId: actor.id,
        status: 'submitted',
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    // An index allows one live application for each account.
    if (!inserted) throw new Refusal('duplicate');

    const degreePhotoId = await attachDegree(context, degreeImageUrl, id);
    await db.updateTable('applications').set({ degreePhotoId }).where('id', '=', id).execute();
    await record(context, { action: 'application_submitted', subjectId: actor.id });
    await notify(context, { kind: 'new_application', applicationId: id });
    return id;
  },
  answer: readApplication,
});

export const updateMyApplication = command('updateMyApplication', {
  async run(context, { body: { version, ...edits } }) {
    const { db, now } = context;
    const row = found(await selectHers(context).forNoKeyUpdate().executeTakeFirst());
    if (!mayEdit(row.status)) throw new Refusal('wrong_status');
    refuseIfStale(version, row);
    refuseIfInvalid(ageErrors(dayOf(now), edits.dob));

    const before = toApplication(row);
    const after = { ...before, ...edits };
    if (after.district !== before.district)
      await refuseIfNotServed(db, 'district', [after.district]);

    let { degreePhotoId } = row;
    if (edits.degreeImageUrl && edits.degreeImageUrl !== before.degreeImageUrl) {
      await detachPhoto(context, degreePhotoId);
      degreePhotoId = await attachDegree(context, edits.degreeImageUrl, row.id);
    }
    await db
      .updateTable('applications')
      .set({ ...answerColumns(after), degreePhotoId, updatedAt: now, version: row.version + 1 })
      .where('id', '=', row.id)
      .execute();
    // The fields' names only: the history outlives an erased application.
    const fields = Object.keys(changesBetween(before, edits)).join(', ');
    await record(context, {
      action: 'application_edited',
      subjectId: row.userId,
      facts: { fields },
    });
    return row.id;
  },
  answer: readApplication,
});
