import { Capacitor } from '@capacitor/core';
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';

const FOLDER = 'entries';
const UNFINISHED = '.part';
const directory = Directory.LibraryNoCloud;
const encoding = Encoding.UTF8;

/** The outbox's entries as files. A browser needs none: its storage refuses what it cannot keep. */
export class EntryFiles {
  static readonly areNeeded = Capacitor.isNativePlatform();

  async names(): Promise<string[]> {
    return (await this.allNames()).filter((name) => !name.endsWith(UNFINISHED));
  }

  async read(name: string): Promise<string> {
    const { data } = await Filesystem.readFile({ path: `${FOLDER}/${name}`, directory, encoding });
    return typeof data === 'string' ? data : data.text();
  }

  /** A full disk may cut a write short, so the file takes its name only when it is whole. */
  async write(name: string, data: string): Promise<void> {
    const to = `${FOLDER}/${name}`;
    const path = to + UNFINISHED;
    await Filesystem.writeFile({ path, data, directory, encoding, recursive: true });
    await Filesystem.rename({ from: path, to, directory });
  }

  async remove(name: string): Promise<void> {
    for (const found of await this.allNames())
      if (found === name || found === name + UNFINISHED)
        await Filesystem.deleteFile({ path: `${FOLDER}/${found}`, directory });
  }

  private async allNames(): Promise<string[]> {
    // The folder comes with the first entry.
    const folder = await Filesystem.readdir({ path: FOLDER, directory }).catch(() => null);
    return (folder?.files ?? []).map(({ name }) => name);
  }
}
