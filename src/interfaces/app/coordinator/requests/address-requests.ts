import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { deskRequestMessages } from '#shared/messages/requests/desk';
import { Attention } from '#services/device/attention/attention';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../nurses/desk-names';

/** What nurses on Today say the address is, for the form in which it is put right. */
@Component({
  selector: 'app-address-requests',
  imports: [Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (item of items(); track item.id) {
      <app-notice
        tone="blue"
        icon="chat"
        [heading]="t().asks.wrong_address(names.short(item.nurse.id, item.nurse.fullName))"
        ><span class="typed">{{ item.request.note }}</span></app-notice
      >
    }
  `,
  styles: ':host { display: contents; }',
})
export class AddressRequests {
  readonly customerId = input<string>();

  private readonly attention = inject(Attention);
  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(deskRequestMessages);
  protected readonly items = computed(() =>
    this.attention
      .items()
      .filter((item) => item.kind === 'request')
      .filter(
        ({ request, visit: session }) =>
          request.kind === 'wrong_address' && session.customerId === this.customerId(),
      ),
  );
}
