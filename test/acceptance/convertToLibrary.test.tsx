import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pickFiles, pressControl, renderApp } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const HEIC_PATH = path.join(__dirname, '../../dev/public/samples/sunset.heic');

it('acceptance check 1: a HEIC photo converted offline appears in Photos as a JPG, and Library shows 1 record', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  const heicBytes = new Uint8Array(readFileSync(HEIC_PATH));
  const device = await renderApp();

  await pressControl('tool-card-heic-to-jpg');
  await pickFiles(device, [{ name: 'sunset.heic', bytes: heicBytes }], 'pick-photos');
  await pressControl('save-to-photos');
  await screen.findByTestId('saved-to-photos');
  await pressControl('go-back');
  await pressControl('tab-library');

  expect(device.exporter.photos).toHaveLength(1);
  expect(await sharp(device.exporter.photos[0]!.bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1512,
    height: 2016,
  });
  expect(await screen.findByTestId('output-row')).toHaveTextContent(/sunset.*\.jpg.*HEIC to JPG.*In Photos/);
  expect(screen.getByTestId('storage-total')).toHaveTextContent(/1 file ·/);
  expect(fetchSpy).not.toHaveBeenCalled();
});
