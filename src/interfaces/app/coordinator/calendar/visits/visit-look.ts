import { type Look, sessionLook } from '#interfaces/app/ui/parts/tone';
import type { CalendarVisit, VisitState } from '#types/desk/calendar';

export function stateLook(state: VisitState): Look {
  return state === 'late' ? { tone: 'red', icon: 'hourglass' } : sessionLook(state);
}

export function visitLook({ state, nurse }: CalendarVisit): Look {
  return state === 'scheduled' && !nurse ? { tone: 'grey', icon: 'help' } : stateLook(state);
}

/** Only a visit that has not started can be moved, given to another nurse or cancelled. */
export function isChangeable({ state }: CalendarVisit): boolean {
  return state === 'scheduled' || state === 'late';
}
