import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Alert } from '#types/care/alert';
import { alertMessages } from '#shared/messages/care/alerts';
import { observationMessages } from '#shared/messages/care/observations';
import type { AgendaSession } from '#lib/agenda/view';
import { tellingOf } from '#lib/care/session-warning';
import type { BabyNames } from '#lib/care/subjects';
import type { TypedOutcome } from '#lib/care/typed-outcome';
import { readUnfinished } from '#lib/care/unfinished-form';
import { Clock } from '#services/device/core/clock';
import { Connectivity } from '#services/device/core/connectivity';
import { Outbox } from '#services/device/outbox/outbox';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** Sends a form as it stands, as an observation, and then says what has become of it. */
@Component({
  selector: 'app-tell-office',
  imports: [DayTimePipe, Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    @let telling = this.telling();
    @if (!telling.told) {
      @if (!online()) {
        <p class="strong">{{ words().unsentOffline }}</p>
      }
      <ion-button class="primary" (click)="tell.run()">
        <ion-icon slot="start" name="megaphone" /> {{ t().tellOffice }}
      </ion-button>
    } @else if (telling.answer; as answer) {
      <p class="strong">
        {{ words().seenBy(answer.acknowledgedByName, answer.acknowledgedAt | dayTime) }}
      </p>
      <p class="typed">{{ answer.acknowledgementNote }}</p>
    } @else {
      <p class="strong">{{ session().sync === 'pending' ? words().unsent : words().sent }}</p>
    }
  `,
})
export class TellOffice {
  readonly session = input.required<AgendaSession>();
  readonly typed = input.required<TypedOutcome>();
  readonly babyNames = input.required<BabyNames>();
  readonly alerts = input.required<readonly Alert[]>();

  private readonly clock = inject(Clock);
  private readonly outbox = inject(Outbox);
  private readonly language = injectLanguage();
  private readonly outcome = computed(() =>
    readUnfinished(this.typed(), this.babyNames(), this.language()),
  );

  protected readonly t = injectMessages(observationMessages);
  protected readonly words = injectMessages(alertMessages);
  protected readonly online = inject(Connectivity).online;
  protected readonly telling = computed(() =>
    tellingOf(this.outcome(), this.session(), this.babyNames(), this.alerts(), this.clock.now()),
  );
  protected readonly tell = injectAction(() => this.outbox.observe(this.session(), this.outcome()));
}
