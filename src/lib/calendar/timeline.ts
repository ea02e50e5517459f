import type { BriefSession } from '#types/calendar/calendar';
import { dayOf, HOUR, MINUTE, overlaps, spanOf, spanOfDays, timeAt } from '../time/vietnam-time';

const DROP_STEP = 15 * MINUTE;
const USUAL_FIRST_HOUR = 6.75;

interface Timed {
  startAt: string;
  durationMin: number;
}

/** A visit's part of one day, in hours since midnight. */
export interface Block<Item> {
  session: Item;
  from: number;
  hours: number;
  /** Visits that share a time lie on different tracks, counted from 0. */
  track: number;
  /** How many tracks it and the visits that it is chained to by overlaps need. */
  tracks: number;
  /** It began the day before. */
  openStart: boolean;
  /** It goes on the day after. */
  openEnd: boolean;
}

export function sessionsOn<Item extends Timed>(sessions: readonly Item[], day: string): Item[] {
  const span = spanOfDays(day);
  return sessions.filter((session) => overlaps(spanOf(session), span));
}

export function hourOf(time: number, day: string): number {
  return (time - timeAt(day)) / HOUR;
}

/** Lays out the visits, earliest first, that touch a day, so that none covers another. */
export function layOut<Item extends Timed>(sessions: readonly Item[], day: string): Block<Item>[] {
  const whole = spanOfDays(day);
  const groups: { trackEnds: number[]; blocks: Omit<Block<Item>, 'tracks'>[] }[] = [];
  for (const session of sessionsOn(sessions, day)) {
    const span = spanOf(session);
    const [start, end] = [Math.max(span.start, whole.start), Math.min(span.end, whole.end)];
    let group = groups.at(-1);
    if (!group || group.trackEnds.every((trackEnd) => trackEnd <= start)) {
      group = { trackEnds: [], blocks: [] };
      groups.push(group);
    }
    const free = group.trackEnds.findIndex((trackEnd) => trackEnd <= start);
    const track = free < 0 ? group.trackEnds.length : free;
    group.trackEnds[track] = end;
    group.blocks.push({
      session,
      track,
      from: (start - whole.start) / HOUR,
      hours: (end - start) / HOUR,
      openStart: span.start < whole.start,
      openEnd: span.end > whole.end,
    });
  }
  return groups.flatMap(({ trackEnds, blocks }) =>
    blocks.map((block) => ({ ...block, tracks: trackEnds.length })),
  );
}

/** A dragged visit lands on a quarter of an hour. A hand that wavers on its way to another nurse moves nothing. */
export function startAfterDrag(start: number, hours: number): number {
  const shift = hours * HOUR;
  if (Math.abs(shift) < DROP_STEP) return start;
  return Math.round((start + shift) / DROP_STEP) * DROP_STEP;
}

/** A hint while dragging; the preview that follows a drop has the last word. */
export function wouldClash(
  session: BriefSession,
  start: number,
  lane: readonly BriefSession[],
): boolean {
  const span = { start, end: start + session.durationMin * MINUTE };
  return lane.some(
    (other) =>
      other.id !== session.id &&
      !['missed', 'cancelled'].includes(other.state) &&
      overlaps(span, spanOf(other)),
  );
}

/** The same time of day, on another day. */
export function startOnDay(start: number, day: string): number {
  return timeAt(day) + start - timeAt(dayOf(start));
}

/** Where a timeline opens: on the working day, unless that would leave the present out of sight. */
export function firstHourShown(day: string, now: number, hoursShown: number): number {
  const present = hourOf(now, day);
  if (dayOf(now) !== day) return USUAL_FIRST_HOUR;
  if (present < USUAL_FIRST_HOUR) return Math.max(0, present - 1);
  return Math.max(USUAL_FIRST_HOUR, present + 2.5 - hoursShown);
}
