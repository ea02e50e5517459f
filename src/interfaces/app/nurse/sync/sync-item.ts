import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { ClockPipe, DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import type { SyncEntry, SyncState } from '#lib/agenda/sync-list';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { actionMessages } from '#shared/messages/common/actions';
import { syncMessages } from '#shared/messages/nurse/sync';
import { syncLooks } from './sync-look';

@Component({
  selector: 'app-sync-item',
  imports: [Badge, CallLink, ClockPipe, DayTimePipe, RouterLink, ServicePipe],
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
  readonly entry = input.required<SyncEntry>();

  private readonly agenda = inject(AgendaStore);
  protected readonly outbox = inject(Outbox);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly t = injectMessages(syncMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly look = computed(() => syncLooks[this.entry().state]);
  protected readonly known = computed(() => this.agenda.visit(this.entry().sessionId));
  protected readonly name = computed(() => {
    const name = this.entry().visit?.name ?? this.known()?.customer?.motherName;
    return this.agenda.state() === 'locked' ? undefined : name;
  });
  protected readonly advice = computed(() => {
    const advice: Partial<Record<SyncState, string>> = this.t().advice;
    const { state, declineReason } = this.entry();
    return state === 'declined' ? this.t().reason(declineReason ?? '') : advice[state];
  });
}
