import type { FieldCode } from '#types/core/problem';

export type ImageFault = Extract<
  FieldCode,
  'not_an_image' | 'image_format' | 'image_damaged' | 'image_too_large'
>;

/** How many of a file's first bytes tell its format. */
export const SIGNATURE_BYTES = 16;

/** JPEG, PNG, GIF, WebP and AVIF. */
const SUPPORTED = /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
/** HEIC, TIFF (and the raw formats built on it), BMP and SVG. */
const UNSUPPORTED = /^(?:.{4}ftyp(?:he[iv][cxms]|m[is]f1)|II\*\0|MM\0\*|BM.{4}\0{4}|<svg)/s;

/** Judges by content, since names and declared types lie. Null for a format that we read. */
export function formatFault(bytes: Uint8Array): 'not_an_image' | 'image_format' | null {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  if (SUPPORTED.test(signature)) return null;
  return UNSUPPORTED.test(signature) ? 'image_format' : 'not_an_image';
}
