import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Account } from '#services/device/account/account';
import { navigationMessages } from '#shared/messages/common/navigation';
import { injectConfirm } from '../overlays/confirm';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';

/** Asks first, and says what would be left unsent. */
@Component({
  selector: 'app-sign-out',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <button type="button" class="button outline tone-red" (click)="signOut()">
      <app-icon name="sign-out" /> {{ t().signOut }}
    </button>
  `,
})
export class SignOutButton {
  private readonly account = inject(Account);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(navigationMessages);

  protected async signOut(): Promise<void> {
    const text = this.account.signOutWarnings().join('\n');
    const { signOutQuestion: heading, signOut, signOutAnyway } = this.t();
    const confirm = text ? signOutAnyway : signOut;
    if (await this.confirm({ heading, text, confirm, danger: true })) await this.account.signOut();
  }
}
