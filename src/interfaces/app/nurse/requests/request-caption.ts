import { inject } from '@angular/core';
import { requestMessages } from '#shared/messages/requests/requests';
import type { OwnRequest } from '#lib/requests/own';
import { formatDayTime } from '#lib/text/format/dates';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { injectLanguage } from '#interfaces/app/ui/text/messages';

/** The session that a request is about, with its family for as long as the nurse may know it. */
export function injectRequestCaption(): (request: OwnRequest) => string {
  const agenda = inject(AgendaStore);
  const today = inject(Clock).today;
  const language = injectLanguage();
  return ({ sessionId, startAt }) =>
    [
      requestMessages[language()].aboutSession(
        formatDayTime(startAt, language(), 'short', today()),
      ),
      agenda.session(sessionId)?.customer?.motherName,
    ]
      .filter(Boolean)
      .join(' · ');
}
