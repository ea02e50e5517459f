import type { BriefSession, SessionState } from '#types/calendar/calendar';
import { type Look, sessionLook } from '#interfaces/app/ui/parts/tone';

export function stateLook(state: SessionState): Look {
  return state === 'late' ? { tone: 'red', icon: 'hourglass' } : sessionLook(state);
}

export function briefLook({ state, nurse }: BriefSession): Look {
  return state === 'scheduled' && !nurse ? { tone: 'grey', icon: 'help' } : stateLook(state);
}

/** Only a visit that has not started can be moved, given to another nurse or cancelled. */
export function isChangeable({ state }: BriefSession): boolean {
  return state === 'scheduled' || state === 'late';
}
