import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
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
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (address.url(); as url) {
      <button type="button" [attr.aria-label]="t().enlarge(label())" (click)="enlarge(url)">
        <img [src]="url" [alt]="label()" />
        <app-icon name="search" />
      </button>
    } @else if (address.failed()) {
      <div class="stack tight">
        <p class="small">{{ t().loadFailed }}</p>
        <button type="button" class="button outline" (click)="address.retry()">
          {{ actions().retry }}
        </button>
      </div>
    } @else {
      <app-icon class="muted title" name="image" />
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
    :host > button {
      position: absolute;
      inset: 0;
      width: 100%;
      padding: 0;
      border: 0;
      border-radius: inherit;
      outline-offset: -3px;
      background: none;
      cursor: zoom-in;
    }
    img {
      display: block;
      width: 100%;
      height: 100%;
      object-fit: contain;
    }
    img + app-icon {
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
