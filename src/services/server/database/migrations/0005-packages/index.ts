import type { Db } from '../../database';
import { addWhatIsAssessed } from './assessment';
import { createPackages } from './packages';

export async function up(db: Db): Promise<void> {
  await createPackages(db);
  await addWhatIsAssessed(db);
}
