import type { FieldError } from '#types/core/problem';
import type { Language } from '#types/accounts/account';
import type { PackagePart } from '#types/packages/named-package';
import { limits } from '#shared/limits';
import { termMessages } from '#shared/messages/core/terms';
import { formatDuration } from '../text/format/dates';

/** What keeps some parts from being booked together, back to back. */
export function partErrors(parts: readonly PackagePart[]): FieldError[] {
  const errors: FieldError[] = [];
  let [count, minutes] = [0, 0];
  for (const [index, part] of parts.entries()) {
    const field = `parts.${index}`;
    count += part.count;
    minutes += part.durationMin;
    if (parts.findIndex(({ service }) => service === part.service) < index)
      errors.push({ field: `${field}.service`, code: 'invalid' });
    if (count > limits.sessionsPerRequest)
      errors.push({ field: `${field}.count`, code: 'out_of_range' });
    if (minutes > limits.sessionMinutes.max)
      errors.push({ field: `${field}.durationMin`, code: 'out_of_range' });
  }
  return errors;
}

/** "10 × Tắm bé (45 phút) + 5 × Chăm mẹ (1 giờ 30 phút)". */
export function describeParts(parts: readonly PackagePart[], language: Language): string {
  const names = termMessages[language].shortServices;
  return parts
    .map(
      ({ service, count, durationMin }) =>
        `${count} × ${names[service]} (${formatDuration(durationMin, language)})`,
    )
    .join(' + ');
}
