import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { IonChip } from '@ionic/angular/ion-chip';
import { type CalendarSummary, type SessionState, sessionStates } from '#types/calendar/calendar';
import { deskCalendarMessages } from '#shared/messages/calendar/calendar';
import { Chip } from '#interfaces/app/ui/parts/chip';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { stateLook } from '../sessions/session-look';

/** "9 completed, 3 in progress…": the legend of the colours, and a filter when tapped. */
@Component({
  selector: 'app-state-counts',
  imports: [AmountPipe, Chip, IonChip],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group', '[attr.aria-label]': 't().filters.state' },
  template: `
    @for (count of shown(); track count.state) {
      <ion-chip
        appChip
        [class]="'tone-' + count.tone"
        [attr.aria-pressed]="count.state === state()"
        (click)="state.set(count.state === state() ? undefined : count.state)"
      >
        {{ count.sessions | amount }} {{ t().states[count.state].toLowerCase() }}
      </ion-chip>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      column-gap: 6px;
    }
    ion-chip {
      --background: var(--tone-soft);
      --color: var(--tone);
      min-height: 1.875rem;
      margin-block: calc((var(--target) - 1.875rem) / 2);
      padding: 4px 10px;
      overflow: visible;
      border: 0;
      font-size: var(--text-xs);
      font-weight: 600;
    }
    /* It looks small, and is as tall to a finger as any other target. */
    ion-chip::before {
      position: absolute;
      inset: calc((100% - var(--target)) / 2) 0;
      content: '';
    }
    ion-chip[aria-pressed='true'] {
      --background: var(--tone);
      --color: var(--on-color);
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
