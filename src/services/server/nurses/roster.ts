import { tellApart } from '#lib/nurses/namesakes';
import { mapPage, paginate } from '../core/paging';
import { command, useCase } from '../core/use-case';
import { searchIn, toFlag } from '../database/columns';
import { rejectionOf } from './activity';
import { enrolNurse, readProfile, toProfile } from './profiles';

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

export const getNurse = useCase('getNurse', async (context, { params }) => ({
  ...(await readProfile(context, params.id)),
  rejection: await rejectionOf(context, params.id),
}));
