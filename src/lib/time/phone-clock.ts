import { DAY, MINUTE } from './vietnam-time';

/** A network's small corrections are no fall. */
const FALL = 2 * MINUTE;
/** A clock that has fallen and then leaps this far has been put right. */
const RECOVERY = 365 * DAY;

/** What a phone knows of the time. */
export interface PhoneClock {
  /** The server's clock less the phone's, as last heard. */
  offset: number;
  /** The last time that it gave. */
  seenAt: number;
  /** How far it has fallen back since the server was heard. Zero while it is believed. */
  fallen: number;
}

/** The clock once the phone shows `shown`. Time that has fallen back goes on from where it was. */
export function readClock({ offset, seenAt, fallen }: PhoneClock, shown: number): PhoneClock {
  const time = shown + offset;
  if (time >= seenAt - FALL) return { offset, seenAt: time, fallen: 0 };
  const sinceSeen = time + fallen - seenAt;
  return sinceSeen >= -FALL && sinceSeen < RECOVERY
    ? { offset, seenAt: time + fallen, fallen }
    : { offset, seenAt, fallen: seenAt - time };
}

/** A fallen clock has lost the time that the phone was off. The nurse's word can make that up. */
export function catchUp(clock: PhoneClock, time: number): PhoneClock {
  if (clock.fallen === 0 || time <= clock.seenAt) return clock;
  return { ...clock, seenAt: time, fallen: clock.fallen + time - clock.seenAt };
}
