import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { askingMessages } from '#shared/messages/requests/asking';
import { requestMessages } from '#shared/messages/requests/requests';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Outbox } from '#services/device/outbox/outbox';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Page } from '#interfaces/app/ui/page/page';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AgendaGate } from '../agenda/agenda-gate';
import { injectAgendaRefresh } from '../agenda/records';
import { OwnRequests } from './own-requests';

@Component({
  selector: 'app-requests-page',
  imports: [AgendaGate, EmptyState, OwnRequests, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/nurse/schedule" [heading]="words().heading" [refresh]="refresh">
      <app-agenda-gate />
      <app-own-requests />
      @if (agenda.state() === 'ready' && requests().length === 0) {
        <app-empty icon="chat" [heading]="t().none" [text]="t().noneText" />
      }
    </app-page>
  `,
})
export class RequestsPage {
  protected readonly agenda = inject(AgendaStore);
  protected readonly requests = inject(Outbox).requests;
  protected readonly refresh = injectAgendaRefresh();
  protected readonly t = injectMessages(askingMessages);
  protected readonly words = injectMessages(requestMessages);
}
