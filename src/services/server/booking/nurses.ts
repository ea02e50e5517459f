import type { NurseChanges } from '#types/nurses/nurse';
import type { Context } from '../core/context';
import { command } from '../core/use-case';
import { editProfile, readProfile } from '../nurses/profiles';
import { noteMisfits } from './misfits';

/** An edit belongs to booking, since it can leave sessions that no longer suit her. */
async function edit(context: Context, nurseId: string, changes: NurseChanges): Promise<string> {
  const { districts, skills, availableDays, availableHours } = await editProfile(
    context,
    nurseId,
    changes,
  );
  await noteMisfits(context, { nurseId }, ({ calendar }) => ({
    calendar: { ...calendar, districts, skills, availableDays, availableHours },
  }));
  return nurseId;
}

export const updateProfile = command('updateProfile', {
  run: (context, { body }) => edit(context, context.actor.id, body),
  answer: readProfile,
});

export const updateNurse = command('updateNurse', {
  run: (context, { params, body }) => edit(context, params.id, body),
  answer: readProfile,
});
