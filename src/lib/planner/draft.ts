import type { Problem } from '#types/core/problem';
import type { Plan, PlanRow, Suggestion, UnplacedReason } from '#types/planner/plan';
import { byStart, hindrancesAlong, type Slot } from '../booking/route';
import { distinct, groupBy } from '../core/collections';
import { spanOf } from '../time/vietnam-time';
import { obstaclesAmong } from './choice';

// A proposal while the coordinator edits it.

export type Choice = Omit<Suggestion, 'visitsADay'>;

export interface DraftRow extends PlanRow {
  index: number;
  choice: Choice | null;
  /** Why the planner left it over, if it did. */
  reason: UnplacedReason | null;
  /** Whether accepting books it. */
  included: boolean;
  /** The server said that it no longer holds. */
  stale: boolean;
  /** Its visits need no nurse any more. */
  settled?: boolean;
}

export function toDraft({ assignments, unplaced }: Plan): DraftRow[] {
  return [
    ...unplaced.map((row) => ({ ...row, choice: null })),
    ...assignments.map(({ nurseId, nurseName, familiarity, addedKm, ...row }) => ({
      ...row,
      reason: null,
      choice: { nurseId, nurseName, familiarity, addedKm, obstacles: [] },
    })),
  ].map((row, index) => ({ ...row, index, included: row.choice !== null, stale: false }));
}

export function includedIn(rows: readonly DraftRow[]): (DraftRow & { choice: Choice })[] {
  return rows.filter((row): row is DraftRow & { choice: Choice } => row.included && !!row.choice);
}

export interface Totals {
  sessions: number;
  covered: number;
  nurses: number;
  km: number;
  /** A nurse who was chosen despite a warning has no estimate. */
  kmIsComplete: boolean;
}

export function totalsOf(rows: readonly DraftRow[]): Totals {
  const included = includedIn(rows);
  return {
    sessions: rows.flatMap((row) => row.visits).length,
    covered: included.flatMap((row) => row.visits).length,
    nurses: distinct(included.map((row) => row.choice.nurseId)).length,
    km: included.reduce((sum, row) => sum + (row.choice.addedKm ?? 0), 0),
    kmIsComplete: included.every((row) => row.choice.addedKm !== null),
  };
}

function slotsOf({ customerId, point, visits: sessions }: PlanRow): Slot[] {
  return sessions.map((session) => ({
    ...spanOf(session),
    sessionId: session.sessionId,
    customerId,
    point,
  }));
}

/** Adds to a suggestion for `row` the obstacles in the other rows, which the server cannot see. */
export function besideOtherRows(
  row: DraftRow,
  rows: readonly DraftRow[],
): <Chosen extends Choice>(suggestion: Chosen) => Chosen {
  const others = includedIn(rows).filter((other) => other.index !== row.index);
  const rowsOf = groupBy(others, (other) => other.choice.nurseId);
  const wanted = slotsOf(row);
  return (suggestion) => {
    const route = (rowsOf.get(suggestion.nurseId) ?? []).flatMap(slotsOf).sort(byStart);
    const added = obstaclesAmong(hindrancesAlong(route, wanted)).filter(
      ({ code }) => !suggestion.obstacles.some((known) => known.code === code),
    );
    return { ...suggestion, obstacles: [...suggestion.obstacles, ...added] };
  };
}

/** Rows that were ticked or changed may stand in each other's way, though the planner's never do. */
export function withRivals(rows: readonly DraftRow[], edited: readonly DraftRow[]): DraftRow[] {
  const nurseIds = new Set(includedIn(edited).map((row) => row.choice.nurseId));
  const rowsOf = groupBy(includedIn(rows), (row) => row.choice.nurseId);
  return rows.map((row) => {
    if (!row.included || !row.choice || !nurseIds.has(row.choice.nurseId)) return row;
    const choice = besideOtherRows(row, rowsOf.get(row.choice.nurseId) ?? [])(row.choice);
    return choice.obstacles.length > row.choice.obstacles.length ? { ...row, choice } : row;
  });
}

/** A stale row as it is now. Its nurse must be chosen again, since she was chosen for other facts. */
export function refreshed(row: DraftRow, present: PlanRow | null): DraftRow {
  return { ...row, ...present, choice: null, included: false, settled: present === null };
}

/** Marks and leaves out the rows that a refusal names, so that the rest can still be accepted. */
export function withRefusal(rows: readonly DraftRow[], problem: Problem): DraftRow[] {
  const staleIds = new Set(problem.staleIds);
  const clashing = new Set(problem.clashes?.map((clash) => clash.sessionId));
  const isNamed = ({ customerId, visits: sessions }: DraftRow): boolean =>
    staleIds.has(customerId) || sessions.some((session) => clashing.has(session.sessionId));
  return rows.map((row) =>
    row.included && isNamed(row) ? { ...row, included: false, stale: true } : row,
  );
}
