import { limits } from '#shared/limits';
import { decodingBytes } from '#lib/photos/decoding';
import { formatFault } from '#lib/photos/format';
import { photoSides } from '#lib/photos/size';
import { Lane } from '../core/lane';
import { invalid } from '../core/refusal';

const JPEG_QUALITY = 82;

/** The app shrinks a photo before it sends it, so a nurse's never waits behind a large one. */
const SMALL_PIXELS = photoSides.degree ** 2;
const lanes = { small: new Lane({ atOnce: 2 }), large: new Lane({ atOnce: 1 }) };

/** An upright JPEG of bounded size. Only the pixels carry over: no EXIF, and so no location. */
export async function reencode(bytes: Buffer, uploaderId: string): Promise<Buffer> {
  const fault = formatFault(bytes);
  if (fault) throw invalid('file', fault);

  const { default: sharp } = await import('sharp');
  // No photo is read twice, so a cache would only hold memory.
  sharp.cache(false);
  // Some phones write JPEGs with harmless warnings, which sharp refuses by default.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });

  const picture = await image.metadata().catch(refuseAsDamaged);
  const pixels = picture.width * picture.height;
  const memory = decodingBytes({ ...picture, sampleBytes: picture.depth === 'uchar' ? 1 : 2 });
  if (pixels > limits.photoPixels || memory > limits.photoDecodingBytes)
    throw invalid('file', 'image_too_large');

  image
    .autoOrient()
    .resize(photoSides.degree, photoSides.degree, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
  const lane = pixels > SMALL_PIXELS ? lanes.large : lanes.small;
  return lane.run(uploaderId, () => image.toBuffer().catch(refuseAsDamaged));
}

function refuseAsDamaged(): never {
  throw invalid('file', 'image_damaged');
}
