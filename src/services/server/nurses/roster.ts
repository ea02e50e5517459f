import { tellApart } from '#lib/nurses/namesakes';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { command, useCase } from '../core/use-case';
import { listHolds, searchIn, toFlag } from '../database/columns';
import { rejectionOf } from './activity';
import { addedSkillColumns, addedSkillsOf } from './added-skills';
import { enrolNurse, lockNurse, readProfile, toProfile } from './profiles';

export const getProfile = useCase('getProfile', (context) =>
  readProfile(context, context.actor.id),
);

export const addNurse = command('addNurse', {
  async run(context, { body }) {
    const { userId, signInCode } = await enrolNurse(context, body);
    return { id: userId, answer: { ...(await readProfile(context, userId)), signInCode } };
  },
  answer: async (context, id) => ({ ...(await readProfile(context, id)), signInCode: null }),
});

export const listNurses = useCase('listNurses', async ({ db }, { query }) => {
  let nurses = db
    .selectFrom('nurses')
    .innerJoin('users', 'users.id', 'nurses.userId')
    .selectAll('nurses')
    .where('removedAt', 'is', null);
  if (query.q) nurses = nurses.where(searchIn('searchText', query.q, 'users.phone'));
  if (query.active) nurses = nurses.where('active', '=', toFlag(query.active === 'true'));
  if (query.skill) nurses = nurses.where(listHolds('skills', query.skill));
  if (query.district) nurses = nurses.where(listHolds('districts', query.district));
  return mapPage(
    await paginate(nurses, { by: 'sortName', type: 'text', id: 'userId' }, query),
    toProfile,
  );
});

export const listNamesakes = useCase('listNamesakes', async ({ db }) => {
  const roster = await db
    .selectFrom('nurses')
    .innerJoin('users', 'users.id', 'nurses.userId')
    .select(['userId as id', 'nurses.fullName', 'nurses.phone'])
    .where('removedAt', 'is', null)
    .execute();
  return { items: tellApart(roster) };
});

async function applicationIdOf({ db }: Work, nurseId: string): Promise<string | null> {
  const last = await db
    .selectFrom('applications')
    .select('id')
    .where('userId', '=', nurseId)
    .where('contractedAt', 'is not', null)
    .orderBy('contractedAt', 'desc')
    .executeTakeFirst();
  return last?.id ?? null;
}

export const getNurse = useCase('getNurse', async (context, { params }) => ({
  ...(await readProfile(context, params.id)),
  rejection: await rejectionOf(context, params.id),
  applicationId: await applicationIdOf(context, params.id),
}));

/** It names the skills that were seen, so that one added meanwhile stays on the list. */
export const acceptSkills = command('acceptSkills', {
  async run(context, { params: { id }, body: { skills } }) {
    const row = await lockNurse(context, id);
    const left = addedSkillsOf(row).filter((skill) => !skills.includes(skill));
    await context.db
      .updateTable('nurses')
      .set(addedSkillColumns(row, left, context.now))
      .where('userId', '=', id)
      .execute();
    await record(context, {
      action: 'skills_reviewed',
      subjectId: id,
      facts: { skills: skills.join() },
    });
    return id;
  },
});
