import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { navigationMessages } from '#shared/messages/core/navigation';
import { syncMessages } from '#shared/messages/outbox/sync';
import { Account } from '#services/device/accounts/account';
import { Leftovers } from '#services/device/outbox/leftovers';
import { Outbox } from '#services/device/outbox/outbox';
import { injectConfirm } from '../overlays/confirm';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';

/** Asks first, and says what would be left unsent. */
@Component({
  selector: 'app-sign-out',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <ion-button fill="outline" class="tone-red" (click)="signOut()">
      <ion-icon slot="start" name="sign-out" /> {{ t().signOut }}
    </ion-button>
  `,
})
export class SignOutButton {
  private readonly account = inject(Account);
  private readonly unsentSessions = inject(Outbox).unsentSessions;
  private readonly leftovers = inject(Leftovers);
  private readonly syncWords = injectMessages(syncMessages);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(navigationMessages);

  protected async signOut(): Promise<void> {
    const unsent = this.unsentSessions();
    const text = unsent > 0 ? this.syncWords().signOutWarning(unsent) : '';
    const { signOutQuestion: heading, signOut, signOutAnyway } = this.t();
    const confirm = text ? signOutAnyway : signOut;
    if (!(await this.confirm({ heading, text, confirm, danger: true }))) return;
    const accountId = this.account.id();
    await this.account.signOut();
    if (accountId) await this.leftovers.dropSent(accountId);
  }
}
