import type { Point } from '../places/ride';

export type MapLinkProblem = 'short_link' | 'no_coordinates' | 'outside_vietnam';

export type MapLink = { point: Point; problem?: undefined } | { problem: MapLinkProblem };

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${NUMBER}[,\s+]+${NUMBER}`;
const ANGLE = String.raw`(\d{1,3})°\s*(\d{1,2})['′]\s*([\d.]+)["″]\s*`;

/** Best first: a link names its pin or destination, and also the middle of the map as it was shown. */
const decimalPatterns = [
  String.raw`^.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:daddr|destination|coordinate|q|query)=(?:loc:)?${PAIR}`,
  String.raw`/(?:place|search|dir/[^/]*)/${PAIR}`,
  String.raw`[?&]ll=${PAIR}`,
  String.raw`^(?!.*/dir/).*/@${PAIR}`,
  String.raw`^(?:geo:|\()?${PAIR}`,
].map((pattern) => new RegExp(pattern, 's'));

/** As a phone set to Vietnamese copies them: "10,7812, 106,6851". */
const commaDecimals = /^\(?(\d{1,3},\d+)[,;]?\s+(\d{1,3},\d+)\)?$/;
const degreesMinutesSeconds = new RegExp(`${ANGLE}[NB][,\\s+]*${ANGLE}[EĐ]`);
const shortLink = /\b(?:goo\.gl|g\.co|share\.google|maps\.apple\/p)\//;

const VIETNAM = { south: 8, north: 23.5, west: 102, east: 110 };

/** The place in a pasted Google or Apple Maps link, or in bare coordinates. Nothing is fetched. */
export function readMapLink(pasted: string): MapLink {
  const text = decode(pasted.trim());
  const point = pointIn(text);
  if (!point) return { problem: shortLink.test(text) ? 'short_link' : 'no_coordinates' };
  const { lat, lng } = point;
  const inVietnam =
    lat >= VIETNAM.south && lat <= VIETNAM.north && lng >= VIETNAM.west && lng <= VIETNAM.east;
  return inVietnam ? { point } : { problem: 'outside_vietnam' };
}

/** As `readMapLink` reads it back. */
export function formatPoint({ lat, lng }: Point): string {
  return [lat, lng].map((angle) => (Number.isInteger(angle) ? angle.toFixed(1) : angle)).join(', ');
}

/** `decodeURIComponent` throws on a link that was cut short; this does not. */
function decode(text: string): string {
  return new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text') ?? '';
}

function pointIn(text: string): Point | undefined {
  for (const pattern of [commaDecimals, ...decimalPatterns]) {
    const [, lat, lng] = pattern.exec(text) ?? [];
    if (lat && lng) return { lat: numberOf(lat), lng: numberOf(lng) };
  }
  const parts = degreesMinutesSeconds.exec(text)?.slice(1).map(Number);
  return parts && { lat: angleOf(parts.slice(0, 3)), lng: angleOf(parts.slice(3)) };
}

function numberOf(text: string): number {
  return Number(text.replace(',', '.'));
}

function angleOf([degrees = 0, minutes = 0, seconds = 0]: number[]): number {
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
}
