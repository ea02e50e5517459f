import { type Expression, sql } from 'kysely';
import type { AccountAccess } from '#types/accounts/access';
import { limits } from '#shared/limits';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { lockAccess, readAccess, selectAccess, toAccess } from './account-access';
import { issueCode } from './codes';
import { endTokens } from './tokens';

/** A person may sign in with one number and be reached on another. Whoever signs in with it leads. */
export const findAccount = useCase('findAccount', async (context, { query: { phone } }) => {
  const reachedOn = (table: 'nurses' | 'applications'): Expression<string> =>
    context.db.selectFrom(table).select('userId').where('phone', '=', phone).$asScalar();
  const rows = await selectAccess(context)
    .where((user) =>
      user('phone', '=', phone)
        .or('id', 'in', reachedOn('nurses'))
        .or('id', 'in', reachedOn('applications')),
    )
    .orderBy((user) =>
      user.case().when('phone', '=', phone).then(sql.lit(0)).else(sql.lit(1)).end(),
    )
    .orderBy('createdAt')
    .limit(limits.pageSize.usual)
    .execute();
  return { items: rows.map(toAccess), nextCursor: null };
});

export const getAccount = useCase('getAccount', (context, { params }) =>
  readAccess(context, params.id),
);

/** Whoever can give a coordinator a code or a number can become her, so that takes an owner. */
async function lockForHelp(context: Context, userId: string): Promise<AccountAccess> {
  const account = await lockAccess(context, userId);
  if (account.role === 'coordinator' && !context.actor.owner) throw new Refusal('forbidden');
  return account;
}

export const issueSignInCode = command('issueSignInCode', {
  async run(context, { params: { id } }) {
    await lockForHelp(context, id);
    return { id, answer: { signInCode: await issueCode(context, id) } };
  },
  answer: () => Promise.resolve({ signInCode: null }),
});

export const signOutDevices = command('signOutDevices', {
  async run(context, { params: { id } }) {
    if (id !== context.actor.id) await lockForHelp(context, id);
    await endTokens(context, id, context.actor.tokenHash);
    await record(context, { action: 'devices_signed_out', subjectId: id });
    return id;
  },
  answer: readAccess,
});

export const changeSignInNumber = command('changeSignInNumber', {
  async run(context, { params: { id }, body: { phone } }) {
    const account = await lockForHelp(context, id);
    if (account.phone === phone) return id;
    // A number that is taken breaks its unique index, which is answered as `duplicate`.
    await context.db.updateTable('users').set({ phone }).where('id', '=', id).execute();
    await record(context, {
      action: 'sign_in_number_changed',
      subjectId: id,
      changes: { phone: [account.phone, phone] },
    });
    return id;
  },
  answer: readAccess,
});

export const releaseSignInNumber = command('releaseSignInNumber', {
  async run(context, { params: { id } }) {
    const account = await lockForHelp(context, id);
    // A coordinator without a number could be the last one, with no way back in.
    if (account.role === 'coordinator') throw new Refusal('wrong_status');
    await context.db
      .updateTable('users')
      .set({ phone: null, passwordHash: null, codeHash: null, codeExpiresAt: null })
      .where('id', '=', id)
      .execute();
    await endTokens(context, id);
    await record(context, {
      action: 'sign_in_number_changed',
      subjectId: id,
      changes: { phone: [account.phone, null] },
    });
    return id;
  },
  answer: readAccess,
});
