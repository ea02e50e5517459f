import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { actionMessages } from '#shared/messages/core/actions';
import { askingMessages } from '#shared/messages/requests/asking';
import { describeRequest } from '#lib/requests/describe';
import { isPending, type OwnRequest } from '#lib/requests/own';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { RequestCard } from '#interfaces/app/ui/requests/request-card';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectRequestCaption } from './request-caption';

/** A nurse's requests, newest first: all of them, or those about one session. */
@Component({
  selector: 'app-own-requests',
  imports: [CallButton, IonButton, IonRouterLink, RequestCard, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (request of requests(); track request.ref) {
      @let isStranded = request.state === 'unsent' || request.state === 'refused';
      <app-request-card [request]="request" [state]="request.state" [caption]="captionOf(request)">
        @if (request.state === 'unsent') {
          <p class="small muted">{{ t().unsent }}</p>
        } @else if (request.withdrawing) {
          <p class="small muted">{{ t().withdrawing }}</p>
        }
        <div class="columns">
          @if (isStranded) {
            <app-call-button [phone]="officePhone()">{{ actions().callOffice }}</app-call-button>
          } @else if (!sessionId() && agenda.session(request.sessionId)) {
            <ion-button [routerLink]="['/nurse/sessions', request.sessionId]">
              {{ t().openSession }}
            </ion-button>
          }
          @if (isPending(request)) {
            <ion-button fill="outline" (click)="withdraw(request)">{{ t().withdraw }}</ion-button>
          }
        </div>
      </app-request-card>
    }
  `,
  styles: ':host { display: contents; } .columns:empty { display: none; }',
})
export class OwnRequests {
  readonly sessionId = input<string>();

  private readonly outbox = inject(Outbox);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  private readonly withdrawing = injectAction((request: OwnRequest) =>
    this.outbox.withdraw(request),
  );
  protected readonly agenda = inject(AgendaStore);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly t = injectMessages(askingMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly captionOf = injectRequestCaption();
  protected readonly isPending = isPending;
  protected readonly requests = computed(() => {
    const id = this.sessionId();
    const mattersHere = ({ sessionId, state, withdrawing }: OwnRequest): boolean =>
      sessionId === id && (withdrawing || (state !== 'withdrawn' && state !== 'lapsed'));
    return this.outbox
      .requests()
      .filter((request) => !id || mattersHere(request))
      .reverse();
  });

  protected async withdraw(request: OwnRequest): Promise<void> {
    const agreed = await this.confirm({
      heading: this.t().withdrawQuestion,
      text: `${describeRequest(request, this.language())} · ${this.captionOf(request)}`,
      confirm: this.t().withdraw,
    });
    if (agreed) await this.withdrawing.run(request);
  }
}
