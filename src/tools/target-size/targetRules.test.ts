import type { ImageInput } from '@/domain/media';

import { getDefaultTargetKb } from './targetRules';

it.each([
  [[3_000_000], 200],
  [[200_001], 200],
  [[200_000], 100],
  [[20_000], 19],
  [[1001], 1],
  [[1000], null],
  [[500, 500], 200],
])('the default target for byte counts %j is %s', (byteCounts, expectedKb) => {
  expect(getDefaultTargetKb(byteCounts.map((byteCount) => ({ byteCount }) as ImageInput))).toBe(expectedKb);
});
