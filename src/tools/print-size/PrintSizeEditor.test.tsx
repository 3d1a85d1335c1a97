import { CORNER_COLORS, createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText, waitForOutput } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

async function openPrintSize(format = 'jpeg') {
  return openTool('print-size', [
    { name: 'a', bytes: await createPhotoBytes({ width: 600, height: 450, format }) },
  ]);
}

const readSavedMetadata = async (device) => sharp((await saveOutput(device)).bytes).metadata();

it.each(['jpeg', 'png'])('writes a portrait passport photo and its density as %s', async (format) => {
  const device = await openPrintSize(format);
  await pressControl('print-passport');
  expect(await readSavedMetadata(device)).toMatchObject({ format, width: 413, height: 531, density: 300 });
});

it('orients a photo print like the input', async () => {
  const device = await openPrintSize();
  await pressControl('print-4x6');
  expect(await readSavedMetadata(device)).toMatchObject({ width: 1800, height: 1200 });
});

it('swaps the sides with the orientation', async () => {
  const device = await openPrintSize();
  await pressControl('print-passport');
  await pressControl('orientation-landscape');
  expect(await readSavedMetadata(device)).toMatchObject({ width: 531, height: 413 });
});

it('uses a typed size with a decimal comma and a typed DPI', async () => {
  const device = await openPrintSize();
  await pressControl('panel-custom');
  await pressControl('unit-in');
  await typeText('print-width', '2,5');
  await typeText('print-height', '1');
  await typeText('print-dpi', '100');
  expect(await readSavedMetadata(device)).toMatchObject({ width: 250, height: 100, density: 100 });
});

it('keeps the physical size when the unit changes', async () => {
  await openPrintSize();
  await pressControl('print-us-passport');
  await pressControl('panel-custom');
  await pressControl('unit-mm');
  await waitForOutput();
  expect(screen.getByTestId('print-width')).toHaveDisplayValue('50.8');
});

it('prints the part of the photo inside the moved frame', async () => {
  const device = await openPrintSize('png');
  await pressControl('print-us-passport');
  await pressControl('panel-position');
  for (let pressCount = 0; pressCount < 4; pressCount++) await pressControl('nudge-left');
  expect(getPixel(await readPixels((await saveOutput(device)).bytes), 5, 5)).toEqual(CORNER_COLORS.topLeft);
});

it('warns only while the photo has too few pixels for the print', async () => {
  await openPrintSize();
  expect(screen.getByTestId('low-resolution')).toHaveTextContent(/only 102 DPI/);
  await pressControl('print-passport');
  await waitForOutput();
  expect(screen.queryByTestId('low-resolution')).toBeNull();
});

it('refuses a print above the pixel limit', async () => {
  await openPrintSize();
  await pressControl('panel-custom');
  await typeText('print-dpi', '2400');
  expect(await screen.findByTestId('error-message')).toHaveTextContent(/too large/);
});

it('asks for a lower DPI when the print would exceed the pixel limits', async () => {
  await openPrintSize();
  await pressControl('print-a4');
  await pressControl('panel-custom');
  await typeText('print-dpi', '2400');
  expect(screen.getByTestId('error-message')).toHaveTextContent(/Lower the DPI/);
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});
