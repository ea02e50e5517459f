import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { limits } from '#shared/limits';
import { urlOf } from '#tests/support/client';
import { company } from '#tests/support/fixture';
import { fetchPhoto, jpeg, picture } from '#tests/support/photos';

/** Announces the largest photo, and sends only its start. It resolves once the server has seen it. */
async function stallUpload(address, { token }) {
  const upload = request(address + urlOf('uploadPhoto'), {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': limits.photoBytes,
      expect: '100-continue',
    },
  }).on('error', () => undefined);
  onTestFinished(() => void upload.destroy());
  const answer = new Promise((resolve) => upload.on('response', resolve));
  await once(upload, 'continue');
  upload.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nstart');
  return { answer, giveUp: () => upload.destroy() };
}

test('stalled uploads are refused early, leave the nurses their room, and give theirs back', async () => {
  const { listen, addApplicant, addNurse } = await company();
  const address = await listen();
  const [applicant, second, nurse] = [await addApplicant(), await addApplicant(), await addNurse()];
  const stall = (person) => stallUpload(address, person);
  const upload = async (person) =>
    (await person.attempt('uploadPhoto', { file: await jpeg() })).status;

  const stalled = [await stall(applicant), await stall(applicant), await stall(second)];
  for (const person of [applicant, second]) {
    const response = await (await stall(person)).answer;
    expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '5']);
  }
  expect(await upload(nurse)).toBe(201);

  for (const { giveUp } of stalled) giveUp();
  await expect.poll(() => upload(applicant), { timeout: 60_000 }).toBe(201);
});

test('a progressive JPEG that would take too much memory is refused from its header', async () => {
  const applicant = await (await company()).addApplicant();
  const file = await picture().jpeg({ progressive: true }).toBuffer();
  expect((await applicant.attempt('uploadPhoto', { file })).status).toBe(201);

  const frame = file.indexOf(Buffer.from([0xff, 0xc2]));
  file.writeUInt16BE(9_000, frame + 5);
  file.writeUInt16BE(12_000, frame + 7);
  expect((await applicant.attempt('uploadPhoto', { file })).body.errors).toEqual([
    { field: 'file', code: 'image_too_large' },
  ]);
});

test('a large picture is shrunk in a process of its own, and a damaged one is refused', async () => {
  const nurse = await (await company()).addNurse();
  const file = await jpeg(4_000, 3_000);
  const { url } = await nurse.call('uploadPhoto', { file });
  const stored = await sharp((await fetchPhoto(nurse, url)).body).metadata();
  expect(stored).toMatchObject({ width: 2_400, height: 1_800 });

  const cutOff = file.subarray(0, file.length / 2);
  expect((await nurse.attempt('uploadPhoto', { file: cutOff })).body.errors).toEqual([
    { field: 'file', code: 'image_damaged' },
  ]);
});
