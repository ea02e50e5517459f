import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { doorCashMessages } from '#shared/messages/billing/door';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { QrCode } from '#interfaces/app/ui/billing/qr-code';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-door-qr-dialog',
  imports: [Dialog, MoneyPipe, QrCode],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="amount() | money" [subheading]="t().scan">
      <app-qr-code [payload]="payload()" [label]="t().scan" />
      <p class="muted">{{ t().scanned }}</p>
    </app-dialog>
  `,
})
export class DoorQrDialog {
  readonly payload = input.required<string>();
  readonly amount = input.required<number>();

  readonly dialog = inject(DialogRef);
  protected readonly t = injectMessages(doorCashMessages);
}
