/** The longer side, in pixels, that each kind of photo keeps. A degree's is A4 at 200 dpi. */
export const photoSides = { degree: 2400, session: 1600, profile: 800 } as const;
export type PhotoPurpose = keyof typeof photoSides;

export interface Size {
  width: number;
  height: number;
}

/** Keeps the proportions, and never enlarges. */
export function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
