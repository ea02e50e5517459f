import { AwsClient } from 'aws4fetch';
import { Outage } from '../../core/outage';
import type { PhotoStore } from '../../core/photo-store';

const TIMEOUT_MS = 20_000;

export interface Bucket {
  /** Path or virtual-host style, with any prefix: `https://s3.example.com/bucket/photos`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: Bucket): PhotoStore {
  // Phones repeat a failed upload by themselves, so the server does not keep them waiting.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });

  /** Gives the body, or null for a missing photo. */
  async function send(id: string, init: RequestInit): Promise<Buffer | null> {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const response = await client.fetch(`${url.replace(/\/$/, '')}/${id}.jpg`, {
        ...init,
        signal,
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.ok) return body;
      // A missing bucket is a 404 too, and must not pass for a missing photo.
      if (response.status === 404 && body.includes('NoSuchKey')) return null;
      throw new Outage(`S3_${response.status}`, `Photo storage answered ${response.status}.`);
    } catch (error) {
      throw error instanceof Outage
        ? error
        : new Outage('S3_UNREACHABLE', 'Photo storage did not answer.');
    }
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
