import fc from 'fast-check';

import { estimateByteCount } from './encodeSettings';
import {
  getMaxDurationSeconds,
  planCompression,
  VIDEO_PRESETS,
  type CompressionSource,
} from './planCompression';

const MESSAGING = { target: VIDEO_PRESETS.messaging, keepsAudio: true };

function createSource(overrides: Partial<CompressionSource> = {}): CompressionSource {
  const source = {
    width: 1920,
    height: 1080,
    durationMs: 60_000,
    frameRate: 30,
    videoBitrate: 8_000_000,
    hasAudio: true,
    isHdr: false,
    ...overrides,
  };
  return { byteCount: Math.ceil((source.videoBitrate * source.durationMs) / 8000), ...source };
}

it.each([
  [60, 720],
  [180, 480],
  [360, 360],
  [600, 240],
])('plans %i s for Messaging at %ip', (seconds, height) => {
  expect(planCompression(createSource({ durationMs: seconds * 1000 }), MESSAGING).settings?.height).toBe(
    height,
  );
});

it('aims at 93% of the limit', () => {
  expect(planCompression(createSource(), MESSAGING).expectedByteCount / 16e6).toBeCloseTo(0.93, 3);
});

it('limits the short side of a portrait video', () => {
  const { settings } = planCompression(createSource({ width: 1080, height: 1920 }), {
    ...MESSAGING,
    target: VIDEO_PRESETS.mail,
  });
  expect(settings).toMatchObject({ width: 480, height: 854 });
});

it.each([
  [false, true],
  [true, false],
])('plans no audio when hasAudio is %s and keepsAudio is %s', (hasAudio, keepsAudio) => {
  expect(
    planCompression(createSource({ hasAudio }), { ...MESSAGING, keepsAudio }).settings?.audioBitrate,
  ).toBeNull();
});

it.each([
  ['within the size and resolution', createSource({ width: 1280, height: 720, durationMs: 5000 })],
  [
    'within the size but too long to re-encode',
    createSource({ durationMs: 1_000_000, videoBitrate: 100_000 }),
  ],
])('plans no encoding for a video %s', (_, source) => {
  expect(planCompression(source, MESSAGING)).toMatchObject({
    settings: null,
    expectedByteCount: source.byteCount,
  });
});

it('accepts the longest duration that it states, and refuses one second more', () => {
  const maxSeconds = getMaxDurationSeconds(16e6, true);
  expect(planCompression(createSource({ durationMs: maxSeconds * 1000 }), MESSAGING).settings).not.toBeNull();
  expect(() => planCompression(createSource({ durationMs: maxSeconds * 1000 + 1000 }), MESSAGING)).toThrow(
    expect.objectContaining({ code: 'video-too-long', values: { limit: 16, maxSeconds } }),
  );
});

it.each([
  [2_000_000, 2_000_000],
  [20_000_000, 8_000_000],
])('plans the custom bitrate %i as %i', (videoBitrate, expected) => {
  const plan = planCompression(createSource(), {
    target: { maxShortSide: 720, videoBitrate },
    keepsAudio: true,
  });
  expect(plan).toMatchObject({ settings: { height: 720, videoBitrate: expected }, maxByteCount: null });
});

it('plans even sides, no upscaling, at most the source bitrate and a size within the limit', () => {
  const sourceArbitrary = fc.record({
    width: fc.integer({ min: 16, max: 4096 }),
    height: fc.integer({ min: 16, max: 4096 }),
    durationMs: fc.integer({ min: 100, max: 600_000 }),
    videoBitrate: fc.integer({ min: 50_000, max: 100_000_000 }),
    hasAudio: fc.boolean(),
  });
  fc.assert(
    fc.property(sourceArbitrary, fc.constantFrom(...Object.values(VIDEO_PRESETS)), (source, target) => {
      const { settings } = planCompression(createSource(source), { target, keepsAudio: true });
      fc.pre(settings !== null);
      expect([settings.width % 2, settings.height % 2]).toEqual([0, 0]);
      expect(settings.width).toBeLessThanOrEqual(source.width);
      expect(settings.height).toBeLessThanOrEqual(source.height);
      expect(Math.min(settings.width, settings.height)).toBeLessThanOrEqual(target.maxShortSide);
      expect(settings.videoBitrate).toBeLessThanOrEqual(source.videoBitrate);
      expect(estimateByteCount(settings)).toBeLessThan(target.maxByteCount);
    }),
    { seed: 1 },
  );
});
