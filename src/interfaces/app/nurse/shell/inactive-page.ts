import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { statusMessages } from '#shared/messages/applications/status';
import { actionMessages } from '#shared/messages/core/actions';
import { navigationMessages } from '#shared/messages/core/navigation';
import { inactiveMessages } from '#shared/messages/nurses/inactive';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { SignOutButton } from '#interfaces/app/ui/accounts/sign-out-button';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Page } from '#interfaces/app/ui/page/page';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-inactive-page',
  imports: [CallLink, Disc, EmptyState, Page, RouterLink, Row, SignOutButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().title">
      <app-empty icon="lock" tone="grey" [heading]="t().heading" [text]="t().text" />
      <div class="list">
        @if (hasApplication()) {
          <a appRow routerLink="/applicant/status" [heading]="application().heading"
            ><app-disc start icon="document"
          /></a>
        }
        <a appRow routerLink="/nurse/sync" [heading]="t().unsent"
          ><app-disc start icon="cloud-upload"
        /></a>
        <a appRow routerLink="/account" [heading]="names().account"
          ><app-disc start icon="settings"
        /></a>
      </div>
      <app-sign-out />
      <a footer class="button main" [appCall]="officePhone()">{{ actions().callOffice }}</a>
    </app-page>
  `,
})
export class InactivePage {
  private readonly me = inject(Account).me;
  protected readonly application = injectMessages(statusMessages);
  protected readonly t = injectMessages(inactiveMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;

  /** One that was rejected, or that the nurse has made since. */
  protected readonly hasApplication = computed(() => {
    const status = this.me()?.applicationStatus;
    return !!status && status !== 'contracted';
  });
}
