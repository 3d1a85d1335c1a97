import { findRangePart, moveRange, type RangePart } from './timeRange';

const RANGE = { startMs: 10_000, endMs: 20_000 };
const LIMITS = { durationMs: 60_050, maxLengthMs: 15_000 };

it.each<[string, RangePart, number, number, number]>([
  ['snaps to tenths of a second', 'start', 1_234, 11_200, 20_000],
  ['stops the start short of the end', 'start', 30_000, 19_900, 20_000],
  ['stops the end short of the start', 'end', -30_000, 10_000, 10_100],
  ['pulls the end along at the maximum length', 'start', -30_000, 0, 15_000],
  ['pulls the start along to the exact end of the video', 'end', 90_000, 45_050, 60_050],
  ['keeps the length of a range that moves against the end', 'both', 90_000, 50_050, 60_050],
])('moveRange %s', (_title, part, offsetMs, startMs, endMs) => {
  expect(moveRange(RANGE, part, offsetMs, LIMITS)).toEqual({ startMs, endMs });
});

it('moveRange keeps all of a video that is shorter than the minimum length', () => {
  const range = { startMs: 0, endMs: 40 };
  expect(moveRange(range, 'end', -100, { durationMs: 40, maxLengthMs: 40 })).toEqual(range);
});

it.each([
  [0, 'start'],
  [10_900, 'start'],
  [15_000, 'both'],
  [19_100, 'end'],
  [60_000, 'end'],
])('a touch at %d ms drags %s', (timeMs, part) => {
  expect(findRangePart(RANGE, timeMs, 1_000)).toBe(part);
});
