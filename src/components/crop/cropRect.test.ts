import fc from 'fast-check';

import { dragRect, findHandle, getLargestRect } from './cropRect';

const BOUNDS = { width: 400, height: 300 };
const RECT = { x: 100, y: 100, width: 100, height: 100 };

it.each([
  ['a corner', { x: 95, y: 205 }, { x: -1, y: 1 }],
  ['an edge', { x: 203, y: 150 }, { x: 1, y: 0 }],
  ['the center', { x: 150, y: 150 }, { x: 0, y: 0 }],
  ['the outside', { x: 20, y: 100 }, { x: 0, y: 0 }],
])('finds the handle at %s', (_name, point, expected) => {
  expect(findHandle(RECT, point, 10)).toEqual(expected);
});

it.each([
  ['stops a move at the bounds', [0, 0], [900, -900], null, [300, 0, 100, 100]],
  ['moves only the dragged edge', [-1, 0], [-30, 50], null, [70, 100, 130, 100]],
  ['stops an edge at the minimum side', [1, 0], [-900, 0], null, [100, 100, 20, 100]],
  ['anchors a fixed ratio at the opposite corner', [-1, -1], [-900, -900], 1, [0, 0, 200, 200]],
  ['centers the other axis of a fixed ratio', [1, 0], [40, 0], 1, [100, 80, 140, 140]],
])('%s', (_title, [handleX, handleY], [offsetX, offsetY], ratio, [x, y, width, height]) => {
  const rect = dragRect(
    RECT,
    { x: handleX, y: handleY },
    { x: offsetX, y: offsetY },
    { bounds: BOUNDS, ratio },
    20,
  );
  expect(rect).toEqual({ x, y, width, height });
});

it('keeps whole pixels, the bounds and the ratio through any drags', () => {
  const side = fc.integer({ min: 1, max: 5000 });
  const edge = fc.constantFrom(-1, 0, 1);
  const distance = fc.double({ min: -6000, max: 6000, noNaN: true });
  const constraintsArbitrary = fc.record({
    bounds: fc.record({ width: side, height: side }),
    ratio: fc.constantFrom(null, 1, 16 / 9, 35 / 45),
  });
  const drags = fc.array(fc.tuple(fc.record({ x: edge, y: edge }), fc.record({ x: distance, y: distance })));
  fc.assert(
    fc.property(constraintsArbitrary, drags, (constraints, steps) => {
      const { x, y, width, height } = steps.reduce(
        (rect, [handle, offset]) => dragRect(rect, handle, offset, constraints, 20),
        getLargestRect(constraints),
      );
      const { bounds, ratio } = constraints;
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(
        Math.min(x, y, width - 1, height - 1, bounds.width - x - width, bounds.height - y - height),
      ).toBeGreaterThanOrEqual(0);
      expect(ratio ? Math.abs(width - height * ratio) : 0).toBeLessThanOrEqual(1.5);
    }),
    { seed: 1 },
  );
});
