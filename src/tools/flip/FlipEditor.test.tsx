import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import sharp from 'sharp';

it.each([
  ['horizontal', true, false],
  ['vertical', false, true],
  ['both', true, true],
])('direction %s mirrors every pixel exactly', async (direction, mirrorsX, mirrorsY) => {
  const bytes = await createPhotoBytes({ width: 61, height: 40, format: 'png' });
  const device = await openTool('flip', [{ name: 'a.png', bytes }]);
  await pressControl(`flip-${direction}`);
  const expected = await readPixels(await sharp(bytes).flop(mirrorsX).flip(mirrorsY).toBuffer());
  expect(await readPixels((await saveOutput(device)).bytes)).toEqual(expected);
});
