import { createTestDevice } from '@test/device/createTestDevice';
import { createGray, createPhotoFile, createPixels, renderEffect } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { waitFor } from '@testing-library/react-native';

import { loadTypeface } from '@/services/drawing/text';

import { createAsciiArt, type AsciiOptions } from './asciiScene';
import { CHARACTER_SETS } from './asciiText';

let typeface: SkTypeface;

beforeAll(async () => {
  typeface = await loadTypeface((await createTestDevice()).fontReader, 'mono');
});

it.each(Object.entries(CHARACTER_SETS))('the bundled font has every character of %s', (_name, characters) => {
  expect(Skia.Font(typeface, 10).getGlyphIDs(characters)).not.toContain(0);
});

it('keeps the last of 200 columns in its cell', () => {
  const photo = createPixels({ width: 200, height: 4 }, (x) => createGray(x === 198 ? 255 : 0));
  const options: AsciiOptions = { columnCount: 200, characterSet: 'blocks', inkStyle: 'light' };
  const pixels = renderEffect(photo, (image, size) => createAsciiArt(image, size, typeface, options).scene);
  const cellWidth = pixels.width / 200;
  expect([197.5, 198.5, 199.5].map((column) => getPixel(pixels, column * cellWidth, cellWidth)[0])).toEqual([
    0, 255, 0,
  ]);
});

it.each([
  ['color', true],
  ['light', false],
  ['dark', false],
] as const)('with %s ink, draws red in color: %s', (inkStyle, isColorExpected) => {
  const photo = createPixels({ width: 80, height: 4 }, () => [220, 60, 60, 255]);
  const options: AsciiOptions = { columnCount: 40, characterSet: 'classic', inkStyle };
  const { data } = renderEffect(photo, (image, size) => createAsciiArt(image, size, typeface, options).scene);
  expect(data.some((value, index) => index % 4 === 0 && value !== data[index + 1])).toBe(isColorExpected);
});

it('saves a PNG with the aspect ratio of the photo', async () => {
  const device = await openTool('ascii-art', [await createPhotoFile('jpeg')]);
  const { name, bytes } = await saveOutput(device);
  const { width, height } = await readPixels(bytes);
  expect([name, width / height]).toEqual(['photo-ascii.png', 160 / 120]);
});

it('saves UTF-8 text with the chosen columns and characters', async () => {
  const device = await openTool('ascii-art', [await createPhotoFile()]);
  await pressControl('format-txt');
  await pressControl('character-set-blocks');
  await typeText('columns-input', '40');
  const { name, bytes } = await saveOutput(device);
  expect(name).toBe('photo-ascii.txt');
  expect(new TextDecoder().decode(bytes)).toMatch(/^([ ░▒▓█]{40}\n){15}$/);
});

it('copies the same text that it saves', async () => {
  const device = await openTool('ascii-art', [await createPhotoFile()]);
  await pressControl('format-txt');
  const { bytes } = await saveOutput(device);
  await pressControl('copy-text');
  await waitFor(() => expect(device.system.clipboardText).toBe(new TextDecoder().decode(bytes)));
});
