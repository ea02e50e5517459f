import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { navigationMessages } from '#shared/messages/core/navigation';
import { type Tab, Tabs } from '#interfaces/app/ui/page/tabs';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { preloadOfflineScreens } from '../outbox/preload';
import { dropStaleSessionDrafts } from './stale-drafts';

@Component({
  selector: 'app-nurse-shell',
  imports: [Tabs],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: '<app-tabs [tabs]="tabs()" [homeOf]="homeOf" />',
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

  protected readonly homeOf = (path: string): string =>
    this.tabs().find((tab) => path.startsWith(tab.path))?.path ??
    (path.startsWith('/nurse/sessions') ? '/nurse/schedule' : '/nurse/profile');
}
