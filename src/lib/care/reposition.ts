import type { Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import { allReadings, babyOutcomeOf, outcomeOf } from './outcome';

/** For each baby's position in a record that is merged away, her position in the one that stays. */
export type Positions = readonly number[];

export function movesAnyBaby(positions: Positions): boolean {
  return positions.some((position, before) => position !== before);
}

/** Readings without a baby on the list keep their order after the others. */
function positionAfter(position: number, positions: Positions): number {
  return positions[position] ?? Math.max(...positions) + 1 + position - positions.length;
}

/** The same record, with each baby's readings at her new position. */
export function repositioned<Recorded extends Outcome>(
  record: Recorded,
  positions: Positions,
): Recorded {
  const readings = allReadings(outcomeOf(record));
  const placed = new Map(readings.map((baby, from) => [positionAfter(from, positions), baby]));
  const [first, ...otherBabies] = Array.from(
    { length: Math.max(...placed.keys()) + 1 },
    (_, position) => babyOutcomeOf(placed.get(position) ?? {}),
  );
  return { ...record, ...first, otherBabies };
}

export function repositionedFinding(finding: Finding, positions: Positions): Finding {
  const { baby, babyId, ...rest } = finding;
  return baby === undefined ? rest : { ...rest, baby: positionAfter(baby, positions) };
}
