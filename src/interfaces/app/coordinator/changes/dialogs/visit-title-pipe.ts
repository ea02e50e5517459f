import { Pipe, type PipeTransform } from '@angular/core';
import { LanguagePipe } from '#interfaces/app/ui/text/language-pipe';
import { formatDayTime } from '#lib/text/format/dates';
import type { Language } from '#types/people/account';
import type { Session } from '#types/sessions/session';

/** "Trần Thu Hà · T5 07/01 · 09:30" */
@Pipe({ name: 'visitTitle', pure: false })
export class VisitTitlePipe extends LanguagePipe<Session> implements PipeTransform {
  protected format({ customer, startAt }: Session, language: Language): string {
    return [customer?.motherName, formatDayTime(startAt, language)].filter(Boolean).join(' · ');
  }
}
