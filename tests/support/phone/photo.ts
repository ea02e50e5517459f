import sharp from 'sharp';

export function smallPhoto() {
  const create = { width: 16, height: 12, channels: 3, background: '#0b6b66' };
  return sharp({ create }).jpeg().toBuffer();
}
