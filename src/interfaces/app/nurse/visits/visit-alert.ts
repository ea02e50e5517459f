import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { AlertNotice } from '#interfaces/app/ui/care/alert-notice';
import { CareWarning } from '#interfaces/app/ui/care/care-warning';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { Visit } from '#lib/agenda/visits';
import { babyNamesOf } from '#lib/care/subjects';
import { visitWarning } from '#lib/care/visit-warning';
import { alertMessages } from '#shared/messages/care/alerts';
import type { Alert } from '#types/sessions/alert';
import type { Customer } from '#types/customer';

/** The warning after saving: what her report found, and whether the office knows or has seen it. */
@Component({
  selector: 'app-visit-alert',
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
export class VisitAlert {
  readonly visit = input.required<Visit>();
  readonly customer = input.required<Customer | undefined>();
  readonly alerts = input.required<readonly Alert[]>();

  private readonly t = injectMessages(alertMessages);

  protected readonly babyNames = computed(() => babyNamesOf(this.customer(), this.visit().service));
  protected readonly warning = computed(() =>
    visitWarning(this.visit(), this.customer(), this.alerts()),
  );
  protected readonly status = computed(() =>
    this.visit().sync === 'pending' ? this.t().unsent : this.t().sent,
  );
}
