import { limits } from '#shared/limits';
import { formatFault } from '#lib/photos/format';
import { photoSides } from '#lib/photos/size';
import { invalid } from '../core/refusal';

const JPEG_QUALITY = 82;

/** An upright JPEG of bounded size. Only the pixels carry over: no EXIF, and so no location. */
export async function reencode(bytes: Buffer): Promise<Buffer> {
  const fault = formatFault(bytes);
  if (fault) throw invalid('file', fault);

  const { default: sharp } = await import('sharp');
  // No photo is read twice, so a cache would only hold memory.
  sharp.cache(false);
  // Some phones write JPEGs with harmless warnings, which sharp refuses by default.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });

  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > limits.photoPixels) throw invalid('file', 'image_too_large');
  return image
    .autoOrient()
    .resize(photoSides.degree, photoSides.degree, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuseAsDamaged);
}

function refuseAsDamaged(): never {
  throw invalid('file', 'image_damaged');
}
