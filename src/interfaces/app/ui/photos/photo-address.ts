import { computed, effect, inject, signal, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { Connectivity } from '#services/device/core/connectivity';
import { PhotoLibrary } from '#services/device/photos/photo-library';

/** A record's photo URL, or a photo that is still on the device. */
export type PhotoReference = string | Blob;

export interface PhotoAddress {
  /** For an `<img>`, once the photo has loaded. */
  readonly url: Signal<string | undefined>;
  readonly failed: Signal<boolean>;
  retry(): void;
}

/** An `<img>` cannot send the bearer token, so the photo is fetched and given a local address. */
export function injectPhotoAddress(
  reference: () => PhotoReference | null | undefined,
): PhotoAddress {
  const library = inject(PhotoLibrary);
  const wanted = computed(reference);
  const url = signal<string | undefined>(undefined);
  const failed = signal(false);
  const attempt = signal(0);

  function retry(): void {
    if (failed()) attempt.update((count) => count + 1);
  }

  effect((onCleanup) => {
    attempt();
    const photo = wanted();
    url.set(undefined);
    failed.set(false);
    if (!photo) return;

    let current = true;
    let address = '';
    Promise.resolve(typeof photo === 'string' ? library.load(photo) : photo).then(
      (blob) => current && url.set((address = URL.createObjectURL(blob))),
      () => current && failed.set(true),
    );
    onCleanup(() => {
      current = false;
      URL.revokeObjectURL(address);
    });
  });
  inject(Connectivity).reconnected.pipe(takeUntilDestroyed()).subscribe(retry);

  return { url, failed, retry };
}
