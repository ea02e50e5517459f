import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { permissionMessages } from '#shared/messages/core/permissions';
import { AppSettings, type SettingsPage } from '#services/device/platform/app-settings';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { Notice } from '../parts/notice';
import { injectMessages } from '../text/messages';

/** A refused permission: what it is needed for, and the way to the settings that give it. */
@Component({
  selector: 'app-denied-notice',
  imports: [Icon, IonButton, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-notice tone="amber" [icon]="icon()" [heading]="heading()">
      {{ need() }} {{ settings.canOpen ? '' : t().inBrowser }}
      @if (settings.canOpen) {
        <ion-button action (click)="settings.open(page())">
          <ion-icon slot="start" name="settings" /> {{ t().openSettings }}
        </ion-button>
      }
    </app-notice>
  `,
})
export class DeniedNotice {
  readonly heading = input.required<string>();
  readonly need = input.required<string>();
  readonly icon = input.required<IconName>();
  readonly page = input.required<SettingsPage>();

  protected readonly settings = inject(AppSettings);
  protected readonly t = injectMessages(permissionMessages);
}
