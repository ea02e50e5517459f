import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { Language } from '#types/accounts/account';
import { navigationMessages } from '#shared/messages/core/navigation';
import { LanguageChoice } from '#services/device/accounts/language-choice';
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
  /** Each in its own language, so that someone who cannot read the screen still finds it. */
  protected readonly choices: Choice<Language>[] = [
    { value: 'vi', label: 'Tiếng Việt' },
    { value: 'en', label: 'English' },
  ];
}
