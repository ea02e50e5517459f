import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { scheduleMessages } from '#shared/messages/agenda/schedule';
import { Clock } from '#services/device/core/clock';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { uniqueId } from '#interfaces/app/ui/parts/unique-id';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { BriefSessionRow } from '../sessions/session-row';
import type { ScheduleDay } from './week';

/** One day of the week view. Days that are over start folded, so that today is near the top. */
@Component({
  selector: 'app-week-day',
  imports: [BriefSessionRow, DayPipe, Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', role: 'region', '[attr.aria-labelledby]': 'headingId' },
  template: `
    @let day = shown().day;
    @let sessions = shown().sessions;
    <h2>
      <ion-button
        fill="clear"
        [disabled]="sessions.length === 0"
        [attr.aria-expanded]="sessions.length > 0 ? open() : null"
        (click)="open.set(!open())"
      >
        <span class="grow" [id]="headingId" [class.toned]="day === today()">{{
          day | day: 'long'
        }}</span>
        <span class="small muted">{{ summary() }}</span>
        @if (sessions.length > 0) {
          <ion-icon slot="end" class="small muted" name="down" [class.open]="open()" />
        }
      </ion-button>
    </h2>
    @if (open()) {
      @for (session of sessions; track session.id) {
        <app-session-row [session]="session" [day]="day" />
      }
    }
  `,
  styles: `
    :host {
      gap: 8px;
    }
    ion-button {
      --color: var(--text);
      --padding-start: 4px;
      --padding-end: 4px;
      width: 100%;
      margin-block: -6px;
      font: inherit;
    }
    .grow {
      text-align: start;
    }
    .small {
      font-weight: 400;
    }
    .open {
      rotate: 180deg;
    }
  `,
})
export class WeekDay {
  readonly shown = input.required<ScheduleDay>();
  readonly folded = input(false);

  private readonly t = injectMessages(scheduleMessages);

  protected readonly headingId = uniqueId('day');
  protected readonly today = inject(Clock).today;
  protected readonly open = linkedSignal(() => !this.folded());
  protected readonly summary = computed(() => {
    const { sessions, onLeave } = this.shown();
    const count = sessions.filter(({ status }) => status !== 'cancelled').length;
    if (onLeave) return this.t().onLeave;
    return count > 0 ? this.t().sessions(count) : this.t().free;
  });
}
