import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { found } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { readAccess, selectAccess, toAccess } from './account-access';
import { issueCode } from './codes';
import { createCoordinator, refuseIfLastCoordinator } from './coordinators';
import { endTokens } from './tokens';

export const listCoordinators = useCase('listCoordinators', async (context, { query }) => {
  const coordinators = selectAccess(context).where('role', '=', 'coordinator');
  const page = await paginate(coordinators, { by: 'createdAt', type: 'number', id: 'id' }, query);
  return mapPage(page, toAccess);
});

export const addCoordinator = command('addCoordinator', {
  async run(context, { body }) {
    const id = await createCoordinator(context, { phone: body.phone, name: body.fullName });
    const signInCode = await issueCode(context, id);
    return { id, answer: { ...(await readAccess(context, id)), signInCode } };
  },
  answer: async (context, id) => ({ ...(await readAccess(context, id)), signInCode: null }),
});

export const removeCoordinator = command('removeCoordinator', {
  async run(context, { params: { id } }) {
    await refuseIfLastCoordinator(context, id);
    found(
      await context.db
        .updateTable('users')
        .set({
          phone: null,
          passwordHash: null,
          codeHash: null,
          codeExpiresAt: null,
          removedAt: context.now,
        })
        .where('id', '=', id)
        .where('role', '=', 'coordinator')
        .where('removedAt', 'is', null)
        .returning('id')
        .executeTakeFirst(),
    );
    await endTokens(context, id);
    await record(context, { action: 'coordinator_removed', subjectId: id });
    return id;
  },
});
