import { Pipe, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { Suggestion } from '#types/planner/plan';
import { nursePickerMessages } from '#shared/messages/planner/nurse-picker';
import { formatDay, formatDayTime } from '#lib/text/format/dates';
import { LanguagePipe } from '#interfaces/app/ui/text/language-pipe';

/** "Trùng giờ T3 05/01 · 09:00; Ngoài khu vực" */
export function obstaclesText(obstacles: Suggestion['obstacles'], language: Language): string {
  const words = nursePickerMessages[language].obstacles;
  return obstacles
    .map(({ code, at }) => {
      const format = code === 'leave' || code === 'not_available' ? formatDay : formatDayTime;
      return [words[code], at && format(at, language)].filter(Boolean).join(' ');
    })
    .join('; ');
}

@Pipe({ name: 'obstacles', pure: false })
export class ObstaclesPipe extends LanguagePipe<Suggestion['obstacles']> implements PipeTransform {
  protected readonly format = obstaclesText;
}
