import { limits } from '#shared/limits';
import { rankItems } from '#lib/attention/rules';
import { invalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { closuresWithSessions, inactiveNurses, nursesOnLeave } from './absences';
import { doubtfulSessions, proposedPins } from './doubts';
import { heldReports, openAlerts } from './findings';
import { followUps } from './follow-ups';
import { sessionsThatNoLongerFit } from './misfits';
import { moneySources } from './money';
import { enquiriesToCall, overdueBirths } from './outreach';
import { deletionRequests, newApplications } from './people';
import { openRequests, reportedIssues } from './requests';
import { addedSkills, expiringLicences } from './roster';
import { serverTroubles } from './server';
import { missedSessions, overdueSessions, unassignedSessions } from './sessions';
import { unfetchedChanges } from './unfetched';

/** Every desk polls these, so each reads through an index that bounds it. */
const sources = [
  openAlerts,
  heldReports,
  openRequests,
  reportedIssues,
  followUps,
  addedSkills,
  expiringLicences,
  missedSessions,
  overdueSessions,
  unassignedSessions,
  nursesOnLeave,
  inactiveNurses,
  sessionsThatNoLongerFit,
  closuresWithSessions,
  unfetchedChanges,
  doubtfulSessions,
  proposedPins,
  overdueBirths,
  enquiriesToCall,
  newApplications,
  deletionRequests,
  ...moneySources,
  serverTroubles,
];

/** Nothing is stored: an item is there for as long as its cause is. */
export const listAttention = useCase('listAttention', async (context, { query }) => {
  const { limit = limits.pageSize.usual, cursor } = query;
  const after = cursor ? Buffer.from(cursor, 'base64url').toString() : '';
  if (cursor && !/^\d{3} /.test(after)) throw invalid('cursor', 'invalid');

  const found = [];
  // One after the other, so that a poll holds one connection and leaves the pool to the nurses.
  for (const source of sources) found.push(...(await source(context)));
  const rest = rankItems(found, context.now).filter(({ rank }) => rank > after);
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return {
    items: rest.slice(0, limit).map(({ item }) => item),
    nextCursor: last ? Buffer.from(last.rank).toString('base64url') : null,
    total: found.length,
  };
});
