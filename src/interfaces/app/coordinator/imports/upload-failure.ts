import type { Language } from '#types/accounts/account';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { importMessages } from '#shared/messages/imports/imports';
import { ApiFailure } from '#services/device/api/api-failure';
import { failureText } from '#interfaces/app/ui/text/failure-text';

/** Why a spreadsheet was not taken. */
export function uploadFailureText(failure: unknown, language: Language): string {
  const problem = failure instanceof ApiFailure ? failure.problem : undefined;
  if (problem?.code === 'too_large') return importMessages[language].tooLarge;
  const code = problem?.errors?.[0]?.code;
  return (code && fieldErrorMessages[language][code]) || failureText(failure, language);
}
