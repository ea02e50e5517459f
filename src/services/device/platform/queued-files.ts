import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { HOUR } from '#lib/time/vietnam-time';
import { jpegFromBase64, toBase64 } from './base64';

const FOLDER = 'outbox';
/** Private to the app, never purged by the system, and left out of cloud backups. */
const directory = Directory.LibraryNoCloud;

/** Photos that wait to be sent. */
@Injectable({ providedIn: 'root' })
export class QueuedFiles {
  async write(name: string, file: Blob): Promise<void> {
    // The native bridge carries only text.
    const data = Capacitor.isNativePlatform() ? await toBase64(file) : file;
    await Filesystem.writeFile({ path: `${FOLDER}/${name}`, data, directory, recursive: true });
  }

  /** Null if the file is gone. */
  async read(name: string): Promise<Blob | null> {
    if (!(await this.exists(name))) return null;
    const { data } = await Filesystem.readFile({ path: `${FOLDER}/${name}`, directory });
    return data instanceof Blob ? data : jpegFromBase64(data);
  }

  async remove(name: string): Promise<void> {
    if (await this.exists(name))
      await Filesystem.deleteFile({ path: `${FOLDER}/${name}`, directory });
  }

  async oldNames(): Promise<string[]> {
    // The folder comes with the first photo.
    const folder = await Filesystem.readdir({ path: FOLDER, directory }).catch(() => null);
    const old = (folder?.files ?? []).filter(({ mtime }) => mtime < Date.now() - HOUR);
    return old.map(({ name }) => name);
  }

  private exists(name: string): Promise<boolean> {
    return Filesystem.stat({ path: `${FOLDER}/${name}`, directory }).then(
      () => true,
      () => false,
    );
  }
}
