import {
  type AfterViewInit,
  ChangeDetectionStrategy,
  Component,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonBadge } from '@ionic/angular/ion-badge';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { injectMessages } from '../text/messages';
import { IonTabs } from './ion-tabs';
import { tabOf, TabStacks } from './tab-stacks';

export interface Tab {
  path: string;
  label: string;
  icon: IconName;
  /** How many things wait there. */
  count?: number;
}

/** A role's pages, in a stack for each tab. */
@Component({
  selector: 'app-tabs',
  imports: [Icon, IonBadge, IonTabBar, IonTabButton, IonTabs],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-tabs>
      <ion-tab-bar slot="bottom" [hidden]="inMenu()" [attr.aria-label]="t().menu">
        @for (tab of inMenu() ? [] : tabs(); track tab.path) {
          <ion-tab-button
            [tab]="tabOf(tab.path)"
            [href]="tab.path"
            (ionTabButtonClick)="stacks.choose(tab.path)"
          >
            <span class="pill">
              <ion-icon [name]="tab.icon" />
              @if (tab.count) {
                <ion-badge class="count" aria-hidden="true">{{
                  tab.count > 99 ? '99+' : tab.count
                }}</ion-badge>
              }
            </span>
            <span class="label">{{ tab.label }}</span>
          </ion-tab-button>
        }
      </ion-tab-bar>
    </ion-tabs>
  `,
  styleUrl: './tabs.css',
})
export class Tabs implements AfterViewInit {
  readonly tabs = input.required<Tab[]>();
  /** The tab for a page that was opened by its address. */
  readonly homeOf = input.required<(path: string) => string>();
  /** A side menu shows them in place of the bar. */
  readonly inMenu = input(false);

  protected readonly t = injectMessages(navigationMessages);
  protected readonly tabOf = tabOf;
  protected readonly stacks = new TabStacks(inject(Router), {
    roots: () => this.tabs().map(({ path }) => path),
    homeOf: (path) => this.homeOf()(path),
  });
  private readonly ionTabs = viewChild.required(IonTabs);

  ngAfterViewInit(): void {
    this.stacks.govern(this.ionTabs().outlet);
  }
}
