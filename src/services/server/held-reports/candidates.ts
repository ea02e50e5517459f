import type { SalvagedReport } from '#types/held-reports/held-report';
import type { Session } from '#types/sessions/session';
import { dayOf, spanOfDays } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import type { HeldReportRow } from '../database/tables/held-reports';
import { toSession } from '../sessions/present';
import { overlapping, selectSessions } from '../sessions/read';

const MOST_CANDIDATES = 20;

const statusesFor = {
  outcome: ['scheduled'],
  correction: ['scheduled'],
  observation: ['scheduled', 'in_progress', 'completed', 'missed'],
} as const;

/** Where the office may have booked a lost visit again: the likeliest first. */
export async function candidatesFor(
  context: Context,
  { nurseId, customerId, kind, heldAt }: HeldReportRow,
  report: SalvagedReport,
): Promise<Session[]> {
  const seenAt = report.startAt ?? report.occurredAt;
  const time = seenAt ? Date.parse(seenAt) : heldAt;
  const rows = await overlapping(selectSessions(context), spanOfDays(dayOf(time)))
    .where('sessions.status', 'in', statusesFor[kind])
    .where((session) =>
      customerId
        ? session('customerId', '=', customerId)
        : session('sessions.nurseId', '=', nurseId).or('sessions.nurseId', 'is', null),
    )
    .execute();
  return rows
    .sort((a, b) => Math.abs(a.startAt - time) - Math.abs(b.startAt - time))
    .slice(0, MOST_CANDIDATES)
    .map(toSession);
}
