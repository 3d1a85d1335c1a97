import { createStripedPhoto, getColorName, hasColorInRow } from '@test/support/editorSteps';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness, type ServiceHarness } from '@test/support/serviceHarness';

import { changeCells, createCollage, getCanvasSize, type Collage } from '@/domain/collage/collage';
import type { ImageInput } from '@/domain/media';
import { renderScene } from '@/services/encodeImage';

import { withCollageScene } from './collageScene';

const SIZE = { width: 400, height: 200 };

let harness: ServiceHarness;
/** Two square cells: red and lime stripes on the left, blue on the right. */
let collage: Collage;

beforeAll(async () => {
  harness = await createServiceHarness();
  const files = [await createStripedPhoto(['red', 'lime'], 1600, 800), await createStripedPhoto(['blue'])];
  const photos = (await harness.importFiles(files, 'images')) as ImageInput[];
  collage = { ...createCollage(photos, '#ffff00'), aspectRatio: 2, frameWidth: 0 };
});

async function exportPixels(exportedCollage: Collage) {
  const { bytes } = await harness.runStep((context) =>
    withCollageScene(context, exportedCollage, SIZE, async (scene) => ({
      ...(await renderScene(context, scene, { format: 'png', quality: 100 })),
      baseName: 'collage',
    })),
  );
  return readPixels(bytes);
}

it('draws a frame of one width around and between the photos', async () => {
  const pixels = await exportPixels({ ...collage, frameWidth: 50 });
  const frameColumns = Array.from({ length: SIZE.width }, (_, x) => x).filter(
    (x) => getPixel(pixels, x, 100).join() === '255,255,0,255',
  );
  expect(frameColumns).toEqual(
    [0, 195, 390].flatMap((start) => Array.from({ length: 10 }, (_, x) => start + x)),
  );
});

it.each([
  ['square', ['blue', 'blue', 'blue']],
  ['rounded', ['yellow', 'blue', 'blue']],
  ['circle', ['yellow', 'blue', 'yellow']],
  ['heart', ['yellow', 'yellow', 'yellow']],
] as const)(
  'the %s mask shows %j at the corner, the top and the lower edge',
  async (maskId, expectedColors) => {
    const pixels = await exportPixels(changeCells(collage, null, { maskId }));
    const colors = [
      getColorName(pixels, 0.505, 0.01),
      getColorName(pixels, 0.75, 0.05),
      getColorName(pixels, 0.55, 0.9),
    ];
    expect([getColorName(pixels, 0.75, 0.5), ...colors]).toEqual(['blue', ...expectedColors]);
  },
);

it.each([
  [1, 1, 'red'],
  [-1, 1, 'lime'],
  [1, 5, 'red'],
  [-1, 5, 'lime'],
])('offset %d at scale %d covers the cell with the %s half', async (offsetX, scale, expectedColor) => {
  const pixels = await exportPixels(
    changeCells(collage, collage.cells[0].id, { crop: { offsetX, offsetY: 1, scale } }),
  );
  expect([getColorName(pixels, 0, 0), getColorName(pixels, 0.49, 0.999)]).toEqual([
    expectedColor,
    expectedColor,
  ]);
});

it('draws text in its color at its position', async () => {
  const texts = [{ id: 'text', text: 'HHH', x: 0.5, y: 0.8, size: 15, color: '#ffffff' }];
  const pixels = await exportPixels({ ...collage, texts });
  expect([hasColorInRow(pixels, 0.8, 'white'), hasColorInRow(pixels, 0.5, 'white')]).toEqual([true, false]);
});

it('decodes each photo no larger than its cell needs', async () => {
  const decodePixels = jest.spyOn(harness.device.imageCodec, 'decodePixels');
  await exportPixels(collage);
  expect(decodePixels.mock.calls.map(([, size]) => size)).toEqual([
    { width: 400, height: 200 },
    { width: 120, height: 120 },
  ]);
});

it('limits the long side of a collage of camera photos to 3072 px', () => {
  const photo = { ...collage.cells[0].photo, width: 4032, height: 3024 } as ImageInput;
  expect(getCanvasSize(changeCells(collage, null, { photo }))).toEqual({ width: 3072, height: 1536 });
});
