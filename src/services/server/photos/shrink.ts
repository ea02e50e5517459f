import type { Sharp } from 'sharp';
import { photoSides } from '#lib/photos/size';

const JPEG_QUALITY = 82;

/** The library is large, so it is loaded with the first photo. */
export async function openImage(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // No photo is read twice, so a cache would only hold memory.
  sharp.cache(false);
  // Some phones write JPEGs with harmless warnings, which sharp refuses by default.
  return sharp(bytes, { failOn: 'error', limitInputPixels: false });
}

export function shrink(image: Sharp): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(photoSides.degree, photoSides.degree, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
