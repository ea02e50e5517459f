import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import type { PhotoPurpose } from '#lib/photos/size';
import { PhotoFailure, type PhotoFault } from '#services/device/photos/photo-failure';
import { shrinkPhoto } from '#services/device/photos/shrink-photo';
import { Camera, type PhotoSource } from '#services/device/platform/camera';
import { fieldErrorMessages } from '#shared/messages/common/field-errors';
import { photoMessages } from '#shared/messages/common/photos';
import { Icon } from '../parts/icon';
import { Notice } from '../parts/notice';
import { DeniedNotice } from '../permissions/denied-notice';
import { injectMessages } from '../text/messages';
import { Avatar } from './avatar';
import { Photo } from './photo';
import type { PhotoReference } from './photo-address';

/** The inside of both photo fields: the preview, the buttons, and why a try gave no photo. */
@Component({
  selector: 'app-photo-picker',
  imports: [Avatar, DeniedNotice, Icon, Notice, Photo],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './photo-picker.html',
  styles: `
    :host {
      gap: 8px;
    }
    app-avatar {
      align-self: center;
      font-size: 40px;
    }
    .columns {
      --min: 6rem;
    }
    .columns > .button {
      padding-inline: 8px;
    }
  `,
})
export class PhotoPicker {
  readonly purpose = input.required<PhotoPurpose>();
  readonly label = input.required<string>();
  readonly photo = input.required<PhotoReference | null>();
  readonly removable = input(false);
  /** A shrunk JPEG, or null when she removes the photo. */
  readonly picked = output<Blob | null>();

  private readonly camera = inject(Camera);
  private readonly errorWords = injectMessages(fieldErrorMessages);
  protected readonly t = injectMessages(photoMessages);
  protected readonly shrinking = signal<PhotoSource | null>(null);
  protected readonly fault = signal<PhotoFault | null>(null);
  protected readonly faultText = computed(() => {
    const fault = this.fault();
    return fault ? { ...this.errorWords(), ...this.t().faults }[fault] : '';
  });

  protected async pick(source: PhotoSource): Promise<void> {
    this.fault.set(null);
    try {
      const file = await this.camera.pick(source);
      if (!file) return;
      this.shrinking.set(source);
      this.picked.emit(await shrinkPhoto(file, this.purpose()));
    } catch (error) {
      this.fault.set(error instanceof PhotoFailure ? error.fault : 'failed');
    } finally {
      this.shrinking.set(null);
    }
  }
}
