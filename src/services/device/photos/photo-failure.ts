import type { ImageFault } from '#lib/photos/format';

export type PhotoFault = ImageFault | 'camera_denied' | 'gallery_denied' | 'no_camera' | 'failed';

/** Why no photo came of a try. */
export class PhotoFailure extends Error {
  constructor(readonly fault: PhotoFault) {
    super(fault);
    this.name = 'PhotoFailure';
  }
}
