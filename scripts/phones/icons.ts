// Draws every icon and splash image of the web, Android and iOS apps from the one mark.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { drawableOf, type Drawing, svgOf, TEAL } from './mark';

const WEB = 'src/interfaces/app/public/icons';
const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/App/App/Assets.xcassets';

const tile: Drawing = { tile: true };
const silhouette: Drawing = { plain: true, margin: -12 };

function write(file: string, content: string | Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function image(drawing: Drawing, pixels: number): sharp.Sharp {
  return sharp(Buffer.from(svgOf(drawing, pixels)));
}

/** For systems that cut their own shape. The App Store also refuses any transparency. */
function filled(pixels: number, margin = 0): sharp.Sharp {
  return image({ margin }, pixels).flatten({ background: TEAL });
}

const pictures = {
  [`${WEB}/icon-192.png`]: image(tile, 192),
  [`${WEB}/icon-512.png`]: image(tile, 512),
  [`${WEB}/icon-maskable-512.png`]: filled(512, 10),
  [`${WEB}/apple-touch-icon.png`]: filled(180),
  [`${WEB}/badge-96.png`]: image(silhouette, 96),
  [`${IOS}/AppIcon.appiconset/AppIcon-512@2x.png`]: filled(1024),
  [`${IOS}/Splash.imageset/splash@2x.png`]: image(tile, 192),
  [`${IOS}/Splash.imageset/splash@3x.png`]: image(tile, 288),
};
for (const [file, picture] of Object.entries(pictures))
  write(file, await picture.png({ compressionLevel: 9 }).toBuffer());

// A launcher shows the middle two thirds of its layer, and the splash screen's icon is 288 dp.
write(`${ANDROID}/ic_launcher_foreground.xml`, drawableOf({ margin: 24 }, 108));
write(`${ANDROID}/ic_notification.xml`, drawableOf(silhouette, 24));
write(`${ANDROID}/splash.xml`, drawableOf({ ...tile, margin: 96 }, 288));
