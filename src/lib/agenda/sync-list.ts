import type { Command, SeenVisit } from '#types/agenda/command';
import type { Review } from '#types/sessions/held-report';
import { groupBy } from '../collections';

const groups = {
  stuck: 'attention',
  start_refused: 'attention',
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

/** One line of the sync screen: a report, or a Start that no report has followed yet. */
export interface SyncEntry {
  id: string;
  sessionId: string;
  state: SyncState;
  group: SyncGroup;
  at: string;
  declineReason: string | null;
  /** Absent for a report that she sent from another phone. */
  command?: Command;
  visit?: SeenVisit;
}

/** Latest first. */
export function syncList(commands: readonly Command[], reviews: readonly Review[]): SyncEntry[] {
  const reviewsByKey = new Map(reviews.map((review) => [review.reportKey, review]));
  const keys = new Set<string | null>(commands.map((command) => command.key));
  const shown = [...groupBy(commands, (command) => command.visit.id).values()].flatMap((all) =>
    all.filter((command) => command.kind !== 'start' || command === all.at(-1)),
  );
  return [
    ...shown.flatMap((command) => entryOf(command, reviewsByKey.get(command.key))),
    ...reviews.filter(({ reportKey }) => !keys.has(reportKey)).map(entryFromElsewhere),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

function entryOf(command: Command, review: Review | undefined): SyncEntry | [] {
  const state = stateOf(command, review);
  if (state === 'start_refused' && command.dismissed) return [];
  return {
    id: command.key,
    sessionId: command.visit.id,
    state,
    group: state === 'declined' && command.dismissed ? 'done' : groups[state],
    at: command.occurredAt,
    declineReason: review?.declineReason ?? null,
    command,
    visit: command.visit,
  };
}

function stateOf({ stage, photo }: Command, review: Review | undefined): SyncState {
  if (stage === 'waiting' || stage === 'stuck') return stage;
  if (stage === 'refused') return 'start_refused';
  if (photo?.stage === 'refused') return 'photo_refused';
  if (photo?.stage === 'waiting') return 'photo_waiting';
  if (review) return knownStatus(review);
  return stage === 'held' ? 'held' : 'sent';
}

function entryFromElsewhere(review: Review): SyncEntry {
  const { sessionId, heldAt, declineReason } = review;
  const state = knownStatus(review);
  const group = state === 'held' ? 'review' : 'done';
  return { id: sessionId + heldAt, sessionId, state, group, at: heldAt, declineReason };
}

/** A later server may have statuses that this release does not know. */
function knownStatus({ status }: Review): SyncState {
  return status in groups ? status : 'held';
}
