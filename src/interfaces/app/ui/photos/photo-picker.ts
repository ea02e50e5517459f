import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  output,
  signal,
  untracked,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { photoMessages } from '#shared/messages/photos/photos';
import type { PhotoPurpose } from '#lib/photos/size';
import { PhotoFailure, type PhotoFault } from '#services/device/photos/photo-failure';
import { shrinkPhoto } from '#services/device/photos/shrink-photo';
import { Camera, type PhotoSource } from '#services/device/platform/camera';
import { InterruptedShot } from '#services/device/platform/interrupted-shot';
import { Navigation } from '../page/navigation';
import { Icon } from '../parts/icon';
import { Notice } from '../parts/notice';
import { DeniedNotice } from '../permissions/denied-notice';
import { Form } from '../saving/form';
import { injectMessages } from '../text/messages';
import { Avatar } from './avatar';
import { Photo } from './photo';
import type { PhotoReference } from './photo-address';

/** The inside of both photo fields: the preview, the buttons, and why a try gave no photo. */
@Component({
  selector: 'app-photo-picker',
  imports: [Avatar, DeniedNotice, Icon, IonButton, Notice, Photo],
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
    .columns > ion-button {
      --padding-start: 8px;
      --padding-end: 8px;
    }
  `,
})
export class PhotoPicker {
  readonly purpose = input.required<PhotoPurpose>();
  readonly label = input.required<string>();
  readonly photo = input.required<PhotoReference | null>();
  readonly removable = input(false);
  readonly disabled = input(false);
  /** A shrunk JPEG, or null when the user removes the photo. */
  readonly picked = output<Blob | null>();

  private readonly camera = inject(Camera);
  private readonly shot = inject(InterruptedShot);
  private readonly address = inject(Navigation).path;
  private readonly form = inject(Form);
  private readonly errorWords = injectMessages(fieldErrorMessages);
  protected readonly t = injectMessages(photoMessages);
  protected readonly shrinking = signal<PhotoSource | null>(null);
  protected readonly fault = signal<PhotoFault | null>(null);
  protected readonly faultText = computed(() => {
    const fault = this.fault();
    return fault ? { ...this.errorWords(), ...this.t().faults }[fault] : '';
  });

  constructor() {
    effect(() => {
      const shot = this.shot.recovered();
      // After the draft, which does not return to a form that has been changed.
      if (shot?.address !== this.address() || !this.form.appForm().draft.opened()) return;
      this.shot.recovered.set(null);
      void untracked(() => this.take('camera', Promise.resolve(shot.file)));
    });
  }

  protected async pick(source: PhotoSource): Promise<void> {
    if (source === 'camera') await this.shot.expectAt(this.address());
    await this.take(source, this.camera.pick(source));
  }

  private async take(source: PhotoSource, picking: Promise<Blob | null>): Promise<void> {
    this.fault.set(null);
    try {
      const file = await picking;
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
