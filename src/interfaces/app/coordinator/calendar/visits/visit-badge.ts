import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage } from '#interfaces/app/ui/text/messages';
import { describeState } from '#lib/desk/calendar/describe';
import type { CalendarVisit } from '#types/desk/calendar';
import { visitLook } from './visit-look';

@Component({
  selector: 'app-visit-badge',
  imports: [Badge],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-badge [tone]="look().tone" [icon]="look().icon">{{ words() }}</app-badge>`,
})
export class VisitBadge {
  readonly visit = input.required<CalendarVisit>();

  private readonly language = injectLanguage();
  protected readonly look = computed(() => visitLook(this.visit()));
  protected readonly words = computed(() => describeState(this.visit(), this.language()));
}
