import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { todayMessages } from '#shared/messages/attention/today';
import { actionMessages } from '#shared/messages/core/actions';
import { Attention } from '#services/device/attention/attention';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPageShown } from '#interfaces/app/ui/page/page-shown';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { NotificationsBanner } from '#interfaces/app/ui/push/notifications-banner';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AttentionCard } from './attention-card';
import { QuietDay } from './quiet-day';

@Component({
  selector: 'app-attention-list',
  imports: [
    AttentionCard,
    Icon,
    IonButton,
    IonRouterLink,
    LoadState,
    NotificationsBanner,
    QuietDay,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-notifications-banner />
    <app-load-state [loader]="attention" />
    @for (item of attention.items(); track item.id) {
      <app-attention-card [item]="item" />
      @if (item === fillAfter()) {
        <ion-button fill="clear" routerLink="/coordinator/planner/fill"
          ><ion-icon slot="start" name="sparkles" /> {{ t().fillAll }}</ion-button
        >
      }
    }
    @if (attention.value()?.total === 0) {
      <app-quiet-day />
    }
    @if (attention.hasMore()) {
      <ion-button (click)="attention.showMore()">
        {{ actions().showMore }}
      </ion-button>
    }
  `,
  styles: ':host { gap: 8px; } :host > * { flex: none; }',
})
export class AttentionList {
  protected readonly attention = inject(Attention);
  protected readonly t = injectMessages(todayMessages);
  protected readonly actions = injectMessages(actionMessages);
  /** Several families with no nurse are quicker to plan together. */
  protected readonly fillAfter = computed(() => {
    const customers = this.attention.items().filter((item) => item.kind === 'unassigned');
    return customers.length > 1 ? customers.at(-1) : undefined;
  });

  constructor() {
    // What was dealt with on another screen must be gone on arrival, and not at the next poll.
    const refresh = (): void => void this.attention.reload();
    injectPageShown(refresh);
    if (this.attention.value()) refresh();
  }
}
