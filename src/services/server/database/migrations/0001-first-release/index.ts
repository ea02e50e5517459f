import type { Db } from '../../database';
import { createAccountTables } from './accounts';
import { createAlertTables } from './alerts';
import { createApplicationTables } from './applications';
import { createCompanyTables } from './company';
import { createCustomerTables } from './customers';
import { createHeldReportTables } from './held-reports';
import { createLeaveTables } from './leave';
import { createNurseTables } from './nurses';
import { createPhotoTables } from './photos';
import { createPushTables } from './push';
import { createSessionTables } from './sessions';

export async function up(db: Db): Promise<void> {
  await createCompanyTables(db);
  await createAccountTables(db);
  await createPhotoTables(db);
  await createApplicationTables(db);
  await createNurseTables(db);
  await createCustomerTables(db);
  await createSessionTables(db);
  await createLeaveTables(db);
  await createAlertTables(db);
  await createHeldReportTables(db);
  await createPushTables(db);
}
