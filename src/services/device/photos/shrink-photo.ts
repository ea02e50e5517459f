import { limits } from '#shared/limits';
import { formatFault, SIGNATURE_BYTES } from '#lib/photos/format';
import { fitWithin, type PhotoPurpose, photoSides } from '#lib/photos/size';
import { PhotoFailure } from './photo-failure';

const JPEG_QUALITY = 0.85;

/** An upright JPEG that is quick to send on a weak signal. It throws a `PhotoFailure`. */
export async function shrinkPhoto(file: Blob, purpose: PhotoPurpose): Promise<Blob> {
  if (file.size > limits.photoBytes) throw new PhotoFailure('image_too_large');
  const bitmap = await decode(file);
  try {
    const { width, height } = fitWithin(bitmap, photoSides[purpose]);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new PhotoFailure('failed');
    // JPEG has no transparency, and would make a scan's clear ground black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    bitmap.close();
  }
}

/** The browser decides what it can read: Safari knows HEIC, and Chrome does not. */
async function decode(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch {
    const signature = new Uint8Array(await file.slice(0, SIGNATURE_BYTES).arrayBuffer());
    throw new PhotoFailure(formatFault(signature) ?? 'image_damaged');
  }
}
