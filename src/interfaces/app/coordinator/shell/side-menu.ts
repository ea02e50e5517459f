import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonBadge } from '@ionic/angular/ion-badge';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import type { Tab } from '#interfaces/app/ui/page/tabs';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { placeOf } from './places';

@Component({
  selector: 'app-side-menu',
  imports: [Disc, Icon, IonBadge, IonItem, IonLabel, IonRouterLink, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <p class="brand"><img src="icon.svg" alt="" width="36" height="36" />{{ company()?.name }}</p>
    @for (place of places(); track place.path) {
      <ion-item
        [class.current]="current() === place.path"
        [href]="place.path"
        [detail]="false"
        (click)="open($event, place)"
      >
        <ion-icon slot="start" [name]="place.icon" />
        <ion-label>{{ place.label }}</ion-label>
        @if (place.count) {
          <ion-badge slot="end" class="count numeric" aria-hidden="true">{{
            place.count
          }}</ion-badge>
        }
      </ion-item>
    }
    <ion-item class="account" routerLink="/coordinator/account" [detail]="false">
      <app-disc slot="start" [name]="me()?.name" />
      <ion-label
        >{{ me()?.name }}
        <p>{{ t().account }}</p></ion-label
      >
    </ion-item>
  `,
  styleUrl: './side-menu.css',
})
export class SideMenu {
  readonly places = input.required<Tab[]>();

  protected readonly t = injectMessages(navigationMessages);
  protected readonly navigation = inject(Navigation);
  protected readonly company = inject(CompanyStore).company;
  protected readonly me = inject(Account).me;

  protected readonly current = computed(() => placeOf(this.navigation.path()));

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.current();
      requestAnimationFrame(() => markCurrent(host));
    });
  }

  protected open(event: MouseEvent, place: Tab): void {
    const wantsNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
    if (wantsNewTab) return;
    event.preventDefault();
    void this.navigation.root(place.path);
  }
}

/** Ionic does not pass `aria-current` on to an item's link. */
function markCurrent(menu: HTMLElement): void {
  for (const item of menu.querySelectorAll('ion-item')) {
    const link = item.shadowRoot?.querySelector('a');
    if (link) link.ariaCurrent = item.classList.contains('current') ? 'page' : null;
  }
}
