import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { toBase64 } from './base64';

const FOLDER = 'downloads';
/** The one folder that Android lets an app share from unless told otherwise. */
const directory = Directory.Cache;
/** A large file in one piece would not fit a cheap phone's bridge. */
const CHUNK_BYTES = 2 * 1024 * 1024;
const LINK_LIFETIME_MS = 60_000;

/** Hands a file to its user: through the share sheet on a phone, as a download in a browser. */
@Injectable({ providedIn: 'root' })
export class Downloads {
  /** A phone's web view cannot print: its share sheet offers that. */
  readonly canPrint = !Capacitor.isNativePlatform();

  async save(file: File): Promise<void> {
    if (Capacitor.isNativePlatform()) await share(file);
    else download(file);
  }
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

async function share(file: File): Promise<void> {
  // The other app may read a file long after the sheet closes, so it stays until the next one.
  await Filesystem.rmdir({ path: FOLDER, directory, recursive: true }).catch(() => undefined);
  const place = { path: `${FOLDER}/${file.name}`, directory };
  const chunkAt = (start: number): Promise<string> =>
    toBase64(file.slice(start, start + CHUNK_BYTES));
  const { uri } = await Filesystem.writeFile({ ...place, data: await chunkAt(0), recursive: true });
  for (let start = CHUNK_BYTES; start < file.size; start += CHUNK_BYTES)
    await Filesystem.appendFile({ ...place, data: await chunkAt(start) });

  try {
    await Share.share({ title: file.name, files: [uri] });
  } catch (error) {
    // Both platforms reject with these words when the user closes the sheet.
    if ((error as Error).message !== 'Share canceled') throw error;
  }
}
