import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { stateMessages } from '#shared/messages/core/states';
import { sessionMessages } from '#shared/messages/sessions/own';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Stands in for a screen until the phone has an agenda to show. */
@Component({
  selector: 'app-agenda-gate',
  imports: [EmptyState, IonButton, Skeleton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (agenda.state() === 'loading') {
      <app-skeleton [count]="4" />
    } @else if (agenda.state() !== 'ready') {
      @let locked = agenda.state() === 'locked';
      <app-empty
        role="alert"
        tone="grey"
        [icon]="locked ? 'lock' : 'offline'"
        [heading]="locked ? t().locked : states().loadFailed"
        [text]="locked ? t().lockedHint : states().noConnection"
      >
        <ion-button class="primary" [attr.aria-busy]="retry.busy()" (click)="retry.run()">
          {{ actions().retry }}
        </ion-button>
      </app-empty>
    }
  `,
  styles: ':host { display: contents; }',
})
export class AgendaGate {
  protected readonly agenda = inject(AgendaStore);
  protected readonly t = injectMessages(sessionMessages);
  protected readonly states = injectMessages(stateMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly retry = injectAction(() => this.agenda.refresh());
}
