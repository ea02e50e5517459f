import { qrDrawing } from '#lib/billing/qr-drawing';

const MODULE_PIXELS = 12;
const LINE_PIXELS = 36;

/** A QR code as a PNG, with a few lines under it that say what it pays. */
export async function qrPicture(
  payload: string,
  lines: readonly string[],
  name: string,
): Promise<File> {
  const { size, path } = qrDrawing(payload);
  const canvas = document.createElement('canvas');
  canvas.width = size * MODULE_PIXELS;
  canvas.height = canvas.width + (lines.length + 0.5) * LINE_PIXELS;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw.');
  pen.fillStyle = '#fff';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = '#000';
  pen.font = '26px system-ui, sans-serif';
  pen.textAlign = 'center';
  for (const [index, line] of lines.entries())
    pen.fillText(
      line,
      canvas.width / 2,
      canvas.width + (index + 0.5) * LINE_PIXELS,
      canvas.width - LINE_PIXELS,
    );
  pen.scale(MODULE_PIXELS, MODULE_PIXELS);
  pen.fill(new Path2D(path));
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('This browser cannot make a picture.');
  return new File([png], `${name}.png`, { type: png.type });
}
