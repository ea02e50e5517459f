import { unfinishedStatuses } from '#lib/sessions/status';
import { LONGEST_SESSION } from '../../sessions/booking/calendars';
import type { Work } from '../../core/context';
import { record } from '../../core/history';
import { mapPage, paginate } from '../../core/paging';
import { command, useCase } from '../../core/use-case';
import { toFlag } from '../../database/columns';
import { toSession } from '../../sessions/present';
import { selectSessions } from '../../sessions/read';
import { lockNurse, readProfile, refuseIfErased } from './profiles';

/** Her lock makes a claim that is under way finish first, so that the handover list has it. */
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

/** Her tokens stay, so that her phone can still send the reports that it holds. */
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

export const listHandover = useCase('listHandover', async (context, { params, query }) => {
  await readProfile(context, params.id);
  const toCome = selectSessions(context)
    .where('sessions.nurseId', '=', params.id)
    .where('startAt', '>', context.now - LONGEST_SESSION)
    .where('endAt', '>', context.now)
    .where('sessions.status', 'in', unfinishedStatuses);
  const page = await paginate(toCome, { by: 'startAt', type: 'number', id: 'sessions.id' }, query);
  const { total } = await toCome
    .clearSelect()
    .select((session) => session.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { ...mapPage(page, toSession), total };
});
