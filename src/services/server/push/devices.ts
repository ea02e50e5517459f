import { command, useCase } from '../core/use-case';

export const getPushSettings = useCase('getPushSettings', ({ services: { push } }) =>
  Promise.resolve({ enabled: push !== null, web: push?.web ?? null }),
);

export const setPushToken = command('setPushToken', {
  async run({ db, actor: { id, tokenHash } }, { body: { pushToken } }) {
    if (pushToken === null) {
      await db.deleteFrom('pushTokens').where('tokenHash', '=', tokenHash).execute();
      return id;
    }
    // A device belongs to whoever signed in last. What was waiting for the one before goes too.
    await db
      .deleteFrom('pushTokens')
      .where('pushToken', '=', pushToken)
      .where('tokenHash', '!=', tokenHash)
      .execute();
    await db
      .insertInto('pushTokens')
      .values({ tokenHash, pushToken })
      .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet({ pushToken }))
      .execute();
    return id;
  },
});
