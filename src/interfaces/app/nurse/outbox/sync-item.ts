import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { actionMessages } from '#shared/messages/core/actions';
import { syncMessages } from '#shared/messages/outbox/sync';
import type { SyncLine, SyncState } from '#lib/outbox/sync-list';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { ClockPipe, DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { syncLooks } from './sync-look';

@Component({
  selector: 'app-sync-item',
  imports: [
    Badge,
    CallButton,
    ClockPipe,
    DayTimePipe,
    IonButton,
    IonRouterLink,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight', role: 'listitem' },
  templateUrl: './sync-item.html',
  styles: `
    :host {
      padding: 12px 14px;
    }
    .columns {
      margin-top: 6px;
    }
    .columns:empty {
      display: none;
    }
  `,
})
export class SyncItem {
  readonly line = input.required<SyncLine>();

  private readonly agenda = inject(AgendaStore);
  protected readonly outbox = inject(Outbox);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly t = injectMessages(syncMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly look = computed(() => syncLooks[this.line().state]);
  protected readonly known = computed(() => this.agenda.session(this.line().sessionId));
  protected readonly name = computed(() => {
    const name = this.line().session?.name || this.known()?.customer?.motherName;
    return this.agenda.state() === 'locked' ? undefined : name;
  });
  protected readonly advice = computed(() => {
    const advice: Partial<Record<SyncState, string>> = this.t().advice;
    const { state, declineReason } = this.line();
    return state === 'declined' ? this.t().reason(declineReason ?? '') : advice[state];
  });
}
