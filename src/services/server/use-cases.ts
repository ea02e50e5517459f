import * as accounts from './people/accounts/index';
import * as agenda from './agenda/index';
import * as alerts from './alerts/index';
import * as applications from './people/applications/index';
import * as attention from './desk/attention/index';
import * as backup from './operations/backup/index';
import * as calendar from './desk/calendar/index';
import * as changes from './sessions/changes/index';
import * as company from './company/index';
import type { UseCases } from './core/use-case';
import * as customers from './customers/index';
import * as heldReports from './sessions/held-reports/index';
import * as leave from './people/leave/index';
import * as nurses from './people/nurses/index';
import * as offers from './offers/index';
import * as photos from './photos/index';
import * as planner from './desk/planner/index';
import * as privacy from './operations/privacy/index';
import * as push from './push/index';
import * as sessions from './sessions/index';
import * as spreadsheets from './desk/spreadsheets/index';

/** One for each operation of the contract: a missing one fails to compile. */
export const useCases: UseCases = {
  ...accounts,
  ...agenda,
  ...alerts,
  ...applications,
  ...attention,
  ...backup,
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
