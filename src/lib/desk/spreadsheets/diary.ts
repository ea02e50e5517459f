import { DAY, overlaps, type Span } from '../../time/vietnam-time';

function daysTouched({ start, end }: Span): number[] {
  const [first, last] = [Math.floor(start / DAY), Math.floor(end / DAY)];
  return first === last ? [first] : [first, last];
}

/** One nurse's visits, filed by day, so that a long file is checked in linear time. */
export class Diary<Visit extends Span> {
  private readonly days = new Map<number, Visit[]>();

  add(visit: Visit): void {
    for (const day of daysTouched(visit)) {
      const visits = this.days.get(day);
      if (visits) visits.push(visit);
      else this.days.set(day, [visit]);
    }
  }

  /** What she has at the first of `wanted` that she is not free for. */
  findClash(wanted: readonly Span[]): Visit | undefined {
    for (const span of wanted) {
      for (const day of daysTouched(span)) {
        const other = this.days.get(day)?.find((visit) => overlaps(span, visit));
        if (other) return other;
      }
    }
    return undefined;
  }
}
