import fc from 'fast-check';

import type { Rect } from '../geometry';

import { getCanvasSize, placeCells, type Collage } from './collage';
import { CENTERED_CROP } from './crop';
import { createLayout, LAYOUT_IDS } from './layouts';

const TOLERANCE = 1e-9;
const COUNTS = Array.from({ length: 19 }, (_, index) => index + 2);
const OFFERED_RATIOS = [1, 4 / 5, 3 / 4, 9 / 16, 4 / 3, 3 / 2, 16 / 9];
const OFFERED_CASES = COUNTS.flatMap((count) =>
  OFFERED_RATIOS.map((aspectRatio) => ({ count, aspectRatio })),
);
const anyAspectRatio = fc.double({ min: 0.5, max: 2, noNaN: true });

function getOverlapArea(first: Rect, second: Rect): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

const sumAreas = (areas: number[]): number => areas.reduce((total, area) => total + area, 0);

/** True when `cells` lie inside `canvas`, do not overlap, and together have its area. */
function tilesCanvas(cells: Rect[], canvas: Rect): boolean {
  const canvasArea = canvas.width * canvas.height;
  const overlaps = cells.flatMap((cell, index) =>
    cells.slice(index + 1).map((other) => getOverlapArea(cell, other)),
  );
  return (
    Math.abs(sumAreas(cells.map(({ width, height }) => width * height)) - canvasArea) < TOLERANCE &&
    Math.abs(sumAreas(cells.map((cell) => getOverlapArea(cell, canvas))) - canvasArea) < TOLERANCE &&
    sumAreas(overlaps) < TOLERANCE
  );
}

function createEmptyCollage(
  count: number,
  options: Pick<Collage, 'layoutId' | 'aspectRatio' | 'frameWidth'>,
): Collage {
  const cells = Array.from({ length: count }, (_, index) => ({
    id: String(index),
    photo: null,
    maskId: 'square' as const,
    crop: CENTERED_CROP,
  }));
  return { ...options, frameColor: '#ffffff', cells, texts: [] };
}

describe.each(LAYOUT_IDS)('the %s layout', (layoutId) => {
  it('fills the canvas without overlap at every count', () => {
    const isTiled = (aspectRatio: number): boolean =>
      COUNTS.every((count) => {
        const cells = createLayout(layoutId, count, aspectRatio);
        return cells.length === count && tilesCanvas(cells, { x: 0, y: 0, width: 1, height: 1 });
      });
    const examples = OFFERED_RATIOS.map((ratio): [number] => [ratio]);
    fc.assert(fc.property(anyAspectRatio, isTiled), { seed: 1, numRuns: 20, examples });
  });

  it('leaves no seam between whole-pixel cells without a frame', () => {
    const failures = OFFERED_CASES.filter(({ count, aspectRatio }) => {
      const collage = createEmptyCollage(count, { layoutId, aspectRatio, frameWidth: 0 });
      const size = getCanvasSize(collage);
      const frames = placeCells(collage, size).map(({ frame }) => frame);
      return !tilesCanvas(frames, { x: 0, y: 0, ...size });
    });
    expect(failures).toEqual([]);
  });

  it('has no cell more than 3.5 times as long as it is wide', () => {
    const failures = OFFERED_CASES.filter(({ count, aspectRatio }) =>
      createLayout(layoutId, count, aspectRatio).some(({ width, height }) => {
        const cellRatio = (width * aspectRatio) / height;
        return Math.max(cellRatio, 1 / cellRatio) > 3.5;
      }),
    );
    expect(failures).toEqual([]);
  });

  it('differs visibly from each other layout at every count', () => {
    const isMatch = (first: Rect, second: Rect): boolean =>
      (['x', 'y', 'width', 'height'] as const).every((key) => Math.abs(first[key] - second[key]) < 0.06);
    const failures = OFFERED_CASES.filter(({ count, aspectRatio }) =>
      LAYOUT_IDS.filter((otherId) => otherId !== layoutId).some((otherId) => {
        const otherCells = createLayout(otherId, count, aspectRatio);
        return createLayout(layoutId, count, aspectRatio).every((cell) =>
          otherCells.some((other) => isMatch(cell, other)),
        );
      }),
    );
    expect(failures).toEqual([]);
  });
});
