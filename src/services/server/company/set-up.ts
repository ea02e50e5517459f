import { createCoordinator } from '../accounts/coordinators';
import { hashPassword } from '../accounts/passwords';
import { hasCoordinator, signInAs } from '../accounts/users';
import { Refusal } from '../core/refusal';
import { digest, newSecret } from '../core/secrets';
import { useCase } from '../core/use-case';
import type { Db } from '../database/database';
import { inTransaction } from '../database/transaction';

/** A secret for the set-up link, or null if the company has a coordinator already. */
export async function issueSetupSecret(db: Db): Promise<string | null> {
  if (await hasCoordinator(db)) return null;
  const secret = newSecret(128);
  await db
    .insertInto('setupLinks')
    .values({ secretHash: digest(secret) })
    .execute();
  return secret;
}

export const setUpCompany = useCase('setUpCompany', async (context, { body }) => {
  const link = await context.db
    .selectFrom('setupLinks')
    .selectAll()
    .where('secretHash', '=', digest(body.secret))
    .executeTakeFirst();
  if (!link) throw new Refusal('wrong_credentials');

  const passwordHash = await hashPassword(body.password);
  return inTransaction(context.db, async (db) => {
    // Writing the company first makes two simultaneous set-ups take turns.
    await db
      .updateTable('company')
      .set((company) => ({
        name: body.companyName,
        officePhone: body.officePhone,
        version: company('version', '+', 1),
      }))
      .execute();
    if (await hasCoordinator(db)) throw new Refusal('wrong_credentials');
    const work = { ...context, db };
    return signInAs(
      work,
      await createCoordinator(work, {
        phone: body.phone,
        name: body.fullName,
        owner: true,
        passwordHash,
      }),
    );
  });
});
