// The server sends these ready-made, at a strength too slow to apply to each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

const FOLDER = 'dist/app';

const names = (await readdir(FOLDER)).filter((name) => /\.(?:js|css)$/.test(name));
await Promise.all(
  names.map(async (name) => {
    const file = join(FOLDER, name);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
  }),
);
