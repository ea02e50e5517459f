import type { Language } from '#types/accounts/account';
import { problemMessages } from '#shared/messages/core/problems';
import { stateMessages } from '#shared/messages/core/states';
import { ApiFailure } from '#services/device/api/api-failure';
import { StorageFull } from '#services/device/outbox/storage-full';

/** Any error in words for the user, also a code that only a newer server knows. */
export function failureText(error: unknown, language: Language): string {
  const states = stateMessages[language];
  if (error instanceof StorageFull) return states.storageFull;
  if (!(error instanceof ApiFailure)) return states.unexpected;
  if (error.code) return problemMessages[language][error.code] ?? states.unexpected;
  if (error.kind === 'cut_off') return states.cutOff;
  return error.kind === 'offline' ? states.noConnection : states.noAnswer;
}
