import type { ApplicationStatus } from '../applications/application';

export type SessionNews = 'assigned' | 'moved' | 'cancelled' | 'removed' | 'relocated';

/** Something to push. It holds ids and times only: a push never names a family. */
export type Notice =
  /** To every nurse who matches the offer when the push is sent. */
  | { kind: 'offer'; offerId: string }
  /** To one nurse, once for a whole package; `sessionId` and `startAt` are its first visit's. */
  | {
      kind: 'visits';
      news: SessionNews;
      nurseId: string;
      sessionId: string;
      startAt: number;
      count: number;
    }
  | { kind: 'application_step'; userId: string; status: ApplicationStatus | 'training_scheduled' }
  | {
      kind: 'request_closed';
      nurseId: string;
      startAt: number;
      status: 'done' | 'answered' | 'declined';
    }
  /** To the nurses who have a payslip in a month that was closed. */
  | { kind: 'payslips'; month: string; nurseIds: string[] }
  /** To the owners: a nurse has given a bank account. */
  | { kind: 'pay_account'; nurseId: string }
  /** To every coordinator. */
  | { kind: 'request'; requestId: string }
  | { kind: 'new_application'; applicationId: string }
  | { kind: 'bank_account' }
  | { kind: 'urgent_alert'; alertId: string }
  /** A watch alert about a baby's temperature, pushed once. */
  | { kind: 'warm_alert'; alertId: string };
