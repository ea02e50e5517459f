import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { ApplicationTables } from './applications';
import type { BillingTables } from './billing';
import type { BookingTables } from './booking';
import type { CompanyTables } from './company';
import type { CustomerTables } from './customers';
import type { EnquiryTables } from './enquiries';
import type { HeldReportTables } from './held-reports';
import type { HolidayTables } from './holidays';
import type { LeaveTables } from './leave';
import type { NurseTables } from './nurses';
import type { OfficeLogTables } from './office-log';
import type { PackageTables } from './packages';
import type { PayTables } from './pay';
import type { PhotoTables } from './photos';
import type { PushTables } from './push';
import type { RequestTables } from './requests';
import type { SessionTables } from './sessions';
import type { StatementTables } from './statements';

export interface Tables
  extends
    AccountTables,
    AlertTables,
    ApplicationTables,
    BillingTables,
    BookingTables,
    CompanyTables,
    CustomerTables,
    EnquiryTables,
    HeldReportTables,
    HolidayTables,
    LeaveTables,
    NurseTables,
    OfficeLogTables,
    PackageTables,
    PayTables,
    PhotoTables,
    PushTables,
    RequestTables,
    SessionTables,
    StatementTables {}
