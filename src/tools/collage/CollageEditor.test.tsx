import type { TestDevice } from '@test/device/createTestDevice';
import {
  addTextLayer,
  createStripedPhoto,
  dragThrough,
  getColorName,
  hasColorInRow,
  performGesture,
} from '@test/support/editorSteps';
import { readPixels } from '@test/support/imageFixtures';
import {
  layOutPreview,
  openTool,
  pickFiles,
  pressControl,
  renderApp,
  saveOutput,
} from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const LEFT_CELL = { x: 100, y: 200 };
const RIGHT_CELL = { x: 300, y: 200 };

/** Two cells side by side. The left one shows the lime middle of its photo, and the right one is blue. */
async function openCollage(): Promise<TestDevice> {
  const files = [
    await createStripedPhoto(['red', 'lime', 'yellow'], 180, 120),
    await createStripedPhoto(['blue']),
  ];
  const device = await openTool('collage', files);
  await layOutPreview();
  return device;
}

async function exportColors(device: TestDevice, xFractions = [0.1, 0.9], y = 0.5): Promise<string[]> {
  const pixels = await readPixels((await saveOutput(device)).bytes);
  return xFractions.map((x) => getColorName(pixels, x, y));
}

async function selectCell(index: number): Promise<void> {
  await pressControl('panel-photos');
  await pressControl(`cell-${index}`);
}

it('swaps two photos when one is dragged onto the other', async () => {
  const device = await openCollage();
  await dragThrough('cell-pan', [LEFT_CELL, { x: 180, y: 200 }, RIGHT_CELL]);
  expect(await exportColors(device)).toEqual(['blue', 'lime']);
});

it('pans a photo that is dragged inside its cell', async () => {
  const device = await openCollage();
  await dragThrough('cell-pan', [
    { x: 20, y: 200 },
    { x: 180, y: 200 },
  ]);
  expect(await exportColors(device)).toEqual(['red', 'blue']);
});

it('zooms the photo under a pinch', async () => {
  await openCollage();
  await performGesture(
    'cell-pinch',
    [1, 2].map((scale) => ({ scale, focalX: LEFT_CELL.x, focalY: LEFT_CELL.y })),
  );
  await performGesture('canvas-tap', [LEFT_CELL]);
  expect(await screen.findByTestId('photo-zoom')).toHaveDisplayValue('200');
});

it('moves text that is dragged', async () => {
  const device = await openCollage();
  await pressControl('panel-text');
  await addTextLayer('HHHHHH');
  await dragThrough('text-pan', [
    { x: 200, y: 200 },
    { x: 200, y: 297 },
  ]);
  await pressControl('text-color-black');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([hasColorInRow(pixels, 0.5, 'black'), hasColorInRow(pixels, 0.75, 'black')]).toEqual([false, true]);
});

it('undoes a swap', async () => {
  const device = await openCollage();
  await selectCell(0);
  await pressControl('move-later');
  await pressControl('undo');
  expect(await exportColors(device)).toEqual(['lime', 'blue']);
});

it('replaces one photo', async () => {
  const device = await openCollage();
  await selectCell(1);
  await pressControl('replace-photo');
  await pickFiles(device, [await createStripedPhoto(['black'])], 'add-from-files');
  await waitFor(() => expect(screen.getByTestId('undo')).toBeEnabled());
  expect(await exportColors(device)).toEqual(['lime', 'black']);
});

it('adds a photo and removes another', async () => {
  const device = await openCollage();
  await selectCell(0);
  await pressControl('add-photos');
  await pickFiles(device, [await createStripedPhoto(['black'])], 'add-from-files');
  await pressControl('remove-photo');
  expect(await exportColors(device)).toEqual(['blue', 'black']);
});

it('masks only the selected photo', async () => {
  const device = await openCollage();
  await selectCell(1);
  await pressControl('panel-style');
  await pressControl('mask-circle');
  expect(await exportColors(device, [0.25, 0.75], 0.1)).toEqual(['lime', 'white']);
});

it('saves a draft from the question that leaving asks', async () => {
  const device = await openCollage();
  await pressControl('layout-mosaic');
  await pressControl('go-back');
  await pressControl('save-before-discard');
  expect(await screen.findByText('Start with a photo')).toBeOnTheScreen();
  expect(await device.database.getAllAsync('SELECT id FROM drafts', [])).toHaveLength(1);
});

it('opens a draft whose photos are missing, and exports nothing until they are replaced', async () => {
  const device = await openCollage();
  await pressControl('save-draft');
  await screen.findByText('Saved');
  const [{ id }] = (await device.database.getAllAsync('SELECT id FROM drafts', [])) as { id: string }[];
  screen.unmount();
  await device.files.deletePath(`${device.files.documentDirectory}/drafts`);
  await renderApp(`/tool/collage?draft=${id}`, device);
  expect(await screen.findByText('2 photos are missing')).toBeOnTheScreen();
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});

it('explains a draft that does not exist', async () => {
  await renderApp('/tool/collage?draft=absent');
  expect(await screen.findByText('This draft can’t be opened')).toBeOnTheScreen();
});
