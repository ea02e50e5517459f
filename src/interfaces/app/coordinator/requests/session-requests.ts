import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { listRequests } from '#types/contract/requests';
import type { Session } from '#types/sessions/session';
import { deskRequestMessages } from '#shared/messages/requests/desk';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { RequestCard } from '#interfaces/app/ui/requests/request-card';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';
import { injectAnswer } from './answer';

/** What nurses have asked about a session, and what came of it. */
@Component({
  selector: 'app-session-requests',
  imports: [DayTimePipe, IonButton, RequestCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (requests.value()?.items?.length) {
      <section class="stack">
        <h2>{{ t().heading }}</h2>
        @for (request of requests.value()?.items; track request.id) {
          <app-request-card
            [request]="request"
            [state]="request.status"
            [caption]="t().askedBy(request.nurseName, request.askedAt | dayTime)"
          >
            @if (request.status === 'open') {
              <ion-button (click)="answer(request, request.nurseName)">{{ t().reply }}</ion-button>
            }
          </app-request-card>
        }
      </section>
    }
  `,
  styles: ':host { display: contents; }',
})
export class SessionRequests {
  /** The whole session, since any change to it may have settled a request. */
  readonly session = input.required<Session>();

  private readonly api = inject(Api);
  private readonly desk = inject(Desk);
  protected readonly t = injectMessages(deskRequestMessages);
  protected readonly answer = injectAnswer();
  protected readonly requests = injectLoader(() => {
    this.desk.follow();
    return this.api.call(listRequests, { params: { id: this.session().id } });
  });
}
