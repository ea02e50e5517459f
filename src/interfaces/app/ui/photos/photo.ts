import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { actionMessages } from '#shared/messages/core/actions';
import { photoMessages } from '#shared/messages/photos/photos';
import { Dialogs } from '../overlays/dialogs';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';
import { injectPhotoAddress, type PhotoReference } from './photo-address';
import { PhotoViewer } from './photo-viewer';

/** A photo, whole, in a frame of `--photo-height`. A tap opens it in the viewer. */
@Component({
  selector: 'app-photo',
  imports: [Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (address.url(); as url) {
      <img [src]="url" [alt]="label()" />
      <ion-icon name="search" />
      <ion-button fill="clear" [attr.aria-label]="t().enlarge(label())" (click)="enlarge(url)" />
    } @else if (address.failed()) {
      <div class="stack tight">
        <p class="small">{{ t().loadFailed }}</p>
        <ion-button fill="outline" (click)="address.retry()">
          {{ actions().retry }}
        </ion-button>
      </div>
    } @else {
      <ion-icon class="muted title" name="image" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: grid;
      place-items: center;
      min-height: var(--photo-height, 180px);
      overflow: hidden;
      border-radius: var(--radius-sm);
      background: var(--grey-soft);
    }
    :host > ion-button {
      position: absolute;
      inset: 0;
    }
    :host > ion-button::part(native) {
      outline-offset: -3px;
      cursor: zoom-in;
    }
    img {
      position: absolute;
      width: 100%;
      height: 100%;
      object-fit: contain;
    }
    img + ion-icon {
      position: absolute;
      right: 8px;
      bottom: 8px;
      padding: 8px;
      border-radius: 50%;
      background: var(--surface);
    }
  `,
})
export class Photo {
  readonly src = input.required<PhotoReference>();
  /** What it shows, for screen readers and the viewer's heading. */
  readonly label = input.required<string>();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(photoMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly address = injectPhotoAddress(() => this.src());

  protected async enlarge(url: string): Promise<void> {
    await this.dialogs.open(PhotoViewer, { url, label: this.label() });
  }
}
