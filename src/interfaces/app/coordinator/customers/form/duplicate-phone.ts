import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listCustomers } from '#types/contract/customers';
import { AnyPhone } from '#types/core/fields';
import { termMessages } from '#shared/messages/core/terms';
import { customerFormMessages } from '#shared/messages/customers/form';
import { Api } from '#services/device/api/api';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

const MOST_LISTED = 4;

/** Warns, without refusing: one number may serve a second baby, or a grandparent. */
@Component({
  selector: 'app-duplicate-phone',
  imports: [IonButton, IonRouterLink, Notice, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'others().length === 0' },
  template: `
    @if (others().length > 0) {
      <app-notice tone="amber" [heading]="t().duplicate">
        {{ t().duplicateHint }}
        @for (other of others(); track other.id) {
          <ion-button action [routerLink]="['/coordinator/customers', other.id]">
            {{ other.motherName }} · {{ terms().customerStatuses[other.status] }}
          </ion-button>
        }
      </app-notice>
    }
  `,
})
export class DuplicatePhone {
  /** As typed. */
  readonly phone = input.required<string>();
  readonly customerId = input<string>();

  private readonly api = inject(Api);
  protected readonly t = injectMessages(customerFormMessages);
  protected readonly terms = injectMessages(termMessages);
  private readonly number = computed(() => AnyPhone.safeParse(this.phone()).data);
  private readonly found = injectLoader(async () => {
    const query = { phone: this.number(), limit: MOST_LISTED };
    return query.phone ? (await this.api.call(listCustomers, { query })).items : [];
  });
  protected readonly others = computed(() =>
    (this.found.value() ?? []).filter((other) => other.id !== this.customerId()),
  );
}
