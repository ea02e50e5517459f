// The app's mark, a heart held in a cradle, on a square of 96 units.

export const TEAL = '#0b6b66';
const PEACH = '#ffd9c2';
const WHITE = '#ffffff';

const SIDE = 96;
const HEART = 'M48 57C38 50 32 44 32 36.5a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4C64 44 58 50 48 57Z';
const CRADLE = 'M20 48a28 28 0 0 0 56 0';
const CRADLE_WIDTH = 7;
const TILE =
  'M24 0H72A24 24 0 0 1 96 24V72A24 24 0 0 1 72 96H24A24 24 0 0 1 0 72V24A24 24 0 0 1 24 0Z';

export interface Drawing {
  /** On a rounded teal tile, rather than on nothing. */
  tile?: boolean;
  /** Room left on each side, in units. Below zero it crops. */
  margin?: number;
  /** All white, for systems that tint an icon themselves. */
  plain?: boolean;
}

export function svgOf({ tile, margin = 0, plain }: Drawing, pixels: number): string {
  const side = SIDE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
  ${tile ? `<path d="${TILE}" fill="${TEAL}"/>` : ''}
  <path d="${HEART}" fill="${plain ? WHITE : PEACH}"/>
  <path d="${CRADLE}" fill="none" stroke="${WHITE}" stroke-width="${CRADLE_WIDTH}" stroke-linecap="round"/>
</svg>`;
}

/** The same drawing as an Android vector drawable. */
export function drawableOf({ tile, margin = 0, plain }: Drawing, dp: number): string {
  const side = SIDE + 2 * margin;
  const paths = [
    ...(tile ? [`android:pathData="${TILE}" android:fillColor="${TEAL}"`] : []),
    `android:pathData="${HEART}" android:fillColor="${plain ? WHITE : PEACH}"`,
    `android:pathData="${CRADLE}" android:strokeColor="${WHITE}" android:strokeWidth="${CRADLE_WIDTH}" android:strokeLineCap="round"`,
  ];
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.map((path) => `        <path ${path} />`).join('\n')}
    </group>
</vector>
`;
}
