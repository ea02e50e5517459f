import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { type Lane, NO_NURSE } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** "+3": the visits that a lane has no room for are in that day's list. */
@Component({
  selector: 'app-more-sessions',
  imports: [RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <a
      class="pressable"
      routerLink="/coordinator/calendar"
      queryParamsHandling="merge"
      [queryParams]="{ view: 'list', day: day(), nurseId: lane()?.nurse?.id ?? noNurse }"
      [title]="t().moreSessions(count())"
      [attr.aria-label]="t().moreSessions(count())"
      >+{{ count() }}</a
    >
  `,
  styles: `
    :host {
      display: grid;
    }
    a {
      display: grid;
      place-items: center;
      min-height: 1.5rem;
      padding-inline: 10px;
      border-radius: 8px;
      background-color: var(--teal-soft);
      font-size: var(--text-xs);
      font-weight: 600;
      text-decoration: none;
    }
  `,
})
export class MoreSessions {
  readonly count = input.required<number>();
  readonly day = input.required<string>();
  readonly lane = input.required<Lane | null>();

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly noNurse = NO_NURSE;
}
