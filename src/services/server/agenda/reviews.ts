import { sql } from 'kysely';
import { DAY, toIso } from '#lib/time/vietnam-time';
import { limits } from '#shared/limits';
import type { Alert } from '#types/sessions/alert';
import type { Review } from '#types/sessions/held-report';
import { selectAlerts, toAlert } from '../alerts/read';
import type { Context } from '../core/context';
import { prepared, type Slots } from '../database/prepared';

const HELD_DAYS = 90;
const DECIDED_DAYS = 14;

export interface Reviews {
  /** Oldest first. */
  reviews: Review[];
  /** The urgent alerts that those reports raised, saying no more than she wrote herself. */
  reviewAlerts: Alert[];
  /** The sessions among them whose families have been erased. */
  erasedReviewIds: string[];
}

interface Wanted {
  nurseId: string;
  heldSince: number;
  decidedSince: number;
}

const reviewsOf = prepared((db, { nurseId, heldSince, decidedSince }: Slots<Wanted>) =>
  db
    .selectFrom('heldReports')
    .leftJoin('customers', 'customers.id', 'heldReports.customerId')
    .select(['reportKey', 'sessionId', 'heldReports.status', 'heldAt', 'decidedAt'])
    .select(['declineReason', 'erasedAt'])
    .where('heldReports.nurseId', '=', nurseId)
    .where('heldAt', '>', heldSince)
    .where((held) => held('decidedAt', 'is', null).or('decidedAt', '>', decidedSince))
    .orderBy('heldAt', 'desc')
    .orderBy('heldReports.id')
    .limit(sql.lit(limits.pageSize.max)),
);

export async function loadReviews({ db, actor, now }: Context): Promise<Reviews> {
  const rows = await reviewsOf(db, {
    nurseId: actor.id,
    heldSince: now - HELD_DAYS * DAY,
    decidedSince: now - DECIDED_DAYS * DAY,
  }).execute();
  if (rows.length === 0) return { reviews: [], reviewAlerts: [], erasedReviewIds: [] };

  const sessionIds = rows.map((row) => row.sessionId);
  const alerts = await selectAlerts(db)
    .where('sessionId', 'in', sessionIds)
    .where('nurseId', '=', actor.id)
    .where('level', '=', 'urgent')
    .orderBy('id')
    .execute();
  return {
    reviews: rows
      .map(({ erasedAt, ...row }) => ({
        ...row,
        heldAt: toIso(row.heldAt),
        decidedAt: toIso(row.decidedAt),
      }))
      .reverse(),
    reviewAlerts: alerts.map(toAlert).map((alert) => ({
      ...alert,
      customerId: null,
      // A loss of weight would tell her the birth weight.
      findings: alert.findings.filter((finding) => finding.level === 'urgent'),
    })),
    erasedReviewIds: rows.filter((row) => row.erasedAt !== null).map((row) => row.sessionId),
  };
}
