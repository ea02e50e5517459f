import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { signedOutMessages } from '#shared/messages/accounts/signed-out';
import { LeftBehind } from '#services/device/outbox/left-behind';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';

/** Why the server signed this device out, and what waits on it. */
@Component({
  selector: 'app-signed-out-notice',
  imports: [Notice, PhonePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (signOut.value(); as ended) {
      <app-notice tone="amber" [heading]="t().heading">
        <p>{{ t().causes[ended.cause ?? 'unknown'] || t().causes.unknown }}</p>
        @if (ended.unsentSessions > 0) {
          <p class="strong">{{ t().waiting(ended.unsentSessions, ended.phone | phone) }}</p>
        }
      </app-notice>
    }
  `,
  styles: ':host { display: contents; } p + p { margin-top: 6px; }',
})
export class SignedOutNotice {
  private readonly leftBehind = inject(LeftBehind);
  protected readonly t = injectMessages(signedOutMessages);
  protected readonly signOut = injectLoader(() => this.leftBehind.read());
}
