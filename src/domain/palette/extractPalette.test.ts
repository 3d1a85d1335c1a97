import type { PixelBuffer } from '../media';
import { extractPalette } from './extractPalette';

function createPixels(runs: [rgba: number[], pixelCount: number][]): PixelBuffer {
  const data = Uint8Array.from(runs.flatMap(([rgba, pixelCount]) => Array(pixelCount).fill(rgba).flat()));
  return { width: data.length / 4, height: 1, data };
}

const grayRamp = Array.from({ length: 256 }, (_, level): [number[], number] => [
  [level, level, level, 255],
  4,
]);

it('returns flat colors exactly, largest share first', () => {
  const pixels = createPixels([
    [[10, 20, 200, 255], 20],
    [[250, 30, 40, 255], 50],
    [[0, 160, 70, 255], 30],
  ]);
  expect(extractPalette(pixels, 3)).toEqual([
    { hex: '#FA1E28', share: 0.5 },
    { hex: '#00A046', share: 0.3 },
    { hex: '#0A14C8', share: 0.2 },
  ]);
});

it('invents no colors for an image that has fewer than requested', () => {
  expect(extractPalette(createPixels([[[1, 2, 3, 255], 9]]), 10)).toEqual([{ hex: '#010203', share: 1 }]);
});

it('ignores transparent pixels', () => {
  const pixels = createPixels([
    [[0, 0, 0, 0], 90],
    [[255, 0, 0, 255], 10],
  ]);
  expect(extractPalette(pixels, 3)).toEqual([{ hex: '#FF0000', share: 1 }]);
});

it('returns no colors for a fully transparent image', () => {
  expect(extractPalette(createPixels([[[0, 0, 0, 0], 4]]), 3)).toEqual([]);
});

it.each([3, 6, 10])('splits a gradient into %i colors whose shares add up to 1', (colorCount) => {
  const palette = extractPalette(createPixels(grayRamp), colorCount);
  expect(palette).toHaveLength(colorCount);
  expect(palette.reduce((total, { share }) => total + share, 0)).toBeCloseTo(1);
});

it('keeps a small accent that differs from everything else', () => {
  const palette = extractPalette(createPixels([...grayRamp, [[255, 0, 0, 255], 40]]), 5);
  expect(palette.map(({ hex }) => hex)).toContain('#FF0000');
});
