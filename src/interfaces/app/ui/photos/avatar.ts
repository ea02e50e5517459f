import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Disc } from '../parts/disc';
import { injectPhotoAddress, type PhotoReference } from './photo-address';

/** A person's photo, over her initials. It is 2.5 times its `font-size` wide. */
@Component({
  selector: 'app-avatar',
  imports: [Disc],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-disc [name]="name()" [icon]="name() ? undefined : 'person'" />
    @if (address.url(); as url) {
      <img alt="" [src]="url" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: inline-flex;
      flex: none;
      width: fit-content;
      font-size: 16px;
    }
    :host > app-disc {
      font-size: inherit;
    }
    img {
      position: absolute;
      width: 100%;
      height: 100%;
      border-radius: 50%;
      object-fit: cover;
    }
  `,
})
export class Avatar {
  readonly name = input<string | null>();
  readonly src = input<PhotoReference | null>();
  protected readonly address = injectPhotoAddress(() => this.src());
}
