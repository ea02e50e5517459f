import { readFile } from 'node:fs/promises';

/** Taps a button, and gives the file that the browser then saves. */
export async function download(page, name) {
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  const file = await saving;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

export async function chooseFile(page, buffer, name = 'danh-sach.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Chọn tệp' }).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** One of the large numbers. */
export const figure = (page, name) => page.getByRole('group', { name }).locator('.value');
