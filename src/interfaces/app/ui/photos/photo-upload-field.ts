import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';
import { actionMessages } from '#shared/messages/core/actions';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { photoMessages } from '#shared/messages/photos/photos';
import type { PhotoPurpose } from '#lib/photos/size';
import { ApiFailure, isRefusal } from '#services/device/api/api-failure';
import { Connectivity } from '#services/device/core/connectivity';
import { PhotoLibrary } from '#services/device/photos/photo-library';
import { Field } from '../fields/field';
import { FieldNote } from '../fields/field-note';
import { Notice } from '../parts/notice';
import { failureText } from '../text/failure-text';
import { injectLanguage, injectMessages } from '../text/messages';
import { PhotoPicker } from './photo-picker';

/** A photo that is sent as soon as it is picked. The control gets its URL when it has arrived. */
@Component({
  selector: 'app-photo-upload-field',
  imports: [FieldNote, IonButton, IonProgressBar, Notice, PhotoPicker],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './photo-upload-field.html',
})
export class PhotoUploadField extends Field<string | null> {
  readonly purpose = input.required<PhotoPurpose>();

  private readonly library = inject(PhotoLibrary);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(photoMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected override readonly chosen = true;
  protected readonly unsent = signal<Blob | null>(null);
  protected readonly progress = signal(0);
  protected readonly failure = signal<unknown>(undefined);

  /** The photo on screen is not yet the control's: disable the form's button meanwhile. */
  readonly pending = computed(() => this.unsent() !== null);

  protected readonly failureText = computed(() => {
    const failure = this.failure();
    const code = failure instanceof ApiFailure && failure.problem?.errors?.[0]?.code;
    const language = this.language();
    return (code && fieldErrorMessages[language][code]) || failureText(failure, language);
  });

  constructor() {
    super();
    inject(Connectivity)
      .reconnected.pipe(takeUntilDestroyed())
      .subscribe(() => this.retry());
  }

  protected async send(photo: Blob | null): Promise<void> {
    this.unsent.set(photo);
    this.failure.set(undefined);
    this.progress.set(0);
    try {
      const onProgress = (share: number): void => this.progress.set(share);
      const url = photo && (await this.library.upload(photo, { onProgress }));
      if (photo !== this.unsent()) return;
      this.change(url);
      this.unsent.set(null);
    } catch (error) {
      if (photo !== this.unsent()) return;
      this.failure.set(error);
      if (isRefusal(error)) this.unsent.set(null);
    }
  }

  protected retry(): void {
    if (this.failure() && this.unsent()) void this.send(this.unsent());
  }
}
