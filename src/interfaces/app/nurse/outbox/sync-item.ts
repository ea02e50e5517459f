import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { actionMessages } from '#shared/messages/core/actions';
import { syncMessages } from '#shared/messages/outbox/sync';
import { mustGoAgain } from '#lib/agenda/still-to-do';
import type { SyncLine, SyncState } from '#lib/outbox/sync-list';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company/company-store';
import { Outbox } from '#services/device/outbox/outbox';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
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
  private readonly confirm = injectConfirm();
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
  /** She can still complete it on this phone. */
  protected readonly isOpen = computed(() => {
    const session = this.known();
    return session?.status === 'in_progress' && session.nurseId === this.agenda.profile()?.userId;
  });
  protected readonly advice = computed(() => {
    const [t, session] = [this.t(), this.known()];
    const advice: Partial<Record<SyncState, string>> = t.advice;
    const { state, declineReason, cause } = this.line();
    if (state === 'start_refused' && !this.isOpen()) return t.tooLateToComplete;
    if (state === 'held' && cause) return `${t.causes[cause] ?? ''} ${t.reportIsSafe}`;
    if (state !== 'declined') return advice[state];
    const reason = t.reason(declineReason ?? '');
    return session && mustGoAgain(session) ? `${reason}\n${t.mustGoAgain}` : reason;
  });

  protected async takeBack(): Promise<void> {
    const { notDoneQuestion: heading, notDoneText: text, notDone: confirm } = this.t();
    if (await this.confirm({ heading, text, confirm, danger: true }))
      await this.outbox.dismiss(this.line().id);
  }
}
