import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Browser } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

const STYLE = `
  body { margin: 0; }
  main { position: relative; display: flex; width: max-content; overflow: hidden; border-radius: 28px; }
  img { display: block; }
  .phone { border: 7px solid #14201e; border-radius: 34px; background: #14201e; }

  .phones { gap: 36px; padding: 32px 44px; background: #e1f0ee; }
  .phones .phone { width: 300px; }

  .overview { width: 1600px; height: 840px; background: linear-gradient(125deg, #084f4b, #0b6b66 45%, #2f9b91); }
  .overview img { position: absolute; box-shadow: 0 24px 60px #03211f80; }
  .overview .desk { top: 56px; left: 44px; width: 1056px; border-radius: 14px; }
  .overview .phone { width: 258px; }
  .overview .phone:nth-of-type(2) { top: 212px; left: 990px; }
  .overview .phone:nth-of-type(3) { top: 128px; left: 1284px; }
`;

function image(kind: 'desk' | 'phone', png: Buffer): string {
  return `<img class="${kind}" src="data:image/png;base64,${png.toString('base64')}">`;
}

async function compose(browser: Browser, layout: string, images: string[]): Promise<Sharp> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.setContent(`<style>${STYLE}</style><main class="${layout}">${images.join('')}</main>`);
  return sharp(await page.locator('main').screenshot({ omitBackground: true }));
}

export function deskPicture(screen: Buffer): Sharp {
  // The hairline keeps the white menu apart from a white page.
  return sharp(screen)
    .resize(1440)
    .extend({ top: 1, right: 1, bottom: 1, left: 1, background: '#d5d0c6' });
}

export async function phonesPicture(browser: Browser, screens: Buffer[]): Promise<Sharp> {
  const phones = screens.map((screen) => image('phone', screen));
  return (await compose(browser, 'phones', phones)).resize(1440);
}

export async function overviewPicture(
  browser: Browser,
  desk: Buffer,
  screens: Buffer[],
): Promise<Sharp> {
  const phones = screens.map((screen) => image('phone', screen));
  return (await compose(browser, 'overview', [image('desk', desk), ...phones])).resize(2400);
}

export async function save(picture: Sharp, file: string): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  const { size } = await picture
    .webp({ quality: 82, smartSubsample: true, effort: 6 })
    .toFile(file);
  console.log(`${file}  ${Math.round(size / 1000)} kB`);
}
