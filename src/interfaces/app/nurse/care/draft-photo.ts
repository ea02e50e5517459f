import { inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { FormControl } from '@angular/forms';
import { Drafts } from '#services/device/accounts/drafts';
import { QueuedFiles } from '#services/device/platform/queued-files';

export interface DraftPhoto {
  /** For the photo field. */
  readonly control: FormControl<Blob | null>;
  /** Goes into the form, whose draft then brings the photo back or discards it with the text. */
  readonly isKept: FormControl<boolean>;
  /** The photo to send, once it has been read back or written. */
  settled(): Promise<Blob | null>;
  /** After a save, which has made its own copy. */
  forget(): Promise<void>;
}

/** Shared, so that a form that is opened again waits for what the one before is still writing. */
let turn = Promise.resolve();

/** Reads the photo that another form has left beside its draft. */
export function injectLeftPhoto(): (draftName: string) => Promise<Blob | null> {
  const drafts = inject(Drafts);
  const files = inject(QueuedFiles);
  return async (draftName) => {
    await turn;
    const fileName = drafts.keyOf(draftName);
    const draft = await drafts.read<{ hasPhoto?: boolean }>(draftName);
    return fileName && draft?.hasPhoto ? files.read(fileName) : null;
  };
}

/** Keeps a form's photo beside its draft, as a file: a draft itself has room only for text. */
export function injectDraftPhoto(draftName: () => string): DraftPhoto {
  const drafts = inject(Drafts);
  const files = inject(QueuedFiles);
  const control = new FormControl<Blob | null>(null);
  const isKept = new FormControl(false, { nonNullable: true });

  function inTurn(task: (fileName: string) => Promise<void>): Promise<void> {
    const fileName = drafts.keyOf(draftName());
    // A full phone loses the copy, but that must not stop the form from being sent.
    if (fileName) turn = turn.then(() => task(fileName)).catch(console.warn);
    return turn;
  }

  async function keep(fileName: string): Promise<void> {
    const photo = control.value;
    isKept.markAsDirty();
    isKept.setValue(photo !== null);
    await files.remove(fileName);
    if (photo) await files.write(fileName, photo);
  }

  async function followDraft(fileName: string): Promise<void> {
    if (!isKept.value) await files.remove(fileName);
    const photo = isKept.value ? await files.read(fileName) : null;
    if (control.pristine) control.setValue(photo);
  }

  // Only the nurse's own picking makes the control dirty.
  control.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    if (control.dirty) void inTurn(keep);
  });
  isKept.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    if (isKept.value === (control.value !== null)) return;
    control.markAsPristine();
    void inTurn(followDraft);
  });

  return {
    control,
    isKept,
    settled: () => turn.then(() => control.value),
    forget: () => inTurn((fileName) => files.remove(fileName)),
  };
}
