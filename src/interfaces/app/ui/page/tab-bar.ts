import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { injectMessages } from '../text/messages';
import { Navigation } from './navigation';

export interface Tab {
  path: string;
  label: string;
  icon: IconName;
  /** How many things wait there. */
  count?: number;
}

/** Shows on the tabs' own screens. Deeper pages have Back and the whole height. */
@Component({
  selector: 'app-tab-bar',
  imports: [Icon, IonTabBar, IonTabButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.shown]': 'shown()' },
  template: `
    @if (shown()) {
      <nav [attr.aria-label]="t().menu">
        <ion-tab-bar mode="md" [selectedTab]="navigation.path()">
          @for (tab of tabs(); track tab.path) {
            <ion-tab-button
              mode="md"
              [tab]="tab.path"
              [href]="tab.path"
              [selected]="tab.path === navigation.path()"
              (ionTabButtonClick)="navigation.root(tab.path)"
            >
              <span class="pill">
                <app-icon [name]="tab.icon" />
                @if (tab.count) {
                  <span
                    class="count"
                    aria-hidden="true"
                    [attr.data-count]="tab.count > 99 ? '99+' : tab.count"
                  ></span>
                }
              </span>
              <span class="label">{{ tab.label }}</span>
            </ion-tab-button>
          }
        </ion-tab-bar>
      </nav>
    }
  `,
  styleUrl: './tab-bar.css',
})
export class TabBar {
  readonly tabs = input.required<Tab[]>();

  protected readonly t = injectMessages(navigationMessages);
  protected readonly navigation = inject(Navigation);
  protected readonly shown = computed(() =>
    this.tabs().some((tab) => tab.path === this.navigation.path()),
  );
}
