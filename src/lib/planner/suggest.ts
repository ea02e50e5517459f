import { type Obstacle, obstacles, type Suggestion } from '#types/plan';
import { mismatches } from '../offers/matching';
import { type Slot, whyDayOff } from '../sessions/fit';
import { toIso } from '../time/vietnam-time';
import { detourOf, obstacleIn } from './route';
import { familiarityOf, type Job, type Nurse, worksThroughout } from './staff';
import { costOf } from './visit-problem';

/** Each kind of obstacle once, the gravest first, with the first visit that it stops. */
export function obstaclesOf(nurse: Nurse, job: Job): Suggestion['obstacles'] {
  const found = new Map<Obstacle, number | null>(
    mismatches(nurse, job.need).map((code) => [code, null]),
  );
  const note = (code: Obstacle | null, slot: Slot): void => {
    if (code && !found.has(code)) found.set(code, slot.start);
  };
  for (const slot of job.slots) note(obstacleIn(nurse.slots, slot), slot);
  if (!worksThroughout(nurse, job)) {
    job.slots.forEach((slot, index) => note(whyDayOff(job.days[index] ?? '', nurse), slot));
  }
  return obstacles
    .filter((code) => found.has(code))
    .map((code) => ({ code, at: toIso(found.get(code) ?? null) }));
}

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

function assess(nurse: Nurse, job: Job): Suggestion {
  const found = obstaclesOf(nurse, job);
  const detour = found.length > 0 ? null : detourOf(job.slots, [nurse.slots], nurse.base);
  return {
    nurseId: nurse.nurseId,
    nurseName: nurse.fullName,
    familiarity: familiarityOf(job, nurse.nurseId),
    obstacles: found,
    addedKm: detour && toTenths(detour.km),
    visitsADay: detour && toTenths(detour.load / Math.max(1, job.slots.length)),
  };
}

/** Lower for a nurse whom a coordinator is likelier to choose all the same. */
function distanceFromFitting({ obstacles: found, familiarity }: Suggestion): number {
  const has = (code: Obstacle): number => Number(found.some((obstacle) => obstacle.code === code));
  const isStranger = Number(familiarity === 'none');
  const ranks = [has('inactive'), isStranger, has('skill'), has('district'), has('overlap')];
  return [...ranks, has('leave') || has('not_available')].reduce((sum, rank) => sum * 2 + rank);
}

/** Those who fit, the best first, and then the rest. Equals keep their order. */
export function suggest(job: Job, nurses: readonly Nurse[]): Suggestion[] {
  return nurses
    .map((nurse) => {
      const suggestion = assess(nurse, job);
      const fits = suggestion.obstacles.length === 0;
      return {
        suggestion,
        fits,
        rank: fits ? costOf(job, nurse) : distanceFromFitting(suggestion),
      };
    })
    .sort((a, b) => Number(b.fits) - Number(a.fits) || a.rank - b.rank)
    .map(({ suggestion }) => suggestion);
}
