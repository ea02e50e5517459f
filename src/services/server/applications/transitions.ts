import type { Transition } from '#types/applications/application';
import { nurseFrom } from '#lib/applications/contract';
import { mayMove } from '#lib/applications/steps';
import { record } from '../core/history';
import { notify } from '../core/notices';
import { found, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import type { ApplicationRow } from '../database/tables/applications';
import { deactivate } from '../nurses/activity';
import { createProfile } from '../nurses/profiles';
import { readApplication, selectApplications, toApplication } from './records';

function columnsOf(transition: Transition, now: number): Partial<ApplicationRow> {
  switch (transition.status) {
    case 'interview_scheduled': {
      const { interviewMode, interviewAt, interviewLocation } = transition;
      return { interviewMode, interviewAt: Date.parse(interviewAt), interviewLocation };
    }
    case 'interviewed': {
      const { trainingAt, trainingLocation } = transition;
      return trainingAt ? { trainingAt: Date.parse(trainingAt), trainingLocation } : {};
    }
    case 'contracted':
      return { contractedAt: now };
    case 'rejected':
      return { rejectReason: transition.rejectReason };
    default:
      return {};
  }
}

export const moveApplication = command('moveApplication', {
  async run(context, { params: { id }, body }) {
    const { db, now } = context;
    const row = found(
      await selectApplications(db).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    );
    const { userId } = row;
    const { status } = body;
    const setsTraining = status === 'interviewed' && body.trainingAt !== undefined;
    const movesTraining = setsTraining && row.status === status;
    if (!movesTraining && !mayMove(row.status, status)) throw new Refusal('wrong_status');
    refuseIfStale(body.version, row);

    if (status === 'contracted')
      await createProfile(context, userId, nurseFrom(toApplication(row), body), false);
    if (row.status === 'contracted') await deactivate(context, userId);
    await db
      .updateTable('applications')
      .set({ ...columnsOf(body, now), status, updatedAt: now, version: row.version + 1 })
      .where('id', '=', id)
      .execute();
    await record(context, {
      action: 'application_moved',
      subjectId: userId,
      changes: { status: [row.status, status] },
    });
    await notify(context, {
      kind: 'application_step',
      userId,
      status: setsTraining ? 'training_scheduled' : status,
    });
    return id;
  },
  answer: readApplication,
});
