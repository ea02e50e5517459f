import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { accountMessages } from '#shared/messages/accounts/entry';
import { navigationMessages } from '#shared/messages/core/navigation';
import { termMessages } from '#shared/messages/core/terms';
import { Account } from '#services/device/accounts/account';
import { Dialogs } from '../overlays/dialogs';
import { Page } from '../page/page';
import { Disc } from '../parts/disc';
import { Row } from '../parts/row';
import { injectMessages } from '../text/messages';
import { PhonePipe } from '../text/number-pipes';
import { LanguageSwitch } from './language-switch';
import { PasswordDialog } from './password-dialog';
import { SignOutButton } from './sign-out-button';

@Component({
  selector: 'app-account-page',
  imports: [Disc, LanguageSwitch, Page, PhonePipe, RouterLink, Row, SignOutButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/" [heading]="names().account">
      @if (me(); as me) {
        <app-row
          class="card"
          [heading]="me.name ?? terms().roles[me.role]"
          [detail]="t().account.signsInWith(me.phone | phone)"
        >
          <app-disc start [name]="me.name" [icon]="me.name ? undefined : 'person'" />
        </app-row>
      }
      <div class="list">
        <app-row [heading]="names().language">
          <app-language-switch end />
        </app-row>
        <button
          type="button"
          appRow
          [heading]="t().account.changePassword"
          (click)="changePassword()"
        >
          <app-disc start icon="key" />
        </button>
        <a appRow routerLink="/privacy" [heading]="t().account.privacy">
          <app-disc start icon="shield" />
        </a>
        <a appRow routerLink="/delete-account" [heading]="t().account.delete">
          <app-disc start icon="trash" tone="red" />
        </a>
      </div>
      <app-sign-out />
    </app-page>
  `,
})
export class AccountPage {
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(accountMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly me = inject(Account).me;

  protected async changePassword(): Promise<void> {
    await this.dialogs.open(PasswordDialog);
  }
}
