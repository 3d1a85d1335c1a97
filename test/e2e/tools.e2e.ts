import assert from 'node:assert/strict';
import { test } from 'node:test';

import { detectFormat } from '@/formats/detectFormat';

import type { SampleName } from '../../dev/samples';
import { withPreview } from '../browser/withPreview';

/** One tool for each library and bundled font. `withPreview` fails on a request that leaves the origin. */
const CASES: { toolId: string; sample: SampleName; needsStart?: boolean; expectedFormat: string }[] = [
  { toolId: 'target-size', sample: 'lake-gps.jpg', expectedFormat: 'jpeg' },
  { toolId: 'remove-exif', sample: 'sunset.heic', expectedFormat: 'heic' },
  { toolId: 'images-to-pdf', sample: 'city.jpg', needsStart: true, expectedFormat: 'pdf' },
  { toolId: 'gif-maker', sample: 'waves.mp4', needsStart: true, expectedFormat: 'gif' },
  { toolId: 'mute-video', sample: 'waves.mp4', expectedFormat: 'mp4' },
  { toolId: 'remove-background', sample: 'portrait.jpg', expectedFormat: 'png' },
  { toolId: 'ascii-art', sample: 'desert.jpg', expectedFormat: 'png' },
];

for (const { toolId, sample, needsStart, expectedFormat } of CASES) {
  test(`${toolId} turns ${sample} into ${expectedFormat} without a request to another origin`, () =>
    withPreview(async (preview) => {
      await preview.open(`/tool/${toolId}`);
      await preview.pickSamples([sample]);
      if (needsStart) await preview.press('start-job');
      await preview.waitForOutput();

      assert.equal(detectFormat((await preview.downloadOutput()).bytes), expectedFormat);
    }));
}
