import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { permissionMessages } from '#shared/messages/core/permissions';
import { AppSettings, type SettingsPage } from '#services/device/platform/app-settings';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icons';
import { Notice } from '../parts/notice';
import { injectMessages } from '../text/messages';

/** A refused permission: what it is needed for, and the way to the settings that give it. */
@Component({
  selector: 'app-denied-notice',
  imports: [Icon, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-notice tone="amber" [icon]="icon()" [heading]="heading()">
      {{ need() }} {{ settings.canOpen ? '' : t().inBrowser }}
      @if (settings.canOpen) {
        <button action type="button" class="button" (click)="settings.open(page())">
          <app-icon name="settings" /> {{ t().openSettings }}
        </button>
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
