import { computed, inject, type Signal } from '@angular/core';
import { listSessions } from '#types/contract/sessions';
import { plannedOn } from '#lib/agenda/still-to-do';
import type { AgendaSession } from '#lib/agenda/view';
import { sessionsOn } from '#lib/calendar/timeline';
import { holdsDay } from '#lib/leave/days';
import { addDays, dayOf, spanOfDays, toIso } from '#lib/time/vietnam-time';
import { mondayOf, weekOf } from '#lib/time/week';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Api } from '#services/device/api/api';
import { injectLoader, type Loadable } from '#interfaces/app/ui/loading/loader';
import { asSession } from './records';

export interface ScheduleDay {
  day: string;
  sessions: AgendaSession[];
  onLeave: boolean;
}

export interface Week {
  days: Signal<ScheduleDay[]>;
  /** Whether the phone's store holds a day. The others come from `fetched`. */
  isStored(day: string): boolean;
  fetched: Loadable;
}

/** The nurse's sessions on each day of the week that holds `day`. */
export function injectWeek(day: () => string): Week {
  const agenda = inject(AgendaStore);
  const api = inject(Api);
  const monday = computed(() => mondayOf(day()));
  const isStored = (day: string): boolean => {
    const window = agenda.window();
    return !window || holdsDay(window, day);
  };
  const isWhole = computed(() => weekOf(monday()).every(isStored));

  const fetched = injectLoader(async () => {
    if (isWhole()) return undefined;
    const { start, end } = spanOfDays(monday(), addDays(monday(), 6));
    const sessions = await api.all(listSessions, { query: { from: toIso(start), to: toIso(end) } });
    return { monday: dayOf(start), sessions: sessions.map(asSession) };
  });
  const answer = computed(() =>
    fetched.value()?.monday === monday() ? fetched.value() : undefined,
  );

  const days = computed(() =>
    weekOf(monday()).map((day) => ({
      day,
      sessions: isStored(day)
        ? plannedOn(agenda.sessions(), day)
        : sessionsOn(answer()?.sessions ?? [], day),
      onLeave: agenda.leave().some((leave) => holdsDay(leave, day)),
    })),
  );
  return { days, isStored, fetched: { ...fetched, value: answer } };
}
