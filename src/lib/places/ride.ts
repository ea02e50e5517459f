const KM_PER_DEGREE = 111.195;
const ROAD_FACTOR = 1.35;
const KM_PER_HOUR = 20;
const PARKING_MINUTES = 5;

export interface Point {
  lat: number;
  lng: number;
}

/** A flat map is exact enough within a city. */
function straightKm(from: Point, to: Point): number {
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  return Math.sqrt(north * north + east * east) * KM_PER_DEGREE;
}

export function metresBetween(from: Point, to: Point): number {
  return Math.round(straightKm(from, to) * 1_000);
}

/** By road, estimated from the straight line. */
export function rideKm(from: Point, to: Point): number {
  return straightKm(from, to) * ROAD_FACTOR;
}

export function rideMinutes(from: Point, to: Point): number {
  return (rideKm(from, to) / KM_PER_HOUR) * 60 + PARKING_MINUTES;
}
