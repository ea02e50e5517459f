import type { Package } from '#types/packages/package';
import type { Session } from '#types/sessions/session';
import { isBought } from '../sessions/numbering';

export interface PackageProgress {
  visitsDone: number;
  /** Those bought, less those cancelled. A make-up stands in for its missed session. */
  visitsTotal: number;
  cancelled: number;
  makeUpsOwed: number;
}

export function progressOf({ id }: Package, sessions: readonly Session[]): PackageProgress {
  const members = sessions.filter((session) => session.packageId === id);
  const visitsTotal = members.filter(isBought).length;
  return {
    visitsDone: members.filter(({ status }) => status === 'completed').length,
    visitsTotal,
    cancelled: members.filter((one) => one.status === 'cancelled' && !one.makeUpFor).length,
    makeUpsOwed: members.filter(({ makeUp }) => makeUp === 'owed').length,
  };
}
