import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Downloads } from '#services/device/platform/downloads';
import { Icon } from '../parts/icon';
import { injectAction } from './action';

/** A `.button` that fetches a file and saves it. It spins meanwhile, and a failure shows as a toast. */
@Component({
  // An attribute, so that it is a real button.
  selector: 'button[appDownload]',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { type: 'button', '[attr.aria-busy]': 'saving.busy()', '(click)': 'saving.run()' },
  template: '<app-icon name="download" /><ng-content />',
})
export class DownloadButton {
  readonly appDownload = input.required<() => File | Promise<File>>();

  private readonly downloads = inject(Downloads);
  protected readonly saving = injectAction(async () =>
    this.downloads.save(await this.appDownload()()),
  );
}
