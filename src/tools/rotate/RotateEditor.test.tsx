import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, saveOutputs, typeText } from '@test/support/renderApp';
import sharp from 'sharp';

const createPhoto = async (options = {}) => ({
  name: 'a',
  bytes: await createPhotoBytes({ width: 61, height: 40, format: 'png', ...options }),
});

async function saveTiltedPhoto(cornerMode: string, format = 'png') {
  const device = await openTool('rotate', [await createPhoto({ format })]);
  await typeText('angle-input', '30');
  await pressControl(`corners-${cornerMode}`);
  return readPixels((await saveOutput(device)).bytes);
}

it.each([
  [['right'], 90],
  [['left'], 270],
  [['right', 'right'], 180],
])('turning %j moves every pixel by exactly %i degrees', async (directions, degrees) => {
  const photo = await createPhoto();
  const device = await openTool('rotate', [photo]);
  for (const direction of directions) await pressControl(`rotate-${direction}`);
  const expected = await readPixels(await sharp(photo.bytes).rotate(degrees).toBuffer());
  expect(await readPixels((await saveOutput(device)).bytes)).toEqual(expected);
});

it('crops a free angle to the largest opaque rectangle of the same ratio', async () => {
  const { width, height, data } = await saveTiltedPhoto('crop');
  expect([width, height]).toEqual([37, 24]);
  expect(data.every((value, index) => index % 4 < 3 || value === 255)).toBe(true);
});

it('fills the corners of the bounding box with the background', async () => {
  const pixels = await saveTiltedPhoto('color');
  expect([pixels.width, pixels.height, getPixel(pixels, 0, 0)]).toEqual([73, 66, [255, 255, 255, 255]]);
});

it('saves transparent corners of a JPG in a format with alpha', async () => {
  expect(getPixel(await saveTiltedPhoto('transparent', 'jpeg'), 0, 0)[3]).toBe(0);
});

it('turns each photo of a batch and keeps its format', async () => {
  const device = await openTool('rotate', [
    await createPhoto(),
    await createPhoto({ format: 'jpeg', orientation: 6 }),
  ]);
  await pressControl('rotate-right');
  await pressControl('start-job');
  const outputs = await Promise.all((await saveOutputs(device)).map(({ bytes }) => sharp(bytes).metadata()));
  expect(outputs).toMatchObject([
    { format: 'png', width: 40, height: 61 },
    { format: 'jpeg', width: 61, height: 40 },
  ]);
});
