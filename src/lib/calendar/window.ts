const FETCH_STEP = 10;
const SPARE_ROWS = 3;

/** A run of rows. */
export interface Rows {
  offset: number;
  limit: number;
}

/** The rows to draw: those in sight, and a few more that Tab and a slow scroll reach next. */
export function rowsToDraw(inSight: Rows, total: number): number[] {
  const end = Math.min(total, inSight.offset + inSight.limit + SPARE_ROWS);
  const first = Math.max(0, Math.min(inSight.offset, total - inSight.limit) - SPARE_ROWS);
  return Array.from({ length: end - first }, (_, index) => first + index);
}

/** The rows to fetch. They move in steps, and are there before they come into sight. */
export function rowsToFetch(inSight: Rows): Rows {
  const step = Math.floor(inSight.offset / FETCH_STEP);
  const offset = Math.max(0, step - 1) * FETCH_STEP;
  const end = (step + Math.ceil(inSight.limit / FETCH_STEP) + 2) * FETCH_STEP;
  return { offset, limit: end - offset };
}

/** In rem. The least still leaves each visit 24 px for a mouse to hit. */
export const laneHeights = {
  day: { least: 1.75, most: 3.375 },
  week: { least: 3.125, most: 5.5 },
};

/** A few nurses have tall lanes. Lanes shrink, by whole pixels, so that more nurses are in sight. */
export function laneHeight(view: keyof typeof laneHeights, room: number, nurses: number): number {
  const { least, most } = laneHeights[view];
  const share = Math.floor((room / Math.max(1, nurses)) * 16) / 16;
  return Math.min(most, Math.max(least, share));
}
