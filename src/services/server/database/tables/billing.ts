import type { Selectable } from 'kysely';
import type { PaymentKind, PaymentMethod } from '#types/billing/account';
import type { ServicePrice } from '#types/billing/price';
import type { ServiceType } from '#types/sessions/service';
import type { Json, Moment } from '../columns';

/** What is never edited or deleted, only voided. */
interface Recorded {
  id: string;
  amount: number;
  note: string | null;
  recordedBy: string | null;
  recordedAt: Moment;
  voidedBy: string | null;
  voidedAt: Moment | null;
  voidReason: string | null;
}

export interface BillingTables {
  servicePrices: ServicePrice;
  /** The highest number is the present one. */
  companyBankAccounts: {
    number: number;
    bankBin: string;
    bankAccount: string;
    holder: string | null;
    setBy: string;
    setAt: Moment;
  };
  payments: Recorded & {
    customerId: string;
    kind: PaymentKind;
    /** Null for an opening entry or an adjustment, in which no money moves. */
    method: PaymentMethod | null;
    paidAt: Moment;
    /** The amount by service, fixed when it is recorded so that a past month's takings stay put. */
    shares: Json<Partial<Record<ServiceType, number>>>;
    /** Who took it at the door, and at which session. */
    nurseId: string | null;
    sessionId: string | null;
  };
  handIns: Recorded & { nurseId: string };
  /** The codes of records that were merged into this customer, which her family may still quote. */
  formerPaymentCodes: { code: string; customerId: string };
}

export type PaymentRow = Selectable<BillingTables['payments']>;
export type HandInRow = Selectable<BillingTables['handIns']>;
