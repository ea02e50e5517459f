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
