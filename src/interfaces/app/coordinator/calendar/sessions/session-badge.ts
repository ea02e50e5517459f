import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { BriefSession } from '#types/calendar/calendar';
import { describeState } from '#lib/calendar/describe';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { briefLook } from './session-look';

@Component({
  selector: 'app-session-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-badge [tone]="look().tone" [icon]="look().icon">{{ words() }}</app-badge>`,
})
export class SessionBadge {
  readonly session = input.required<BriefSession>();

  private readonly language = injectLanguage();
  protected readonly look = computed(() => briefLook(this.session()));
  protected readonly words = computed(() => describeState(this.session(), this.language()));
}
