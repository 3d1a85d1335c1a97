import fc from 'fast-check';

import { convertToUnit, getResizedSize, scaleToSide } from './resizeRules';

const LANDSCAPE = { width: 4000, height: 3000 };
const PORTRAIT = { width: 3000, height: 4000 };
const BOUNDS = { unit: 'px', width: 1080, height: 1350, isAspectLocked: true } as const;

it.each([
  [LANDSCAPE, { unit: 'percent', percent: 25 }, { width: 1000, height: 750 }],
  [
    { width: 300, height: 1 },
    { unit: 'percent', percent: 1 },
    { width: 3, height: 1 },
  ],
  [LANDSCAPE, BOUNDS, { width: 1080, height: 810 }],
  [PORTRAIT, BOUNDS, { width: 1013, height: 1350 }],
  [PORTRAIT, { ...BOUNDS, isAspectLocked: false }, { width: 1080, height: 1350 }],
] as const)('resizes %j with %j to %j', (source, params, expectedSize) => {
  expect(getResizedSize(source, params)).toEqual(expectedSize);
});

it('gives exactly the typed side when the ratio is locked', () => {
  const length = fc.integer({ min: 1, max: 16_384 });
  const side = fc.constantFrom('width', 'height');
  fc.assert(
    fc.property(
      fc.record({ width: length, height: length }),
      side,
      length,
      (source, typedSide, typedLength) => {
        const params = { ...BOUNDS, ...scaleToSide(source, typedSide, typedLength) };
        expect(getResizedSize(source, params)[typedSide]).toBe(typedLength);
      },
    ),
    { seed: 1 },
  );
});

it('converts a percentage to bounds that hold every photo of a batch', () => {
  expect(convertToUnit([LANDSCAPE, PORTRAIT], { unit: 'percent', percent: 50 }, 'px')).toMatchObject({
    width: 2000,
    height: 2000,
  });
});

it('converts pixels to the nearest percentage', () => {
  expect(convertToUnit([LANDSCAPE], BOUNDS, 'percent')).toEqual({ unit: 'percent', percent: 27 });
});
