import type { Point, Rect } from '@/domain/geometry';

import { getDraggedRegion, growRegion, startDrag } from './regions';

const SIZE = { width: 200, height: 100 };
const REGION = { x: 40, y: 20, width: 60, height: 40 };

it.each<[string, Point, Point, number, Rect]>([
  [
    'outside draws a region of whole pixels',
    { x: 180.2, y: 90.2 },
    { x: 150.7, y: 70.7 },
    1,
    { x: 150, y: 70, width: 31, height: 21 },
  ],
  [
    'past the edge stops at the edge',
    { x: 150, y: 70 },
    { x: 900, y: 900 },
    1,
    { x: 150, y: 70, width: 50, height: 30 },
  ],
  ['inside moves the region', { x: 70, y: 40 }, { x: 80, y: 45 }, 0, { ...REGION, x: 50, y: 25 }],
  [
    'inside keeps the region in the image',
    { x: 70, y: 40 },
    { x: -500, y: 500 },
    0,
    { ...REGION, x: 0, y: 60 },
  ],
  [
    'from a corner resizes the region',
    { x: 103, y: 62 },
    { x: 120, y: 80 },
    0,
    { ...REGION, width: 80, height: 60 },
  ],
])('a drag %s', (_name, start, end, expectedIndex, expectedRegion) => {
  const drag = startDrag([REGION], 0, start, 10);
  expect([drag.index, getDraggedRegion(drag, end, SIZE)]).toEqual([expectedIndex, expectedRegion]);
});

it('moves a region that is smaller than its handles', () => {
  expect(startDrag([REGION], 0, { x: 70, y: 40 }, 100).kind).toBe('move');
});

it('never shrinks a side to nothing', () => {
  expect(growRegion({ x: 10, y: 10, width: 20, height: 3 }, -1, SIZE)).toEqual({
    x: 12,
    y: 10,
    width: 16,
    height: 3,
  });
});
