import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { Outage } from '../../core/outage';
import type { PhotoStore } from '../../core/photo-store';

const TIMEOUT_MS = 20_000;
/** Short, since phones repeat a failed upload by themselves and must not be kept waiting. */
const RETRY_DELAYS_MS = [100, 400];
/** Amazon asks that these be tried again. A timeout has taken too long already. */
const PASSING = /^S3_(?:5\d\d|429|UNREACHABLE)/;

export interface Bucket {
  /** Path or virtual-host style, with any prefix: `https://s3.example.com/bucket/photos`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: Bucket): PhotoStore {
  // The library's own retries leave out a connection that breaks.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });

  /** Gives the body, or null for a missing photo. */
  async function sendOnce(id: string, init: RequestInit): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const response = await client.fetch(`${url.replace(/\/$/, '')}/${id}.jpg`, {
        ...init,
        signal,
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.ok) return body;
      const code = /<Code>(\w{1,60})<\/Code>/.exec(body.toString())?.[1];
      // A missing bucket is a 404 too, and must not pass for a missing photo.
      if (code === 'NoSuchKey') return null;
      const answer = code ? [response.status, code] : [response.status];
      throw new Outage(`S3_${answer.join('_')}`, `Photo storage answered ${answer.join(' ')}.`);
    } catch (error) {
      throw error instanceof Outage
        ? error
        : new Outage(
            signal.aborted ? 'S3_TIMEOUT' : 'S3_UNREACHABLE',
            'Photo storage did not answer.',
          );
    }
  }

  async function send(id: string, init: RequestInit): Promise<Buffer | null> {
    for (const delay of RETRY_DELAYS_MS) {
      try {
        return await sendOnce(id, init);
      } catch (error) {
        if (!PASSING.test((error as Outage).code)) throw error;
        await setTimeout(delay);
      }
    }
    return sendOnce(id, init);
  }

  return {
    put: async (id, jpeg) =>
      void (await send(id, {
        method: 'PUT',
        body: jpeg,
        headers: { 'content-type': 'image/jpeg' },
      })),
    get: (id) => send(id, { method: 'GET' }),
    delete: async (id) => void (await send(id, { method: 'DELETE' })),
  };
}
