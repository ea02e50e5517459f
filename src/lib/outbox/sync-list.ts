import type { HeldCause, OwnHeldReport } from '#types/held-reports/held-report';
import type { OutboxEntry, SeenSession } from '#types/outbox/entry';
import { groupBy } from '../core/collections';
import { isStep } from './kinds';

const groups = {
  stuck: 'attention',
  start_refused: 'attention',
  request_refused: 'attention',
  door_refused: 'attention',
  photo_refused: 'attention',
  declined: 'attention',
  waiting: 'waiting',
  photo_waiting: 'waiting',
  held: 'review',
  accepted: 'done',
  sent: 'done',
} as const;

export type SyncState = keyof typeof groups;
export type SyncGroup = (typeof groups)[SyncState];

const refusedStates: Partial<Record<OutboxEntry['kind'], SyncState>> = {
  start: 'start_refused',
  door: 'door_refused',
};

/** One line of the sync screen: a report, an observation, a request, or a Start that no report has followed yet. */
export interface SyncLine {
  id: string;
  sessionId: string;
  state: SyncState;
  group: SyncGroup;
  at: string;
  declineReason: string | null;
  /** Why it was held, if the server knows. */
  cause?: HeldCause | null;
  /** Absent for a report that the nurse sent from another phone. */
  entry?: OutboxEntry;
  session?: SeenSession;
}

/** Latest first. */
export function syncList(
  entries: readonly OutboxEntry[],
  heldReports: readonly OwnHeldReport[],
): SyncLine[] {
  const heldReportsByKey = new Map(
    heldReports.map((heldReport) => [heldReport.reportKey, heldReport]),
  );
  const keys = new Set<string | null>(entries.map((entry) => entry.key));
  const shown = [...groupBy(entries, (entry) => entry.visit.id).values()].flatMap((all) =>
    all.filter((entry) => entry.kind !== 'start' || entry === all.findLast(isStep)),
  );
  return [
    ...shown.flatMap((entry) => lineOf(entry, heldReportsByKey.get(entry.key))),
    ...heldReports.filter(({ reportKey }) => !keys.has(reportKey)).map(lineFromElsewhere),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

function lineOf(entry: OutboxEntry, heldReport: OwnHeldReport | undefined): SyncLine | [] {
  if (entry.kind === 'locate') return [];
  const state = stateOf(entry, heldReport);
  if (entry.stage === 'refused' && entry.dismissed) return [];
  return {
    id: entry.key,
    sessionId: entry.visit.id,
    state,
    group: state === 'declined' && entry.dismissed ? 'done' : groups[state],
    at: entry.occurredAt,
    declineReason: heldReport?.declineReason ?? null,
    cause: heldReport?.cause,
    entry,
    session: entry.visit,
  };
}

function stateOf(
  { kind, stage, photo }: OutboxEntry,
  heldReport: OwnHeldReport | undefined,
): SyncState {
  if (stage === 'waiting' || stage === 'stuck') return stage;
  if (stage === 'refused') return refusedStates[kind] ?? 'request_refused';
  if (photo?.stage === 'refused') return 'photo_refused';
  if (photo?.stage === 'waiting') return 'photo_waiting';
  if (heldReport) return knownStatus(heldReport);
  return stage === 'held' ? 'held' : 'sent';
}

function lineFromElsewhere(heldReport: OwnHeldReport): SyncLine {
  const { sessionId, heldAt, declineReason } = heldReport;
  const state = knownStatus(heldReport);
  const group = state === 'held' ? 'review' : 'done';
  return { id: sessionId + heldAt, sessionId, state, group, at: heldAt, declineReason };
}

/** A later server may have statuses that this release does not know. */
function knownStatus({ status }: OwnHeldReport): SyncState {
  return status in groups ? status : 'held';
}
