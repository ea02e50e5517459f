import { outcomeOf } from '#lib/care/outcome';
import { timeAt, toIso } from '#lib/time/vietnam-time';

/** `time('09:00')` on 5 January 2027, or `time('09:00', 7)` on the 7th. */
export function time(clock, date = 5) {
  return timeAt(`2027-01-${String(date).padStart(2, '0')}`, clock);
}

export function session(start, fields = {}) {
  return {
    id: toIso(start),
    startAt: toIso(start),
    durationMin: 60,
    service: 'newborn_bath',
    status: 'scheduled',
    startedAt: null,
    change: null,
    customer: { motherName: 'Trần Thu Hà' },
    ...outcomeOf({}),
    ...fields,
  };
}
