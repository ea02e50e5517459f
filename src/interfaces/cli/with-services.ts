import type { Services } from '#services/server/core/context';
import { OperatorError } from '#services/server/core/operator-error';
import { readSettings } from '#services/server/core/settings';
import { openServices } from '#services/server/open-services';

export async function withServices(
  run: (services: Services) => Promise<void>,
  environment: NodeJS.ProcessEnv = process.env,
): Promise<void> {
  const settings = readSettings(environment);
  const services = await openServices(settings).catch((error: Error) => {
    if (error instanceof OperatorError || !('code' in error)) throw error;
    const suspects = settings.DATABASE_URL ? 'DATABASE_URL and DATA_DIR' : 'DATA_DIR';
    // A name with several addresses fails with a code and no message.
    const cause = error.message || String(error.code);
    throw new OperatorError(`Cannot open the data (${cause}). Check ${suspects}.`);
  });
  await run(services).finally(() => services.db.destroy());
}
