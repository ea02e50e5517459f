import type { Db } from '../../database';
import { addOwners } from './owners';

export async function up(db: Db): Promise<void> {
  await addOwners(db);
}
