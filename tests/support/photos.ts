import sharp from 'sharp';

/** A plain picture to go on from: `picture().png().toBuffer()`. */
export function picture(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function jpeg(width?, height?) {
  return picture(width, height).jpeg().toBuffer();
}

/** Uploads a small photo as `person`, and gives its URL. */
export async function uploadPhoto(person) {
  return (await person.call('uploadPhoto', { file: await jpeg() })).url;
}

/** The answer to `person` asking for the photo at `url`. */
export function fetchPhoto(person, url) {
  return person.attempt('getPhoto', { params: { id: url.split('/').at(-1) } });
}
