import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { alertMessages } from '#shared/messages/care/alerts';
import { levelOf } from '#lib/care/alerts';
import { describeFindings } from '#lib/care/describe';
import { sessionWarning } from '#lib/care/session-warning';
import { babyNamesOf } from '#lib/care/subjects';
import { DAY } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { CompanyStore } from '#services/device/company/company-store';
import { Clock } from '#services/device/core/clock';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** Her urgent reports of the last day that no coordinator has acknowledged yet. */
@Component({
  selector: 'app-urgent-outcomes',
  imports: [CallButton, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (outcome of outcomes(); track outcome.session.id) {
      <app-notice tone="red" [heading]="outcome.words">
        <a [routerLink]="['/nurse/sessions', outcome.session.id]">{{
          outcome.session.customer?.motherName
        }}</a>
        · {{ outcome.unsent ? t().unsent : t().waiting }}
        <app-call-button action [phone]="officePhone()" look="primary">{{
          t().callCoordinator
        }}</app-call-button>
      </app-notice>
    }
  `,
  styles: ':host { display: contents; } a { color: inherit; }',
})
export class UrgentOutcomes {
  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(alertMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly outcomes = computed(() => {
    const since = this.clock.now() - DAY;
    return this.agenda.sessions().flatMap((session) => {
      const recordedAt = session.completedAt ?? session.observations.at(-1)?.occurredAt;
      if (!recordedAt || Date.parse(recordedAt) < since) return [];
      const customer = this.agenda.customer(session.customerId);
      // Without the family, the phone learns that an alert was seen only for a held report.
      if (!customer && !session.sync) return [];
      const { open, untold } = sessionWarning(session, customer, this.agenda.alerts());
      if (levelOf(open) !== 'urgent') return [];
      const names = babyNamesOf(customer, session.service);
      return {
        session,
        unsent: untold && session.sync === 'pending',
        words: describeFindings(open, names, this.language()),
      };
    });
  });
}
