import type { Fix } from '#types/door/door';
import { type Place, pointOf } from '../places/point';
import { metresBetween, type Point } from '../places/ride';

/** Two fixes at one door differ by about this much. */
const SAME_DOOR_M = 30;

/** The door's own coordinates. Those of a ward's or a district's centre are no door. */
export function pinOf(place: Place): Point | null {
  const { lat, lng } = place;
  if (lat === null || lng === null) return null;
  const isCentre = [place.ward, null].some(
    (ward) => metresBetween({ lat, lng }, pointOf({ ...place, ward, lat: null, lng: null })) === 0,
  );
  return isCentre ? null : { lat, lng };
}

/** What comes of a nurse's fix at the door. Only the office moves a pin that is there. */
export function judgePin(fix: Fix, pin: Point | null): 'save' | 'propose' | 'same' {
  if (!pin) return 'save';
  return metresBetween(fix, pin) > Math.max(SAME_DOOR_M, fix.accuracyM) ? 'propose' : 'same';
}
