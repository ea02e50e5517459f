import type { HeldReport } from '#types/held-reports/held-report';

export type Situation =
  | 'unknown'
  | 'credited'
  | 'done_by_colleague'
  | 'started_by_colleague'
  | 'cancelled'
  | 'reassigned'
  | 'moved'
  | 'inactive'
  | 'unchanged';

/** What stands between a held report and its session now: the first thing a coordinator asks. */
export function situationOf({ session, nurseId, nurseActive, report }: HeldReport): Situation {
  if (!session) return 'unknown';
  const hers = session.nurseId === nurseId;
  if (session.status === 'completed' || session.status === 'missed')
    return hers ? 'credited' : 'done_by_colleague';
  if (session.status === 'cancelled') return 'cancelled';
  if (!hers) return session.status === 'in_progress' ? 'started_by_colleague' : 'reassigned';
  if (report.startAt && report.startAt !== session.startAt) return 'moved';
  return nurseActive ? 'unchanged' : 'inactive';
}
