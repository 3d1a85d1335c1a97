import { createGray, createPixels } from '@test/support/effectFixtures';

import { CHARACTER_SETS, convertCellsToLines, getGridSize } from './asciiText';

function createRamp(darkest: number, step: number, width = 10): ReturnType<typeof createPixels> {
  return createPixels({ width, height: 1 }, (x) => createGray(darkest + x * step));
}

it.each([
  ['a square', 1000, 1000, [100, 50]],
  ['a portrait', 3000, 4000, [100, 67]],
  ['one pixel', 1, 1, [100, 50]],
  ['a very wide image', 16_000, 2, [100, 1]],
  ['a very tall image', 500, 15_000, [40, 600]],
  ['a line', 1, 16_000, [1, 600]],
])('lays out %s in cells twice as high as wide', (_title, width, height, expectedGrid) => {
  const grid = getGridSize({ width, height }, 100);
  expect([grid.width, grid.height]).toEqual(expectedGrid);
});

it('gives light cells the most light ink', () => {
  expect(convertCellsToLines(createRamp(0, 28), CHARACTER_SETS.classic, false)).toEqual([' .:;=*x#%@']);
});

it('gives dark cells the most dark ink', () => {
  expect(convertCellsToLines(createRamp(0, 28), CHARACTER_SETS.classic, true)).toEqual(['@%#x*=;:. ']);
});

it('stretches a dim photo over the whole character set', () => {
  expect(convertCellsToLines(createRamp(10, 9), CHARACTER_SETS.classic, false)).toEqual([' .:;=*x#%@']);
});

it('does not stretch the noise of a blank image', () => {
  expect(convertCellsToLines(createRamp(130, 1, 4), CHARACTER_SETS.classic, false)).toEqual(['****']);
});

it('leaves transparent cells blank', () => {
  const cells = createPixels({ width: 2, height: 1 }, (x) => [0, 0, 0, x * 255]);
  expect(convertCellsToLines(cells, CHARACTER_SETS.classic, true)).toEqual([' @']);
});
