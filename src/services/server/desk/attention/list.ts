import { rankItems } from '#lib/desk/attention/rules';
import { limits } from '#shared/limits';
import { invalid } from '../../core/refusal';
import { useCase } from '../../core/use-case';
import { closuresWithVisits, inactiveNurses, nursesOnLeave } from './absences';
import { deletionRequests, newApplications } from './people';
import { heldReports, openAlerts } from './reports';
import { unfetchedChanges } from './unfetched';
import { missedVisits, overdueVisits, unassignedVisits } from './visits';

/** Every desk polls these, so each reads through an index that bounds it. */
const sources = [
  openAlerts,
  heldReports,
  missedVisits,
  overdueVisits,
  unassignedVisits,
  nursesOnLeave,
  inactiveNurses,
  closuresWithVisits,
  unfetchedChanges,
  newApplications,
  deletionRequests,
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
