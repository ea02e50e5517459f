import fc from 'fast-check';
import { expect, test } from 'vitest';
import { panned, wholeView, zoomed } from '#lib/photos/zoom';

test('zooming in keeps the spot under the finger where it is', () => {
  const finger = { x: 0.25, y: -0.5 };
  const { x, y, scale } = zoomed(wholeView, 4, finger);
  expect({ x: x + finger.x * scale, y: y + finger.y * scale }).toEqual(finger);
});

test('no pinching and dragging uncovers the frame', () => {
  const share = fc.double({ min: -1, max: 1, noNaN: true });
  const gesture = fc.tuple(
    fc.double({ min: 0.1, max: 10, noNaN: true }),
    fc.record({ x: share, y: share }),
  );
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      let view = wholeView;
      for (const [factor, point] of gestures) view = panned(zoomed(view, factor, point), point);
      const nearestEdge = view.scale / 2 - Math.max(Math.abs(view.x), Math.abs(view.y));
      expect(nearestEdge).toBeGreaterThan(0.5 - 1e-9);
    }),
  );
});
