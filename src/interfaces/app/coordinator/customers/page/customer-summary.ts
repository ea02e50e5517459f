import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Customer } from '#types/customers/customer';
import { customerPageMessages } from '#shared/messages/customers/page';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { DirectionsLink } from '#interfaces/app/ui/parts/directions-link';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { CustomerBadge } from '#interfaces/app/ui/parts/status-badges';
import { AddressPipe } from '#interfaces/app/ui/text/address-pipe';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../../nurses/desk-names';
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
    @let schedule = customer();
    <div class="spread">
      <h2>{{ schedule.service | service }}</h2>
      <app-customer-badge [status]="schedule.status" />
    </div>
    @if (schedule.visitsTotal > 0) {
      <app-progress class="title" [customer]="schedule" />
    }
    <div class="stack tight">
      @if (schedule.nurseId) {
        <app-icon-line icon="person">
          {{ t().mainNurse }}:
          <a [routerLink]="['/coordinator/nurses', schedule.nurseId]">{{
            names.full(schedule.nurseId, schedule.nurseName ?? '')
          }}</a>
        </app-icon-line>
      }
      <app-icon-line icon="location">
        <span class="typed">{{ schedule | address }}</span>
      </app-icon-line>
    </div>
    @if (!schedule.erasedAt) {
      <div class="columns">
        <a class="button numeric" [appCall]="schedule.phone">{{ schedule.phone | phone }}</a>
        <a class="button" [appDirections]="schedule"></a>
      </div>
    }
  `,
  styles: '.columns { --min: 8.75rem; } .button { padding-inline: 6px; }',
})
export class CustomerSummary {
  readonly customer = input.required<Customer>();
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(customerPageMessages);
}
