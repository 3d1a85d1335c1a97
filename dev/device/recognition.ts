import type { SubjectSegmenter, TextLine, TextRecognizer } from '@/domain/device/recognition';
import { throwIfAborted } from '@/domain/errors';

import { getSampleUri } from '../samples';
import { isScenarioActive } from '../scenarios';
import { showBadge } from '../ui/badge';
import { readPixels } from './canvas';
import { decodeBitmap } from './decodeBitmap';
import { getFile } from './sandbox';

const UNIFORMITY_SAMPLE_SIZE = { width: 96, height: 96 };
/** The largest difference between the brightest and the darkest sample of a nearly uniform image. */
const MAX_UNIFORM_RANGE = 48;

function extractGreenChannel(rgbaBytes: Uint8Array): Uint8Array {
  return rgbaBytes.filter((_, index) => index % 4 === 1);
}

async function isNearlyUniform(uri: string, signal: AbortSignal): Promise<boolean> {
  const samples = extractGreenChannel(readPixels(await decodeBitmap(uri), UNIFORMITY_SAMPLE_SIZE));
  throwIfAborted(signal);
  return Math.max(...samples) - Math.min(...samples) <= MAX_UNIFORM_RANGE;
}

/** Returns the mask of `portrait.jpg` for every image that is not nearly uniform. */
export const subjectSegmenter: SubjectSegmenter = {
  get findsPeopleOnly() {
    return isScenarioActive('android');
  },
  async segmentSubject(uri, signal) {
    showBadge('Simulated: a fixed subject mask');
    if (await isNearlyUniform(uri, signal)) return null;
    const mask = await decodeBitmap(getSampleUri('portrait-mask.png'));
    return { width: mask.width, height: mask.height, data: extractGreenChannel(readPixels(mask, mask)) };
  },
};

/** Returns the lines of `text-page.png` for every image that is not nearly uniform. */
export const textRecognizer: TextRecognizer = {
  get scripts() {
    return isScenarioActive('android')
      ? (['latin', 'chinese', 'japanese', 'korean'] as const)
      : (['automatic'] as const);
  },
  async recognizeText(uri, _script, signal) {
    showBadge('Simulated: fixed text');
    if (await isNearlyUniform(uri, signal)) return [];
    return (await (await getFile(getSampleUri('text-page.json'))).json()) as TextLine[];
  },
};
