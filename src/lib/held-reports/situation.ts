import type { HeldCause, HeldReport } from '#types/held-reports/held-report';

export type Situation =
  | 'unknown'
  | 'credited'
  | 'done_by_colleague'
  | 'started_by_colleague'
  | 'cancelled'
  | 'reassigned'
  | 'moved'
  | 'inactive'
  | 'correction'
  | `undone_${HeldCause}`
  | 'unchanged';

/** What stands between a held report and its session now: the first thing a coordinator asks. */
export function situationOf(held: HeldReport): Situation {
  const { session, nurseId, nurseActive, report, cause } = held;
  if (!session) return 'unknown';
  if (held.placements.includes('amend')) return 'correction';
  const hers = session.nurseId === nurseId;
  if (session.status === 'completed' || session.status === 'missed')
    return hers ? 'credited' : 'done_by_colleague';
  if (session.status === 'cancelled') return 'cancelled';
  if (!hers) return session.status === 'in_progress' ? 'started_by_colleague' : 'reassigned';
  if (report.startAt && report.startAt !== session.startAt) return 'moved';
  if (!nurseActive) return 'inactive';
  return cause ? `undone_${cause}` : 'unchanged';
}
