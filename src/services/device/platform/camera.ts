import { Injectable } from '@angular/core';
import { Camera as CameraPlugin, CameraErrorCode } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { PhotoFailure, type PhotoFault } from '../photos/photo-failure';

export type PhotoSource = 'camera' | 'gallery';

/** High, because the photo is compressed once more when it is shrunk. */
const QUALITY = 92;

const cancellations: unknown[] = [
  CameraErrorCode.TakePhotoCancelled,
  CameraErrorCode.ChooseMediaCancelled,
];
/** The plugin's web part gives no codes. */
const WEB_CANCELLATION = /^(?:User cancelled|No files? selected)/;

const faults = new Map<unknown, PhotoFault>([
  [CameraErrorCode.CameraPermissionDenied, 'camera_denied'],
  [CameraErrorCode.GalleryPermissionDenied, 'gallery_denied'],
  [CameraErrorCode.NoCameraAvailable, 'no_camera'],
  [CameraErrorCode.InvalidImageData, 'image_damaged'],
]);

@Injectable({ providedIn: 'root' })
export class Camera {
  /** The file as it was taken or chosen, or null if she backed out. It throws a `PhotoFailure`. */
  async pick(source: PhotoSource): Promise<Blob | null> {
    try {
      return await readFile(await (source === 'camera' ? takePhoto() : choosePhoto()));
    } catch (error) {
      if (error instanceof PhotoFailure) throw error;
      const { code, message } = error as Error & { code?: string };
      if (cancellations.includes(code) || WEB_CANCELLATION.test(message)) return null;
      throw new PhotoFailure(faults.get(code) ?? 'failed');
    }
  }
}

async function takePhoto(): Promise<string | undefined> {
  const webUseInput = !Capacitor.isNativePlatform() && !(await prepareWebCamera());
  return (await CameraPlugin.takePhoto({ quality: QUALITY, webUseInput })).webPath;
}

async function choosePhoto(): Promise<string | undefined> {
  const { results } = await CameraPlugin.chooseFromGallery({ quality: QUALITY });
  return results[0]?.webPath;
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
