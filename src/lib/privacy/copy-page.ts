import type { Language } from '#types/accounts/account';
import { copyMessages } from '#shared/messages/privacy/copy';
import type { CopyEntry, CopySection } from './copy';

export interface CopyPage {
  language: Language;
  title: string;
  /** Lines under the title, and lines at the end. */
  opening: string[];
  closing: string[];
  sections: CopySection[];
  /** Where the page finds each photo, by its URL on the server. */
  photos: ReadonlyMap<string, string>;
}

const STYLE = `
body { font: 16px/1.5 system-ui, sans-serif; color: #1b1b1b; background: #fff; max-width: 46rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: anywhere; }
h1 { font-size: 1.6rem; line-height: 1.25; margin: 0 0 .5rem; }
h2 { font-size: 1.15rem; color: #0b6b66; border-bottom: 2px solid; margin: 2rem 0 0; break-after: avoid; }
h3 { font-size: 1rem; margin: 0 0 .25rem; }
p { color: #555; margin: .25rem 0; }
article { padding: .6rem 0; border-bottom: 1px solid #ddd; break-inside: avoid; }
dl { display: grid; grid-template-columns: 1fr 2fr; gap: .15rem 1rem; margin: 0; }
dt { color: #555; }
dd { margin: 0; white-space: pre-wrap; }
img { display: block; max-width: 100%; max-height: 16rem; margin-top: .5rem; }
footer { margin-top: 2rem; }
@media print { body { font-size: 11pt; max-width: none; padding: 0; } }`;

function escape(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function tag(name: string, text: string): string {
  return `<${name}>${escape(text)}</${name}>`;
}

function entryHtml(
  { heading, facts, photoUrl }: CopyEntry,
  { photos, language }: CopyPage,
): string {
  const rows = facts.flatMap(([label, value]) =>
    value ? tag('dt', label) + tag('dd', value) : [],
  );
  const photo = photos.get(photoUrl ?? '');
  const image = photo ? `<img src="${escape(photo)}" alt="${copyMessages[language].photo}">` : '';
  return `<article>${heading ? tag('h3', heading) : ''}<dl>${rows.join('')}</dl>${image}</article>`;
}

/** One file that opens on any phone and prints on A4. It runs nothing and fetches nothing. */
export function copyPageHtml(page: CopyPage): string {
  const lines = (texts: readonly string[]): string => texts.map((text) => tag('p', text)).join('');
  const sections = page.sections.map(
    ({ heading, entries }) =>
      tag('h2', heading) + entries.map((entry) => entryHtml(entry, page)).join('\n'),
  );
  return `<!doctype html>
<html lang="${page.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag('title', page.title)}
<style>${STYLE}</style>
</head>
<body>
<header>${tag('h1', page.title)}${lines(page.opening)}</header>
<main>${sections.join('\n')}</main>
<footer>${lines(page.closing)}</footer>
</body>
</html>
`;
}
