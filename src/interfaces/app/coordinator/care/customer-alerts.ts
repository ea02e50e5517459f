import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Alert } from '#types/care/alert';
import { listAlerts } from '#types/contract/care';
import type { Customer } from '#types/customers/customer';
import { alertMessages } from '#shared/messages/care/alerts';
import { babyNamesOf } from '#lib/care/subjects';
import { Api } from '#services/device/api/api';
import { Attention } from '#services/device/attention/attention';
import { AlertNotice } from '#interfaces/app/ui/care/alert-notice';
import { AnsweredAlerts } from '#interfaces/app/ui/care/answered-alerts';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectAcknowledge } from './acknowledge';

/** A family's alerts, or one visit's. Open ones come first, and older answered ones are folded. */
@Component({
  selector: 'app-customer-alerts',
  imports: [AlertNotice, AnsweredAlerts, IonButton, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (loader.failure()) {
      <app-load-state [loader]="loader" />
    }
    @for (alert of open(); track alert.id) {
      <app-alert-notice [alert]="alert" [babyNames]="babyNames()">
        <ion-button action (click)="respond(alert)">
          {{ t().handle }}
        </ion-button>
      </app-alert-notice>
    }
    <app-answered-alerts [alerts]="alerts()" [babyNames]="babyNames()" [unfolded]="!!sessionId()" />
  `,
  styles: ':host { display: contents; }',
})
export class CustomerAlerts {
  /** The alerts load again whenever this is replaced, such as after a correction. */
  readonly customer = input.required<Customer>();
  readonly sessionId = input<string>();
  readonly acknowledged = output<Alert>();

  private readonly api = inject(Api);
  private readonly attention = inject(Attention);
  private readonly acknowledge = injectAcknowledge();
  private readonly listed = computed(() =>
    this.attention
      .items()
      .flatMap((item) => ('alert' in item && item.customer?.id === this.customer().id ? item : [])),
  );
  /** Changes when the polled list gains or loses one of this family's alerts. */
  private readonly listedKey = computed(() =>
    this.listed()
      .map(({ alert }) => alert.id + alert.level)
      .join(),
  );

  protected readonly t = injectMessages(alertMessages);
  protected readonly babyNames = computed(() => babyNamesOf(this.customer()));
  protected readonly loader = injectLoader(() => {
    this.listedKey();
    return this.api.all(listAlerts, { params: { id: this.customer().id } });
  });
  protected readonly alerts = computed(() =>
    (this.loader.value() ?? []).filter(
      ({ sessionId }) => sessionId === (this.sessionId() ?? sessionId),
    ),
  );
  protected readonly open = computed(() => this.alerts().filter((alert) => !alert.acknowledgedAt));

  protected async respond(alert: Alert): Promise<void> {
    const nurse = this.listed().find((item) => item.alert.id === alert.id)?.nurse;
    const customer = { ...this.customer(), babyNames: this.babyNames() };
    const answered = await this.acknowledge({ alert, nurse, customer });
    await this.loader.reload();
    if (answered) this.acknowledged.emit(answered);
  }
}
