import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { SignOutButton } from '#interfaces/app/ui/account/sign-out-button';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Page } from '#interfaces/app/ui/page/page';
import { CallLink } from '#interfaces/app/ui/parts/call-link';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { CompanyStore } from '#services/device/company-store';
import { actionMessages } from '#shared/messages/common/actions';
import { navigationMessages } from '#shared/messages/common/navigation';
import { inactiveMessages } from '#shared/messages/nurse/inactive';

@Component({
  selector: 'app-inactive-page',
  imports: [CallLink, EmptyState, Page, RouterLink, Row, SignOutButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().title">
      <app-empty icon="lock" tone="grey" [heading]="t().heading" [text]="t().text" />
      <div class="list">
        <a appRow routerLink="/nurse/sync" [heading]="t().unsent"></a>
        <a appRow routerLink="/account" [heading]="names().account"></a>
      </div>
      <app-sign-out />
      <a footer class="button main" [appCall]="officePhone()">{{ actions().callOffice }}</a>
    </app-page>
  `,
})
export class InactivePage {
  protected readonly t = injectMessages(inactiveMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
}
