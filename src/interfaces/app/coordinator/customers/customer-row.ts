import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Customer } from '#types/customers/customer';
import { customerListMessages } from '#shared/messages/customers/page';
import { describeBaby } from '#lib/care/describe';
import { babyNamesOf } from '#lib/care/subjects';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../nurses/desk-names';
import { Progress } from './progress';

/** Three lines on a phone, and the columns of a table on a laptop. */
@Component({
  selector: 'app-customer-row',
  imports: [
    CustomerBadge,
    Disc,
    DistrictPipe,
    IonItem,
    IonRouterLink,
    PhonePipe,
    Progress,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let customer = this.customer();
    <ion-item [detail]="false" [routerLink]="['/coordinator/customers', customer.id]"
      ><div class="cells">
        <app-disc class="laptop-only" [icon]="icon()" />
        <span class="who">
          <span class="name">{{ customer.erasedAt ? t().erased : customer.motherName }}</span>
          <span class="small muted laptop-only">{{ customer.phone | phone }}{{ babies() }}</span>
        </span>
        <span class="what small muted">
          {{ customer.service | service: 'short' }} · {{ customer.district | district }}
        </span>
        <span class="nurse small" [class.muted]="!customer.nurseName">{{ staffing() }}</span>
        <app-progress class="small muted" [customer]="customer" />
        <app-customer-badge [status]="customer.status" /></div
    ></ion-item>
  `,
  styleUrl: './customer-row.css',
})
export class CustomerRow {
  readonly customer = input.required<Customer>();

  private readonly names = inject(DeskNames);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(customerListMessages);
  protected readonly icon = computed(() => serviceIcon(this.customer().service));
  protected readonly babies = computed(() =>
    babyNamesOf(this.customer())
      .map((name) => (name ? ` · ${describeBaby([name], 0, this.language())}` : ''))
      .join(''),
  );
  protected readonly staffing = computed(() => {
    const { nurseId, nurseName, openOfferId, status } = this.customer();
    if (nurseName) return this.names.short(nurseId, nurseName);
    if (status === 'cancelled' || status === 'finished') return '';
    return openOfferId ? this.t().published : this.t().noNurse;
  });
}
