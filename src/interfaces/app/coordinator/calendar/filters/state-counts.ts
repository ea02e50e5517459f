import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { type CalendarSummary, type SessionState, sessionStates } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { stateLook } from '../sessions/session-look';

/** "9 completed, 3 in progress…": the legend of the colours, and a filter when tapped. */
@Component({
  selector: 'app-state-counts',
  imports: [AmountPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[attr.aria-label]': 't().filters.state' },
  template: `
    @for (count of shown(); track count.state) {
      <button
        type="button"
        [class]="'tone-' + count.tone"
        [attr.aria-pressed]="count.state === state()"
        (click)="state.set(count.state === state() ? undefined : count.state)"
      >
        <span class="pressable"
          >{{ count.sessions | amount }} {{ t().states[count.state].toLowerCase() }}</span
        >
      </button>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      column-gap: 6px;
    }
    button {
      min-height: var(--target);
      padding: 0;
      border: 0;
      background: none;
    }
    span {
      display: block;
      padding: 6px 12px;
      border-radius: 1em;
      background-color: var(--tone-soft);
      color: var(--tone);
      font-size: var(--text-xs);
      font-weight: 600;
    }
    [aria-pressed='true'] span {
      background-color: var(--tone);
      color: var(--on-color);
    }
  `,
})
export class StateCounts {
  readonly counts = input<CalendarSummary['counts']>();
  readonly state = model<SessionState>();

  protected readonly t = injectMessages(deskCalendarMessages);
  protected readonly shown = computed(() =>
    sessionStates
      .map((state) => ({
        state,
        sessions: this.counts()?.[state] ?? 0,
        tone: stateLook(state).tone,
      }))
      .filter(({ state, sessions }) => sessions > 0 || state === this.state()),
  );
}
