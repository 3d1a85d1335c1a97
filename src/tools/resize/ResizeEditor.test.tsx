import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutputs, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const createPhoto = async (options = {}) => ({
  name: 'photo',
  bytes: await createPhotoBytes({ width: 160, height: 120, format: 'jpeg', ...options }),
});

async function saveOutputMetadata(device) {
  return Promise.all((await saveOutputs(device)).map(({ bytes }) => sharp(bytes).metadata()));
}

it('derives the other side while the ratio is locked', async () => {
  const device = await openTool('resize', [await createPhoto()]);
  await typeText('height-input', '30');
  expect(screen.getByTestId('width-input')).toHaveDisplayValue('40');
  expect(await saveOutputMetadata(device)).toMatchObject([{ width: 40, height: 30 }]);
});

it('stretches to both sides while the ratio is unlocked', async () => {
  const device = await openTool('resize', [await createPhoto()]);
  await pressControl('lock-aspect');
  await typeText('width-input', '25');
  expect(await saveOutputMetadata(device)).toMatchObject([{ width: 25, height: 60 }]);
});

it('resizes by percent', async () => {
  const device = await openTool('resize', [await createPhoto()]);
  await pressControl('unit-percent');
  await typeText('percent-input', '200');
  expect(await saveOutputMetadata(device)).toMatchObject([{ width: 320, height: 240 }]);
});

it('keeps the format and the transparency of a PNG', async () => {
  const device = await openTool('resize', [await createPhoto({ format: 'png', hasAlpha: true })]);
  expect(await saveOutputMetadata(device)).toMatchObject([{ format: 'png', hasAlpha: true }]);
});

it('shows the sides that a preset gives this photo', async () => {
  await openTool('resize', [await createPhoto()]);
  await pressControl('preset-resize-social');
  expect(screen.getByTestId('height-input')).toHaveDisplayValue('810');
});

it('fits each photo of a batch within the typed size', async () => {
  const device = await openTool('resize', [await createPhoto(), await createPhoto({ orientation: 6 })]);
  await pressControl('unit-px');
  await typeText('width-input', '40');
  await typeText('height-input', '40');
  await pressControl('start-job');
  expect(await saveOutputMetadata(device)).toMatchObject([
    { width: 40, height: 30 },
    { width: 30, height: 40 },
  ]);
});

it.each([
  ['width-input', '16385', /Enter a number from 1 to 16,384/],
  ['width-input', '16000', /192 megapixels, and the limit is 100/],
])('refuses %s %s with the limit', async (testId, text, expectedMessage) => {
  await openTool('resize', [await createPhoto()]);
  await typeText(testId, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});

it('refuses a derived side that exceeds the limit', async () => {
  await openTool('resize', [await createPhoto({ width: 200, height: 2 })]);
  await typeText('height-input', '200');
  expect(screen.getByTestId('error-message')).toHaveTextContent(/20,000 px.*Choose a smaller size/);
});
