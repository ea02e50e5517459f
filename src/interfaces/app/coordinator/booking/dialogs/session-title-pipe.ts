import { Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { Session } from '#types/sessions/session';
import { formatDayTime } from '#lib/text/format/dates';
import { LanguagePipe } from '#interfaces/app/ui/text/language-pipe';

/** "Trần Thu Hà · T5 07/01 · 09:30" */
@Pipe({ name: 'sessionTitle', pure: false })
export class SessionTitlePipe extends LanguagePipe<Session> implements PipeTransform {
  protected format(
    { customer, startAt }: Session,
    language: Language,
    style?: never,
    today?: string,
  ): string {
    return [customer?.motherName, formatDayTime(startAt, language, style, today)]
      .filter(Boolean)
      .join(' · ');
  }
}
