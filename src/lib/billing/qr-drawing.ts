import { encode } from 'uqr';

export interface QrDrawing {
  /** Modules a side, with the quiet zone. */
  size: number;
  /** The dark modules, as an SVG path. */
  path: string;
}

export function qrDrawing(payload: string): QrDrawing {
  const { size, data } = encode(payload, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}
