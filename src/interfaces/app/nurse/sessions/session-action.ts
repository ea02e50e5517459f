import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { sessionMessages } from '#shared/messages/sessions/own';
import type { AgendaSession } from '#lib/agenda/view';
import { startOpensAt } from '#lib/sessions/status';
import { formatClock, formatDayTime } from '#lib/text/format/dates';
import { dayOf } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { Outbox } from '#services/device/outbox/outbox';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { uniqueId } from '#interfaces/app/ui/parts/unique-id';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** A visit's main button: Start, which enables itself when its time comes, and then Complete. */
@Component({
  selector: 'app-session-action',
  imports: [Icon, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    @if (session().status === 'in_progress') {
      <a class="button main" [routerLink]="['/nurse/sessions', session().id, 'complete']">
        <app-icon name="check" /> {{ t().complete }}
      </a>
    } @else {
      <button
        type="button"
        class="button main"
        [disabled]="opens()"
        [attr.aria-describedby]="opens() ? noteId : null"
        (click)="start.run()"
      >
        <app-icon name="play" /> {{ t().start }}
      </button>
      @if (opens(); as when) {
        <p class="small muted" [id]="noteId">{{ t().startOpens(when) }}</p>
      }
    }
  `,
  styles: 'p { text-align: center; }',
})
export class SessionAction {
  readonly session = input.required<AgendaSession>();

  private readonly clock = inject(Clock);
  private readonly outbox = inject(Outbox);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(sessionMessages);
  protected readonly noteId = uniqueId('start');
  protected readonly start = injectAction(() => this.outbox.start(this.session()));
  /** When Start opens, while that is still to come. */
  protected readonly opens = computed(() => {
    const opensAt = startOpensAt(Date.parse(this.session().startAt));
    if (this.clock.now() >= opensAt) return null;
    const isToday = dayOf(opensAt) === this.clock.today();
    return isToday ? formatClock(opensAt) : formatDayTime(opensAt, this.language());
  });
}
