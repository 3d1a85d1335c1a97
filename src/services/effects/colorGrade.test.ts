import { createGray, createPixels, renderEffect } from '@test/support/effectFixtures';
import { getPixel, type Rgba } from '@test/support/imageFixtures';

import type { PixelBuffer } from '@/domain/media';

import { createColorGradeScene, scaleGrade, type ColorGrade } from './colorGrade';

function gradePixels(pixels: PixelBuffer, grade: ColorGrade): PixelBuffer {
  return renderEffect(pixels, (image, size) => createColorGradeScene(image, size, grade));
}

function gradeColor(color: Rgba, grade: ColorGrade): Rgba {
  return getPixel(
    gradePixels(
      createPixels({ width: 1, height: 1 }, () => color),
      grade,
    ),
    0,
    0,
  );
}

it.each([
  ['lightens a midtone', { brightness: 0.5 }, 128, 167],
  ['darkens a midtone', { brightness: -0.5 }, 128, 89],
  ['keeps black at full brightness', { brightness: 1 }, 0, 0],
  ['keeps white at the lowest brightness', { brightness: -1 }, 255, 255],
  ['darkens a shadow with contrast', { contrast: 1 }, 64, 40],
  ['lightens a highlight with contrast', { contrast: 1 }, 191, 215],
  ['lifts black with less contrast', { contrast: -1 }, 0, 57],
])('%s', (_title, grade, level, expectedLevel) => {
  expect(Math.abs(gradeColor(createGray(level), grade)[0] - expectedLevel)).toBeLessThanOrEqual(1);
});

it('turns a color into its luma at the lowest saturation', () => {
  expect(gradeColor([200, 100, 50, 255], { saturation: -1 })).toEqual(createGray(118));
});

it('spreads the channels with more saturation', () => {
  const [red, , blue] = gradeColor([150, 120, 100, 255], { saturation: 1 });
  expect(red - blue).toBe(100);
});

it.each([1, -1])('shifts gray between red and blue with warmth %d', (warmth) => {
  const [red, , blue] = gradeColor(createGray(128), { warmth });
  expect((red - blue) * warmth).toBeGreaterThan(30);
});

it('steepens an edge with sharpness, and leaves flat areas alone', () => {
  const edge = createPixels({ width: 8, height: 4 }, (x) => createGray(x < 4 ? 100 : 150));
  const result = gradePixels(edge, { sharpness: 1 });
  expect([0, 3, 4, 7].map((x) => getPixel(result, x, 2)[0])).toEqual([100, 83, 167, 150]);
});

it('draws no halo where sharpening meets transparency', () => {
  const cutout = createPixels({ width: 8, height: 4 }, (x) => [100, 100, 100, x < 4 ? 255 : 0]);
  expect(getPixel(gradePixels(cutout, { sharpness: 1 }), 3, 2)).toEqual(createGray(100));
});

it('darkens only the corners with a vignette', () => {
  const result = gradePixels(
    createPixels({ width: 40, height: 20 }, () => createGray(200)),
    { vignette: 0.5 },
  );
  expect(getPixel(result, 20, 10)[0]).toBe(200);
  expect(getPixel(result, 39, 19)[0]).toBeLessThan(120);
});

it('grades a translucent color like the opaque one', () => {
  const grade = { brightness: 0.5, contrast: 0.5 };
  const [level, , , alpha] = gradeColor([100, 100, 100, 128], grade);
  expect(alpha).toBe(128);
  expect(Math.abs(level - gradeColor(createGray(100), grade)[0])).toBeLessThanOrEqual(2);
});

it('applies half of a grade at half intensity', () => {
  expect(gradeColor(createGray(0), scaleGrade({ blackLevels: [0.4, 0, 0.8] }, 0.5))).toEqual([
    51, 0, 102, 255,
  ]);
});
