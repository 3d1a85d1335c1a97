import type { TestDevice } from '@test/device/createTestDevice';
import {
  addTextLayer,
  createStripedPhoto,
  dragThrough,
  getColorName,
  hasColorInRow,
  performGesture,
} from '@test/support/editorSteps';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { layOutPreview, openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

const START = { x: 100, y: 100 };
const END = { x: 300, y: 300 };

/** A blue photo at twice the preview's resolution. */
async function openEditor(): Promise<TestDevice> {
  const device = await openTool('annotate', [await createStripedPhoto(['blue'], 800, 800)]);
  await layOutPreview();
  return device;
}

async function openMarkedEditor(): Promise<TestDevice> {
  const device = await openEditor();
  await dragThrough('stroke-pan', [START, END]);
  return device;
}

const exportPixels = async (device: TestDevice) => readPixels((await saveOutput(device)).bytes);

it.each([
  ['pen', ['red', 'blue', 'blue']],
  ['arrow', ['red', 'blue', 'red']],
  ['rectangle', ['blue', 'red', 'blue']],
])(
  'a diagonal drag with the %s gives %j at the center, the top edge and the arrowhead',
  async (tool, expectedColors) => {
    const device = await openEditor();
    await pressControl(`draw-${tool}`);
    await dragThrough('stroke-pan', [START, END]);
    const pixels = await exportPixels(device);
    expect([
      getColorName(pixels, 0.5, 0.5),
      getColorName(pixels, 0.5, 0.25),
      getColorName(pixels, 0.7, 0.737),
    ]).toEqual(expectedColors);
  },
);

it('highlights translucently, and no darker where the stroke crosses itself', async () => {
  const device = await openEditor();
  await pressControl('draw-highlighter');
  await dragThrough('stroke-pan', [
    { x: 20, y: 200 },
    { x: 380, y: 200 },
    { x: 200, y: 200 },
  ]);
  const pixels = await exportPixels(device);
  expect(getPixel(pixels, 500, 400)).toEqual(getPixel(pixels, 100, 400));
  expect(getPixel(pixels, 100, 400)[2]).toBeCloseTo(157, -1);
});

it('draws with the chosen color and width', async () => {
  const device = await openEditor();
  await pressControl('mark-color-white');
  await pressControl('mark-width-4');
  await performGesture('stroke-tap', [{ x: 200, y: 200 }]);
  const pixels = await exportPixels(device);
  expect([getColorName(pixels, 0.5, 0.511), getColorName(pixels, 0.5, 0.52)]).toEqual(['white', 'blue']);
});

it('draws a rectangle between two taps', async () => {
  const device = await openEditor();
  await pressControl('draw-rectangle');
  await performGesture('stroke-tap', [START]);
  await performGesture('stroke-tap', [END]);
  expect(getColorName(await exportPixels(device), 0.5, 0.25)).toBe('red');
});

it('exports text', async () => {
  const device = await openEditor();
  await pressControl('draw-text');
  await addTextLayer('HHH');
  expect(hasColorInRow(await exportPixels(device), 0.5, 'white')).toBe(true);
});

it('keeps typed text when its sheet is closed', async () => {
  await openEditor();
  await pressControl('draw-text');
  await pressControl('add-text');
  await typeText('text-input', 'Look');
  await pressControl('close-sheet');
  await pressControl('deselect');
  expect(await screen.findByTestId('text-layer-0')).toHaveTextContent(/Look/);
});

it.each([
  [['undo'], 'blue'],
  [['undo', 'redo'], 'red'],
])('after %j the stroke’s center is %s', async (testIds, expectedColor) => {
  const device = await openMarkedEditor();
  for (const testId of testIds) await pressControl(testId);
  expect(getColorName(await exportPixels(device), 0.5, 0.5)).toBe(expectedColor);
});

describe('unsaved marks', () => {
  it.each([[['go-back']], [['open-menu', 'choose-another']], [['open-menu', 'reset-options']]])(
    'survive %j when the user keeps editing',
    async (testIds) => {
      await openMarkedEditor();
      for (const testId of [...testIds, 'keep-editing']) await pressControl(testId);
      expect(screen.getByTestId('undo')).toBeEnabled();
    },
  );

  it('are discarded once the user agrees', async () => {
    await openMarkedEditor();
    for (const testId of ['go-back', 'confirm-discard']) await pressControl(testId);
    expect(await screen.findByText('Start with a photo')).toBeOnTheScreen();
  });

  it('count as saved after an export', async () => {
    await saveOutput(await openMarkedEditor());
    await pressControl('go-back');
    expect(await screen.findByText('Start with a photo')).toBeOnTheScreen();
  });

  it('are guarded again when the user draws after an export', async () => {
    await saveOutput(await openMarkedEditor());
    await dragThrough('stroke-pan', [END, START]);
    await pressControl('go-back');
    expect(await screen.findByTestId('discard-dialog')).toBeOnTheScreen();
  });
});
