import fc from 'fast-check';

import {
  computeFrameDelays,
  MAX_GIF_CLIP_DURATION_MS,
  MAX_GIF_FRAME_COUNT,
  MAX_GIF_FRAME_RATE,
  MIN_GIF_FRAME_RATE,
  normalizeInputDelay,
  planClipFrames,
} from './timing';

const computeSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

describe('computeFrameDelays', () => {
  it.each([
    [100, [100, 100, 100]],
    [1000 / 30, [30, 40, 30]],
    [1000 / 15, [70, 60, 70]],
    [5000, [5000, 5000, 5000]],
  ])('for frames of %d ms returns %j', (frameDurationMs, expected) => {
    expect(computeFrameDelays(3, frameDurationMs)).toEqual(expected);
  });
});

describe('planClipFrames', () => {
  it('starts at startMs and never picks a time before the frame it stands for', () => {
    expect(planClipFrames({ startMs: 2000, endMs: 2100, frameRate: 30 }).timesMs).toEqual([2000, 2034, 2067]);
  });

  it.each([
    [10_000, 30, 300],
    [10_001, 29, 290],
    [15_000, 20, 300],
    [0, 30, 1],
  ])('plans %d ms requested at 30 fps as %d fps and %d frames', (endMs, frameRate, frameCount) => {
    const plan = planClipFrames({ startMs: 0, endMs, frameRate: 30 });

    expect([plan.frameRate, plan.timesMs.length]).toEqual([frameRate, frameCount]);
  });

  it('rejects a selection over 15 s', () => {
    expect(() => planClipFrames({ startMs: 0, endMs: 15_001, frameRate: 10 })).toThrow(RangeError);
  });

  const selections = fc
    .tuple(
      fc.nat(1e6),
      fc.integer({ min: 200, max: MAX_GIF_CLIP_DURATION_MS }),
      fc.integer({ min: MIN_GIF_FRAME_RATE, max: MAX_GIF_FRAME_RATE }),
    )
    .map(([startMs, durationMs, frameRate]) => ({ startMs, endMs: startMs + durationMs, frameRate }));

  it('plans at most 300 frames, all inside the selection', () => {
    fc.assert(
      fc.property(selections, (selection) => {
        const { timesMs } = planClipFrames(selection);

        expect(timesMs.length).toBeLessThanOrEqual(MAX_GIF_FRAME_COUNT);
        expect(timesMs.at(-1)).toBeLessThan(selection.endMs);
      }),
      { seed: 1 },
    );
  });

  it('plays for the duration of the selection, to within a frame', () => {
    fc.assert(
      fc.property(selections, (selection) => {
        const { delaysMs, frameRate } = planClipFrames(selection);

        const errorMs = computeSum(delaysMs) - (selection.endMs - selection.startMs);
        expect(Math.abs(errorMs)).toBeLessThan(1000 / frameRate);
      }),
      { seed: 1 },
    );
  });
});

describe('normalizeInputDelay', () => {
  it.each([
    [0, 100],
    [10, 100],
    [20, 20],
  ])('reads %d ms as %d ms', (delayMs, expected) => {
    expect(normalizeInputDelay(delayMs)).toBe(expected);
  });
});
