import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Closure } from '#types/leave/leave';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-closure-notices',
  imports: [DaysPipe, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: contents' },
  template: `
    @for (closure of closures(); track closure.id) {
      <app-notice tone="amber" icon="office">
        <a class="toned" [routerLink]="['/coordinator/closures', closure.id]">
          {{ t().closed(closure.name, closure | days) }}
        </a>
      </app-notice>
    }
  `,
})
export class ClosureNotices {
  readonly closures = input<Closure[]>();
  protected readonly t = injectMessages(deskCalendarMessages);
}
