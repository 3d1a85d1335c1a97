import { estimateContentByteCount } from './encodeSettings';
import { planTrim, planTrimRetry } from './planTrim';

const SOURCE = {
  width: 1081,
  height: 1920,
  durationMs: 10_000,
  frameRate: 59.94,
  videoBitrate: 12_000_000,
  hasAudio: true,
  isH264: false,
  byteCount: 15_200_000,
};
const RANGE = { startMs: 1000, endMs: 4000 };

it('keeps the resolution, frame rate and sound', () => {
  expect(planTrim(SOURCE, RANGE)).toMatchObject({
    width: 1080,
    height: 1920,
    maxFrameRate: 60,
    audioBitrate: 192_000,
    ...RANGE,
  });
});

it.each([
  [12_000_000, 24_000_000],
  [80_000_000, 80_000_000],
  [700_000_000, 100_000_000],
])('plans a source of %i bit/s at %i bit/s', (videoBitrate, expected) => {
  expect(planTrim({ ...SOURCE, videoBitrate }, RANGE).videoBitrate).toBe(expected);
});

it.each([
  [
    { startMs: -5, endMs: 20_000 },
    { startMs: 0, endMs: 10_000 },
  ],
  [
    { startMs: 500, endMs: 500 },
    { startMs: 500, endMs: 600 },
  ],
  [
    { startMs: 10_000, endMs: 10_000 },
    { startMs: 9900, endMs: 10_000 },
  ],
])('clamps the range %j', (range, expected) => {
  expect(planTrim(SOURCE, range)).toMatchObject(expected);
});

it.each([true, false])('plans half of a video below its size (isH264 %s)', (isH264) => {
  const settings = planTrim({ ...SOURCE, isH264 }, { startMs: 0, endMs: 5000 });
  expect(estimateContentByteCount(settings)).toBeLessThan(SOURCE.byteCount);
});

it('keeps the bitrates of an H.264 source that loses little of its length', () => {
  expect(planTrim({ ...SOURCE, isH264: true }, { startMs: 0, endMs: 9500 })).toMatchObject({
    videoBitrate: 12_000_000,
    audioBitrate: 160_000,
  });
});

it.each([
  ['stays below the source', 5000, 23_000_000, undefined],
  ['outgrows the source', 5000, 27_000_000, 17_280_000],
  ['was planned above the source', 10_000, 27_000_000, undefined],
])('plans the retry of a pass that %s', (_case, endMs, measuredBitrate, expectedBitrate) => {
  const settings = planTrim(SOURCE, { startMs: 0, endMs });
  expect(planTrimRetry(SOURCE, settings, measuredBitrate)?.videoBitrate).toBe(expectedBitrate);
});
