import type { Obstacle } from '#types/booking/obstacle';
import type { Suggestion } from '#types/planner/plan';
import { assess } from '../booking/assessment';
import { fits, obstaclesAmong } from './choice';
import { detourOf } from './route';
import { costOf } from './session-problem';
import { familiarityOf, type Job, type Nurse } from './staff';

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

function suggestionOf(nurse: Nurse, job: Job): Suggestion {
  const found = obstaclesAmong(assess(nurse, [job]));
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
  inactive: 64,
  blocked: 32,
  stranger: 16,
  skill: 8,
  district: 4,
  overlap: 2,
  leave: 1,
  not_available: 0.5,
  rest: 0.25,
  hours: 0.125,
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
      const suggestion = suggestionOf(nurse, job);
      const rank = fits(suggestion) ? costOf(job, nurse) : distanceFromFitting(suggestion);
      return { suggestion, rank };
    })
    .sort((a, b) => Number(fits(b.suggestion)) - Number(fits(a.suggestion)) || a.rank - b.rank)
    .map(({ suggestion }) => suggestion);
}
