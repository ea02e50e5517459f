import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { bannerMessages } from '#shared/messages/push/banner';
import { Account } from '#services/device/accounts/account';
import { Notifications } from '#services/device/push/notifications';
import { Notice } from '../parts/notice';
import { DeniedNotice } from '../permissions/denied-notice';
import { injectAction } from '../saving/action';
import { injectMessages } from '../text/messages';

/** Says what the user would miss without notifications, and mends it. Nothing shows when all is well. */
@Component({
  selector: 'app-notifications-banner',
  imports: [DeniedNotice, IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!notifications.obstacle()' },
  template: `
    @switch (notifications.obstacle()) {
      @case ('prompt') {
        <app-notice compact icon="bell">
          {{ need() }}
          <ion-button action [attr.aria-label]="t().allow" (click)="notifications.allow()">
            {{ t().turnOn }}
          </ion-button>
        </app-notice>
      }
      @case ('denied') {
        <app-denied-notice
          icon="bell-off"
          page="notifications"
          [heading]="t().off"
          [need]="need()"
        />
      }
      @case ('no_token') {
        <app-notice tone="amber" icon="bell-off" [heading]="t().noToken">
          {{ t().noTokenHint }}
          <ion-button action [attr.aria-busy]="retry.busy()" (click)="retry.run()">
            {{ actions().retry }}
          </ion-button>
        </app-notice>
      }
      @case ('late') {
        <app-notice icon="time">
          {{ t().late }}
          <ion-button action (click)="notifications.allowOnTime()">
            {{ t().allowOnTime }}
          </ion-button>
        </app-notice>
      }
      @case ('unsupported') {
        <app-notice tone="grey" icon="bell-off">{{ t().unsupported }}</app-notice>
      }
    }
  `,
})
export class NotificationsBanner {
  private readonly me = inject(Account).me;

  protected readonly notifications = inject(Notifications);
  protected readonly t = injectMessages(bannerMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly need = computed(() => this.t().needs[this.me()?.role ?? 'nurse']);
  protected readonly retry = injectAction(() => this.notifications.check());
}
