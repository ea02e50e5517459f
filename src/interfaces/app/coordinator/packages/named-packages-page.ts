import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listNamedPackages } from '#types/contract/named-packages';
import type { NamedPackage } from '#types/packages/named-package';
import { priceMessages } from '#shared/messages/billing/desk';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { sumOf } from '#lib/billing/money';
import { describeParts } from '#lib/packages/parts';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { BillingStore } from '#services/device/billing/billing-store';
import { quietly } from '#services/device/core/polling';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { NamedPackageDialog } from './named-package-dialog';

@Component({
  selector: 'app-named-packages-page',
  imports: [
    Disc,
    EmptyState,
    Icon,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    LoadState,
    MoneyPipe,
    Page,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().heading" [refresh]="packages">
      <p class="muted">{{ t().purpose }}</p>
      <app-load-state [loader]="packages" [skeletons]="2" />
      <ion-list>
        @for (named of packages.value(); track named.id) {
          <ion-item [button]="isOwner()" [detail]="isOwner()" (click)="isOwner() && edit(named)">
            <app-disc slot="start" icon="list" />
            <ion-label>
              {{ named.name }}
              <p>{{ describeParts(named.parts, language()) }}</p>
            </ion-label>
            @if (priceOf(named); as price) {
              <span class="strong numeric">{{ price | money }}</span>
            }
          </ion-item>
        }
      </ion-list>
      @if (packages.value()?.length === 0) {
        <app-empty icon="list" [heading]="t().none" [text]="t().noneHint" />
      }
      @if (isOwner()) {
        <ion-button footer class="main" (click)="edit()">
          <ion-icon slot="start" name="add" /> {{ t().add }}
        </ion-button>
      } @else {
        <p class="muted">{{ prices().ownersOnly }}</p>
      }
    </app-page>
  `,
})
export class NamedPackagesPage {
  private readonly api = inject(Api);
  private readonly billing = inject(BillingStore);
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(namedPackageMessages);
  protected readonly prices = injectMessages(priceMessages);
  protected readonly isOwner = inject(Account).isOwner;
  protected readonly language = injectLanguage();
  protected readonly describeParts = describeParts;
  protected readonly packages = injectLoader(() => this.api.all(listNamedPackages));

  protected priceOf({ parts }: NamedPackage): number {
    return sumOf(parts, ({ price }) => price ?? 0);
  }

  protected async edit(saved?: NamedPackage): Promise<void> {
    await this.dialogs.open(NamedPackageDialog, { saved });
    await Promise.all([this.packages.reload(), quietly(this.billing.refresh())]);
  }
}
