import type { TestDevice } from '@test/device/createTestDevice';
import { dragThrough } from '@test/support/editorSteps';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { layOutPreview, openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { createPngBytes } from '@test/support/subjectFixtures';
import { screen } from '@testing-library/react-native';

/** The 100 px page fills this view, apart from an inset of 10. */
const VIEW_SIDE = 120;

async function openPage(): Promise<TestDevice> {
  return openTool('redact', [
    { name: 'page.png', bytes: await createPngBytes(100, 100, () => [255, 255, 255, 255]) },
  ]);
}

async function dragOnPage(...positions: number[]): Promise<void> {
  await layOutPreview(VIEW_SIDE, VIEW_SIDE);
  await dragThrough(
    'region-pan',
    positions.map((position) => ({ x: position + 10, y: position + 10 })),
  );
}

/** Returns the positions along the diagonal, in steps of 10, that are black in the saved file. */
async function listCoveredPositions(device: TestDevice): Promise<number[]> {
  const pixels = await readPixels((await saveOutput(device)).bytes);
  return [5, 15, 25, 35, 45, 55, 65, 75, 85, 95].filter(
    (position) => getPixel(pixels, position, position)[0] === 0,
  );
}

it('covers a drawn region with a solid fill by default', async () => {
  const device = await openPage();
  await dragOnPage(10, 30);
  expect(await listCoveredPositions(device)).toEqual([15, 25]);
});

it('moves a region', async () => {
  const device = await openPage();
  await dragOnPage(10, 30);
  await dragOnPage(20, 70);
  expect(await listCoveredPositions(device)).toEqual([65, 75]);
});

it('deletes only the selected region', async () => {
  const device = await openPage();
  await dragOnPage(10, 30);
  await dragOnPage(80, 100);
  await pressControl('region-0');
  await pressControl('delete-region');
  expect(await listCoveredPositions(device)).toEqual([85, 95]);
});

it('adds a region without a gesture', async () => {
  const device = await openPage();
  await pressControl('add-region');
  expect(await listCoveredPositions(device)).toEqual([45, 55]);
});

it('offers nothing to save while nothing is hidden', async () => {
  const device = await openPage();
  await pressControl('add-region');
  await saveOutput(device);
  await pressControl('undo');
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});
