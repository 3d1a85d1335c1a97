import { fitSize, getSeekTimeMs } from './videoFrameSampling';

const TIMING = { videoEndMs: 1000, frameRate: 30 };
const FRAME_MS = 1000 / TIMING.frameRate;
const FRAME_INDEXES = Array.from({ length: 30 }, (_, index) => index);

describe.each([
  { behavior: 'displayed' as const, toFrameIndex: Math.floor },
  { behavior: 'nearest' as const, toFrameIndex: Math.round },
])('getSeekTimeMs for a decoder that returns the $behavior frame', ({ behavior, toFrameIndex }) => {
  function getDecodedIndex(timeMs: number): number {
    return toFrameIndex(getSeekTimeMs(timeMs, TIMING, behavior) / FRAME_MS);
  }

  it.each([0, 0.5, 0.9])('selects each frame from a rounded time at %d of its duration', (fraction) => {
    const timesMs = FRAME_INDEXES.map((index) => Math.round((index + fraction) * FRAME_MS));

    expect(timesMs.map(getDecodedIndex)).toEqual(FRAME_INDEXES);
  });

  it.each([1000, 5000])('selects the last frame at %d ms', (timeMs) => {
    expect(getDecodedIndex(timeMs)).toBe(29);
  });

  it('requests no negative time', () => {
    expect(getSeekTimeMs(-20, TIMING, behavior)).toBe(0);
  });
});

describe('fitSize', () => {
  it('keeps the aspect ratio', () => {
    expect(fitSize({ width: 1080, height: 1920 }, { width: 480, height: 480 })).toEqual({
      width: 270,
      height: 480,
    });
  });

  it('does not enlarge', () => {
    expect(fitSize({ width: 320, height: 240 }, { width: 640, height: 640 })).toEqual({
      width: 320,
      height: 240,
    });
  });
});
