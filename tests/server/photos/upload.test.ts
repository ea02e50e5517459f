import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { company } from '#tests/support/fixture';
import { fetchPhoto, jpeg, picture } from '#tests/support/photos';

async function roundTrip(file) {
  const { coordinator } = await company();
  const { url } = await coordinator.call('uploadPhoto', { file });
  return sharp((await fetchPhoto(coordinator, url)).body);
}

/** A small PNG whose header claims another size. */
async function pngClaiming(width, height) {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo taken sideways comes back upright, without its location', async () => {
  const sideways = await picture(64, 48)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const stored = await (await roundTrip(sideways)).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 48, height: 64 });
  expect(stored.exif).toBeUndefined();
});

test('a large photo is shrunk to a size at which a degree stays legible', async () => {
  const stored = await roundTrip(await jpeg(4000, 3000));
  expect(await stored.metadata()).toMatchObject({ width: 2400, height: 1800 });
});

test('a scan with a transparent ground turns white, not black', async () => {
  const stored = await roundTrip(await picture(8, 8, '#0000').png().toBuffer());
  expect((await stored.stats()).channels[0].min).toBe(255);
});

test('a file that cannot be used is refused with its cause, and nothing is kept', async () => {
  const { coordinator, db } = await company();
  const whole = await jpeg(1200, 900);
  const cases = [
    ['not_an_image', Buffer.from('%PDF-1.7 Bằng tốt nghiệp')],
    ['not_an_image', Buffer.alloc(0)],
    ['image_format', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['image_format', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['image_damaged', whole.subarray(0, whole.length / 2)],
    ['image_damaged', whole.subarray(0, 20)],
    ['image_too_large', await pngClaiming(11_000, 10_001)],
  ];
  for (const [code, file] of cases) {
    const { body } = await coordinator.attempt('uploadPhoto', { file });
    expect(body.errors).toEqual([{ field: 'file', code }]);
  }
  const heavy = Buffer.concat([whole], limits.photoBytes + 1);
  expect((await coordinator.attempt('uploadPhoto', { file: heavy })).body.code).toBe('too_large');
  expect(await db.selectFrom('photos').select('id').execute()).toEqual([]);
});

test('an upload repeated after a lost reply answers the same photo', async () => {
  const { coordinator } = await company();
  const request = { file: await jpeg(), key: 'degree' };
  const first = await coordinator.call('uploadPhoto', request);
  expect(await coordinator.call('uploadPhoto', request)).toEqual(first);
});

test('an applicant cannot fill the disk', async () => {
  const applicant = await (await company()).addApplicant();
  const file = await jpeg();
  for (let count = 0; count < limits.photosPerDay.applicant; count++)
    await applicant.call('uploadPhoto', { file });
  expect((await applicant.attempt('uploadPhoto', { file })).status).toBe(429);
});
