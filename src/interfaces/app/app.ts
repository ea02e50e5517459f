import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  untracked,
} from '@angular/core';
import { NavigationError, Router } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Platform } from '@ionic/angular/platform';
import { filter } from 'rxjs';
import { actionMessages } from '#shared/messages/core/actions';
import { stateMessages } from '#shared/messages/core/states';
import { homeOf } from '#lib/accounts/home';
import { Account } from '#services/device/accounts/account';
import { Lifecycle } from '#services/device/platform/lifecycle';
import { WantedAddress } from './ui/accounts/access';
import { Toasts } from './ui/overlays/toasts';
import { Navigation } from './ui/page/navigation';
import { injectMessages } from './ui/text/messages';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-app>
      <ion-router-outlet />
    </ion-app>
  `,
})
export class App {
  private readonly account = inject(Account);
  private readonly navigation = inject(Navigation);
  private readonly home = computed(() => homeOf(this.account.me()));

  constructor() {
    this.followAccount();
    this.reportFailedScreens();
    this.leaveOnBackFromHome();
  }

  /** Signing in or out, a 401, a contract and a deactivation each lead to a new first screen. */
  private followAccount(): void {
    const wanted = inject(WantedAddress);
    let last = { id: this.account.id(), home: this.home() };
    effect(() => {
      const next = { id: this.account.id(), home: this.home() };
      if (last.id && next.id && last.id !== next.id) {
        // Another tab changed the account: nothing of the last one may stay on screen.
        location.replace('/');
      } else if (last.home !== next.home) {
        const url = wanted.url ?? next.home;
        wanted.url = undefined;
        untracked(() => void this.navigation.root(url, { replaceUrl: true }));
      }
      last = next;
    });
  }

  /** A screen's code may fail to arrive. Browsers remember that, so Retry loads the page anew. */
  private reportFailedScreens(): void {
    const toasts = inject(Toasts);
    const states = injectMessages(stateMessages);
    const actions = injectMessages(actionMessages);
    inject(Router)
      .events.pipe(filter((event) => event instanceof NavigationError))
      .subscribe(({ url }) => {
        const action = { label: actions().retry, run: () => location.assign(url) };
        toasts.show(states().screenFailed, { failed: true, action });
      });
  }

  /** Android's Back leads to the page underneath, then to the first screen, then out of the app. */
  private leaveOnBackFromHome(): void {
    const lifecycle = inject(Lifecycle);
    inject(Platform).backButton.subscribeWithPriority(1, () =>
      this.navigation.path() === this.home()
        ? lifecycle.minimize()
        : this.navigation.back(this.home()),
    );
  }
}
