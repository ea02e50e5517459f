interface Picture {
  format: string;
  width: number;
  height: number;
  channels: number;
  /** Bytes in one sample. */
  sampleBytes: number;
  /** A progressive JPEG, or an interlaced PNG. */
  isProgressive: boolean;
  chromaSubsampling?: string | undefined;
}

/**
 * The memory that a decoder needs for a picture that it must hold whole, whatever the file's size.
 * It is 0 for what cameras write, which is read a few rows at a time.
 */
export function decodingBytes(picture: Picture): number {
  const { format, width, height, channels, sampleBytes, isProgressive } = picture;
  const pixels = width * height;
  if (format === 'png') return isProgressive ? pixels * channels * sampleBytes : 0;
  if (format === 'heif') return pixels * 12 * sampleBytes;
  if (format !== 'jpeg') return pixels * 8;
  // Two bytes for each coefficient. 4:2:2 is told as 4:2:0, so it is reckoned with.
  const samples = picture.chromaSubsampling === '4:2:0' ? 2 : channels;
  return isProgressive ? pixels * samples * 2 : 0;
}
