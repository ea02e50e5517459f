import type { Db } from '../../database';
import { addWhatIsAssessed } from './assessment';
import { addWhatIsTold } from './changes';
import { createPackages } from './packages';

export async function up(db: Db): Promise<void> {
  await createPackages(db);
  await addWhatIsAssessed(db);
  await addWhatIsTold(db);
}
