import { timeAt, toIso } from '../time/vietnam-time';

/** The first web address in a pasted invitation, without the punctuation that follows it. */
export function callLinkIn(text: string): string | undefined {
  return /\bhttps:\/\/[^\s<>"]*[^\s<>".,;:!?)]/i.exec(text)?.[0];
}

/** Undefined until both the day and the time are filled in. */
export function interviewTimeOf(day: string, clock: string): string | undefined {
  const time = timeAt(day, clock);
  return day && clock && !Number.isNaN(time) ? toIso(time) : undefined;
}
