import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Account } from '#services/device/accounts/account';
import { SignOutButton } from '#interfaces/app/ui/accounts/sign-out-button';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { injectPlaces } from './places';

@Component({
  selector: 'app-more-page',
  imports: [Disc, IonItem, IonLabel, IonList, IonRouterLink, Page, RouterLink, SignOutButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().more">
      <ion-list
        ><ion-item routerLink="/coordinator/account" [detail]="true"
          ><app-disc slot="start" [name]="me()?.name" /><ion-label
            >{{ me()?.name }}
            <p>{{ t().account }}</p></ion-label
          ></ion-item
        ></ion-list
      >
      <ion-list>
        @for (place of places().more; track place.path) {
          <ion-item [routerLink]="place.path" [detail]="true"
            ><app-disc slot="start" [icon]="place.icon" /><ion-label>{{
              place.label
            }}</ion-label></ion-item
          >
        }
      </ion-list>
      <app-sign-out />
    </app-page>
  `,
})
export class MorePage {
  protected readonly t = injectMessages(navigationMessages);
  protected readonly places = injectPlaces();
  protected readonly me = inject(Account).me;
}
