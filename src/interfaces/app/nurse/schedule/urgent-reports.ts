import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { levelOf } from '#lib/care/alerts';
import { describeFindings } from '#lib/care/describe';
import { babyNamesOf } from '#lib/care/subjects';
import { visitWarning } from '#lib/care/visit-warning';
import { DAY } from '#lib/time/vietnam-time';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { Clock } from '#services/device/clock';
import { CompanyStore } from '#services/device/company-store';
import { alertMessages } from '#shared/messages/care/alerts';

/** Her urgent reports of the last day that no coordinator has acknowledged yet. */
@Component({
  selector: 'app-urgent-reports',
  imports: [CallLink, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (report of reports(); track report.visit.id) {
      <app-notice tone="red" [heading]="report.words">
        <a [routerLink]="['/nurse/sessions', report.visit.id]">{{
          report.visit.customer?.motherName
        }}</a>
        · {{ report.visit.sync === 'pending' ? t().unsent : t().waiting }}
        <a action class="button primary" [appCall]="officePhone()">{{ t().callCoordinator }}</a>
      </app-notice>
    }
  `,
  styles: ':host { display: contents; } a:not(.button) { color: inherit; }',
})
export class UrgentReports {
  private readonly agenda = inject(AgendaStore);
  private readonly clock = inject(Clock);
  private readonly language = injectLanguage();

  protected readonly t = injectMessages(alertMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly reports = computed(() => {
    const since = this.clock.now() - DAY;
    return this.agenda.visits().flatMap((visit) => {
      if (!visit.completedAt || Date.parse(visit.completedAt) < since) return [];
      const customer = this.agenda.customer(visit.customerId);
      // Without the family, the phone learns that an alert was seen only for a held report.
      if (!customer && !visit.sync) return [];
      const { open } = visitWarning(visit, customer, this.agenda.alerts());
      if (levelOf(open) !== 'urgent') return [];
      const names = babyNamesOf(customer, visit.service);
      return { visit, words: describeFindings(open, names, this.language()) };
    });
  });
}
