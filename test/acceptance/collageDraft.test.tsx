import { rmSync } from 'node:fs';

import { toPath } from '@test/device/nodeFileStore';
import { addTextLayer, createStripedPhoto } from '@test/support/editorSteps';
import { pickFiles, pressControl, renderApp, saveOutput, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

it('acceptance check 7: a draft restores identically after a restart without the originals, and can be deleted', async () => {
  const photos = await Promise.all(
    (['red', 'lime', 'blue', 'yellow'] as const).map((color) =>
      createStripedPhoto([color, 'black', 'white']),
    ),
  );
  const device = await renderApp('/tool/collage');
  const pickFromFiles = jest.spyOn(device.picker, 'pickFromFiles');
  await pickFiles(device, photos);
  for (const testId of [
    'layout-mosaic',
    'ratio-4-5',
    'panel-frame',
    'frame-color-navy',
    'panel-photos',
    'cell-1',
  ]) {
    await pressControl(testId);
  }
  await typeText('photo-zoom', '180');
  for (const testId of ['move-later', 'panel-style', 'mask-heart', 'panel-text']) await pressControl(testId);
  await addTextLayer('Summer');
  const expectedOutput = await saveOutput(device);
  await pressControl('save-draft');
  await screen.findByText('Saved');

  screen.unmount();
  for (const { uri } of await pickFromFiles.mock.results[0].value) rmSync(toPath(uri), { force: true });
  rmSync(toPath(device.files.cacheDirectory), { recursive: true, force: true });
  await renderApp('/library?tab=drafts', device);

  await pressControl('draft-row');
  const restoredOutput = await saveOutput(device);
  expect(Buffer.compare(restoredOutput.bytes, expectedOutput.bytes)).toBe(0);

  await pressControl('go-back');
  await pressControl('reveal-delete');
  await pressControl('delete-row');
  await screen.findByText('Draft deleted');
  expect(await screen.findByTestId('drafts-empty')).toBeOnTheScreen();
  expect(device.files.listAllFiles().filter((path) => path.includes('drafts/'))).toEqual([]);
});
