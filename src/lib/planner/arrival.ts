import { assess, type Booking } from '../booking/assessment';
import { rideBetween, type Stop } from '../booking/route';
import { urgentSpan } from '../offers/urgent';
import type { Point } from '../places/ride';
import { dayOf, HOUR, MINUTE, timeAt } from '../time/vietnam-time';
import type { Nurse } from './staff';

/** To take the call and pack her kit. */
const GETTING_READY = 10 * MINUTE;
/** This long after a session, she is taken to be still near it. */
const LINGERING = HOUR;
const STEP = 5 * MINUTE;

export interface Call extends Omit<Booking, 'slots'> {
  point: Point;
  durationMin: number;
}

export interface Reach {
  arriveAt: number;
  rideMin: number;
  busyUntil: number | null;
}

/** The first start at which nothing but her districts stands against the nurse taking the call. */
export function earliestReach(nurse: Nurse, call: Call, now: number): Reach | undefined {
  const door: Stop = { ...call, start: now, end: now };
  const reachFrom = (from: Stop, leaveAt: number, busyUntil: number | null): Reach => {
    const rideMin = Math.ceil(rideBetween(from, door));
    return { arriveAt: Math.ceil((leaveAt + rideMin * MINUTE) / STEP) * STEP, rideMin, busyUntil };
  };
  const home: Stop = { ...door, customerId: '', point: nurse.base };
  const here = nurse.slots.findLast(({ start, end }) => start <= now && now < end + LINGERING);
  const atOnce = reachFrom(here ?? home, now + GETTING_READY, null);
  const opening = nurse.availableHours ? timeAt(dayOf(now), nurse.availableHours.from) : 0;
  const reaches = [
    ...(here && here.end > now ? [] : [atOnce]),
    ...(opening > atOnce.arriveAt ? [{ ...atOnce, arriveAt: opening }] : []),
    ...nurse.slots
      .filter(({ end }) => end > now)
      .map((slot) => reachFrom(slot, slot.end, slot.end)),
  ];
  return reaches
    .sort((a, b) => a.arriveAt - b.arriveAt)
    .find(({ arriveAt: start }) => {
      const slot = { ...door, sessionId: 'urgent', start, end: start + call.durationMin * MINUTE };
      const findings = [...assess(nurse, [{ ...call, slots: [slot] }])];
      return start < urgentSpan(now).end && findings.every(({ code }) => code === 'district');
    });
}
