import { record } from '../core/history';
import { mapPage, paginate } from '../core/paging';
import { found, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { readAccess, selectAccess, toAccess } from './account-access';
import { issueCode } from './codes';
import { createCoordinator, refuseIfLastOwner, setOwner } from './coordinators';
import { endTokens } from './tokens';

export const listCoordinators = useCase('listCoordinators', async (context, { query }) => {
  const coordinators = selectAccess(context).where('role', '=', 'coordinator');
  const page = await paginate(coordinators, { by: 'createdAt', type: 'number', id: 'id' }, query);
  return mapPage(page, toAccess);
});

export const addCoordinator = command('addCoordinator', {
  async run(context, { body }) {
    const id = await createCoordinator(context, {
      phone: body.phone,
      name: body.fullName,
      owner: body.owner ?? false,
    });
    const signInCode = await issueCode(context, id);
    return { id, answer: { ...(await readAccess(context, id)), signInCode } };
  },
  answer: async (context, id) => ({ ...(await readAccess(context, id)), signInCode: null }),
});

export const updateCoordinator = command('updateCoordinator', {
  async run(context, { params: { id }, body: { owner } }) {
    if (!owner) await refuseIfLastOwner(context, id);
    if ((await readAccess(context, id)).role !== 'coordinator') throw new Refusal('not_found');
    await setOwner(context, id, owner);
    return id;
  },
  answer: readAccess,
});

export const removeCoordinator = command('removeCoordinator', {
  async run(context, { params: { id } }) {
    await refuseIfLastOwner(context, id);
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
