import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { limits } from '#shared/limits';
import { decodingBytes } from '#lib/photos/decoding';
import { formatFault } from '#lib/photos/format';
import { photoSides } from '#lib/photos/size';
import { Lane } from '../core/lane';
import { Outage } from '../core/outage';
import { invalid } from '../core/refusal';
import { workerArguments } from '../core/workers';
import { openImage, shrink } from './shrink';

/** The app shrinks a photo before it sends it, so a nurse's never waits behind a large one. */
const SMALL = { pixels: photoSides.degree ** 2, decodingBytes: 32 * 1024 * 1024 };
const TIME_LIMIT_MS = 60_000;

const lanes = { small: new Lane({ atOnce: 2 }), large: new Lane({ atOnce: 1 }) };

/** Only a process that ends gives a decoder's memory back: threads keep hundreds of megabytes. */
async function shrinkApart(bytes: Buffer): Promise<Buffer> {
  const child = spawn(process.execPath, workerArguments('photos/large-photo.worker.ts'), {
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  // If it dies before it has read everything, its exit says so.
  child.stdin.on('error', () => undefined).end(bytes);
  const [jpeg] = await Promise.all([buffer(child.stdout), once(child, 'close')]);
  if (child.signalCode === 'SIGKILL') throw invalid('file', 'image_too_large');
  if (child.signalCode === 'SIGTERM' || child.signalCode === 'SIGINT')
    throw new Outage('PHOTO_INTERRUPTED', 'The server is stopping.');
  return child.exitCode === 0 ? jpeg : refuseAsDamaged();
}

/** An upright JPEG of bounded size. Only the pixels carry over: no EXIF, and so no location. */
export async function reencode(bytes: Buffer, uploaderId: string): Promise<Buffer> {
  const fault = formatFault(bytes);
  if (fault) throw invalid('file', fault);

  const image = await openImage(bytes);
  const picture = await image.metadata().catch(refuseAsDamaged);
  const pixels = picture.width * picture.height;
  const memory = decodingBytes({ ...picture, sampleBytes: picture.depth === 'uchar' ? 1 : 2 });
  if (pixels > limits.photoPixels || memory > limits.photoDecodingBytes)
    throw invalid('file', 'image_too_large');

  return pixels > SMALL.pixels || memory > SMALL.decodingBytes
    ? lanes.large.run(uploaderId, () => shrinkApart(bytes))
    : lanes.small.run(uploaderId, () => shrink(image).catch(refuseAsDamaged));
}

function refuseAsDamaged(): never {
  throw invalid('file', 'image_damaged');
}
