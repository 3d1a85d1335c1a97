import fc from 'fast-check';

import { getGridLayout } from './gridLayout';

const side = fc.integer({ min: 1, max: 60 });
const count = fc.integer({ min: 1, max: 10 });
const options = fc.record({
  columnCount: count,
  rowCount: count,
  tileRatio: fc.constantFrom(null, 1, 4 / 5, 16 / 9),
  offsetPercent: fc.integer({ min: 0, max: 100 }),
});

describe('getGridLayout', () => {
  it('covers each pixel of its bounds exactly once, inside the photo', () => {
    fc.assert(
      fc.property(side, side, options, (width, height, gridOptions) => {
        const { bounds, tiles } = getGridLayout({ width, height }, gridOptions);
        const pixelIndices = tiles.flatMap((tile) =>
          Array.from(
            { length: tile.width * tile.height },
            (_value, index) =>
              (tile.y + Math.floor(index / tile.width)) * width + tile.x + (index % tile.width),
          ),
        );

        expect(pixelIndices).toHaveLength(bounds.width * bounds.height);
        expect(new Set(pixelIndices).size).toBe(pixelIndices.length);
        expect(
          tiles.every(
            (tile) =>
              tile.width > 0 &&
              tile.x + tile.width <= width &&
              tile.height > 0 &&
              tile.y + tile.height <= height,
          ),
        ).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it('gives a carousel equal slides of the chosen ratio at the chosen position', () => {
    const { tiles } = getGridLayout(
      { width: 3001, height: 2000 },
      { columnCount: 3, rowCount: 1, tileRatio: 4 / 5, offsetPercent: 100 },
    );

    expect(tiles).toEqual([1, 1001, 2001].map((x) => ({ x, y: 750, width: 1000, height: 1250 })));
  });
});
