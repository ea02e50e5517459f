import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../processes/free-port';
import { scratchFolder } from '../processes/running-company';

const keys = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

function settingsFor(port) {
  return {
    S3_BUCKET_URL: `http://127.0.0.1:${port}/photos`,
    S3_ACCESS_KEY_ID: keys.accessKeyId,
    S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
  };
}

/** A real S3 server on loopback, from the `weed` program that SEAWEEDFS names. */
export async function seaweedBucket() {
  const folder = scratchFolder();
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  writeFileSync(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const name of ['port', 'port.grpc']) ports[`${part}.${name}`] = await freePort();

  const options = [
    '-ip=127.0.0.1',
    '-master.telemetry=false',
    '-master.raftHashicorp',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    `-dir=${folder}`,
    '-master.volumeSizeLimitMB=16',
  ];
  const weed = spawn(
    process.env.SEAWEEDFS,
    ['server', ...options, ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  onTestFinished(async () => {
    weed.kill('SIGKILL');
    await once(weed, 'exit');
  });

  const env = settingsFor(ports['s3.port']);
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const put = (url) =>
    client.fetch(url, { method: 'PUT', body: url.endsWith('ready') ? 'yes' : undefined }).then(
      (response) => response.status,
      () => 0,
    );
  // It has no signal for being ready but answering.
  for (const url of [env.S3_BUCKET_URL, `${env.S3_BUCKET_URL}/ready`])
    await expect.poll(() => put(url), { timeout: 90_000, interval: 200 }).toBe(200);
  return { env };
}

/** A stand-in that can be made to fail: set `failure` to a status, or to `hang up`, or `hiccups` to a number of 503s. */
export async function fakeBucket() {
  const bucket = { objects: new Map(), failure: undefined, hiccups: 0 };
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (bucket.hiccups > 0) {
      bucket.hiccups--;
      return response.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
    }
    if (bucket.failure === 'hang up') return request.socket.destroy();
    if (bucket.failure)
      return response.writeHead(bucket.failure).end('<Error><Code>NoSuchBucket</Code></Error>');
    if (request.method === 'PUT') bucket.objects.set(request.url, body);
    if (request.method === 'DELETE') bucket.objects.delete(request.url);
    if (request.method !== 'GET') return response.end();
    const object = bucket.objects.get(request.url);
    return object
      ? response.end(object)
      : response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return Object.assign(bucket, { env: settingsFor(server.address().port) });
}
