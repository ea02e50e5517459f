import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { DirectionsLink } from '#interfaces/app/ui/parts/directions-link';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { customerPageMessages } from '#shared/messages/coordinator/customer-page';
import type { Customer } from '#types/customer';
import { Progress } from '../progress';

@Component({
  selector: 'app-customer-summary',
  imports: [
    AddressPipe,
    CallLink,
    CustomerBadge,
    DirectionsLink,
    IconLine,
    PhonePipe,
    Progress,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card stack' },
  template: `
    @let family = customer();
    <div class="spread">
      <h2>{{ family.service | service }}</h2>
      <app-customer-badge [status]="family.status" />
    </div>
    @if (family.visitsTotal > 0) {
      <app-progress class="title" [customer]="family" />
    }
    <div class="stack tight">
      @if (family.nurseId) {
        <app-icon-line icon="person">
          {{ t().mainNurse }}:
          <a [routerLink]="['/coordinator/nurses', family.nurseId]">{{ family.nurseName }}</a>
        </app-icon-line>
      }
      <app-icon-line icon="location">
        <span class="typed">{{ family | address }}</span>
      </app-icon-line>
    </div>
    @if (!family.erasedAt) {
      <div class="columns">
        <a class="button numeric" [appCall]="family.phone">{{ family.phone | phone }}</a>
        <a class="button" [appDirections]="family"></a>
      </div>
    }
  `,
  styles: '.columns { --min: 8.75rem; } .button { padding-inline: 6px; }',
})
export class CustomerSummary {
  readonly customer = input.required<Customer>();
  protected readonly t = injectMessages(customerPageMessages);
}
