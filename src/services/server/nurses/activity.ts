import type { Rejection } from '#types/nurses/nurse';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { command } from '../core/use-case';
import { toFlag } from '../database/columns';
import { lockNurse, readProfile, refuseIfErased } from './profiles';

/** The nurse's lock makes a claim that is under way finish first, so that the handover list has it. */
async function setActive(work: Work, nurseId: string, active: boolean): Promise<string> {
  const nurse = await lockNurse(work, nurseId);
  if (nurse.active === toFlag(active)) return nurseId;
  await refuseIfErased(work, nurseId);
  await work.db
    .updateTable('nurses')
    .set({
      active: toFlag(active),
      deactivatedAt: active ? null : work.now,
      version: nurse.version + 1,
    })
    .where('userId', '=', nurseId)
    .execute();
  await record(work, {
    action: active ? 'nurse_reactivated' : 'nurse_deactivated',
    subjectId: nurseId,
  });
  return nurseId;
}

/** The nurse's tokens stay, so that her phone can still send the reports that it holds. */
export function deactivate(work: Work, nurseId: string): Promise<string> {
  return setActive(work, nurseId, false);
}

/** The last word on her applications, if that was a no. Whoever reactivates her must see it. */
export async function rejectionOf({ db }: Work, nurseId: string): Promise<Rejection | null> {
  const last = await db
    .selectFrom('applications')
    .select(['id', 'status', 'rejectReason', 'updatedAt'])
    .where('userId', '=', nurseId)
    .where('status', 'in', ['rejected', 'contracted'])
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (last?.status !== 'rejected') return null;
  return { applicationId: last.id, reason: last.rejectReason ?? '', at: toIso(last.updatedAt) };
}

export const deactivateNurse = command('deactivateNurse', {
  run: (context, { params }) => deactivate(context, params.id),
  answer: readProfile,
});

export const reactivateNurse = command('reactivateNurse', {
  run: (context, { params }) => setActive(context, params.id, true),
  answer: readProfile,
});
