import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { navigationMessages } from '#shared/messages/core/navigation';
import { Account } from '#services/device/accounts/account';
import { CompanyStore } from '#services/device/company/company-store';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import type { Tab } from '#interfaces/app/ui/page/tab-bar';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { placeOf } from './places';

@Component({
  selector: 'app-side-menu',
  imports: [Disc, Icon, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'navigation', '[attr.aria-label]': 't().menu' },
  template: `
    <p class="brand"><img src="icon.svg" alt="" width="36" height="36" />{{ company()?.name }}</p>
    @for (place of places(); track place.path) {
      <a
        class="pressable"
        [href]="place.path"
        [attr.aria-current]="current() === place.path ? 'page' : null"
        (click)="open($event, place)"
      >
        <app-icon [name]="place.icon" />
        <span class="grow">{{ place.label }}</span>
        @if (place.count) {
          <span class="count numeric" aria-hidden="true">{{ place.count }}</span>
        }
      </a>
    }
    <a class="pressable account" routerLink="/coordinator/account">
      <app-disc [name]="me()?.name" />
      <span class="grow">
        {{ me()?.name }}
        <span class="small muted">{{ t().account }}</span>
      </span>
    </a>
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

  protected open(event: MouseEvent, place: Tab): void {
    const wantsNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
    if (wantsNewTab) return;
    event.preventDefault();
    void this.navigation.root(place.path);
  }
}
