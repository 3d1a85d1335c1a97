import { clampNumber } from '../geometry';
import { isSameSize, type Candidate, type Measurement } from './candidates';

/** A setting against which log(byteCount) is close to linear. */
interface Axis {
  getCoordinate(candidate: Candidate): number;
  /** True when two candidates differ on this axis alone. */
  areAligned(first: Candidate, second: Candidate): boolean;
  /** Typical of camera photos in libjpeg. */
  defaultSlope: number;
}

const AREA_AXIS: Axis = {
  getCoordinate: ({ size }) => Math.log(size.width * size.height),
  areAligned: (first, second) => first.quality === second.quality,
  defaultSlope: 0.8,
};

const QUALITY_AXIS: Axis = {
  // The percentage by which libjpeg scales its quantization tables.
  getCoordinate: ({ quality }) => Math.log(quality < 50 ? 5000 / quality : 200 - 2 * quality),
  areAligned: (first, second) => isSameSize(first.size, second.size),
  defaultSlope: -0.75,
};

const AXES = [AREA_AXIS, QUALITY_AXIS];

/** Bounds a measured slope relative to the default, since a plateau in the curve measures as 0. */
const MAX_SLOPE_FACTOR = 4;

function computeOffset(axis: Axis, from: Candidate, to: Candidate): number {
  return axis.getCoordinate(to) - axis.getCoordinate(from);
}

function computeDistance(from: Candidate, to: Candidate): number {
  return AXES.reduce((sum, axis) => sum + Math.abs(computeOffset(axis, from, to)), 0);
}

/** Returns the slope between the first two of `measurements` that are aligned on `axis`. */
function estimateSlope(axis: Axis, measurements: Measurement[]): number {
  for (const first of measurements) {
    const second = measurements.find((other) => other !== first && axis.areAligned(first, other));
    if (!second) continue;
    const slope = Math.log(second.byteCount / first.byteCount) / computeOffset(axis, first, second);
    return axis.defaultSlope * clampNumber(slope / axis.defaultSlope, 1 / MAX_SLOPE_FACTOR, MAX_SLOPE_FACTOR);
  }
  return axis.defaultSlope;
}

/** Extrapolates from the nearest of `measurements`, which holds at least one entry and no duplicates. */
export function predictByteCount(candidate: Candidate, measurements: Measurement[]): number {
  const nearestFirst = [...measurements].sort(
    (first, second) => computeDistance(candidate, first) - computeDistance(candidate, second),
  );
  const origin = nearestFirst.find(({ size }) => isSameSize(size, candidate.size)) ?? nearestFirst[0];
  if (!origin) throw new RangeError('measurements is empty');

  const logRatio = AXES.reduce(
    (sum, axis) => sum + estimateSlope(axis, nearestFirst) * computeOffset(axis, origin, candidate),
    0,
  );
  return origin.byteCount * Math.exp(logRatio);
}
