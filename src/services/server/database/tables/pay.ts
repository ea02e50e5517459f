import type { Selectable } from 'kysely';
import type { AdjustmentKind } from '#types/pay/adjustment';
import type { PayEntry } from '#types/pay/payslip';
import type { PayRate } from '#types/pay/rate';
import type { Json, Moment } from '../columns';

export interface PayTables {
  payRates: PayRate;
  payAdjustments: {
    id: string;
    nurseId: string;
    kind: AdjustmentKind;
    /** It decides the month. A wasted trip's is its session's start. */
    at: Moment;
    amount: number | null;
    sessionId: string | null;
    reason: string | null;
    createdAt: Moment;
    createdBy: string;
    voidedAt: Moment | null;
    voidedBy: string | null;
    voidReason: string | null;
  };
  /** Pay may have changed from this month on: one nurse's or, with null, everyone's. */
  payMarks: { id: string; nurseId: string | null; month: string };
  /** The closed months. */
  payMonths: { month: string; closingId: string; closedAt: Moment };
  /** A row counts only once `payMonths` names its closing. */
  payslips: {
    closingId: string;
    nurseId: string;
    month: string;
    total: number;
    carriedOut: number;
    sessions: number;
    unpriced: number;
    carried: number;
    paidAt: Moment | null;
    entries: Json<PayEntry[]>;
  };
  /** For each nurse, at most one that is confirmed and one that waits. */
  nurseBankAccounts: {
    id: string;
    nurseId: string;
    bankBin: string;
    bankAccount: string;
    holderName: string;
    enteredAt: Moment;
    confirmedAt: Moment | null;
  };
}

export type BankAccountRow = Selectable<PayTables['nurseBankAccounts']>;
