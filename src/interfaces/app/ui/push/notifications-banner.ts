import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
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
  imports: [DeniedNotice, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!notifications.obstacle()' },
  template: `
    @switch (notifications.obstacle()) {
      @case ('prompt') {
        <app-notice compact icon="bell">
          {{ need() }}
          <button
            action
            type="button"
            class="button"
            [attr.aria-label]="t().allow"
            (click)="notifications.allow()"
          >
            {{ t().turnOn }}
          </button>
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
          <button
            action
            type="button"
            class="button"
            [attr.aria-busy]="retry.busy()"
            (click)="retry.run()"
          >
            {{ actions().retry }}
          </button>
        </app-notice>
      }
      @case ('late') {
        <app-notice icon="time">
          {{ t().late }}
          <button action type="button" class="button" (click)="notifications.allowOnTime()">
            {{ t().allowOnTime }}
          </button>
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
