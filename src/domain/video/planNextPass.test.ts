import fc from 'fast-check';

import { estimateByteCount, type EncodeSettings } from './encodeSettings';
import { planCompression, VIDEO_PRESETS } from './planCompression';
import { planNextPass, type MeasuredPass } from './planNextPass';

const LIMIT = VIDEO_PRESETS.messaging.maxByteCount;
const SOURCE = {
  width: 1920,
  height: 1080,
  durationMs: 60_000,
  frameRate: 30,
  videoBitrate: 8_000_000,
  hasAudio: true,
  isHdr: false,
  byteCount: 60e6,
};

function simulatePasses(
  encode: (settings: EncodeSettings, passIndex: number) => number,
  source = SOURCE,
): MeasuredPass[] {
  const plan = planCompression(source, { target: VIDEO_PRESETS.messaging, keepsAudio: true });
  const passes: MeasuredPass[] = [];
  for (let settings = planNextPass(plan, passes); settings; settings = planNextPass(plan, passes)) {
    const videoBitrate = encode(settings, passes.length);
    passes.push({ settings, videoBitrate, byteCount: estimateByteCount({ ...settings, videoBitrate }) });
  }
  return passes;
}

it('ends after an accurate first pass', () => {
  expect(simulatePasses((settings) => settings.videoBitrate)).toHaveLength(1);
});

it.each([0.88, 1.17])('corrects a steady factor of %d in the second pass', (factor) => {
  const fillRatios = simulatePasses((settings) => settings.videoBitrate * factor).map(
    (pass) => pass.byteCount / LIMIT,
  );
  expect(fillRatios).toEqual([expect.any(Number), expect.closeTo(0.93, 3)]);
});

it('does not raise the bitrate above that of the source', () => {
  const passes = simulatePasses((settings) => settings.videoBitrate * 0.5, {
    ...SOURCE,
    videoBitrate: 2_200_000,
  });
  expect(passes.map((pass) => pass.settings.videoBitrate)).toEqual([expect.any(Number), 2_200_000]);
});

it('stops raising the bitrate when the file does not grow', () => {
  expect(simulatePasses(() => 1_300_000)).toHaveLength(2);
});

it('lowers the resolution in the last pass for an encoder with a quality floor', () => {
  const passes = simulatePasses(({ width, height, videoBitrate }) =>
    Math.max(videoBitrate, width * height * 2.5),
  );
  expect(passes.map((pass) => [pass.settings.height, pass.byteCount <= LIMIT])).toEqual([
    [720, false],
    [720, false],
    [480, true],
  ]);
});

it('finds a pass within the limit when each deviates by −12% to +17%', () => {
  const factorsArbitrary = fc.array(fc.integer({ min: 88, max: 117 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(factorsArbitrary, fc.integer({ min: 16_000, max: 670_000 }), (percents, durationMs) => {
      const passes = simulatePasses(
        (settings, index) => (settings.videoBitrate * (percents[index] ?? NaN)) / 100,
        { ...SOURCE, durationMs },
      );
      return passes.length <= 3 && passes.some((pass) => pass.byteCount <= LIMIT);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
