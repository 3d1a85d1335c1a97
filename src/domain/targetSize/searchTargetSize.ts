import { AppError } from '../errors';
import { clampNumber, type Size } from '../geometry';
import { BYTES_PER_KB } from '../limits';
import {
  isSameSize,
  listCandidates,
  listQualityCandidates,
  listSizes,
  MAX_QUALITY,
  MIN_QUALITY,
  MIN_RECOMMENDED_QUALITY,
  type Candidate,
  type Measurement,
} from './candidates';
import { predictByteCount } from './predictByteCount';

const MIN_TARGET_BYTES = 2 * BYTES_PER_KB;
const MAX_FULL_SIZE_PASS_COUNT = 8;
/** After this many pivots the prediction is not converging, and bisection takes over. */
const MAX_PREDICTED_PIVOT_COUNT = 5;
/** 0.9^13 is a quarter of each side, so the probe costs 6% of a full-size pass. */
const PROBE_SCALE_INDEX = 13;

/**
 * - `resolution` ("Most pixels"): the highest quality from 5 to 95 that fits at the source size; else the
 *   largest 0.9^k scale that fits at quality 5.
 * - `quality` ("Best look"): the largest 0.9^k scale that fits at quality 50, then the highest quality
 *   that fits at that scale. The quality is below 50 only when the smallest scale requires it.
 *
 * Neither mode reduces the short side below 64 px, so a source that is already smaller keeps its size.
 */
export type TargetSizeMode = 'resolution' | 'quality';

export interface TargetSizeRequest {
  /** The largest output size: the upright source size, limited to what the output format allows. */
  sourceSize: Size;
  targetBytes: number;
  mode: TargetSizeMode;
  /**
   * Encodes `candidate` and resolves to the byte count of the final file, metadata included. Calls are
   * sequential and never repeat a candidate. A rejection, such as `cancelled`, ends the search.
   */
  measure(candidate: Candidate): Promise<number>;
  /** `measurements` of an earlier result for the same image and format, in any mode and for any target. */
  previousMeasurements?: Measurement[];
}

/** The chosen candidate. It is one of `measurements`, so a caller that kept its file needs no new encode. */
export interface TargetSizeResult extends Measurement {
  /** `previousMeasurements`, followed by those of this search. */
  measurements: Measurement[];
}

interface Search extends TargetSizeRequest {
  measurements: Measurement[];
  remainingFullSizePassCount: number;
}

/** The undecided candidates lie strictly between the two indices. */
interface Bracket {
  /** The last candidate measured to fit, or -1. */
  lowIndex: number;
  /** The next candidate measured to exceed the target, or the candidate count. */
  highIndex: number;
}

function findMeasurement(search: Search, { size, quality }: Candidate): Measurement | undefined {
  return search.measurements.find((other) => other.quality === quality && isSameSize(other.size, size));
}

async function measureCandidate(search: Search, candidate: Candidate): Promise<void> {
  if (isSameSize(candidate.size, search.sourceSize)) search.remainingFullSizePassCount--;
  search.measurements.push({ ...candidate, byteCount: await search.measure(candidate) });
}

function findBracket(search: Search, candidates: Candidate[]): Bracket {
  const byteCounts = candidates.map((candidate) => findMeasurement(search, candidate)?.byteCount);
  const lowIndex = byteCounts.findLastIndex((count) => count !== undefined && count <= search.targetBytes);
  const highIndex = byteCounts.findIndex((count, index) => count !== undefined && index > lowIndex);
  return { lowIndex, highIndex: highIndex < 0 ? candidates.length : highIndex };
}

function predictAnswerIndex(search: Search, candidates: Candidate[], { highIndex }: Bracket): number {
  return candidates
    .slice(0, highIndex)
    .findLastIndex((candidate) => predictByteCount(candidate, search.measurements) <= search.targetBytes);
}

/**
 * Returns the undecided index nearest to `estimatedIndex` after which bisection could still finish in the
 * remaining full-size passes. The pass limit therefore never changes the answer, whatever the estimate.
 */
function selectPivotIndex(
  search: Search,
  candidates: Candidate[],
  { lowIndex, highIndex }: Bracket,
  estimatedIndex: number,
): number {
  const firstFullSizeIndex = candidates.findIndex(
    ({ size }, index) => index > lowIndex && isSameSize(size, search.sourceSize),
  );
  const index = clampNumber(estimatedIndex, lowIndex + 1, highIndex - 1);
  if (firstFullSizeIndex < 0 || index < firstFullSizeIndex) return index;

  // n passes decide 2^n - 1 candidates. This is how many may remain on each side of the pivot.
  const maxSideCount = 2 ** (search.remainingFullSizePassCount - 1) - 1;
  // Proving an answer takes two passes: the answer and its successor. The successor goes first when
  // the candidates above it would be too many for it to be the next pivot.
  const isSuccessorFirst = index === estimatedIndex && highIndex - index - 2 > maxSideCount / 2;
  return clampNumber(
    isSuccessorFirst ? index + 1 : index,
    highIndex - 1 - maxSideCount,
    firstFullSizeIndex + maxSideCount,
  );
}

/** Returns the last of `candidates`, listed by ascending byte count, that fits the target. */
async function findLastFit(search: Search, candidates: Candidate[]): Promise<Measurement> {
  for (let pivotCount = 0; ; pivotCount++) {
    const bracket = findBracket(search, candidates);
    const { lowIndex, highIndex } = bracket;
    if (highIndex - lowIndex === 1) {
      const answer = candidates[lowIndex];
      const measurement = answer && findMeasurement(search, answer);
      if (measurement) return measurement;
      throw new AppError('target-too-small', `No candidate fits targetBytes ${search.targetBytes}`);
    }

    const estimatedIndex =
      pivotCount < MAX_PREDICTED_PIVOT_COUNT
        ? predictAnswerIndex(search, candidates, bracket)
        : Math.floor((lowIndex + highIndex) / 2);
    await measureCandidate(
      search,
      candidates[selectPivotIndex(search, candidates, bracket, estimatedIndex)]!,
    );
  }
}

/**
 * Finds the size and quality at which an image fits `targetBytes`, in at most 8 full-size passes. The
 * result never exceeds the target, and equals that of plain bisection whenever the byte count does not
 * fall as size or quality rises. Throws `target-too-small` when nothing fits or the target is below 2 KB.
 */
export async function searchTargetSize(request: TargetSizeRequest): Promise<TargetSizeResult> {
  const { sourceSize, targetBytes, mode, previousMeasurements = [] } = request;
  if (targetBytes < MIN_TARGET_BYTES) {
    throw new AppError('target-too-small', `targetBytes ${targetBytes} is below ${MIN_TARGET_BYTES}`);
  }

  const search: Search = {
    ...request,
    measurements: [...previousMeasurements],
    remainingFullSizePassCount: MAX_FULL_SIZE_PASS_COUNT,
  };
  if (search.measurements.length === 0) {
    const sizes = listSizes(sourceSize);
    const probeSize = sizes[Math.min(PROBE_SCALE_INDEX, sizes.length - 1)] ?? sourceSize;
    await measureCandidate(search, { size: probeSize, quality: MIN_RECOMMENDED_QUALITY });
  }

  const scalingQuality = mode === 'quality' ? MIN_RECOMMENDED_QUALITY : MIN_QUALITY;
  let answer = await findLastFit(search, listCandidates(sourceSize, scalingQuality));
  if (mode === 'quality' && answer.quality === scalingQuality) {
    answer = await findLastFit(search, listQualityCandidates(answer.size, scalingQuality, MAX_QUALITY));
  }
  return { ...answer, measurements: search.measurements };
}
