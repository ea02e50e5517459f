import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { clientFor } from '#tests/support/client';
import { fakeBucket, seaweedBucket } from '#tests/support/fakes/buckets';
import { company } from '#tests/support/fixture';
import { fetchPhoto, jpeg, uploadPhoto } from '#tests/support/photos';
import {
  installation,
  runningCompany,
  serve,
  withDatabase,
} from '#tests/support/processes/running-company';

const [bucketName, startBucket] = process.env.SEAWEEDFS
  ? ['SeaweedFS', seaweedBucket]
  : ['a stand-in for S3', fakeBucket];

test(`two servers share their photos through ${bucketName}, and keep none on disk`, async () => {
  const env = { ...(await installation()), ...(await startBucket()).env };
  const nurse = await (await runningCompany(env)).addNurse();
  const onSecond = clientFor((await serve(env)).fetch, nurse.token);
  const url = await uploadPhoto(nurse);

  const { status, body } = await fetchPhoto(onSecond, url);
  expect([status, body.subarray(0, 2).toString('hex')]).toEqual([200, 'ffd8']);
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  await withDatabase(env, async ({ photoStore }) => {
    const id = url.split('/').at(-1);
    await photoStore.delete(id);
    await photoStore.delete(id);
    expect(await photoStore.get(id)).toBeNull();
  });
});

test.each([500, 403, 404, 'hang up'])(
  'when S3 fails with %s the error is retryable, and the retry works',
  async (failure) => {
    const bucket = await fakeBucket();
    const nurse = await (await company({ env: bucket.env })).addNurse();
    const earlier = await uploadPhoto(nurse);
    const upload = async () => nurse.attempt('uploadPhoto', { file: await jpeg(), key: 'photo' });

    bucket.failure = failure;
    expect((await upload()).body.code).toBe('unavailable');
    expect((await fetchPhoto(nurse, earlier)).body.code).toBe('unavailable');
    bucket.failure = undefined;
    expect((await fetchPhoto(nurse, (await upload()).body.url)).status).toBe(200);
  },
);
