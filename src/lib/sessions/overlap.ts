import { DAY, overlaps, type Span } from '../time/vietnam-time';

export function spanOfRow({ startAt, endAt }: { startAt: number; endAt: number }): Span {
  return { start: startAt, end: endAt };
}

/** No session is longer than a day, so it touches two at most. */
function pagesOf({ start, end }: Span): number[] {
  const [first, last] = [Math.floor(start / DAY), Math.floor(end / DAY)];
  return first === last ? [first] : [first, last];
}

/** Sessions filed by day, so that any number can be checked for overlap in linear time. */
export class Diary<Booked extends Span> {
  private readonly days = new Map<number, Booked[]>();

  constructor(sessions: readonly Booked[] = []) {
    for (const session of sessions) this.add(session);
  }

  add(session: Booked): void {
    for (const day of pagesOf(session)) {
      const filed = this.days.get(day);
      if (filed) filed.push(session);
      else this.days.set(day, [session]);
    }
  }

  /** A filed session that shares some of this time. */
  clashWith(span: Span): Booked | undefined {
    return pagesOf(span)
      .flatMap((day) => this.days.get(day) ?? [])
      .find((session) => overlaps(span, session));
  }
}

/** Whether one nurse could not do all of these. */
export function overlapEachOther(sessions: readonly Span[]): boolean {
  const diary = new Diary();
  for (const session of sessions) {
    if (diary.clashWith(session)) return true;
    diary.add(session);
  }
  return false;
}
