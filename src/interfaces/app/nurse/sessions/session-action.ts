import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { sessionMessages } from '#shared/messages/sessions/own';
import type { AgendaSession } from '#lib/agenda/view';
import { startOpensAt } from '#lib/sessions/status';
import { formatClock, formatDayTime } from '#lib/text/format/dates';
import { dayOf } from '#lib/time/vietnam-time';
import { Clock } from '#services/device/core/clock';
import { Outbox } from '#services/device/outbox/outbox';
import { Haptics } from '#services/device/platform/haptics';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** A visit's main button: Start, which enables itself when its time comes, and then Complete. */
@Component({
  selector: 'app-session-action',
  imports: [Icon, IonButton, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    @if (session().status === 'in_progress') {
      <ion-button class="main" [routerLink]="['/nurse/sessions', session().id, 'complete']">
        <ion-icon slot="start" name="check" /> {{ t().complete }}
      </ion-button>
    } @else {
      <ion-button
        class="main"
        [disabled]="!!note()"
        [attr.aria-description]="note()"
        (click)="start.run()"
      >
        <ion-icon slot="start" name="play" /> {{ t().start }}
      </ion-button>
      @if (note()) {
        <p class="small muted">{{ note() }}</p>
      }
    }
  `,
  styles: 'p { text-align: center; }',
})
export class SessionAction {
  readonly session = input.required<AgendaSession>();

  private readonly clock = inject(Clock);
  private readonly haptics = inject(Haptics);
  private readonly outbox = inject(Outbox);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(sessionMessages);
  protected readonly start = injectAction(async () => {
    await this.outbox.start(this.session());
    this.haptics.tap();
  });
  /** When Start opens, while that is still to come. */
  protected readonly note = computed(() => {
    const opensAt = startOpensAt(Date.parse(this.session().startAt));
    if (this.clock.now() >= opensAt) return null;
    const isToday = dayOf(opensAt) === this.clock.today();
    return this.t().startOpens(
      isToday ? formatClock(opensAt) : formatDayTime(opensAt, this.language()),
    );
  });
}
