import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { LanguageChoice } from '#services/device/account/language-choice';
import { navigationMessages } from '#shared/messages/common/navigation';
import type { Language } from '#types/people/account';
import type { Choice } from '../parts/choice';
import { Segment } from '../parts/segment';
import { injectMessages } from '../text/messages';

@Component({
  selector: 'app-language-switch',
  imports: [Segment],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-segment
    [label]="t().language"
    [choices]="choices"
    [value]="language.current()"
    (valueChange)="language.choose($event)"
  />`,
})
export class LanguageSwitch {
  protected readonly language = inject(LanguageChoice);
  protected readonly t = injectMessages(navigationMessages);
  /** Each in its own language, so that whoever cannot read the screen can find hers. */
  protected readonly choices: Choice<Language>[] = [
    { value: 'vi', label: 'Tiếng Việt' },
    { value: 'en', label: 'English' },
  ];
}
