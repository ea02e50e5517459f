import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { accessMessages } from '#shared/messages/accounts/access';
import { priceMessages } from '#shared/messages/billing/desk';
import { settingsMessages } from '#shared/messages/company/settings';
import { actionMessages } from '#shared/messages/core/actions';
import { holidayMessages } from '#shared/messages/holidays/holidays';
import { closureMessages } from '#shared/messages/leave/closures';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { rateMessages } from '#shared/messages/pay/rates';
import { provinces } from '#shared/places/provinces';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { quietly } from '#services/device/core/polling';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe } from '#interfaces/app/ui/text/term-pipes';
import { CoordinatorList } from '../accounts/coordinator-list';
import { LookUpDialog } from '../accounts/look-up-dialog';
import { BackupCard } from '../backup/backup-card';

@Component({
  selector: 'app-settings-page',
  imports: [
    BackupCard,
    CoordinatorList,
    Disc,
    DistrictPipe,
    Icon,
    IonButton,
    IonCard,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    Page,
    PhonePipe,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './settings-page.html',
})
export class SettingsPage {
  private readonly dialogs = inject(Dialogs);
  private readonly store = inject(CompanyStore);
  protected readonly me = inject(Account).me;
  protected readonly holidays = injectMessages(holidayMessages);
  protected readonly rates = injectMessages(rateMessages);
  protected readonly t = injectMessages(settingsMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly access = injectMessages(accessMessages);
  protected readonly closures = injectMessages(closureMessages);
  protected readonly prices = injectMessages(priceMessages);
  protected readonly packages = injectMessages(namedPackageMessages);
  protected readonly company = this.store.company;
  protected readonly provinceNames = computed(() =>
    this.company()
      ?.provinces.map((code) => provinces.get(code))
      .join(', '),
  );

  constructor() {
    void quietly(this.store.refresh());
  }

  protected async lookUp(): Promise<void> {
    await this.dialogs.open(LookUpDialog);
  }
}
