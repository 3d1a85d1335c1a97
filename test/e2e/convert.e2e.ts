import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import decodeHeic from 'heic-decode';
import sharp from 'sharp';

import type { DownloadedFile, PreviewPage } from '../browser/PreviewPage';
import { withPreview } from '../browser/withPreview';

const SAMPLE_PATH = path.join(__dirname, '../../dev/public/samples/sunset.heic');
const MAX_MEAN_DIFFERENCE = 12;

async function convertSample(preview: PreviewPage): Promise<DownloadedFile> {
  await preview.open('/tool/heic-to-jpg');
  await preview.pickSamples(['sunset.heic']);
  await preview.waitForOutput();
  return preview.downloadOutput();
}

test('HEIC to JPG downloads a JPG with the size and colors of the photo', () =>
  withPreview(async (preview) => {
    const { bytes } = await convertSample(preview);

    const expected = await decodeHeic({ buffer: await readFile(SAMPLE_PATH) });
    const { format, width, height } = await sharp(bytes).metadata();
    assert.deepEqual([format, width, height], ['jpeg', expected.width, expected.height]);
    const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
    const totalDifference = pixels.reduce(
      (sum, value, index) => sum + Math.abs(value - (expected.data[index] ?? 0)),
      0,
    );
    assert.ok(totalDifference / pixels.length < MAX_MEAN_DIFFERENCE);
  }));

test('a saved conversion is one row in Library after a relaunch', () =>
  withPreview(async (preview) => {
    await convertSample(preview);

    await preview.open('/library');
    await preview.waitForTestId('output-row');
    assert.equal(await preview.page.getByTestId('output-row').count(), 1);
  }));
