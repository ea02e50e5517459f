import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { sessionMessages } from '#shared/messages/sessions/own';
import { mustGoAgain, otherOpenSession } from '#lib/agenda/still-to-do';
import type { AgendaSession } from '#lib/agenda/view';
import { startOpensAt } from '#lib/sessions/status';
import { formatClock, formatDayTime } from '#lib/text/format/dates';
import { dayOf } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/core/clock';
import { TapLocator } from '#services/device/door/tap-locator';
import { Outbox } from '#services/device/outbox/outbox';
import { Haptics } from '#services/device/platform/haptics';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** A visit's main button: Start, which enables itself when its time comes, and then Complete. */
@Component({
  selector: 'app-session-action',
  imports: [DayTimePipe, Icon, IonButton, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    @if (clock.isWrong()) {
      <p class="small toned tone-amber" role="status">{{ t().clockWrong }}</p>
    }
    @if (session().movedTo; as moved) {
      <p class="small strong">{{ t().movedTo(moved.startAt | dayTime) }}</p>
    } @else if (mustGoAgain(session())) {
      <p class="small strong">{{ t().mustGoAgain }}</p>
    } @else if (session().reopenedAt && session().status === 'scheduled') {
      <p class="small muted">{{ t().reopened }}</p>
    }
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

  private readonly agenda = inject(AgendaStore);
  private readonly confirm = injectConfirm();
  private readonly locator = inject(TapLocator);
  private readonly toasts = inject(Toasts);
  private readonly haptics = inject(Haptics);
  private readonly outbox = inject(Outbox);
  private readonly language = injectLanguage();

  protected readonly clock = inject(Clock);
  protected readonly mustGoAgain = mustGoAgain;
  protected readonly t = injectMessages(sessionMessages);
  protected readonly start = injectAction(async () => {
    const session = this.session();
    this.clock.catchUp(Date.parse(session.startAt));
    await this.outbox.start(session);
    this.haptics.tap();
    const open = otherOpenSession(this.agenda.sessions(), session)?.customer;
    if (open) this.toasts.show(this.t().otherOpen(open.motherName));
    this.locator.follow(session, 'start', () => this.explainLocation());
  });
  /** When Start opens, while that is still to come. */
  protected readonly note = computed(() => {
    const opensAt = startOpensAt(Date.parse(this.session().startAt));
    if (this.clock.now() >= opensAt || this.clock.isWrong()) return null;
    const isToday = dayOf(opensAt) === this.clock.today();
    return this.t().startOpens(
      isToday ? formatClock(opensAt) : formatDayTime(opensAt, this.language()),
    );
  });

  private async explainLocation(): Promise<boolean> {
    const { doorMessages } = await import('#shared/messages/door/door');
    const { explainHeading, explainText, allow, notNow } = doorMessages[this.language()];
    return this.confirm({
      heading: explainHeading,
      text: explainText,
      confirm: allow,
      cancel: notNow,
    });
  }
}
