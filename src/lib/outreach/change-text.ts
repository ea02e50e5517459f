import type { Language } from '#types/accounts/account';
import type { Believed } from '#types/outreach/outreach';
import type { Session } from '#types/sessions/session';
import { termMessages } from '#shared/messages/core/terms';
import { familyTextMessages } from '#shared/messages/outreach/outreach';
import { formatDayTime } from '../text/format/dates';

/** The schedule that follows in the message says the rest. */
const CHANGES_LISTED = 4;

/** What is not as the family believes, for the top of a message. It takes her sessions in order. */
export function changeText(
  believed: readonly Believed[],
  sessions: readonly Session[],
  language: Language,
): string {
  const t = familyTextMessages[language];
  const lines = sessions.flatMap((session) => {
    const heard = believed.find(({ sessionId }) => sessionId === session.id);
    const service = termMessages[language].shortServices[session.service];
    return heard ? `• ${service}: ${describeChange(heard, session, language)}` : [];
  });
  if (lines.length === 0) return '';
  const rest = lines.length - CHANGES_LISTED;
  const listed = rest > 1 ? [...lines.slice(0, CHANGES_LISTED), `• ${t.andMore(rest)}`] : lines;
  return [t.changed, ...listed].join('\n');
}

function describeChange(heard: Believed, session: Session, language: Language): string {
  const t = familyTextMessages[language];
  const time = formatDayTime(session.startAt, language);
  if (heard.startAt === null) return t.madeUp(time);
  const was = formatDayTime(heard.startAt, language);
  if (session.status === 'cancelled') return t.cancelled(was);
  const when = was === time ? time : t.moved(was, time);
  if (heard.nurseId === null || heard.nurseId === session.nurseId) return when;
  return `${when}, ${session.nurseName ? t.nurse(session.nurseName) : t.anotherNurse}`;
}
