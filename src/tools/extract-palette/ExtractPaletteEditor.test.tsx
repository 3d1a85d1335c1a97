import { getPixel, readPixels, type Rgba } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { createPngBytes } from '@test/support/subjectFixtures';
import { screen } from '@testing-library/react-native';

import { createPaletteRepository } from '@/stores/paletteRepository';

const [RED, GREEN, BLUE, WHITE]: Rgba[] = [
  [200, 0, 0, 255],
  [0, 160, 0, 255],
  [0, 0, 220, 255],
  [255, 255, 255, 255],
];
const STRIPES = [RED, RED, RED, RED, GREEN, GREEN, GREEN, BLUE, BLUE, WHITE];
const HEX_COLORS = ['#C80000', '#00A000', '#0000DC', '#FFFFFF'];

async function openStripes() {
  return openTool('extract-palette', [
    { name: 'flag.png', bytes: await createPngBytes(10, 10, (x) => STRIPES[x]) },
  ]);
}

it('shows a color with its share, and copies it when pressed', async () => {
  const device = await openStripes();
  await pressControl('swatch-#00A000');
  expect(screen.getByTestId('swatch-#00A000')).toHaveTextContent(/30%/);
  expect(device.system.clipboardText).toBe('#00A000');
});

it('copies as many colors as were asked for', async () => {
  const device = await openStripes();
  await typeText('color-count', '3');
  await pressControl('copy-palette');
  expect(device.system.clipboardText.split('\n')).toHaveLength(3);
});

it('saves the colors to the palette in order', async () => {
  const device = await openStripes();
  await pressControl('save-to-palette');
  await screen.findByText('Saved to Palette');
  expect(await createPaletteRepository(device.database).listColors()).toMatchObject(
    HEX_COLORS.map((hex) => ({ value: { hex } })),
  );
});

it('exports a card with a swatch of each color', async () => {
  const pixels = await readPixels((await saveOutput(await openStripes())).bytes);
  expect([220, 550, 890, 1220].map((x) => getPixel(pixels, x, 1520))).toEqual([RED, GREEN, BLUE, WHITE]);
});

it('says that a transparent image has no colors', async () => {
  await openTool('extract-palette', [
    { name: 'a.png', bytes: await createPngBytes(4, 4, () => [0, 0, 0, 0]) },
  ]);
  expect(await screen.findByText('No colors found')).toBeOnTheScreen();
});
