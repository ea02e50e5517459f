import type { Db } from '../../database';
import { addAccounts, addPrices } from './accounts';
import { addOwners } from './owners';

export async function up(db: Db): Promise<void> {
  await addOwners(db);
  await addPrices(db);
  await addAccounts(db);
}
