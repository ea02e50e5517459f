export const MAX_ZOOM = 8;

/** From the frame's centre, in shares of its width and height. */
export interface Point {
  x: number;
  y: number;
}

/** How a photo lies in its frame: where its centre is, and how much it is enlarged. */
export interface View extends Point {
  scale: number;
}

export const wholeView: View = { x: 0, y: 0, scale: 1 };

/** Stops at the photo's edges. */
export function panned({ x, y, scale }: View, by: Point): View {
  const slack = (scale - 1) / 2;
  return { x: clamp(x + by.x, -slack, slack), y: clamp(y + by.y, -slack, slack), scale };
}

/** What lies under `around` stays there. */
export function zoomed(view: View, factor: number, around: Point): View {
  const scale = clamp(view.scale * factor, 1, MAX_ZOOM);
  const growth = scale / view.scale - 1;
  return panned(
    { ...view, scale },
    { x: (view.x - around.x) * growth, y: (view.y - around.y) * growth },
  );
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
