import { createPhotoBytes } from '@test/support/imageFixtures';

import { readJpegQuality } from './readJpegQuality';

it.each([30, 50, 75, 95])('reads quality %i from the quantization table', async (quality) => {
  const bytes = await createPhotoBytes({ width: 16, height: 16, format: 'jpeg', quality });
  expect(readJpegQuality(bytes)).toBe(quality);
});
