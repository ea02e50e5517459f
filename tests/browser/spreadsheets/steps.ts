import { readFile } from 'node:fs/promises';

/** Taps a button, and gives the file that the browser then saves. */
export async function download(page, name) {
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  const file = await saving;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export function chooseFile(page, buffer, name = 'danh-sach.csv') {
  return page
    .getByLabel('Chọn tệp')
    .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** One of the large numbers. */
export const figure = (page, name) => page.getByRole('group', { name }).locator('.value');
