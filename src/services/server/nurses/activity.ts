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
    .set({ active: toFlag(active), version: nurse.version + 1 })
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

export const deactivateNurse = command('deactivateNurse', {
  run: (context, { params }) => deactivate(context, params.id),
  answer: readProfile,
});

export const reactivateNurse = command('reactivateNurse', {
  run: (context, { params }) => setActive(context, params.id, true),
  answer: readProfile,
});
