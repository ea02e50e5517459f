import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { listNamedPackages } from '#types/contract/named-packages';
import type { NamedPackage } from '#types/packages/named-package';
import { namedPackageMessages } from '#shared/messages/packages/named-packages';
import { describeParts } from '#lib/packages/parts';
import { Api } from '#services/device/api/api';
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
  imports: [Disc, EmptyState, Icon, IonButton, IonItem, IonLabel, IonList, LoadState, Page],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().heading" [refresh]="packages">
      <p class="muted">{{ t().purpose }}</p>
      <app-load-state [loader]="packages" [skeletons]="2" />
      <ion-list>
        @for (named of packages.value(); track named.id) {
          <ion-item button [detail]="true" (click)="edit(named)">
            <app-disc slot="start" icon="list" />
            <ion-label>
              {{ named.name }}
              <p>{{ describeParts(named.parts, language()) }}</p>
            </ion-label>
          </ion-item>
        }
      </ion-list>
      @if (packages.value()?.length === 0) {
        <app-empty icon="list" [heading]="t().none" [text]="t().noneHint" />
      }
      <ion-button footer class="main" (click)="edit()">
        <ion-icon slot="start" name="add" /> {{ t().add }}
      </ion-button>
    </app-page>
  `,
})
export class NamedPackagesPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(namedPackageMessages);
  protected readonly language = injectLanguage();
  protected readonly describeParts = describeParts;
  protected readonly packages = injectLoader(() => this.api.all(listNamedPackages));

  protected async edit(saved?: NamedPackage): Promise<void> {
    await this.dialogs.open(NamedPackageDialog, { saved });
    await this.packages.reload();
  }
}
