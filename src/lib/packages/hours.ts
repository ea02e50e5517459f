// A shift's length is typed in hours, and kept in minutes like any other.

/** From here on, a length reads better in hours. */
const SHIFT_MINUTES = 180;

export function readsInHours(minutes: string): boolean {
  return Number(minutes) >= SHIFT_MINUTES && Number(minutes) % 15 === 0;
}

/** "7,5" gives "450". What is not a number is passed on, to be refused as such. */
export function minutesInHours(hours: string): string {
  const typed = hours.trim().replace(',', '.');
  return /^\d+\.?\d*$/.test(typed) ? String(Math.round(Number(typed) * 60)) : hours;
}
