import sharp from 'sharp';
import type { ImageHeader, Orientation } from '@/domain/media';
import { canManipulatorLoad, getResizeSteps, toCompressionFraction, UPRIGHT_TRANSFORMS } from './imagePlans';

const ORIENTATIONS: Orientation[] = [1, 2, 3, 4, 5, 6, 7, 8];
const HEADER: ImageHeader = {
  format: 'jpeg',
  width: 3,
  height: 2,
  orientation: 1,
  hasAlphaChannel: false,
  isHdr: false,
  frameCount: 1,
};

function createStoredImage(): sharp.Sharp {
  return sharp(Uint8Array.of(10, 50, 90, 130, 170, 210), { raw: { width: 3, height: 2, channels: 1 } });
}

it.each(ORIENTATIONS)('transforms orientation %i as an independent decoder does', async (orientation) => {
  const { isMirrored, rotationDegrees } = UPRIGHT_TRANSFORMS[orientation];
  const taggedFile = await createStoredImage().withMetadata({ orientation }).png().toBuffer();
  const mirroredFile = await createStoredImage().flop(isMirrored).png().toBuffer();

  const actual = await sharp(mirroredFile).rotate(rotationDegrees).raw().toBuffer();

  expect(actual).toEqual(await sharp(taggedFile, { ignoreIcc: true }).autoOrient().raw().toBuffer());
});

it.each<[Partial<ImageHeader>, boolean]>([
  [{ format: 'jpeg', orientation: 5 }, true],
  [{ format: 'heic', orientation: 6 }, true],
  [{ format: 'png' }, true],
  [{ format: 'heic', orientation: 5 }, false],
  [{ format: 'heic', isHdr: true }, false],
  [{ format: 'webp', orientation: 6 }, false],
  [{ format: 'avif' }, false],
])('decides that the manipulator can load %j: %s', (header, expected) => {
  expect(canManipulatorLoad({ ...HEADER, ...header })).toBe(expected);
});

it('halves each side until it reaches the target', () => {
  expect(getResizeSteps({ width: 1000, height: 75 }, { width: 200, height: 30 })).toEqual([
    { width: 500, height: 38 },
    { width: 250, height: 30 },
    { width: 200, height: 30 },
  ]);
});

it('enlarges in one step', () => {
  expect(getResizeSteps({ width: 10, height: 10 }, { width: 90, height: 90 })).toEqual([
    { width: 90, height: 90 },
  ]);
});

it('has no step for an unchanged size', () => {
  expect(getResizeSteps(HEADER, HEADER)).toEqual([]);
});

it('keeps every quality through the truncation on Android', () => {
  const qualities = Array.from({ length: 100 }, (_, index) => index + 1);
  expect(qualities.map((quality) => Math.trunc(toCompressionFraction(quality) * 100))).toEqual(qualities);
});
