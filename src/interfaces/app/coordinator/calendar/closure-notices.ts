import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { deskCalendarMessages } from '#shared/messages/desk/calendar';
import type { Closure } from '#types/people/leave';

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
