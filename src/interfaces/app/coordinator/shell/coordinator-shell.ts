import { ChangeDetectionStrategy, Component } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { TabBar } from '#interfaces/app/ui/page/tab-bar';
import { UrgentBanner } from '../care/urgent-banner';
import { dropErasedDrafts } from '../privacy/erased-drafts';
import { injectPlaces } from './places';
import { SideMenu } from './side-menu';

@Component({
  selector: 'app-coordinator-shell',
  imports: [IonRouterOutlet, SideMenu, TabBar, UrgentBanner],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-side-menu class="laptop-only" [places]="places().menu" />
    <div class="shell-main">
      <app-urgent-banner />
      <div class="shell-pages"><ion-router-outlet /></div>
      <app-tab-bar class="phone-only" [tabs]="places().tabs" />
    </div>
  `,
  host: { class: 'shell' },
})
export class CoordinatorShell {
  protected readonly places = injectPlaces();

  constructor() {
    dropErasedDrafts();
  }
}
