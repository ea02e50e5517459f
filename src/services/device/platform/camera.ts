import { Injectable } from '@angular/core';
import {
  Camera as CameraPlugin,
  CameraErrorCode,
  CameraResultType,
  CameraSource,
} from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { photoSides } from '#lib/photos/size';
import { PhotoFailure, type PhotoFault } from '../photos/photo-failure';
import { jpegFromBase64 } from './base64';

export type PhotoSource = 'camera' | 'gallery';

/** High, because the photo is compressed once more when it is shrunk. */
const QUALITY = 92;

const cancellations: unknown[] = [
  CameraErrorCode.TakePhotoCancelled,
  CameraErrorCode.ChooseMediaCancelled,
];
/** The plugin's web part and `getPhoto` give words in place of codes. */
const CANCELLATION = /^(?:User cancelled|No files? selected)/;

const faults = new Map<unknown, PhotoFault>([
  [CameraErrorCode.CameraPermissionDenied, 'camera_denied'],
  [CameraErrorCode.GalleryPermissionDenied, 'gallery_denied'],
  [CameraErrorCode.NoCameraAvailable, 'no_camera'],
  [CameraErrorCode.InvalidImageData, 'image_damaged'],
  ['User denied access to camera', 'camera_denied'],
  ['User denied access to photos', 'gallery_denied'],
  ["Device doesn't have a camera available", 'no_camera'],
  ['Unable to resolve camera activity', 'no_camera'],
]);

@Injectable({ providedIn: 'root' })
export class Camera {
  /** The file as it was taken or chosen, or null if the user backed out. It throws a `PhotoFailure`. */
  async pick(source: PhotoSource): Promise<Blob | null> {
    try {
      if (source === 'gallery') return await choosePhoto();
      return await (Capacitor.getPlatform() === 'android'
        ? getJpeg(CameraSource.Camera)
        : takePhoto());
    } catch (error) {
      if (error instanceof PhotoFailure) throw error;
      const { code, message } = error as Error & { code?: string };
      if (cancellations.includes(code) || CANCELLATION.test(message)) return null;
      throw new PhotoFailure(faults.get(code ?? message) ?? 'failed');
    }
  }
}

async function takePhoto(): Promise<Blob> {
  const webUseInput = !Capacitor.isNativePlatform() && !(await prepareWebCamera());
  return readFile((await CameraPlugin.takePhoto({ quality: QUALITY, webUseInput })).webPath);
}

/**
 * The older `getPhoto` does two things that its successors do not. It turns the gallery's HEIC into
 * JPEG, and hands its shot to the next start if Android closed the app behind the camera (see
 * `InterruptedShot`). Asked for base64, it also deletes the camera's file.
 */
async function getJpeg(source: CameraSource): Promise<Blob> {
  const { base64String = '' } = await CameraPlugin.getPhoto({
    source,
    resultType: CameraResultType.Base64,
    quality: QUALITY,
    width: photoSides.degree,
    height: photoSides.degree,
  });
  return jpegFromBase64(base64String);
}

async function choosePhoto(): Promise<Blob> {
  if (Capacitor.isNativePlatform()) return getJpeg(CameraSource.Photos);
  const { results } = await CameraPlugin.chooseFromGallery({ quality: QUALITY });
  return readFile(results[0]?.webPath);
}

/** The web part gives no path for a file that is not an image. */
async function readFile(webPath: string | undefined): Promise<Blob> {
  if (!webPath) throw new PhotoFailure('not_an_image');
  const file = await (await fetch(webPath)).blob();
  URL.revokeObjectURL(webPath);
  return file;
}

/** Loads the in-page camera. False where the browser's own file input must take the photo. */
async function prepareWebCamera(): Promise<boolean> {
  // Without ImageCapture it would save a small video frame, on which no degree can be read.
  if (!('ImageCapture' in window) || !navigator.mediaDevices) return false;
  try {
    // Asked here, because the plugin never answers once access is refused.
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
  } catch (error) {
    const denied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new PhotoFailure(denied ? 'camera_denied' : 'no_camera');
  }
  const { defineCustomElements } = await import('@ionic/pwa-elements/loader');
  await defineCustomElements(window);
  return true;
}
