import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { statusMessages } from '#shared/messages/applications/status';
import { actionMessages } from '#shared/messages/core/actions';
import { navigationMessages } from '#shared/messages/core/navigation';
import { inactiveMessages } from '#shared/messages/nurses/inactive';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { SignOutButton } from '#interfaces/app/ui/accounts/sign-out-button';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-inactive-page',
  imports: [
    CallButton,
    Disc,
    EmptyState,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    Page,
    RouterLink,
    SignOutButton,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="t().title">
      <app-empty icon="lock" tone="grey" [heading]="t().heading" [text]="t().text" />
      <ion-list>
        @if (hasApplication()) {
          <ion-item routerLink="/applicant/status" [detail]="true"
            ><app-disc slot="start" icon="document" /><ion-label>{{
              application().heading
            }}</ion-label></ion-item
          >
        }
        <ion-item routerLink="/nurse/sync" [detail]="true"
          ><app-disc slot="start" icon="cloud-upload" /><ion-label>{{
            t().unsent
          }}</ion-label></ion-item
        ><ion-item routerLink="/account" [detail]="true"
          ><app-disc slot="start" icon="settings" /><ion-label>{{
            names().account
          }}</ion-label></ion-item
        ></ion-list
      >
      <app-sign-out />
      <app-call-button footer look="main" [phone]="officePhone()">{{
        actions().callOffice
      }}</app-call-button>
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
