import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Account } from '#services/device/accounts/account';
import { SignOutButton } from '#interfaces/app/ui/accounts/sign-out-button';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectPlaces } from './places';

@Component({
  selector: 'app-more-page',
  imports: [Disc, Page, RouterLink, Row, SignOutButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().more">
      <a
        appRow
        class="card"
        routerLink="/coordinator/account"
        [heading]="me()?.name ?? ''"
        [detail]="t().account"
      >
        <app-disc start [name]="me()?.name" />
      </a>
      <div class="list">
        @for (place of places().more; track place.path) {
          <a appRow [routerLink]="place.path" [heading]="place.label">
            <app-disc start [icon]="place.icon" />
          </a>
        }
      </div>
      <app-sign-out />
    </app-page>
  `,
})
export class MorePage {
  protected readonly t = injectMessages(navigationMessages);
  protected readonly places = injectPlaces();
  protected readonly me = inject(Account).me;
}
