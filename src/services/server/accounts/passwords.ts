import { hash, verify } from '@node-rs/argon2';
import type { Context, PublicContext } from '../core/context';
import { invalid, Refusal } from '../core/refusal';
import { limitGuesses } from './guesses';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long when there is no hash, so that timing does not tell which numbers have accounts. */
async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

/** Asks a signed-in person for her password again. A wrong one is a field error, not a 401. */
export async function confirmPassword(
  context: Context,
  password: string,
  field: string,
): Promise<void> {
  const { db, actor } = context;
  const user = await db
    .selectFrom('users')
    .select(['phone', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const check = (): Promise<boolean> => passwordMatches(user.passwordHash, password);
  if (!(await limitGuesses(context, 'password', user.phone ?? actor.id, check)))
    throw invalid(field, 'wrong_password');
}

/** The account that a phone number and password open. */
export async function checkCredentials(
  context: PublicContext,
  { phone, password }: { phone: string; password: string },
): Promise<{ id: string; passwordHash: string | null }> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('phone', '=', phone)
    .executeTakeFirst();
  const matches = await limitGuesses(context, 'password', phone, () =>
    passwordMatches(user?.passwordHash, password),
  );
  if (!user || !matches) throw new Refusal('wrong_credentials');
  return user;
}
