import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { listClosures } from '#types/contract/leave';
import { closureMessages } from '#shared/messages/leave/closures';
import { Api } from '#services/device/api/api';
import { DaysPipe } from '#interfaces/app/ui/leave/days-pipe';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ClosureDialog } from './closure-dialog';

@Component({
  selector: 'app-closures-page',
  imports: [
    Badge,
    DaysPipe,
    Disc,
    EmptyState,
    Icon,
    IonButton,
    IonItem,
    IonLabel,
    IonList,
    IonRouterLink,
    LoadState,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/coordinator/settings" [heading]="t().closures" [refresh]="closures">
      <p class="muted">{{ t().purpose }}</p>
      <app-load-state [loader]="closures" [skeletons]="2" />
      <ion-list>
        @for (closure of closures.value(); track closure.id) {
          <ion-item [detail]="true" [routerLink]="closure.id">
            <app-disc slot="start" icon="office" />
            <ion-label
              >{{ closure.name }}
              <p>{{ closure | days }}</p></ion-label
            >
            @if (closure.affectedVisits) {
              <app-badge tone="amber" icon="hourglass">{{
                t().undecided(closure.affectedVisits)
              }}</app-badge>
            }
          </ion-item>
        }
      </ion-list>
      @if (closures.value()?.length === 0) {
        <app-empty icon="office" [heading]="t().none" />
      }
      <ion-button footer class="main" (click)="add()">
        <ion-icon slot="start" name="add" /> {{ t().add }}
      </ion-button>
    </app-page>
  `,
})
export class ClosuresPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  protected readonly t = injectMessages(closureMessages);
  protected readonly closures = injectLoader(() => this.api.all(listClosures));

  protected async add(): Promise<void> {
    const closure = await this.dialogs.open(ClosureDialog);
    if (closure?.affectedVisits)
      await this.navigation.forward(`/coordinator/closures/${closure.id}`);
    else if (closure) await this.closures.reload();
  }
}
