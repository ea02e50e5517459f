import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Alert } from '#types/care/alert';
import type { Customer } from '#types/customers/customer';
import { alertMessages } from '#shared/messages/care/alerts';
import type { AgendaSession } from '#lib/agenda/view';
import { sessionWarning } from '#lib/care/session-warning';
import { babyNamesOf } from '#lib/care/subjects';
import { AlertNotice } from '#interfaces/app/ui/care/alert-notice';
import { CareWarning } from '#interfaces/app/ui/care/care-warning';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** The warning after saving: what the session's records found, and whether the office knows or has seen it. */
@Component({
  selector: 'app-session-alert',
  imports: [AlertNotice, CareWarning],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-care-warning [findings]="warning().open" [babyNames]="babyNames()" [status]="status()" />
    @for (alert of warning().acknowledged; track alert.id) {
      <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
    }
  `,
  styles: ':host { display: contents; }',
})
export class SessionAlert {
  readonly session = input.required<AgendaSession>();
  readonly customer = input.required<Customer | undefined>();
  readonly alerts = input.required<readonly Alert[]>();
  readonly customerSessions = input.required<readonly AgendaSession[]>();

  private readonly t = injectMessages(alertMessages);

  protected readonly babyNames = computed(() =>
    babyNamesOf(this.customer(), this.session().service),
  );
  protected readonly warning = computed(() =>
    sessionWarning(this.session(), this.customer(), this.alerts(), this.customerSessions()),
  );
  protected readonly status = computed(() =>
    this.warning().untold && this.session().sync === 'pending' ? this.t().unsent : this.t().sent,
  );
}
