import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What Ionic imports by itself, by the name that each part exports. */
const PARTS = [
  'createGesture',
  'createSwipeBackGesture',
  'startFocusVisible',
  'startHardwareBackButton',
  'startInputShims',
  'startKeyboardAssist',
  'startTapClick',
];

/**
 * Has the built page fetch these few kilobytes beside its bundle. Ionic asks for them later and only
 * once, so a signal lost before the service worker has them would leave it without gestures.
 */
export function preloadIonicParts(folder: string): void {
  const read = (name: string): string => readFileSync(join(folder, name), 'utf8');
  const chunks = readdirSync(folder).filter((name) => /^chunk-.*\.js$/.test(name));
  const wanted = new Set(
    PARTS.map((part) => {
      const exported = new RegExp(`export\\{[^}]*\\b${part}\\b`);
      const chunk = chunks.find((name) => exported.test(read(name)));
      if (!chunk) throw new Error(`Ionic no longer loads ${part} apart: take it off the list.`);
      return chunk;
    }),
  );
  // A set's loop also visits what is added to it.
  for (const chunk of wanted)
    for (const [name] of read(chunk).matchAll(/(?<=(?:from|import)"\.\/)chunk-[^"]+/g))
      wanted.add(name);

  const links = [...wanted].map((name) => `<link rel="modulepreload" href="${name}">`);
  const page = read('index.html').replace('</body>', `${links.join('')}</body>`);
  writeFileSync(join(folder, 'index.html'), page);

  // The service worker refuses a file that differs from its manifest.
  const manifest = JSON.parse(read('ngsw.json')) as { hashTable: Record<string, string> };
  manifest.hashTable['/index.html'] = createHash('sha1').update(page).digest('hex');
  writeFileSync(join(folder, 'ngsw.json'), JSON.stringify(manifest));
}
