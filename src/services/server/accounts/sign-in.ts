import { limits } from '#shared/limits';
import { addToCounter, refuseIfOver } from '../core/counters';
import { Refusal } from '../core/refusal';
import { digest } from '../core/secrets';
import { command, useCase } from '../core/use-case';
import { inTransaction } from '../database/transaction';
import { hashCode, hasLiveCode } from './codes';
import { forgetGuesses, inAddressTurn, limitGuesses } from './guesses';
import { checkCredentials, confirmPassword, hashPassword } from './passwords';
import { endTokens } from './tokens';
import { createUser, hasCoordinator, readMe, signInAs } from './users';

export const register = useCase('register', async (context, { body }) => {
  const { now, address } = context;
  if (!(await hasCoordinator(context.db))) throw new Refusal('registration_closed');
  const { perAddress, minutes } = limits.registrations;
  const passwordHash = await inAddressTurn(context, async () => {
    const registrations = await addToCounter(context, `register:${digest(address)}`, minutes);
    refuseIfOver(perAddress, registrations, now);
    return hashPassword(body.password);
  });

  const { phone, language } = body;
  return inTransaction(context.db, async (db) => {
    const userId = await createUser(
      { db, now },
      { role: 'applicant', phone, language, passwordHash, consentAt: now },
    );
    return signInAs({ db, now }, userId);
  });
});

export const signIn = useCase('signIn', async (context, { body }) => {
  const user = await checkCredentials(context, body);
  return inTransaction(context.db, async (db) => {
    // The password may have been changed while it was being checked.
    const unchanged = await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw new Refusal('wrong_credentials');
    return signInAs({ ...context, db }, user.id);
  });
});

export const redeemCode = useCase(
  'redeemCode',
  async (context, { body: { phone, code, password } }) => {
    const user = await context.db
      .selectFrom('users')
      .select(['id', 'codeHash'])
      .where('phone', '=', phone)
      .where(hasLiveCode(context.now))
      .executeTakeFirst();
    const isRight = user !== undefined && user.codeHash === hashCode(user.id, code);
    await limitGuesses(context, 'code', phone, () => Promise.resolve(isRight));
    if (!isRight) throw new Refusal('wrong_credentials');

    const passwordHash = await hashPassword(password);
    return inTransaction(context.db, async (db) => {
      const work = { ...context, db };
      const redeemed = await db
        .updateTable('users')
        .set({ passwordHash, codeHash: null, codeExpiresAt: null })
        .where('id', '=', user.id)
        .where('codeHash', '=', user.codeHash)
        .where(hasLiveCode(context.now))
        .returning('id')
        .executeTakeFirst();
      if (!redeemed) throw new Refusal('wrong_credentials');
      await endTokens(work, user.id, '', 'password_changed');
      await forgetGuesses(work, 'password', phone);
      return signInAs(work, user.id);
    });
  },
);

export const signOut = useCase('signOut', async ({ db, actor }) => {
  await db.deleteFrom('tokens').where('hash', '=', actor.tokenHash).execute();
});

export const changePassword = useCase('changePassword', async (context, { body }) => {
  const { actor } = context;
  await confirmPassword(context, body.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(body.password);
  await inTransaction(context.db, async (db) => {
    await db
      .updateTable('users')
      .set({ passwordHash, codeHash: null, codeExpiresAt: null })
      .where('id', '=', actor.id)
      .execute();
    await endTokens({ ...context, db }, actor.id, actor.tokenHash, 'password_changed');
  });
});

export const getMe = useCase('getMe', async ({ db, actor }) => ({
  ...(await readMe(db, actor.id)),
  language: actor.language,
}));

export const setLanguage = command('setLanguage', {
  async run({ db, actor }, { body }) {
    await db.updateTable('users').set(body).where('id', '=', actor.id).execute();
    await db.updateTable('tokens').set(body).where('hash', '=', actor.tokenHash).execute();
    return actor.id;
  },
});
