import type { Db } from '../../database';
import { createPackages } from './packages';

export async function up(db: Db): Promise<void> {
  await createPackages(db);
}
