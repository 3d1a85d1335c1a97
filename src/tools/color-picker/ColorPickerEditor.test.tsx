import { dragThrough } from '@test/support/editorSteps';
import { layOutPreview, openTool, pressControl } from '@test/support/renderApp';
import { createPngBytes } from '@test/support/subjectFixtures';
import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** 16 × 16 pixels, each with its column in red and its row in green. The first row is transparent. */
async function openGradient() {
  const bytes = await createPngBytes(16, 16, (x, y) => [x * 16, y * 16, 64, y === 0 ? 0 : 255]);
  const device = await openTool('color-picker', [{ name: 'gradient.png', bytes }]);
  await screen.findByText('#808040');
  return device;
}

it.each([
  ['hex', '#808040'],
  ['rgb', 'rgb(128, 128, 64)'],
  ['hsl', 'hsl(60, 33%, 38%)'],
])('copies the %s value', async (notation, expectedText) => {
  const device = await openGradient();
  await pressControl(`copy-${notation}`);
  expect(device.system.clipboardText).toBe(expectedText);
});

it('picks the pixel where a drag ends, with a haptic', async () => {
  const device = await openGradient();
  await layOutPreview(160, 160);
  await dragThrough('pick-drag', [
    { x: 100, y: 100 },
    { x: 25, y: 39 },
  ]);
  expect(await screen.findByText('#203040')).toBeOnTheScreen();
  expect(device.system.haptics).toContain('selection');
});

/** Leaves the finger down on the pixel (2, 3), which `dragThrough` cannot. */
async function startDrag() {
  await openGradient();
  await layOutPreview(160, 160);
  await dragThrough('pick-tap', [{ x: 85, y: 85 }]);
  const { handlers } = getByGestureTestId('pick-drag');
  await act(async () => {
    handlers.onStart({ x: 100, y: 100 });
    handlers.onUpdate({ x: 25, y: 39 });
  });
  return handlers;
}

it('shows the color under the finger during a drag', async () => {
  await startDrag();
  expect(await screen.findByText('#203040')).toBeOnTheScreen();
});

it('returns to the earlier color when a drag is cancelled', async () => {
  const handlers = await startDrag();
  await screen.findByText('#203040');
  await act(async () => handlers.onEnd({}, false));
  expect(await screen.findByText('#808040')).toBeOnTheScreen();
});

it('moves by one pixel with a nudge button', async () => {
  await openGradient();
  await pressControl('nudge-right');
  expect(await screen.findByText('#908040')).toBeOnTheScreen();
});

it('offers no color for a transparent pixel', async () => {
  await openGradient();
  await layOutPreview(160, 160);
  await dragThrough('pick-tap', [{ x: 5, y: 5 }]);
  await screen.findByText('Opacity 0%');
  expect(screen.getByTestId('save-to-palette')).toBeDisabled();
});

it('saves the color to the palette', async () => {
  const device = await openGradient();
  await pressControl('save-to-palette');
  await screen.findByText('Saved to Palette');
  expect(await device.database.getAllAsync('SELECT hex FROM paletteColors', [])).toEqual([
    { hex: '#808040' },
  ]);
});
