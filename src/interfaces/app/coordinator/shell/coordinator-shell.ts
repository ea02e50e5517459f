import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { IonMenu } from '@ionic/angular/ion-menu';
import { IonSplitPane } from '@ionic/angular/ion-split-pane';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Tabs } from '#interfaces/app/ui/page/tabs';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { UrgentBanner } from '../care/urgent-banner';
import { dropErasedDrafts } from '../privacy/erased-drafts';
import { injectPlaces, placeOf } from './places';
import { SideMenu } from './side-menu';

const LAPTOP = '(min-width: 992px)';

@Component({
  selector: 'app-coordinator-shell',
  imports: [IonMenu, IonSplitPane, SideMenu, Tabs, UrgentBanner],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-split-pane
      contentId="desk"
      [when]="laptop"
      (ionSplitPaneVisible)="wide.set($event.detail.visible)"
    >
      <ion-menu contentId="desk" [swipeGesture]="false" [attr.aria-label]="t().menu">
        @if (wide()) {
          <app-side-menu [places]="places().menu" />
        }
      </ion-menu>
      <div id="desk" class="ion-page">
        <app-urgent-banner />
        <app-tabs [tabs]="tabs()" [homeOf]="homeOf" [inMenu]="wide()" />
      </div>
    </ion-split-pane>
  `,
  styles: `
    ion-split-pane {
      --side-min-width: 0;
      --side-width: min(14.5rem, 30vw);
      --side-max-width: min(14.5rem, 30vw);
      --border: 1px solid var(--line);
    }
    ion-menu {
      --background: var(--surface);
    }
  `,
})
export class CoordinatorShell {
  protected readonly t = injectMessages(navigationMessages);
  protected readonly places = injectPlaces();
  protected readonly laptop = LAPTOP;
  protected readonly wide = signal(matchMedia(LAPTOP).matches);
  protected readonly tabs = computed(() => (this.wide() ? this.places().menu : this.places().tabs));

  constructor() {
    dropErasedDrafts();
  }

  protected readonly homeOf = (path: string): string =>
    this.tabs().find((tab) => tab.path === placeOf(path))?.path ?? '/coordinator/more';
}
