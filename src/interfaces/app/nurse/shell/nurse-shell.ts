import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { navigationMessages } from '#shared/messages/core/navigation';
import { type Tab, TabBar } from '#interfaces/app/ui/page/tab-bar';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { preloadOfflineScreens } from '../outbox/preload';
import { dropStaleSessionDrafts } from './stale-drafts';

@Component({
  selector: 'app-nurse-shell',
  imports: [IonRouterOutlet, TabBar],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="shell-main">
      <div class="shell-pages"><ion-router-outlet /></div>
      <app-tab-bar [tabs]="tabs()" />
    </div>
  `,
  host: { class: 'shell' },
})
export class NurseShell {
  private readonly t = injectMessages(navigationMessages);

  protected readonly tabs = computed((): Tab[] => [
    { path: '/nurse/offers', label: this.t().offers, icon: 'sparkles' },
    { path: '/nurse/customers', label: this.t().customers, icon: 'people' },
    { path: '/nurse/schedule', label: this.t().schedule, icon: 'calendar' },
    { path: '/nurse/profile', label: this.t().profile, icon: 'person' },
  ]);

  constructor() {
    preloadOfflineScreens();
    dropStaleSessionDrafts();
  }
}
