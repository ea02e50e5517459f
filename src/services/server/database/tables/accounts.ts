import type { Generated } from 'kysely';
import type { Language, Role } from '#types/accounts/account';
import type { HistoryAction, HistoryDetails } from '#types/core/history';
import type { SignOutCause } from '#types/core/problem';
import type { Flag, Json, Moment } from '../columns';

export interface AccountTables {
  users: {
    id: string;
    /** The sign-in number. Null once it is released or the account is removed. */
    phone: string | null;
    /** A coordinator's or a nurse's, as the history shows it. */
    name: string | null;
    role: Role;
    /** Set only on a coordinator. */
    owner: Generated<Flag>;
    /** The last one chosen on any device: the next sign-in starts with it. */
    language: Generated<Language>;
    passwordHash: string | null;
    codeHash: string | null;
    codeExpiresAt: Moment | null;
    /** The coordinator who saw the code. Null for the command line. */
    codeIssuedBy: string | null;
    consentAt: Moment | null;
    deletionRequestedAt: Moment | null;
    /** The row stays, so that the history keeps its actors apart. */
    removedAt: Moment | null;
    createdAt: Moment;
  };
  tokens: { hash: string; userId: string; language: Language; lastUsedAt: Moment };
  /** Tokens that were ended from elsewhere, so that their devices can be told why. */
  signOuts: { tokenHash: string; cause: SignOutCause; endedAt: Moment };
  /** Rate limits, shared by all processes. */
  counters: { key: string; count: number; resetAt: Moment };
  idempotencyKeys: {
    userId: string;
    key: string;
    operation: string;
    requestHash: string;
    resultId: string;
    /** When a reopening undid the tap that came with it. */
    withdrawnAt: Moment | null;
    createdAt: Moment;
  };
  history: {
    id: string;
    at: Moment;
    /** Null for the server's own doing and for the command line. */
    actorId: string | null;
    action: HistoryAction;
    /** Whose history it is: a customer's id (also for her sessions), a user's, or `company`. */
    subjectId: string;
    details: Json<HistoryDetails>;
  };
}
