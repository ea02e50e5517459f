import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { accountMessages } from '#shared/messages/accounts/entry';
import { navigationMessages } from '#shared/messages/core/navigation';
import { termMessages } from '#shared/messages/core/terms';
import { Account } from '#services/device/accounts/account';
import { RouteChoice } from '#services/device/accounts/route-choice';
import { Dialogs } from '../overlays/dialogs';
import { Page } from '../page/page';
import { Disc } from '../parts/disc';
import { injectMessages } from '../text/messages';
import { PhonePipe } from '../text/number-pipes';
import { LanguageSwitch } from './language-switch';
import { PasswordDialog } from './password-dialog';
import { SignOutButton } from './sign-out-button';

@Component({
  selector: 'app-account-page',
  imports: [
    Disc,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    IonToggle,
    LanguageSwitch,
    Page,
    PhonePipe,
    RouterLink,
    SignOutButton,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/" [heading]="names().account">
      @if (me(); as me) {
        <ion-list>
          <ion-item>
            <app-disc slot="start" [name]="me.name" [icon]="me.name ? undefined : 'person'" />
            <ion-label>
              {{ me.name ?? terms().roles[me.role] }}
              <p>{{ t().account.signsInWith(me.phone | phone) }}</p>
            </ion-label>
          </ion-item>
        </ion-list>
      }
      <ion-list>
        <ion-item>
          <ion-label>{{ names().language }}</ion-label>
          <app-language-switch />
        </ion-item>
        @if (me()?.role === 'nurse') {
          <ion-item>
            <app-disc slot="start" icon="bike" />
            <ion-toggle
              [checked]="route.byMotorbike()"
              (ionChange)="route.choose($event.detail.checked)"
            >
              <ion-label>
                {{ t().account.motorbike }}
                <p class="small muted">{{ t().account.motorbikeText }}</p>
              </ion-label>
            </ion-toggle>
          </ion-item>
        }
        <ion-item button [detail]="false" (click)="changePassword()">
          <app-disc slot="start" icon="key" />
          <ion-label>{{ t().account.changePassword }}</ion-label>
        </ion-item>
        <ion-item [detail]="true" routerLink="/privacy">
          <app-disc slot="start" icon="shield" />
          <ion-label>{{ t().account.privacy }}</ion-label>
        </ion-item>
        <ion-item [detail]="true" routerLink="/delete-account">
          <app-disc slot="start" icon="trash" tone="red" />
          <ion-label>{{ t().account.delete }}</ion-label>
        </ion-item>
      </ion-list>
      <app-sign-out />
    </app-page>
  `,
  styles: 'ion-toggle ion-label { font-weight: 500; } ion-toggle p { font-weight: 400; }',
})
export class AccountPage {
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(accountMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly route = inject(RouteChoice);
  protected readonly me = inject(Account).me;

  protected async changePassword(): Promise<void> {
    await this.dialogs.open(PasswordDialog);
  }
}
