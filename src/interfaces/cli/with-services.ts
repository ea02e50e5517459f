import type { Services } from '#services/server/core/context';
import { readSettings } from '#services/server/core/settings';
import { openServices } from '#services/server/open-services';

export async function withServices(
  run: (services: Services) => Promise<void>,
  environment: NodeJS.ProcessEnv = process.env,
): Promise<void> {
  const services = await openServices(readSettings(environment));
  await run(services).finally(() => services.db.destroy());
}
