import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { observationMessages } from '#shared/messages/care/observations';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { doubtMessages } from '#shared/messages/doubts/doubts';
import { deskSessionMessages } from '#shared/messages/sessions/desk';
import { babyNamesOf } from '#lib/care/subjects';
import { ObservationList } from '#interfaces/app/ui/care/observation-list';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { SessionInSchedule } from '../booking/customer-schedule';
import { injectConfirmSessions } from '../doubts/confirm-sessions';
import { DoubtFacts } from '../doubts/doubt-facts';
import { CustomerAlerts } from './customer-alerts';

/** A visit's alerts and observations and, once it is closed, its report with the way to correct it. */
@Component({
  selector: 'app-session-outcome',
  imports: [
    Badge,
    CustomerAlerts,
    DoubtFacts,
    Icon,
    IonButton,
    IonCard,
    ObservationList,
    OutcomeView,
    Photo,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let session = loaded().session;
    <app-customer-alerts
      [customer]="loaded().customer"
      [sessionId]="session.id"
      (acknowledged)="changed.emit()"
    />
    @if (session.doubts.length > 0) {
      <ion-card class="stack">
        <h2>{{ doubtWords().title }}</h2>
        <app-doubt-facts [session]="session" />
        <ion-button [attr.aria-busy]="confirming.busy()" (click)="confirm()">
          <ion-icon slot="start" name="check" /> {{ doubtWords().confirm }}
        </ion-button>
      </ion-card>
    }
    @if (session.observations.length > 0) {
      <ion-card class="stack">
        <h2>{{ observationWords().heading }}</h2>
        <app-observation-list [session]="session" [babyNames]="babyNames()" />
      </ion-card>
    }
    @if (session.reportedAt) {
      <ion-card class="stack">
        <div class="spread">
          <h2>{{ t().report }}</h2>
          @if (session.recordedByOffice) {
            <app-badge tone="grey" icon="office">{{ t().byOffice }}</app-badge>
          }
          @if (session.makeUp; as makeUp) {
            <app-badge [tone]="makeUp === 'owed' ? 'amber' : 'grey'">
              {{ t().makeUps[makeUp] }}
            </app-badge>
          }
        </div>
        <app-outcome [report]="session" [service]="session.service" [babyNames]="babyNames()" />
        @if (session.photoUrl; as url) {
          <app-photo [src]="url" [label]="t().photo" />
        }
        @if (!loaded().customer.erasedAt) {
          <ion-button (click)="correct()">
            <ion-icon slot="start" name="edit" /> {{ words().correct }}
          </ion-button>
        }
      </ion-card>
    }
  `,
})
export class SessionOutcome {
  readonly loaded = input.required<SessionInSchedule>();
  readonly changed = output();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(deskSessionMessages);
  protected readonly words = injectMessages(outcomeMessages);
  protected readonly observationWords = injectMessages(observationMessages);
  protected readonly doubtWords = injectMessages(doubtMessages);
  protected readonly confirming = injectConfirmSessions();
  protected readonly babyNames = computed(() =>
    babyNamesOf(this.loaded().customer, this.loaded().session.service),
  );

  protected async confirm(): Promise<void> {
    await this.confirming.run([this.loaded().session.id]);
    this.changed.emit();
  }

  protected async correct(): Promise<void> {
    const { session, customer } = this.loaded();
    const { CorrectionDialog } = await import('./correction-dialog');
    if (await this.dialogs.open(CorrectionDialog, { session, customer })) this.changed.emit();
  }
}
