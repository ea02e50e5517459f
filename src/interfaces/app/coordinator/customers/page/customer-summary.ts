import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonCard } from '@ionic/angular/ion-card';
import type { Customer } from '#types/customers/customer';
import { customerPageMessages } from '#shared/messages/customers/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { DirectionsButton } from '#interfaces/app/ui/parts/directions-button';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { SecondContact } from '#interfaces/app/ui/parts/second-contact';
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
    CallButton,
    CustomerBadge,
    DirectionsButton,
    IconLine,
    IonCard,
    PhonePipe,
    Progress,
    RouterLink,
    SecondContact,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-card class="stack">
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
          <app-call-button class="numeric" [phone]="schedule.phone">{{
            schedule.phone | phone
          }}</app-call-button>
          <app-directions-button [to]="schedule" />
        </div>
        <app-second-contact [of]="schedule" />
      }
    </ion-card>
  `,
  styles: '.columns { --min: 8.75rem; }',
})
export class CustomerSummary {
  readonly customer = input.required<Customer>();
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(customerPageMessages);
}
