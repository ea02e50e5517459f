import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { describeBaby } from '#lib/care/describe';
import { babyNamesOf } from '#lib/care/subjects';
import { shortName } from '#lib/text/names';
import { customerListMessages } from '#shared/messages/coordinator/customer-page';
import type { Customer } from '#types/customer';
import { Progress } from './progress';

/** Three lines on a phone, and the columns of a table on a laptop. */
@Component({
  selector: 'app-customer-row',
  imports: [CustomerBadge, Disc, DistrictPipe, PhonePipe, Progress, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let family = customer();
    <a class="pressable" [routerLink]="['/coordinator/customers', family.id]">
      <app-disc class="laptop-only" [icon]="icon()" />
      <span class="who">
        <span class="name">{{ family.erasedAt ? t().erased : family.motherName }}</span>
        <span class="small muted laptop-only">{{ family.phone | phone }}{{ babies() }}</span>
      </span>
      <span class="what small muted">
        {{ family.service | service: 'short' }} · {{ family.district | district }}
      </span>
      <span class="nurse small" [class.muted]="!family.nurseName">{{ staffing() }}</span>
      <app-progress class="small muted" [customer]="family" />
      <app-customer-badge [status]="family.status" />
    </a>
  `,
  styleUrl: './customer-row.css',
})
export class CustomerRow {
  readonly customer = input.required<Customer>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(customerListMessages);
  protected readonly icon = computed(() => serviceIcon(this.customer().service));
  protected readonly babies = computed(() =>
    babyNamesOf(this.customer())
      .map((name) => (name ? ` · ${describeBaby([name], 0, this.language())}` : ''))
      .join(''),
  );
  protected readonly staffing = computed(() => {
    const { nurseName, openOfferId, status } = this.customer();
    if (nurseName) return shortName(nurseName);
    if (status === 'cancelled' || status === 'finished') return '';
    return openOfferId ? this.t().published : this.t().noNurse;
  });
}
