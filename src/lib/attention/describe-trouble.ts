import type { Language } from '#types/accounts/account';
import type { ServerTroubleItem } from '#types/attention/attention';
import { serverTroubleMessages } from '#shared/messages/attention/server-trouble';
import { formatNumber } from '../text/format/numbers';

/** A title and its details. `time` is the item's `at`, in words. */
export function describeTrouble(
  { trouble, freeMegabytes, reference }: ServerTroubleItem,
  time: string,
  language: Language,
): [title: string, details: string[]] {
  const t = serverTroubleMessages[language];
  const when = trouble === 'backup_overdue' ? t.lastBackup(time) : t.since(time);
  const room = freeMegabytes ? t.free(formatNumber(freeMegabytes / 1_000, language)) : t.full;
  const fact = freeMegabytes === null ? when : room;
  return [t.titles[trouble], [fact, `${t.advice[trouble]} ${t.reference(reference)}`]];
}
