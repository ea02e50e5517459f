import * as accounts from './accounts/index';
import * as agenda from './agenda/index';
import * as alerts from './alerts/index';
import * as applications from './applications/index';
import * as attention from './attention/index';
import * as calendar from './calendar/index';
import * as changes from './changes/index';
import * as company from './company/index';
import type { UseCases } from './core/use-case';
import * as customers from './customers/index';
import * as heldReports from './held-reports/index';
import * as leave from './leave/index';
import * as nurses from './nurses/index';
import * as offers from './offers/index';
import * as photos from './photos/index';
import * as planner from './planner/index';
import * as privacy from './privacy/index';
import * as push from './push/index';
import * as sessions from './sessions/index';
import * as spreadsheets from './spreadsheets/index';

/** One for each operation of the contract: a missing one fails to compile. */
export const useCases: UseCases = {
  ...accounts,
  ...agenda,
  ...alerts,
  ...applications,
  ...attention,
  ...calendar,
  ...changes,
  ...company,
  ...customers,
  ...heldReports,
  ...leave,
  ...nurses,
  ...offers,
  ...photos,
  ...planner,
  ...privacy,
  ...push,
  ...sessions,
  ...spreadsheets,
};
