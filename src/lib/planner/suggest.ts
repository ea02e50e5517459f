import { type Obstacle, obstacles, type Suggestion } from '#types/planner/plan';
import { type Slot, whyDayOff } from '../booking/fit';
import { mismatches } from '../offers/matching';
import { toIso } from '../time/vietnam-time';
import { fits } from './choice';
import { detourOf, obstacleIn } from './route';
import { costOf } from './session-problem';
import { familiarityOf, type Job, type Nurse, worksThroughout } from './staff';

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

/** Each outweighs all that are smaller, so a coordinator's likeliest exceptions come first. */
const DISTANCE: Record<Obstacle | 'stranger', number> = {
  inactive: 32,
  stranger: 16,
  skill: 8,
  district: 4,
  overlap: 2,
  leave: 1,
  not_available: 0.5,
  ride: 0,
};

function distanceFromFitting({ obstacles: found, familiarity }: Suggestion): number {
  const asStranger = familiarity === 'none' ? DISTANCE.stranger : 0;
  return found.reduce((sum, { code }) => sum + DISTANCE[code], asStranger);
}

/** Those who fit, the best first, and then the rest. Equals keep their order. */
export function suggest(job: Job, nurses: readonly Nurse[]): Suggestion[] {
  return nurses
    .map((nurse) => {
      const suggestion = assess(nurse, job);
      const rank = fits(suggestion) ? costOf(job, nurse) : distanceFromFitting(suggestion);
      return { suggestion, rank };
    })
    .sort((a, b) => Number(fits(b.suggestion)) - Number(fits(a.suggestion)) || a.rank - b.rank)
    .map(({ suggestion }) => suggestion);
}
