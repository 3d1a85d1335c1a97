import { PDFDocument } from '@cantoo/pdf-lib';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pickFiles, pressControl, saveOutput } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

const createPhoto = async (width: number, height: number) => ({
  name: 'scan.jpg',
  bytes: await createPhotoBytes({ width, height, format: 'jpeg' }),
});

async function savePageSizes(device): Promise<number[][]> {
  await pressControl('start-job');
  const document = await PDFDocument.load((await saveOutput(device)).bytes);
  return document.getPages().map((page) => [Math.round(page.getWidth()), Math.round(page.getHeight())]);
}

it('writes the pages in the chosen order', async () => {
  const device = await openTool('images-to-pdf', [await createPhoto(80, 60), await createPhoto(60, 80)]);
  await pressControl('move-later');
  expect(await savePageSizes(device)).toEqual([
    [612, 792],
    [792, 612],
  ]);
});

it('includes an added photo after another panel was opened', async () => {
  const device = await openTool('images-to-pdf', [await createPhoto(80, 60)]);
  await pressControl('add-images');
  await pickFiles(device, [await createPhoto(60, 80)], 'add-from-files');
  await screen.findByTestId('order-item-1');
  await pressControl('panel-paper');
  await pressControl('paper-a4');
  expect(await savePageSizes(device)).toEqual([
    [842, 595],
    [595, 842],
  ]);
});

it('shows the size and the page count of the PDF', async () => {
  const device = await openTool('images-to-pdf', [await createPhoto(80, 60), await createPhoto(60, 80)]);
  await pressControl('start-job');
  const { bytes } = await saveOutput(device);
  expect(screen.getByTestId('output-summary')).toHaveTextContent(
    new RegExp(`${(Math.round(bytes.length / 100) / 10).toFixed(1)} KB.*PDF · 2 pages`),
  );
});
