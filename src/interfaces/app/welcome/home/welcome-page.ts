import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { serviceTypes } from '#types/sessions/service';
import { welcomeMessages } from '#shared/messages/accounts/welcome';
import { navigationMessages } from '#shared/messages/core/navigation';
import { termMessages } from '#shared/messages/core/terms';
import { LanguageChoice } from '#services/device/accounts/language-choice';
import { CompanyStore } from '#services/device/company/company-store';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { serviceIcon } from '#interfaces/app/ui/parts/tone';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { SignedOutNotice } from '../accounts/signed-out-notice';
import { DemoAccounts } from './demo-accounts';

@Component({
  selector: 'app-welcome-page',
  imports: [
    CallButton,
    DemoAccounts,
    Disc,
    Icon,
    IonButton,
    IonCard,
    IonRouterLink,
    Notice,
    Page,
    PhonePipe,
    RouterLink,
    SignedOutNotice,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './welcome-page.html',
  styleUrl: './welcome-page.css',
})
export class WelcomePage {
  protected readonly t = injectMessages(welcomeMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly names = injectMessages(navigationMessages);
  protected readonly company = inject(CompanyStore).company;
  protected readonly language = inject(LanguageChoice);
  protected readonly otherLanguage = computed(() =>
    this.language.current() === 'vi' ? 'en' : 'vi',
  );
  protected readonly services = serviceTypes.map((type) => ({ type, icon: serviceIcon(type) }));
}
