import { hasCoordinator } from '#services/server/accounts/users';
import type { Services } from '#services/server/core/context';
import { OperatorError } from '#services/server/core/operator-error';
import { readSettings, type Settings } from '#services/server/core/settings';
import type { Patience } from '#services/server/database/dialects/postgres-pool';
import { TLS_ADVICE } from '#services/server/database/dialects/postgres-tls';
import { isTlsFailure } from '#services/server/database/errors';
import { openServices } from '#services/server/open-services';

function explain(error: Error, { DATABASE_URL }: Settings): Error {
  if (error instanceof OperatorError || !('code' in error)) return error;
  // A name with several addresses fails with a code and no message.
  const cause = error.message || String(error.code);
  const advice = isTlsFailure(error)
    ? TLS_ADVICE
    : `Check ${DATABASE_URL ? 'DATABASE_URL and DATA_DIR' : 'DATA_DIR'}.`;
  return new OperatorError(`Cannot open the data (${cause}). ${advice}`);
}

export async function withServices(
  run: (services: Services) => Promise<void>,
  {
    environment = process.env,
    patience,
  }: { environment?: NodeJS.ProcessEnv; patience?: Patience } = {},
): Promise<void> {
  const settings = readSettings(environment);
  const services = await openServices(settings, {}, patience).catch((error: Error) => {
    throw explain(error, settings);
  });
  await run(services).finally(() => services.db.destroy());
}

/** What to tell an operator who may have expected her company's data, and mistyped where it is. */
export async function noticeOfNewCompany({ db, settings }: Services): Promise<string | null> {
  if (await hasCoordinator(db)) return null;
  const [place, setting] = settings.DATABASE_URL
    ? ['this database', 'DATABASE_URL']
    : [settings.DATA_DIR, 'DATA_DIR'];
  return `There is no company in ${place}, so this is a new database. If you expected yours, check ${setting}.`;
}
