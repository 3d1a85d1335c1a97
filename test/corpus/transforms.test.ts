import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import type { ToolId } from '@/domain/toolIds';
import { readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';

import { getCorpusPath } from './manifest';

const COMPARISON_SIDE_PX = 64;

const readBytes = (path: string) => new Uint8Array(readFileSync(getCorpusPath(path)));

async function editFile(toolId: ToolId, path: string, controlTestId: string): Promise<Uint8Array> {
  const device = await openTool(toolId, [{ name: 'input', bytes: readBytes(path) }]);
  await pressControl(controlTestId);
  return (await saveOutput(device)).bytes;
}

/** Returns a reduced copy with premultiplied alpha, in which the color of a transparent pixel is 0. */
async function readVisibleChannels(bytes: Uint8Array): Promise<number[]> {
  const reducedImage = sharp(bytes).resize(COMPARISON_SIDE_PX, COMPARISON_SIDE_PX, { fit: 'fill' });
  const { data } = await readPixels(await reducedImage.png().toBuffer());
  return Array.from(data, (value, index) => {
    const alphaIndex = index - (index % 4) + 3;
    return index === alphaIndex ? value : (value * data[alphaIndex]) / 255;
  });
}

/** Returns the mean absolute difference of a channel, from 0 to 255. */
async function measureDifference(...images: [Uint8Array, Uint8Array]): Promise<number> {
  const [first, second] = await Promise.all(images.map(readVisibleChannels));
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

it.each([
  'jpeg/portrait-orientation-1.jpg',
  'jpeg/progressive-cat.jpg',
  'jpeg/grayscale-concert.jpg',
  'photos/oppo-r7-stone-cairn-gps.jpg',
  'png/screenshot-web-page-text.png',
  'png/screenshot-phone-messages-dark.png',
  'webp/lossy-photo.webp',
  'webp/exif-gps-icc.webp',
])('cropping %s keeps its format and a similar size', async (path) => {
  const bytes = await editFile('crop', path, 'ratio-original');
  expect((await sharp(bytes).metadata()).format).toBe((await sharp(readBytes(path)).metadata()).format);
  expect(bytes.length / readBytes(path).length).toBeLessThan(1.5);
});

// An indexed PNG comes back in true color, so it keeps its pixels but not its size.
it.each(['png/palette-with-transparency.png', 'webp/lossless-alpha.webp'])(
  'cropping %s loses no quality',
  async (path) => {
    const [source, cropped] = await Promise.all(
      [readBytes(path), await editFile('crop', path, 'ratio-original')].map(readPixels),
    );
    const isOpaque = (index: number) => source.data[index - (index % 4) + 3] === 255;
    expect(
      cropped.data.filter((value, index) => isOpaque(index) && value !== source.data[index]),
    ).toHaveLength(0);
  },
);

it.each([1, 2, 3, 4, 5, 6, 7, 8])('rotates orientation %i as it is displayed', async (orientation) => {
  const path = `jpeg/portrait-orientation-${orientation}.jpg`;
  const expected = await sharp(readBytes(path)).autoOrient().toBuffer();
  const actual = await editFile('rotate', path, 'rotate-right');
  expect(await measureDifference(actual, await sharp(expected).rotate(90).toBuffer())).toBeLessThan(2);
});

it.each(['png/rgba-soft-alpha.png', 'webp/lossy-alpha.webp', 'jpeg/adobe-rgb-fashion-plate.jpg'])(
  'flipping %s keeps its colors and transparency',
  async (path) => {
    const expected = await sharp(readBytes(path)).flip().png().toBuffer();
    expect(await measureDifference(await editFile('flip', path, 'flip-vertical'), expected)).toBeLessThan(3);
  },
);
