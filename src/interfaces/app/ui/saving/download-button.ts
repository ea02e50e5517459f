import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Downloads } from '#services/device/platform/downloads';
import { Icon } from '../parts/icon';
import { LookedButton } from '../parts/looked-button';
import { injectAction } from './action';

/** Fetches a file and saves it. It is busy meanwhile, and a failure shows as a toast. */
@Component({
  selector: 'app-download-button',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button
      [class]="look()"
      [fill]="fill()"
      [disabled]="disabled()"
      [attr.aria-label]="label()"
      [attr.aria-busy]="saving.busy()"
      (click)="saving.run()"
    >
      <ion-icon slot="start" name="download" /><ng-content />
    </ion-button>
  `,
})
export class DownloadButton extends LookedButton {
  readonly file = input.required<() => File | Promise<File>>();
  readonly disabled = input(false);

  private readonly downloads = inject(Downloads);
  protected readonly saving = injectAction(async () => this.downloads.save(await this.file()()));
}
